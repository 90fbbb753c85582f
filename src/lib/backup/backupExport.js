import { MAX_BACKUP_BYTES } from '../../constants/backup';
import { loadAllStores } from '../storage/stores';
import { exceedsByteCount } from '../text';
import { encodeBackup } from './backupFormat';

/**
 * Collects every store into the text of one backup file.
 * @param {ReturnType<typeof import('../storage/stores').createStores>} stores
 * @param {Date} now
 * @returns {Promise<{ fileName: string, text: string, unreadableSongCount: number } | { errorCode: string }>}
 *   A song whose text cannot be read is left out, so that it does not block the backup of everything else.
 */
export async function createBackupFile(stores, now) {
  if (!(await loadAllStores(stores))) return { errorCode: 'storageUnreadable' };
  const values = Object.fromEntries(
    Object.entries(stores).map(([storeName, store]) => [storeName, store.getSnapshot().value]),
  );
  const allSongs = await Promise.all(
    values.songs.map(async (song) => ({ ...song, chordsText: await stores.songs.loadSongText(song.id) })),
  );
  const songs = allSongs.filter(({ chordsText }) => chordsText !== null);
  const text = encodeBackup({ ...values, songs }, now);
  if (exceedsByteCount(text, MAX_BACKUP_BYTES)) return { errorCode: 'dataTooLarge' };
  return {
    fileName: `fretwren-backup-${now.toISOString().slice(0, 10)}.json`,
    text,
    unreadableSongCount: allSongs.length - songs.length,
  };
}
