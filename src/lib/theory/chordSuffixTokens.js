/**
 * @typedef {object} SuffixToken
 * @property {string} type A type in TOKEN_RULES.
 * @property {string} accidental "", "b", "#", "+" or "-".
 * @property {number | null} number The degree number in the token, if it has one.
 */

const DEGREE_NUMBER = '13|11|[245679]';
const SEVENTH_CHORD_NUMBER = '7|9|11|13';

// The first rule that matches at the current index wins. Group 1 is the accidental and group 2 the number.
const TOKEN_RULES = [
  ['separator', /[(),/.]/y],
  ['majorSeventh', new RegExp(`(?:major|maj|ma|M|j|[Δ^])\\.?()(${SEVENTH_CHORD_NUMBER})`, 'y')],
  ['majorSeventh', new RegExp(`()(${SEVENTH_CHORD_NUMBER})(?:maj|M)(?!7)`, 'y')],
  ['majorSeventh', /[Δ^]|#7/y],
  ['major', /major|maj|M/y],
  ['minor', /minor|min|mi|m|^-(?!5)/y],
  ['omission', /(?:no|omit)()(3|5|9|11)(?:rd|th)?/y],
  ['halfDiminished', /ø|half-?dim(?:inished)?/y],
  ['diminished', /diminished|dim|°|^[o0]/y],
  ['dominant', /dom(?:inant)?(?=\d)/y],
  ['altered', /alt(?:ered)?/y],
  ['suspension', /sus(?:pended)?(?:\(?(#(?=4)|b(?=2))?([24])(?:nd|th)?)?/y],
  ['addition', new RegExp(`add\\(?([#b+-]?)(${DEGREE_NUMBER})(?:th)?`, 'y')],
  ['addition', /\+()([24])/y],
  // A leading "+" before 7 or 9 is the quality (C+7); after a number it is a sharp (C7+9).
  ['augmented', /augmented|aug|^\+(?!5)|\+(?!\d)/y],
  ['alteration', /([#b+-])(13|11|[24569])/y],
  // The sign follows the number in "7/5+" and "7(9-)".
  ['alteration', /(?=[59]([+-])(?:$|[),/]))([59])[+-]/y],
  ['number', new RegExp(`()(${DEGREE_NUMBER})(?:th)?`, 'y')],
];

const CASE_INSENSITIVE_WORD_PATTERN =
  /major|maj|ma(?=\d)|minor|min|mi|half|diminished|dim|dominant|dom|augmented|aug|altered|alt|suspended|sus|add|omit|no|th/gi;
const BALANCED_PARENTHESES_PATTERN = /^[^()]*(?:\([^()]+\)[^()]*)*$/;
const DANGLING_SEPARATOR_PATTERN = /^[,.]|[,/.]$|[,/.]{2}/;

function normalizeSuffix(suffix) {
  return suffix
    .replace(/flat/gi, 'b')
    .replace(/sharp/gi, '#')
    .replace(/\s+/g, '')
    .replace(/[∆△]/g, 'Δ')
    .replace(/[Ø∅]/g, 'ø')
    .replace(CASE_INSENSITIVE_WORD_PATTERN, (word) => word.toLowerCase());
}

function readToken(text, index) {
  for (const [type, pattern] of TOKEN_RULES) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) {
      const [tokenText, accidental = '', number] = match;
      return { type, accidental, number: number ? Number(number) : null, length: tokenText.length };
    }
  }
  return null;
}

/**
 * Splits a chord suffix into tokens.
 * @param {string} suffix The text between the root and the slash bass, after `normalizeMusicText`.
 * @returns {SuffixToken[] | null} Null when any part of `suffix` is not a token.
 */
export function tokenizeChordSuffix(suffix) {
  const text = normalizeSuffix(suffix);
  if (!BALANCED_PARENTHESES_PATTERN.test(text) || DANGLING_SEPARATOR_PATTERN.test(text)) return null;
  const tokens = [];
  let index = 0;
  while (index < text.length) {
    const token = readToken(text, index);
    if (!token) return null;
    tokens.push(token);
    index += token.length;
  }
  return tokens;
}
