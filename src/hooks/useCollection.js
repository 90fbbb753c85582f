import { useCallback } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useStores, useStoreSnapshot } from '../contexts/StoresContext';
import { removeRecord, upsertRecords } from '../lib/storage/records';

/**
 * Subscribes to a stored list, oldest record first. `saveRecord` assigns an id to a record that has none.
 * Both functions update `records` at once, and resolve to whether the write succeeded.
 */
export function useCollection(storeName) {
  const { createId } = useServices();
  const store = useStores()[storeName];
  const { value: records, isLoaded } = useStoreSnapshot(store);

  const saveRecord = useCallback(
    (fields) => {
      const record = { ...fields, id: fields.id ?? createId() };
      return store.updateValue((current) => upsertRecords(current, [record]));
    },
    [store, createId],
  );
  const deleteRecord = useCallback(
    (id) => store.updateValue((current) => removeRecord(current, id)),
    [store],
  );

  return { records, isLoaded, saveRecord, deleteRecord };
}
