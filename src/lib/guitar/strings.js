import { STRING_COUNT } from '../../constants/limits';
import { replaceItem } from '../collections';

/**
 * @typedef {(number | null)[]} Frets Six absolute frets, low E first. 0 is open and null is muted.
 * @typedef {{ string: number, fret: number }} FretPosition `string` is 1 (high E) to 6 (low E).
 */

/** String numbers from high E to low E. */
export const STRING_NUMBERS = Object.freeze([1, 2, 3, 4, 5, 6]);

/** @type {Frets} */
export const MUTED_FRETS = Object.freeze(new Array(STRING_COUNT).fill(null));

/**
 * Converts a guitarist's string number to an index into `frets`, `fingers` and `tuningPitches`.
 * @param {number} string 1 (high E) to 6 (low E).
 * @returns {number} 0 (low E) to 5 (high E).
 */
export function getStringIndex(string) {
  return STRING_COUNT - string;
}

/**
 * Converts an index into `frets`, `fingers` and `tuningPitches` to a guitarist's string number.
 * @param {number} stringIndex 0 (low E) to 5 (high E).
 * @returns {number} 1 (high E) to 6 (low E).
 */
export function getStringNumber(stringIndex) {
  return STRING_COUNT - stringIndex;
}

/**
 * Returns the pitch at a position.
 * @param {FretPosition} position
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {number} MIDI number.
 */
export function getPositionPitch({ string, fret }, tuningPitches) {
  return tuningPitches[getStringIndex(string)] + fret;
}

/**
 * Lists the sounding positions of a shape.
 * @param {Frets} frets
 * @returns {FretPosition[]} Low E first.
 */
export function listFretPositions(frets) {
  return frets
    .map((fret, stringIndex) => ({ string: getStringNumber(stringIndex), fret }))
    .filter(({ fret }) => fret !== null);
}

/**
 * Lists the sounding pitches of a shape.
 * @param {Frets} frets
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {number[]} MIDI numbers, low E first.
 */
export function listSoundingPitches(frets, tuningPitches) {
  return listFretPositions(frets).map((position) => getPositionPitch(position, tuningPitches));
}

/**
 * Returns the lowest and highest fretted fret of a shape, ignoring open and muted strings.
 * @param {Frets} frets
 * @returns {{ startFret: number, endFret: number }} Both are 0 when no string is fretted.
 */
export function getFrettedRange(frets) {
  let startFret = 0;
  let endFret = 0;
  for (let stringIndex = 0; stringIndex < frets.length; stringIndex++) {
    const fret = frets[stringIndex];
    if (!fret) continue;
    if (startFret === 0 || fret < startFret) startFret = fret;
    if (fret > endFret) endFret = fret;
  }
  return { startFret, endFret };
}

/**
 * Formats a shape as chord books do: "x32010".
 * @param {Frets} frets
 * @param {string} [separator] By default empty, or "-" when a fret has two digits.
 * @returns {string}
 */
export function formatFrets(frets, separator = frets.some((fret) => fret > 9) ? '-' : '') {
  return frets.map((fret) => fret ?? 'x').join(separator);
}

/**
 * Moves one string to a fret, or mutes it if it is already on that fret.
 * @param {Frets} frets
 * @param {FretPosition} position
 * @returns {Frets}
 */
export function toggleFret(frets, { string, fret }) {
  const stringIndex = getStringIndex(string);
  return replaceItem(frets, stringIndex, frets[stringIndex] === fret ? null : fret);
}

/**
 * Returns whether two positions have the same string and fret.
 * @param {FretPosition} first
 * @param {FretPosition | null | undefined} second A missing position equals no position.
 * @returns {boolean}
 */
export function isSamePosition(first, second) {
  return first.string === second?.string && first.fret === second.fret;
}
