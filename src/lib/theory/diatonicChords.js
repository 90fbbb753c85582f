import { findChordTemplate } from './chordTemplates';
import { formatDegree, removeDoubleAccidental, rotateIntervals } from './degrees';
import { formatNumeral } from './numerals';
import { spellScale } from './scales';

/**
 * @typedef {object} DiatonicChord
 * @property {string} symbol Never has a double accidental, so the triad on F## is Gdim.
 * @property {string} numeral
 * @property {string} rootName As the scale spells it.
 * @property {string} suffix
 * @property {import('./degrees').Degree[]} degrees
 */

const STACKED_DEGREE_NUMBERS = { 3: [1, 3, 5], 4: [1, 3, 5, 7] };

/**
 * Stacks thirds on each note of a scale.
 * @param {string} rootName
 * @param {import('./scales').ScaleDef} scale
 * @param {object} [options]
 * @param {3 | 4} [options.noteCount] 3 for triads, 4 for seventh chords.
 * @returns {DiatonicChord[]} Tonic first. Empty unless `scale.hasDiatonic`.
 */
export function buildDiatonicChords(rootName, scale, { noteCount = 3 } = {}) {
  const degreeNumbers = STACKED_DEGREE_NUMBERS[noteCount];
  if (!degreeNumbers) throw new RangeError(`noteCount must be 3 or 4, received ${noteCount}`);
  if (!scale.hasDiatonic) return [];
  return spellScale(rootName, scale).map((chordRootName, index) => {
    const intervals = rotateIntervals(scale.intervals, index);
    const degrees = degreeNumbers.map((number) => formatDegree(number, intervals[number - 1]));
    const suffix = findChordTemplate({ stackDegrees: degrees }).symbol;
    return {
      symbol: removeDoubleAccidental(chordRootName) + suffix,
      numeral: formatNumeral(scale.degrees[index], { suffix, degrees }),
      rootName: chordRootName,
      suffix,
      degrees,
    };
  });
}
