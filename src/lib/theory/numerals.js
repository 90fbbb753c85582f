import { getNoteDegree } from './degrees';

// Numerals count from the major scale in every key, as degrees do, so the chords of A minor include bIII and bVII.
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const FIGURES_BY_SUFFIX = { dim: '°', dim7: '°7', m7b5: 'ø7', aug: '+' };
const MINOR_PREFIX_PATTERN = /^m(?!aj)/;

/**
 * Returns the Roman numeral of a chord in a key: "ii7", "bVII", "vii°". Lower case means a minor 3rd.
 * @param {string} tonicName
 * @param {{ rootName: string, suffix: string, degrees: import('./degrees').Degree[] }} chord `suffix` is in the
 *   form that the app writes.
 * @returns {string}
 */
export function formatNumeral(tonicName, { rootName, suffix, degrees }) {
  const rootDegree = getNoteDegree(tonicName, rootName);
  const numeral = ROMAN_NUMERALS[Number(rootDegree.slice(-1)) - 1];
  const figure = FIGURES_BY_SUFFIX[suffix] ?? suffix.replace(MINOR_PREFIX_PATTERN, '');
  return rootDegree.slice(0, -1) + (degrees.includes('b3') ? numeral.toLowerCase() : numeral) + figure;
}
