import { parseChordSymbol } from './chordSymbols';
import { formatNoteName, getPitchClass, parseNoteName } from './notes';

/**
 * @typedef {'major' | 'minor'} KeyType
 *
 * @typedef {object} Key
 * @property {string} name For example "Bb" or "F#m".
 * @property {string} tonicName
 * @property {number} tonicPitchClass 0-11.
 * @property {KeyType} keyType
 * @property {'sharp' | 'flat'} enharmonic The accidental that the key's chords are written with.
 */

const FLAT_MAJOR_TONICS = ['F', 'Bb', 'Eb', 'Ab', 'Db', 'Gb'].map(parseNoteName);
const RELATIVE_MAJOR_SEMITONES = { major: 0, minor: 3 };
const KEY_TYPES_BY_TRIAD = { '1 3 5': 'major', '1 b3 5': 'minor' };

/**
 * Returns the tonic of the major key that has the same notes as a key.
 * @param {{ tonicPitchClass: number, keyType: KeyType }} key
 * @returns {number} 0-11.
 */
export function getRelativeMajorTonic({ tonicPitchClass, keyType }) {
  return getPitchClass(tonicPitchClass + RELATIVE_MAJOR_SEMITONES[keyType]);
}

/**
 * Creates a key. F, Bb, Eb, Ab, Db, Gb and their relative minors use flats, and the other keys use sharps.
 * @param {number} tonicPitch Any integer; it is reduced to a pitch class.
 * @param {KeyType} [keyType]
 * @param {import('./notes').Enharmonic} [tonicEnharmonic] Selects between two names, such as F# and Gb.
 *   It has no effect on a natural tonic.
 * @returns {Key}
 */
export function createKey(tonicPitch, keyType = 'major', tonicEnharmonic = 'both') {
  const tonicPitchClass = getPitchClass(tonicPitch);
  const isFlatKey = FLAT_MAJOR_TONICS.includes(getRelativeMajorTonic({ tonicPitchClass, keyType }));
  const defaultEnharmonic = isFlatKey ? 'flat' : 'sharp';
  const isTonicNatural = formatNoteName(tonicPitchClass).length === 1;
  const enharmonic = isTonicNatural || tonicEnharmonic === 'both' ? defaultEnharmonic : tonicEnharmonic;
  const tonicName = formatNoteName(tonicPitchClass, enharmonic);
  const name = keyType === 'minor' ? `${tonicName}m` : tonicName;
  return { name, tonicName, tonicPitchClass, keyType, enharmonic };
}

/**
 * Parses a key name and keeps its accidental: "F#" uses sharps and "Gb" uses flats.
 * @param {string} text For example "F#", "Dm" or "B flat minor".
 * @returns {Key | null} Null when `text` does not name a major or minor key.
 */
export function parseKeyName(text) {
  const chord = parseChordSymbol(text);
  const keyType = chord && !chord.bassName && KEY_TYPES_BY_TRIAD[chord.degrees.join(' ')];
  if (!keyType) return null;
  return createKey(chord.rootPitchClass, keyType, chord.rootName.endsWith('#') ? 'sharp' : 'flat');
}

/**
 * Shifts a key. A shift by whole octaves keeps its spelling.
 * @param {Key} key
 * @param {number} semitones Any integer.
 * @returns {Key}
 */
export function transposeKey(key, semitones) {
  return getPitchClass(semitones) === 0 ? key : createKey(key.tonicPitchClass + semitones, key.keyType);
}
