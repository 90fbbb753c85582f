import { removeDoubleAccidental, spellDegree } from './degrees';

// Numerals count from the major scale in every key, as degrees do, so the chords of A minor include bIII and bVII.
const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII'];
const FIGURES_BY_SUFFIX = { dim: '°', dim7: '°7', m7b5: 'ø7', aug: '+' };
const MINOR_PREFIX_PATTERN = /^m(?!aj)/;
const NUMERAL_PATTERN = /^([#b]*)([IV]+|[iv]+)(.*)$/;

/**
 * Returns the Roman numeral of a chord: "ii7", "bVII", "vii°". Lower case means a minor 3rd.
 * @param {import('./degrees').Degree} rootDegree The chord's root above the tonic, within one octave.
 * @param {{ suffix: string, degrees: import('./degrees').Degree[] }} quality `suffix` is in the form that the
 *   app writes.
 * @returns {string}
 */
export function formatNumeral(rootDegree, { suffix, degrees }) {
  const numeral = ROMAN_NUMERALS[Number(rootDegree.slice(-1)) - 1];
  const figure = FIGURES_BY_SUFFIX[suffix] ?? suffix.replace(MINOR_PREFIX_PATTERN, '');
  return rootDegree.slice(0, -1) + (degrees.includes('b3') ? numeral.toLowerCase() : numeral) + figure;
}

/**
 * Returns the chord symbol of a numeral in a key. It is the inverse of `formatNumeral`.
 * @param {string} numeral
 * @param {string} tonicName
 * @returns {string}
 */
export function resolveNumeral(numeral, tonicName) {
  const [, accidentals, letters, figure] = NUMERAL_PATTERN.exec(numeral);
  const rootDegree = accidentals + (ROMAN_NUMERALS.indexOf(letters.toUpperCase()) + 1);
  const minorPrefix = letters === letters.toLowerCase() ? 'm' : '';
  const suffix = Object.keys(FIGURES_BY_SUFFIX).find((key) => FIGURES_BY_SUFFIX[key] === figure);
  return removeDoubleAccidental(spellDegree(tonicName, rootDegree)) + (suffix ?? minorPrefix + figure);
}
