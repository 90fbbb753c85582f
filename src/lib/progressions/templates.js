import progressionTemplates from '../../../assets/data/progressionTemplates.json';
import { parseNoteName } from '../theory/notes';
import { resolveNumeral } from '../theory/numerals';
import { createEmptyProgression, createProgressionChord } from './progressions';

/**
 * @typedef {object} ProgressionTemplate
 * @property {string} id
 * @property {string} name
 * @property {string} genre
 * @property {'major' | 'minor'} keyType
 * @property {string[]} degrees Roman numerals, as `formatNumeral` writes them.
 * @property {number[]} beatCounts In the order of `degrees`.
 */

/** @type {ProgressionTemplate[]} */
export const PROGRESSION_TEMPLATES = progressionTemplates;

export const TEMPLATE_GENRES = [...new Set(PROGRESSION_TEMPLATES.map(({ genre }) => genre))];

/**
 * Resolves a template to chords.
 * @param {ProgressionTemplate} template
 * @param {string} tonicName
 * @returns {import('./progressions').Progression}
 */
export function resolveTemplate({ name, keyType, degrees, beatCounts }, tonicName) {
  return {
    ...createEmptyProgression({ keyRoot: parseNoteName(tonicName), keyType }),
    name,
    chords: degrees.map((numeral, index) =>
      createProgressionChord(resolveNumeral(numeral, tonicName), beatCounts[index]),
    ),
  };
}
