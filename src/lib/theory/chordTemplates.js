import chordTemplates from '../../../assets/data/chordTemplates.json';
import { getDegreeSemitones } from './degrees';
import { createPitchClassMask } from './notes';

/**
 * @typedef {object} ChordTemplate
 * @property {string} id
 * @property {string} symbol The suffix that the app writes; empty for a major triad.
 * @property {string} name
 * @property {string[]} aliases
 * @property {number[]} intervals Semitones above the root of the full stack.
 * @property {import('./degrees').Degree[]} degrees The full stack, in the order of `intervals`.
 * @property {string} family
 * @property {boolean} isRare
 */

/** @type {ChordTemplate[]} */
export const CHORD_TEMPLATES = chordTemplates;

const templatesByMask = new Map(
  CHORD_TEMPLATES.map((template) => [createPitchClassMask(template.intervals), template]),
);

/**
 * Returns the template with the same pitch classes as a parsed chord, ignoring any slash bass.
 * @param {{ stackDegrees: import('./degrees').Degree[] }} chord
 * @returns {ChordTemplate | null}
 */
export function findChordTemplate({ stackDegrees }) {
  return templatesByMask.get(createPitchClassMask(stackDegrees.map(getDegreeSemitones))) ?? null;
}

/**
 * Returns the tones that a chord can omit and keep its name.
 * @param {import('./degrees').Degree[]} stackDegrees
 * @returns {import('./degrees').Degree[]} In the order of `stackDegrees`.
 */
export function getOptionalDegrees(stackDegrees) {
  if (stackDegrees.length < 4) return [];
  const hasAnyDegree = (...degrees) => degrees.some((degree) => stackDegrees.includes(degree));
  const hasSeventh = hasAnyDegree('b7', '7');
  const isThirteenth = hasSeventh && hasAnyDegree('13', 'b13');
  const isEleventh = hasSeventh && hasAnyDegree('11', '#11');
  const isDominantEleventh =
    hasAnyDegree('b7') && hasAnyDegree('9', 'b9') && hasAnyDegree('11') && !isThirteenth;
  const isOptional = { 3: isDominantEleventh, 5: true, 9: isEleventh || isThirteenth, 11: isThirteenth };
  return stackDegrees.filter((degree) => isOptional[degree]);
}

/**
 * Returns the template that has an id.
 * @param {string} templateId
 * @returns {ChordTemplate | null}
 */
export function getChordTemplateById(templateId) {
  return CHORD_TEMPLATES.find(({ id }) => id === templateId) ?? null;
}
