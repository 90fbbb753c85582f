import { useContext } from 'react';

import { ColorsContext } from '../contexts/SettingsContext';

/** Returns the palette of the current appearance. */
export function useColors() {
  return useContext(ColorsContext);
}
