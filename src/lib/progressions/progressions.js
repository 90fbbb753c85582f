import {
  DEFAULT_CHORD_BEAT_COUNT,
  DEFAULT_LOOP_BPM,
  MAX_PROGRESSION_CHORD_COUNT,
} from '../../constants/progressions';
import { describeInvalidTokens, parseChordList } from '../theory/chordLists';

/**
 * @typedef {{ symbol: string, beatCount: number }} ProgressionChord `beatCount` is 1-8.
 * @typedef {{ keyRoot: number, keyType: 'major' | 'minor' }} ProgressionKey `keyRoot` is a pitch class.
 *
 * @typedef {ProgressionKey & { name: string, chords: ProgressionChord[], bpm: number }} Progression The form that
 *   screens edit and play. One that has been saved also has the other fields of its record, such as `id`.
 */

/**
 * Creates a progression without a name or chords.
 * @param {ProgressionKey} key
 * @returns {Progression}
 */
export function createEmptyProgression({ keyRoot, keyType }) {
  return { name: '', keyRoot, keyType, chords: [], bpm: DEFAULT_LOOP_BPM };
}

/**
 * Converts a stored record to a Progression.
 * @param {{ chordSymbols: string[], beatCounts: number[] }} record
 * @returns {Progression}
 */
export function readProgressionRecord({ chordSymbols, beatCounts, ...fields }) {
  return {
    ...fields,
    chords: chordSymbols.map((symbol, index) => createProgressionChord(symbol, beatCounts[index])),
  };
}

/**
 * Converts a Progression to a record for storage.
 * @param {Progression} progression
 * @param {Date} now
 * @returns {object}
 */
export function buildProgressionRecord({ chords, ...fields }, now) {
  return {
    createdAt: now.toISOString(),
    ...fields,
    chordSymbols: chords.map(({ symbol }) => symbol),
    beatCounts: chords.map(({ beatCount }) => beatCount),
    updatedAt: now.toISOString(),
  };
}

/**
 * Creates one chord of a progression.
 * @param {string} symbol
 * @param {number} [beatCount] 1-8.
 * @returns {ProgressionChord}
 */
export function createProgressionChord(symbol, beatCount = DEFAULT_CHORD_BEAT_COUNT) {
  return { symbol, beatCount };
}

/**
 * Reads one or more typed chord names.
 * @param {string} text
 * @returns {{ chords: ProgressionChord[], errorMessage: string | null }} `errorMessage` is for the user.
 */
export function parseTypedChords(text) {
  const { chords, invalidTokens } = parseChordList(text);
  const emptyMessage = chords.length === 0 ? 'Type a chord name, such as Am7 or D/F#.' : null;
  return {
    chords: chords.map(({ symbol }) => createProgressionChord(symbol)),
    errorMessage: describeInvalidTokens(invalidTokens) ?? emptyMessage,
  };
}

/**
 * Inserts all of `addedChords`, or none if the result would exceed 32 chords.
 * @param {ProgressionChord[]} chords
 * @param {number} index 0 to `chords.length`.
 * @param {ProgressionChord[]} addedChords
 * @returns {ProgressionChord[] | null} Null above the limit.
 */
export function insertChords(chords, index, addedChords) {
  if (chords.length + addedChords.length > MAX_PROGRESSION_CHORD_COUNT) return null;
  return [...chords.slice(0, index), ...addedChords, ...chords.slice(index)];
}

/**
 * Moves a chord to another index.
 * @param {ProgressionChord[]} chords
 * @param {number} fromIndex
 * @param {number} toIndex 0 to `chords.length - 1`.
 * @returns {ProgressionChord[]}
 */
export function moveChord(chords, fromIndex, toIndex) {
  const movedChords = chords.filter((_, index) => index !== fromIndex);
  movedChords.splice(toIndex, 0, chords[fromIndex]);
  return movedChords;
}
