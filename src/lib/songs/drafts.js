import { MAX_SHEET_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { SONG_STORE_FORMATS } from '../storage/definitions/songs';
import { validateName } from '../text';
import { createKey, parseKeyName, transposeKey } from '../theory/keys';
import { getPitchClass } from '../theory/notes';
import { readDirective } from './directives';
import { parseSheet } from './sheetParser';
import { arrangeSheet } from './transposition';

/**
 * @typedef {object} SongDraft The state of the transposer.
 * @property {string} text As typed or pasted.
 * @property {string | null} songId The saved song that is open.
 * @property {boolean} isTextEdited Whether `text` has changed since it was saved or opened.
 * @property {number} semitones -12 to 12.
 * @property {number | null} capoFret 0-12, or null for the capo that the text states.
 * @property {string | null} originalKeyName Null for the detected key.
 * @property {string | null} soundingKeyName Selects a spelling, such as F# for Gb, while the song is in that key.
 */

/** @type {SongDraft} */
export const EMPTY_SONG_DRAFT = SONG_STORE_FORMATS.songDraft.defaultValue;

const TITLE_LABEL_PATTERN = /^\s*(?:title|song)\s?:/i;
const COMPARED_END_LENGTH = 20;

/**
 * Returns whether an edit replaces a whole song, as Select All followed by Paste or Delete does.
 * @param {string} oldText
 * @param {string} newText
 * @returns {boolean}
 */
export function isSongReplaced(oldText, newText) {
  return (
    oldText.length >= 4 * COMPARED_END_LENGTH &&
    !newText.startsWith(oldText.slice(0, COMPARED_END_LENGTH)) &&
    !newText.endsWith(oldText.slice(-COMPARED_END_LENGTH))
  );
}

/**
 * Changes the text of a draft. Another song that replaces the text does not inherit its key, capo or record.
 * @param {SongDraft} draft
 * @param {string} text
 * @returns {SongDraft}
 */
export function editDraftText(draft, text) {
  return { ...(isSongReplaced(draft.text, text) ? EMPTY_SONG_DRAFT : draft), text, isTextEdited: true };
}

/**
 * Parses the text of a draft.
 * @param {string} text
 * @returns {import('./sheetParser').ParsedSheet | null} Null when `text` is longer than MAX_SHEET_LENGTH.
 */
export function parseDraftText(text) {
  return text.length > MAX_SHEET_LENGTH ? null : parseSheet(text);
}

/**
 * Applies a draft's key and capo to its parsed text.
 * @param {import('./sheetParser').ParsedSheet | null} sheet
 * @param {SongDraft} draft
 * @param {import('../theory/chordTransposition').Spelling} spelling
 * @returns {(import('./transposition').Arrangement & { originalKey: import('../theory/keys').Key }) | null} Null
 *   without chords.
 */
export function arrangeDraft(sheet, { semitones, capoFret, originalKeyName, soundingKeyName }, spelling) {
  if (!sheet?.soundingKey) return null;
  const originalKey = parseKeyName(originalKeyName ?? '') ?? sheet.soundingKey;
  const shiftedKey = transposeKey(originalKey, semitones);
  const preferredKey = parseKeyName(soundingKeyName ?? '');
  const isSameKey =
    preferredKey?.tonicPitchClass === shiftedKey.tonicPitchClass &&
    preferredKey.keyType === shiftedKey.keyType;
  const soundingKey = isSameKey ? preferredKey : shiftedKey;
  const arrangement = arrangeSheet(sheet, {
    semitones,
    soundingKey,
    capoFret: capoFret ?? sheet.capoFret,
    spelling,
  });
  return { ...arrangement, originalKey };
}

/**
 * Returns the smallest shift between two keys.
 * @param {import('../theory/keys').Key} sourceKey
 * @param {import('../theory/keys').Key} targetKey
 * @returns {number} Semitones, -5 to 6.
 */
export function getShortestShift(sourceKey, targetKey) {
  return getPitchClass(targetKey.tonicPitchClass - sourceKey.tonicPitchClass + 5) - 5;
}

/**
 * Returns the fields of a Song that hold its key and capo.
 * @param {SongDraft} draft
 * @param {NonNullable<ReturnType<typeof arrangeDraft>>} arrangement
 * @returns {object}
 */
export function getSongKeyFields({ semitones }, { originalKey, soundingKey, capoFret }) {
  return {
    originalKey: originalKey.tonicPitchClass,
    originalKeyName: originalKey.name,
    soundingKeyName: soundingKey.name,
    lastShift: semitones,
    capoFret,
  };
}

/** Returns null for the detected key, so that detection continues when the text is edited. */
function getChosenKeyName({ originalKey, originalKeyName }, detectedKey) {
  if (originalKeyName) return originalKeyName === detectedKey?.name ? null : originalKeyName;
  return originalKey === null || originalKey === detectedKey?.tonicPitchClass
    ? null
    : createKey(originalKey).name;
}

/**
 * Creates the draft that reopens a saved song with its shift and capo.
 * @param {object} song A stored Song.
 * @param {string} text Its `chordsText`.
 * @returns {SongDraft}
 */
export function createSongDraft(song, text) {
  return {
    text,
    songId: song.id,
    isTextEdited: false,
    semitones: song.lastShift,
    capoFret: song.capoFret,
    originalKeyName: getChosenKeyName(song, parseDraftText(text)?.soundingKey),
    soundingKeyName: song.soundingKeyName ?? null,
  };
}

function findTitleText(lines) {
  const directives = lines.filter(({ kind }) => kind === 'directive').map(({ text }) => readDirective(text));
  const statedTitle =
    directives.find(({ role }) => role === 'title') ??
    lines.find(({ text }) => TITLE_LABEL_PATTERN.test(text));
  if (statedTitle) return statedTitle.text.replace(TITLE_LABEL_PATTERN, '');
  const firstLine = lines.find(({ kind }) => kind === 'lyrics' || kind === 'inline');
  return firstLine?.text.replace(/\[[^[\]]*\]|\([^()]*\)/g, '') ?? '';
}

/**
 * Proposes a title: the one that the text states, or else its first line of words.
 * @param {import('./sheetParser').ParsedSheet} sheet
 * @returns {string} Empty when there is none, or when it is too long.
 */
export function suggestSongTitle({ lines }) {
  const { name, errorMessage } = validateName(findTitleText(lines), MAX_TITLE_LENGTH);
  return errorMessage ? '' : name;
}
