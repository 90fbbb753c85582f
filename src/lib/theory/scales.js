import scales from '../../../assets/data/scales.json';
import { normalizeMusicText } from '../text';
import { chooseRootName, spellDegree } from './degrees';
import { FLAT_NOTE_NAMES, parseNoteName, PITCH_CLASSES, SHARP_NOTE_NAMES } from './notes';
import { normalizeScaleName } from './scaleNames';

/**
 * @typedef {object} ScaleDef
 * @property {string} id
 * @property {string} name
 * @property {string[]} aliases
 * @property {string} family
 * @property {number[]} intervals Ascending semitones above the root, 0-11.
 * @property {import('./degrees').Degree[]} degrees In the order of `intervals`.
 * @property {boolean} hasDiatonic
 * @property {string | null} parentId The scale of which this one is a rotation.
 * @property {number | null} modeIndex Index of this scale's root in the parent's `intervals`: 1 for Dorian.
 *
 * @typedef {{ pitchClass: number, noteName: string, degree: import('./degrees').Degree }} ScaleTone
 */

/** @type {ScaleDef[]} Grouped by family. */
export const SCALE_DEFINITIONS = scales;

const scalesById = new Map(SCALE_DEFINITIONS.map((scale) => [scale.id, scale]));
const scalesByName = new Map(
  SCALE_DEFINITIONS.flatMap((scale) =>
    [scale.name, ...scale.aliases].map((name) => [normalizeScaleName(name), scale]),
  ),
);

/**
 * Returns the scale that has an id.
 * @param {string | null} scaleId
 * @returns {ScaleDef | null}
 */
export function getScaleById(scaleId) {
  return scalesById.get(scaleId) ?? null;
}

/**
 * Finds a scale by its name or an alias, ignoring case, diacritics, spacing and punctuation.
 * @param {string} name
 * @returns {ScaleDef | null}
 */
export function findScale(name) {
  return scalesByName.get(normalizeScaleName(name)) ?? null;
}

/**
 * Spells a scale by degree, so a seven-note scale uses each letter once.
 * @param {string} rootName For example "F#" or "B♭".
 * @param {ScaleDef} scale
 * @returns {string[]} Note names, root first.
 */
export function spellScale(rootName, scale) {
  const plainRootName = normalizeMusicText(rootName);
  return scale.degrees.map((degree) => spellDegree(plainRootName, degree));
}

/**
 * Lists the tones of a scale.
 * @param {string} rootName
 * @param {ScaleDef} scale
 * @returns {ScaleTone[]} Root first.
 */
export function listScaleTones(rootName, scale) {
  return spellScale(rootName, scale).map((noteName, index) => ({
    pitchClass: parseNoteName(noteName),
    noteName,
    degree: scale.degrees[index],
  }));
}

/**
 * Returns the distance from each note of a scale to the next, ending at the octave.
 * @param {ScaleDef} scale
 * @returns {number[]} Semitones.
 */
export function listStepSizes({ intervals }) {
  return intervals.map((semitones, index) => (intervals[index + 1] ?? 12) - semitones);
}

/**
 * Returns the other usual name of a note: Gb for F#, and F for E#.
 * @param {string} noteName
 * @returns {string | null} Null for a natural note.
 */
export function getEnharmonicName(noteName) {
  const pitchClass = parseNoteName(noteName);
  return (
    [SHARP_NOTE_NAMES[pitchClass], FLAT_NOTE_NAMES[pitchClass]].find((name) => name !== noteName) ?? null
  );
}

function countDoubleAccidentals(rootName, scale) {
  return spellScale(rootName, scale).filter((noteName) => noteName.length > 2).length;
}

/**
 * Names the root of a scale. `enharmonic` yields to the spelling that needs fewer double accidentals, so with
 * "sharp" the major scales include C# and Bb.
 * @param {number} rootPitchClass 0-11.
 * @param {ScaleDef} scale
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {string}
 */
export function chooseScaleRootName(rootPitchClass, scale, enharmonic) {
  const preferredName = chooseRootName(rootPitchClass, scale.degrees, enharmonic);
  const otherName = getEnharmonicName(preferredName);
  const isOtherSimpler =
    otherName !== null &&
    countDoubleAccidentals(otherName, scale) < countDoubleAccidentals(preferredName, scale);
  return isOtherSimpler ? otherName : preferredName;
}

/**
 * Names all twelve roots of a scale, for a key picker.
 * @param {ScaleDef} scale
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {string[]} Indexed by pitch class.
 */
export function listScaleRootNames(scale, enharmonic) {
  return PITCH_CLASSES.map((pitchClass) => chooseScaleRootName(pitchClass, scale, enharmonic));
}
