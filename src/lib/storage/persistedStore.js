import { MAX_STORED_VALUE_BYTES } from '../../constants/limits';
import { createObservableState } from '../observableState';
import { exceedsByteCount } from '../text';
import { decodeStoredText, encodeStoredText } from './formats';

/**
 * @typedef {object} KeyValueStore
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, text: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 *
 * @typedef {'readFailed' | 'writeFailed' | 'damaged' | 'newerVersion' | 'tooLarge'} StorageErrorCode
 *
 * @typedef {object} PersistedStore
 * @property {() => { value: any, isLoaded: boolean }} getSnapshot
 * @property {(listener: () => void) => () => void} subscribe
 * @property {() => Promise<boolean>} loadValue Resolves to whether the stored value has been read.
 * @property {(applyUpdate: (value: any) => any) => Promise<boolean>} updateValue Updates the snapshot
 *   synchronously, and resolves to whether the result was written. `applyUpdate` must be pure.
 */

/** Copies `text` to the first unused recovery key, so that an earlier copy is never overwritten. */
async function copyToRecoveryKey(keyValueStore, key, text) {
  for (let copyNumber = 1; ; copyNumber++) {
    const recoveryKey = `${key}/recovery/${copyNumber}`;
    const existingText = await keyValueStore.getItem(recoveryKey);
    if (existingText === null || existingText === text) return keyValueStore.setItem(recoveryKey, text);
  }
}

/**
 * Creates an observable value that is stored under one key. It never overwrites data that it has not read.
 * @param {object} options
 * @param {KeyValueStore} options.keyValueStore
 * @param {string} options.key
 * @param {import('./formats').StoreFormat} options.format
 * @param {(errorCode: StorageErrorCode) => void} options.onError
 * @param {() => Promise<void>} [options.beforeWrite] A rejection fails the write.
 * @returns {PersistedStore}
 */
export function createPersistedStore({ keyValueStore, key, format, onError, beforeWrite }) {
  const { subscribe, getSnapshot, updateState } = createObservableState({
    value: format.defaultValue,
    isLoaded: false,
  });
  let hasReadStoredValue = false;
  // Updates made before a successful read. They are applied again to the stored value.
  let unmergedUpdates = [];
  let lastTask = Promise.resolve();
  let queuedWrite = null;

  function enqueueTask(runTask) {
    lastTask = lastTask.then(runTask, runTask);
    return lastTask;
  }

  function reportFailure(errorCode) {
    updateState({ isLoaded: true });
    onError(errorCode);
    return false;
  }

  async function readStoredValue() {
    if (hasReadStoredValue) return true;
    let decoded;
    try {
      const text = await keyValueStore.getItem(key);
      decoded = decodeStoredText(text, format);
      if (decoded.status === 'damaged') await copyToRecoveryKey(keyValueStore, key, text);
    } catch {
      return reportFailure('readFailed');
    }
    if (decoded.status === 'newerVersion') return reportFailure('newerVersion');

    hasReadStoredValue = true;
    const value = unmergedUpdates.reduce((result, applyUpdate) => applyUpdate(result), decoded.value);
    updateState({ value, isLoaded: true });
    unmergedUpdates = [];
    if (decoded.status === 'damaged') {
      onError('damaged');
      // Without this write, every launch would report the same damage.
      enqueueWrite();
    }
    return true;
  }

  async function writeLatestValue() {
    queuedWrite = null;
    if (!(await readStoredValue())) return false;
    const text = encodeStoredText(getSnapshot().value, format);
    if (exceedsByteCount(text, MAX_STORED_VALUE_BYTES)) return reportFailure('tooLarge');
    try {
      await beforeWrite?.();
      await keyValueStore.setItem(key, text);
      return true;
    } catch {
      return reportFailure('writeFailed');
    }
  }

  function enqueueWrite() {
    queuedWrite ??= enqueueTask(writeLatestValue);
    return queuedWrite;
  }

  return {
    getSnapshot,
    subscribe,
    loadValue: () => enqueueTask(readStoredValue),
    updateValue(applyUpdate) {
      if (!hasReadStoredValue) unmergedUpdates.push(applyUpdate);
      updateState({ value: applyUpdate(getSnapshot().value) });
      return enqueueWrite();
    },
  };
}
