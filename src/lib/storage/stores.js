import { CHORD_STORE_FORMATS } from './definitions/chords';
import { PRACTICE_STORE_FORMATS } from './definitions/practice';
import { PROGRESSION_STORE_FORMATS } from './definitions/progressions';
import { SCALE_STORE_FORMATS } from './definitions/scales';
import { SETTINGS_STORE_FORMATS } from './definitions/settings';
import { SONG_STORE_FORMATS } from './definitions/songs';
import { createPersistedStore } from './persistedStore';
import { createSongStore } from './songStore';

/** @type {Record<string, import('./formats').StoreFormat>} The format of every store, by store name. */
export const STORE_FORMATS = {
  ...SETTINGS_STORE_FORMATS,
  ...CHORD_STORE_FORMATS,
  ...PROGRESSION_STORE_FORMATS,
  ...SONG_STORE_FORMATS,
  ...SCALE_STORE_FORMATS,
  ...PRACTICE_STORE_FORMATS,
};

/**
 * Returns the storage key of a store.
 * @param {string} storeName A key of STORE_FORMATS.
 * @returns {string}
 */
export function getStorageKey(storeName) {
  return `fretwren/${storeName}`;
}

/**
 * Creates every store. None reads its key until it is loaded or updated.
 * @param {import('./persistedStore').KeyValueStore} keyValueStore
 * @param {(errorCode: import('./persistedStore').StorageErrorCode) => void} onError
 * @returns {Record<string, import('./persistedStore').PersistedStore>} By store name.
 */
export function createStores(keyValueStore, onError) {
  const entries = Object.entries(STORE_FORMATS).map(([storeName, format]) => {
    const createStore = storeName === 'songs' ? createSongStore : createPersistedStore;
    return [storeName, createStore({ keyValueStore, key: getStorageKey(storeName), format, onError })];
  });
  return Object.fromEntries(entries);
}

/**
 * Loads every store.
 * @param {ReturnType<typeof createStores>} stores
 * @returns {Promise<boolean>} Whether every stored value has been read.
 */
export async function loadAllStores(stores) {
  const results = await Promise.all(Object.values(stores).map((store) => store.loadValue()));
  return results.every(Boolean);
}
