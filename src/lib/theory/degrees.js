// The `tonal` package would also evaluate its chord and scale dictionaries when the first tool opens.
import * as Interval from '@tonaljs/interval';
import * as Note from '@tonaljs/note';

import {
  FLAT_NOTE_NAMES,
  formatShortNoteName,
  getPitchClass,
  parseNoteName,
  PITCH_CLASSES,
  SHARP_NOTE_NAMES,
} from './notes';

/** @typedef {string} Degree An interval above a root as guitarists write it: "1", "b3", "#11", "bb7". */

const NOTE_LETTERS = 'CDEFGAB';
const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const CHROMATIC_DEGREES = ['1', 'b2', '2', 'b3', '3', '4', '#4', '5', 'b6', '6', 'b7', '7'];
const INTERVAL_NAMES = [
  'Octave',
  'Minor 2nd',
  'Major 2nd',
  'Minor 3rd',
  'Major 3rd',
  'Perfect 4th',
  'Tritone',
  'Perfect 5th',
  'Minor 6th',
  'Major 6th',
  'Minor 7th',
  'Major 7th',
];

const intervalsByDegree = new Map();
// A key picker spells up to 200 notes per render. There are only a few dozen roots and degrees.
const noteNamesByKey = new Map();

/** Returns tonal's interval object for a degree. */
function getDegreeInterval(degree) {
  if (!intervalsByDegree.has(degree)) {
    const [, accidentals, number] = /^([#b]*)(\d+)$/.exec(degree);
    const isPerfect = [1, 4, 5].includes(Number(number) % 7);
    const qualities = isPerfect ? { '': 'P', b: 'd', bb: 'dd' } : { '': 'M', b: 'm', bb: 'd' };
    const quality = qualities[accidentals] ?? accidentals.replaceAll('#', 'A');
    intervalsByDegree.set(degree, Interval.get(`${number}${quality}`));
  }
  return intervalsByDegree.get(degree);
}

/**
 * Returns the size of a degree.
 * @param {Degree} degree
 * @returns {number} Semitones above the root, not reduced: "9" is 14.
 */
export function getDegreeSemitones(degree) {
  return getDegreeInterval(degree).semitones;
}

/**
 * Returns the usual degree for an interval that has no scale or chord context.
 * @param {number} semitones Any integer.
 * @returns {Degree}
 */
export function getChromaticDegree(semitones) {
  return CHROMATIC_DEGREES[getPitchClass(semitones)];
}

/**
 * Returns the degree that has a given number and size: number 3 with 3 semitones is "b3".
 * @param {number} degreeNumber 1-7.
 * @param {number} semitones Any integer; reduced to one octave.
 * @returns {Degree}
 */
export function formatDegree(degreeNumber, semitones) {
  const alteration = getPitchClass(semitones - MAJOR_SCALE_SEMITONES[degreeNumber - 1] + 6) - 6;
  return (alteration < 0 ? 'b' : '#').repeat(Math.abs(alteration)) + degreeNumber;
}

/**
 * Returns the degree of a note above a root, within one octave. It is the inverse of `spellDegree`.
 * @param {string} rootName
 * @param {string} noteName
 * @returns {Degree}
 */
export function getNoteDegree(rootName, noteName) {
  const letterDistance = NOTE_LETTERS.indexOf(noteName[0]) - NOTE_LETTERS.indexOf(rootName[0]);
  return formatDegree(((letterDistance + 7) % 7) + 1, parseNoteName(noteName) - parseNoteName(rootName));
}

/**
 * Returns the intervals of the mode that starts on another note of a scale.
 * @param {number[]} intervals Ascending semitones, 0-11.
 * @param {number} startIndex 0 to `intervals.length - 1`.
 * @returns {number[]} Ascending semitones above the new root.
 */
export function rotateIntervals(intervals, startIndex) {
  return intervals.map((_, index) =>
    getPitchClass(intervals[(startIndex + index) % intervals.length] - intervals[startIndex]),
  );
}

/**
 * Returns the display name of an interval, reduced to one octave.
 * @param {number} semitones Any integer.
 * @returns {string}
 */
export function getIntervalName(semitones) {
  return INTERVAL_NAMES[getPitchClass(semitones)];
}

/**
 * Spells the note at a degree above a root: degree "7" of F# is E#.
 * @param {string} rootName
 * @param {Degree} degree
 * @returns {string}
 */
export function spellDegree(rootName, degree) {
  const key = `${rootName} ${degree}`;
  if (!noteNamesByKey.has(key))
    noteNamesByKey.set(key, Note.transpose(rootName, getDegreeInterval(degree).name));
  return noteNamesByKey.get(key);
}

/**
 * Replaces E#, B#, Cb, Fb and double accidentals with the plain name of the same pitch class.
 * @param {string} noteName
 * @returns {string}
 */
export function simplifyNoteName(noteName) {
  return Note.simplify(noteName);
}

/**
 * Replaces a double accidental, which no chord symbol has, with the plain name. E# and Cb are kept.
 * @param {string} noteName
 * @returns {string}
 */
export function removeDoubleAccidental(noteName) {
  return noteName.length > 2 ? simplifyNoteName(noteName) : noteName;
}

function countAccidentals(rootName, degrees) {
  return degrees.reduce((count, degree) => count + spellDegree(rootName, degree).length - 1, 0);
}

/**
 * Names the root of a chord or scale. With "both", selects the spelling whose notes have fewer accidentals.
 * @param {number} rootPitchClass 0-11.
 * @param {Degree[]} degrees
 * @param {import('./notes').Enharmonic} [enharmonic]
 * @returns {string}
 */
export function chooseRootName(rootPitchClass, degrees, enharmonic = 'both') {
  const sharpName = SHARP_NOTE_NAMES[rootPitchClass];
  const flatName = FLAT_NOTE_NAMES[rootPitchClass];
  if (enharmonic === 'sharp' || sharpName === flatName) return sharpName;
  if (enharmonic === 'flat') return flatName;
  const difference = countAccidentals(sharpName, degrees) - countAccidentals(flatName, degrees);
  if (difference === 0) return formatShortNoteName(rootPitchClass);
  return difference < 0 ? sharpName : flatName;
}

/**
 * Names all twelve roots of one chord quality or scale, for a root picker.
 * @param {Degree[]} degrees
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {string[]} Indexed by pitch class.
 */
export function listRootNames(degrees, enharmonic) {
  return PITCH_CLASSES.map((pitchClass) => chooseRootName(pitchClass, degrees, enharmonic));
}
