import { createContext, useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { createStores } from '../lib/storage/stores';
import { useServices } from './ServicesContext';
import { useShowToast } from './ToastContext';

const STORAGE_ERROR_MESSAGES = {
  writeFailed: "Couldn't save your changes. They are kept until you close the app.",
  readFailed: "Couldn't open your saved data. Nothing has been deleted.",
  damaged: "Some saved data was damaged and couldn't be opened. A copy of it has been kept.",
  newerVersion: 'Your saved data is from a newer Fretwren. Update the app to open it and save changes.',
  tooLarge: 'This list is too big to save. Delete some items and try again.',
};

const StoresContext = createContext(null);

export function StoresProvider({ children }) {
  const { keyValueStore } = useServices();
  const showToast = useShowToast();
  const [stores] = useState(() =>
    createStores(keyValueStore, (errorCode) => showToast(STORAGE_ERROR_MESSAGES[errorCode])),
  );
  return <StoresContext value={stores}>{children}</StoresContext>;
}

/** Returns every PersistedStore by name, without subscribing to any. */
export function useStores() {
  return useContext(StoresContext);
}

/** Loads a store on first use, and returns its `{ value, isLoaded }`. */
export function useStoreSnapshot(store) {
  useEffect(() => {
    store.loadValue();
  }, [store]);
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}

/** Returns a stable function that merges changed fields into a store defined by `defineValues`. */
export function useValuesUpdater(store) {
  return useCallback((changes) => store.updateValue((values) => ({ ...values, ...changes })), [store]);
}
