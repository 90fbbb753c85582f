/** @typedef {'sharp' | 'flat' | 'both'} Enharmonic */

export const PITCH_CLASSES = Object.freeze([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
export const SHARP_NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
export const FLAT_NOTE_NAMES = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'];

const COMMON_NOTE_NAMES = ['C', 'C#', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const LETTER_PITCH_CLASSES = { C: 0, D: 2, E: 4, F: 5, G: 7, A: 9, B: 11 };
const NOTE_NAME_PATTERN = /^[A-G](?:#*|b*)$/;

/**
 * Reduces a pitch or an interval modulo 12.
 * @param {number} pitch Any integer, negative included.
 * @returns {number} 0-11, where 0 is C.
 */
export function getPitchClass(pitch) {
  return ((pitch % 12) + 12) % 12;
}

/**
 * Returns the octave in scientific pitch notation.
 * @param {number} pitch MIDI number; 60 is C4.
 * @returns {number}
 */
export function getOctave(pitch) {
  return Math.floor(pitch / 12) - 1;
}

/**
 * Returns the equal-tempered frequency of a pitch.
 * @param {number} pitch MIDI number; may be fractional.
 * @param {number} [a4Hz] Frequency of MIDI 69.
 * @returns {number} Hertz.
 */
export function getPitchFrequencyHz(pitch, a4Hz = 440) {
  return a4Hz * 2 ** ((pitch - 69) / 12);
}

/**
 * Returns the pitch class of a note name.
 * @param {string} noteName An upper-case letter and any number of `#` or of `b`.
 * @returns {number | null} 0-11, or null for other text.
 */
export function parseNoteName(noteName) {
  if (!NOTE_NAME_PATTERN.test(noteName)) return null;
  const alteration = (noteName.length - 1) * (noteName[1] === '#' ? 1 : -1);
  return getPitchClass(LETTER_PITCH_CLASSES[noteName[0]] + alteration);
}

/**
 * Names a note that has no key or chord context.
 * @param {number} pitch MIDI number or pitch class.
 * @param {Enharmonic} [enharmonic]
 * @returns {string} For example "C#", "Db" or "C#/Db".
 */
export function formatNoteName(pitch, enharmonic = 'both') {
  const sharpName = SHARP_NOTE_NAMES[getPitchClass(pitch)];
  const flatName = FLAT_NOTE_NAMES[getPitchClass(pitch)];
  if (enharmonic === 'sharp' || sharpName === flatName) return sharpName;
  return enharmonic === 'flat' ? flatName : `${sharpName}/${flatName}`;
}

/**
 * Names a note where only one spelling fits. With "both", uses the more common one: C#, Eb, F#, Ab, Bb.
 * @param {number} pitch MIDI number or pitch class.
 * @param {Enharmonic} [enharmonic]
 * @returns {string}
 */
export function formatShortNoteName(pitch, enharmonic = 'both') {
  return enharmonic === 'both' ? COMMON_NOTE_NAMES[getPitchClass(pitch)] : formatNoteName(pitch, enharmonic);
}

/**
 * Returns a pitch-class set as a bit mask, in which bit 0 is C.
 * @param {number[]} pitches Non-negative MIDI numbers, pitch classes or intervals in semitones.
 * @returns {number} 0-4095.
 */
export function createPitchClassMask(pitches) {
  let mask = 0;
  for (let index = 0; index < pitches.length; index++) mask |= 1 << (pitches[index] % 12);
  return mask;
}

/**
 * Reduces pitches to pitch classes without duplicates.
 * @param {number[]} pitches MIDI numbers or pitch classes.
 * @returns {number[]} 0-11, in order of first occurrence.
 */
export function listDistinctPitchClasses(pitches) {
  return [...new Set(pitches.map(getPitchClass))];
}
