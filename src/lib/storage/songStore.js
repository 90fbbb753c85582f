import { parseJson, STORAGE_VERSION } from './formats';
import { createPersistedStore } from './persistedStore';
import { removeRecord, upsertRecords } from './records';

/**
 * @typedef {object} SongOperations
 * @property {(songs: object[]) => Promise<boolean>} saveSongs Upserts by id. A song without `chordsText`
 *   keeps its stored text. Resolves to whether everything was written.
 * @property {(id: string) => Promise<string | null>} loadSongText Null, after `onError`, when unreadable.
 * @property {(id: string) => Promise<boolean>} deleteSong
 */

/**
 * Creates the store of songs. The list holds no text, and each `chordsText` has its own key, because
 * Android cannot read a value above about 2 MB.
 * @param {Parameters<typeof createPersistedStore>[0]} options
 * @returns {import('./persistedStore').PersistedStore & SongOperations}
 */
export function createSongStore(options) {
  const { keyValueStore, key, onError } = options;
  const getTextKey = (id) => `${key}/text/${id}`;
  const unwrittenTexts = new Map();

  // Runs before each write of the list, so the stored list never names a text that is not stored.
  async function writeTexts() {
    for (const [id, chordsText] of unwrittenTexts) {
      await keyValueStore.setItem(getTextKey(id), JSON.stringify({ version: STORAGE_VERSION, chordsText }));
      if (unwrittenTexts.get(id) === chordsText) unwrittenTexts.delete(id);
    }
  }

  const listStore = createPersistedStore({ ...options, beforeWrite: writeTexts });

  function saveSongs(songs) {
    const records = [];
    for (const { chordsText, ...record } of songs) {
      if (chordsText !== undefined) unwrittenTexts.set(record.id, chordsText);
      records.push(record);
    }
    return listStore.updateValue((storedRecords) => upsertRecords(storedRecords, records));
  }

  async function loadSongText(id) {
    if (unwrittenTexts.has(id)) return unwrittenTexts.get(id);
    const data = await keyValueStore.getItem(getTextKey(id)).then(parseJson, () => undefined);
    if (data?.version === STORAGE_VERSION && typeof data.chordsText === 'string') return data.chordsText;
    onError('readFailed');
    return null;
  }

  async function deleteSong(id) {
    unwrittenTexts.delete(id);
    const isWritten = await listStore.updateValue((records) => removeRecord(records, id));
    if (isWritten) await keyValueStore.removeItem(getTextKey(id)).catch(() => onError('writeFailed'));
    return isWritten;
  }

  return { ...listStore, saveSongs, loadSongText, deleteSong };
}
