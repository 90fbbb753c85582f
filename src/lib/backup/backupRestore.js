import { upsertRecords } from '../storage/records';
import { loadAllStores, STORE_FORMATS } from '../storage/stores';

/**
 * Returns whether a stored object still has only its default values.
 * @param {string} storeName
 * @param {object} values
 * @returns {boolean}
 */
export function hasDefaultValues(storeName, values) {
  return Object.entries(STORE_FORMATS[storeName].defaultValue).every(
    ([name, defaultValue]) => JSON.stringify(values[name]) === JSON.stringify(defaultValue),
  );
}

/** Selects the backup's records that the phone lacks, or has with an earlier `updatedAt`. */
function selectNewerRecords(localRecords, backupRecords) {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  return backupRecords.filter(({ id, updatedAt }) => {
    const localRecord = localRecordsById.get(id);
    return !localRecord || Date.parse(updatedAt) > Date.parse(localRecord.updatedAt);
  });
}

async function restoreSongs(songStore, backupSongs) {
  const songs = new Set(selectNewerRecords(songStore.getSnapshot().value, backupSongs));
  for (const song of backupSongs) {
    if (!songs.has(song) && (await isLocalTextLost(songStore, song))) songs.add(song);
  }
  return songStore.saveSongs([...songs]);
}

/** A read can fail temporarily, so only the same revision of a song replaces an unreadable text. */
async function isLocalTextLost(songStore, { id, updatedAt }) {
  if ((await songStore.loadSongText(id)) !== null) return false;
  return songStore.getSnapshot().value.some((song) => song.id === id && song.updatedAt === updatedAt);
}

/**
 * Merges a backup into the stores by record id, and deletes nothing. A stored object, such as a draft, is
 * restored only while the phone's own has its default values.
 * @param {ReturnType<typeof import('../storage/stores').createStores>} stores
 * @param {import('./backupFormat').Backup} backup
 * @param {{ replacesSettings: boolean }} options
 * @returns {Promise<{ errorCode: string | null }>} `errorCode` is a key of BACKUP_ERROR_MESSAGES.
 */
export async function restoreBackup(stores, backup, { replacesSettings }) {
  if (!(await loadAllStores(stores))) return { errorCode: 'storageUnreadable' };

  function mergeValue(storeName, localValue, backupValue) {
    if (Array.isArray(localValue))
      return upsertRecords(localValue, selectNewerRecords(localValue, backupValue));
    const isReplaced = storeName === 'settings' ? replacesSettings : hasDefaultValues(storeName, localValue);
    return isReplaced ? backupValue : localValue;
  }

  const writeResults = await Promise.all(
    Object.entries(backup.values).map(([storeName, backupValue]) =>
      storeName === 'songs'
        ? restoreSongs(stores.songs, backupValue)
        : stores[storeName].updateValue((localValue) => mergeValue(storeName, localValue, backupValue)),
    ),
  );
  return { errorCode: writeResults.every(Boolean) ? null : 'storageUnwritable' };
}
