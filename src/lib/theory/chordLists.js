import { normalizeMusicText } from '../text';
import { parseChordSymbol } from './chordSymbols';

// A space or a comma inside the parentheses of a suffix, as in "C7(b9, #11)", does not end the word.
const WORD_PATTERN = /[^\s,;|、()](?:\([^()]{0,20}\)|[^\s,;|、)])*|\([#b+-]?\d[^()]{0,20}\)|[,;|、\n]/g;
const SEPARATOR_PATTERN = /^[-,;|、\n>→·&]*$/;
const ENCLOSING_PUNCTUATION_PATTERN = /^["'“‘[]{1,3}|["'”’\].]{1,3}$/g;
const DASH_BEFORE_NOTE_PATTERN = /(?:->?|→)(?=[A-Ga-g])/;
const FLAT_ALTERATION_PATTERN = /^b(5|9|13)/;
const MAX_LISTED_TOKEN_COUNT = 3;
const MAX_LISTED_TOKEN_LENGTH = 16;

function splitTokens(text) {
  const words =
    normalizeMusicText(text)
      .replace(/ ?\/ ?/g, '/')
      .match(WORD_PATTERN) ?? [];
  return words.map((word) => word.replace(ENCLOSING_PUNCTUATION_PATTERN, ''));
}

/** Returns the chords of "Am7" or "C-G-Am", or null. */
function parseToken(token) {
  const chord = parseChordSymbol(token);
  if (chord) return [chord];
  const chords = token.split(DASH_BEFORE_NOTE_PATTERN).map(parseChordSymbol);
  return chords.includes(null) ? null : chords;
}

/**
 * Parses chord names separated by spaces, commas, bars or dashes. A word that is no chord by itself continues
 * the previous name where it can, so "F sharp minor" is one chord.
 * @param {string} text
 * @returns {{ chords: import('./chordSymbols').ParsedChord[], invalidTokens: string[] }} Both in input order.
 */
export function parseChordList(text) {
  const chords = [];
  const invalidTokens = [];
  let previousChord = null;
  for (const token of splitTokens(text)) {
    const continuedChord = previousChord && parseChordSymbol(`${previousChord.symbol} ${token}`);
    previousChord = null;
    if (SEPARATOR_PATTERN.test(token)) continue;

    // "b5" is also the power chord B5, but not in "Am7 b5".
    const isAlteration = FLAT_ALTERATION_PATTERN.test(token) && continuedChord?.suffix.includes('7');
    const tokenChords = isAlteration ? null : parseToken(token);
    if (tokenChords) chords.push(...tokenChords);
    else if (continuedChord) chords[chords.length - 1] = continuedChord;
    else invalidTokens.push(token);
    if (tokenChords || continuedChord) previousChord = chords.at(-1);
  }
  return { chords, invalidTokens };
}

function quoteToken(token) {
  const characters = [...token];
  const ellipsis = characters.length > MAX_LISTED_TOKEN_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_LISTED_TOKEN_LENGTH).join('')}${ellipsis}”`;
}

/**
 * Names the first tokens that are not chords, as a message for the user.
 * @param {string[]} invalidTokens
 * @returns {string | null} Null when `invalidTokens` is empty.
 */
export function describeInvalidTokens(invalidTokens) {
  if (invalidTokens.length === 0) return null;
  const names = invalidTokens.slice(0, MAX_LISTED_TOKEN_COUNT).map(quoteToken).join(', ');
  const predicate = invalidTokens.length === 1 ? "isn't a chord name" : "aren't chord names";
  return `${names} ${predicate}. Try Am7 or D/F#.`;
}
