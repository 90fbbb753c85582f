import { MAX_BACKUP_BYTES } from '../../constants/backup';
import { parseJson } from '../storage/formats';
import { STORE_FORMATS } from '../storage/stores';
import { exceedsByteCount } from '../text';

/**
 * @typedef {object} Backup
 * @property {Date | null} exportedAt
 * @property {Record<string, any>} values The valid data by store name. Each song includes its `chordsText`.
 * @property {number} invalidRecordCount Records in the file that failed validation.
 */

const APP_ID = 'fretwren';
const BACKUP_VERSION = 1;
const HEADER_PATTERN = new RegExp(`app\\W{1,9}${APP_ID}`);

/**
 * Encodes a backup file.
 * @param {Record<string, any>} values By store name. Each song includes its `chordsText`.
 * @param {Date} now
 * @returns {string} JSON.
 */
export function encodeBackup(values, now) {
  return JSON.stringify({
    app: APP_ID,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    stores: values,
  });
}

function findErrorCode(text, data) {
  if (text === '') return 'empty';
  if (data === undefined) {
    const isUnclosedObject = text.startsWith('{') && !text.includes('}');
    return HEADER_PATTERN.test(text) || isUnclosedObject ? 'truncated' : 'foreign';
  }
  if (data?.app !== APP_ID) return 'foreign';
  if (data.version > BACKUP_VERSION) return 'newerVersion';
  return data.version === BACKUP_VERSION && data.stores?.constructor === Object ? null : 'truncated';
}

function parseStoreData(storeName, data) {
  const { value, isDamaged } = STORE_FORMATS[storeName].parseValue(data);
  if (!Array.isArray(value) || !Array.isArray(data)) return { value, invalidCount: Number(isDamaged) };
  const records =
    storeName === 'songs' ? value.filter(({ chordsText }) => typeof chordsText === 'string') : value;
  return { value: records, invalidCount: data.length - records.length };
}

/**
 * Validates the text of a backup file.
 * @param {string} fileText
 * @returns {{ backup: Backup } | { errorCode: string }} `errorCode` is a key of BACKUP_ERROR_MESSAGES.
 */
export function decodeBackup(fileText) {
  if (exceedsByteCount(fileText, MAX_BACKUP_BYTES)) return { errorCode: 'fileTooLarge' };
  // `trim` also removes the byte order mark that some editors add.
  const text = fileText.trim();
  const data = parseJson(text);
  const errorCode = findErrorCode(text, data);
  if (errorCode) return { errorCode };

  const values = {};
  let invalidRecordCount = 0;
  for (const storeName of Object.keys(STORE_FORMATS).filter((name) => name in data.stores)) {
    const storeData = data.stores[storeName];
    const { value, invalidCount } = parseStoreData(storeName, storeData);
    if (Array.isArray(value) !== Array.isArray(storeData)) return { errorCode: 'truncated' };
    values[storeName] = value;
    invalidRecordCount += invalidCount;
  }
  const exportedAtMs = Date.parse(data.exportedAt);
  const exportedAt = Number.isNaN(exportedAtMs) ? null : new Date(exportedAtMs);
  return { backup: { exportedAt, values, invalidRecordCount } };
}
