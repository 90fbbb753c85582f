import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of stable identity that calls the latest `callback`. Do not call it while rendering. */
export function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current?.(...args), []);
}
