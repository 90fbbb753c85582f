import { createLruCache } from '../lruCache';
import { DASH_CHARACTERS, INVISIBLE_CHARACTERS } from '../text';
import { parseChordSymbol } from '../theory/chordSymbols';

/**
 * @typedef {object} SheetToken A chord or an unparseable word. Separators and markers produce no token.
 * @property {string} text
 * @property {number} startIndex Offset in the tokenized text, in UTF-16 code units.
 * @property {import('../theory/chordSymbols').ParsedChord | null} chord
 * @property {boolean} [isBassOnly] True for the B of "C /B Am".
 */

const PUNCTUATION = '|¦‖｜,，、;:./\\\\()[\\]{}<>*~_=%&!"“”«»…·•';
// Arrows, box drawing, note symbols, and the surrogate pairs of the bar line and repeat signs.
const SYMBOLS = '\\u2190-\\u21FF\\u2794-\\u27BF\\u2500-\\u257F\\u2669-\\u266C\\uDD00-\\uDD12\\uD834';
// A repeat count ("Dx2") and a footnote prime ("G'") can be attached to a chord, but "C'mon" is one word.
const ATTACHED_MARK = "[x×]\\d{1,2}$|['’′″](?![A-Za-z])";
const SEPARATOR = `[${PUNCTUATION}${SYMBOLS}${DASH_CHARACTERS}${INVISIBLE_CHARACTERS}]|${ATTACHED_MARK}`;
const SEPARATOR_PATTERN = new RegExp(`(${SEPARATOR})`);
const MARKER_PATTERN = /^(?:[x×]\d{0,2}|\d{1,2}(?:[x×]|st|nd|rd|th)?|N[./]?C|D\.[CS]|\+)$/i;
const TRAILING_DASH_PATTERN = new RegExp(`[${DASH_CHARACTERS}]$`);
const TRAILING_INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]$`);
const LIST_SEPARATOR_PATTERN = /[|,;]/;
// Bounds the work per part. "C7(b9,#11,b13)/G" has 11 parts.
const MAX_CHORD_PART_COUNT = 13;

const tokenCache = createLruCache(1024);

/** Returns the longest chord or marker that starts at a part, or that part alone as an unparseable word. */
function readLongestMatch(parts, firstPartIndex) {
  const maxPartCount = Math.min(MAX_CHORD_PART_COUNT, parts.length - firstPartIndex);
  for (let partCount = maxPartCount; partCount > 0; partCount -= 2) {
    const endPartIndex = firstPartIndex + partCount;
    const text = parts.slice(firstPartIndex, endPartIndex).join('');
    if (MARKER_PATTERN.test(text)) return { text, partCount, isMarker: true };
    // "C-" is C minor, but the dashes of "C--G" and "C->G" are separators.
    if (endPartIndex < parts.length && TRAILING_DASH_PATTERN.test(text) && parts[endPartIndex] !== '|')
      continue;
    const chord = TRAILING_INVISIBLE_PATTERN.test(text) ? null : parseChordSymbol(text);
    if (chord) return { text, partCount, chord };
  }
  return { text: parts[firstPartIndex], partCount: 1, chord: null };
}

function splitWord(word) {
  // Even indexes hold the text between separators, which may be empty.
  const parts = word.split(SEPARATOR_PATTERN);
  const tokens = [];
  let startIndex = 0;
  let partIndex = 0;
  while (partIndex < parts.length) {
    if (partIndex % 2 === 1 || parts[partIndex] === '') {
      startIndex += parts[partIndex++].length;
      continue;
    }
    const { text, partCount, chord, isMarker } = readLongestMatch(parts, partIndex);
    const isBassOnly = chord?.suffix === '' && parts[partIndex - 1] === '/' && word[startIndex - 2] !== '/';
    if (!isMarker)
      tokens.push({ text, startIndex, chord, isBassOnly: isBassOnly && parts[partIndex - 2] === '' });
    startIndex += text.length;
    partIndex += partCount;
  }
  return tokens;
}

/** Distinguishes "C-G-Xzz-F" from "B-side", "B-b-baby" and "D-A-N-C-E". */
function isChordSequence(word, tokens) {
  const unparseableTokens = tokens.filter(({ chord }) => !chord);
  if (unparseableTokens.length === 0 || LIST_SEPARATOR_PATTERN.test(word.slice(0, -1))) return true;
  const symbols = new Set(tokens.filter(({ chord }) => chord).map(({ chord }) => chord.symbol));
  return symbols.size > 1 && unparseableTokens.every(({ text }) => text.length > 1);
}

/**
 * Finds the chords in a word such as "Am7", "|C|G7|", "(G)", "D///" or "C-G-Am".
 * @param {string} word
 * @returns {SheetToken[]} The array is cached, so callers must not modify it.
 */
export function tokenizeWord(word) {
  return tokenCache.getOrCreate(word, () => {
    const tokens = splitWord(word);
    return tokens.length === 1 || isChordSequence(word, tokens)
      ? tokens
      : [{ text: word, startIndex: 0, chord: null }];
  });
}
