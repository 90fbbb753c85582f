import { useStores, useStoreSnapshot, useValuesUpdater } from '../contexts/StoresContext';

/** Subscribes to a stored object, such as a tool's last setup. `updateValues(changes)` saves at once. */
export function useStoredValues(storeName) {
  const store = useStores()[storeName];
  const { value: values, isLoaded } = useStoreSnapshot(store);
  return { values, isLoaded, updateValues: useValuesUpdater(store) };
}
