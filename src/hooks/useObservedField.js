import { useSyncExternalStore } from 'react';

/** Returns one field of an observable state, and renders only when that field changes. */
export function useObservedField({ subscribe, getSnapshot }, fieldName) {
  return useSyncExternalStore(subscribe, () => getSnapshot()[fieldName]);
}
