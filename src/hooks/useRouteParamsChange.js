import { useState } from 'react';

/**
 * Calls `applyParams(params)` during the first render that has each new `route.params` object, so that a
 * screen can copy them into its own state without first showing the old state. It may only set that state.
 */
export function useRouteParamsChange(params, applyParams) {
  const [appliedParams, setAppliedParams] = useState(undefined);
  if (params === appliedParams) return;
  setAppliedParams(params);
  if (params) applyParams(params);
}
