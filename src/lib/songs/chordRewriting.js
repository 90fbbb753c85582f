import { INVISIBLE_CHARACTERS } from '../text';
import { transposeChord } from '../theory/chordTransposition';

/**
 * @typedef {object} LineSegment
 * @property {'chord' | 'flagged' | 'text'} type
 * @property {string} text After the transposition.
 * @property {string} sourceText
 */

// The parser has already validated the note, so these patterns only find where its characters end.
const IGNORED = `(?:[${INVISIBLE_CHARACTERS}]|\\uFE0E|\\uFE0F)*`;
const CODE_POINT = '[^][\\uDC00-\\uDFFF]?';
const NATURAL_NOTE_PATTERN = new RegExp(`^(${IGNORED})(${CODE_POINT})`);
const ALTERED_NOTE_PATTERN = new RegExp(
  `^(${IGNORED})(${CODE_POINT})${IGNORED}(?:[^#b]?(?:sharp|flat)|${CODE_POINT})(?:\\uFE0E|\\uFE0F)?`,
  'i',
);
const BASS_PATTERN = /[^/／]*$/;
const LEADING_ALTERATION_PATTERN = /^(?:[#b♯♭]|sharp|flat)\d+/;
const WHITESPACE_RUN_PATTERN = /[^\S\uFEFF]{2,}|\t/g;

/** Returns the new note name in the letter case of the note that starts `text`, and the text after that note. */
function replaceLeadingNote(text, oldNoteName, newNoteName) {
  const [noteText, prefix, letter] = (
    oldNoteName.length > 1 ? ALTERED_NOTE_PATTERN : NATURAL_NOTE_PATTERN
  ).exec(text);
  const isLowerCase = letter !== letter.toUpperCase();
  return [prefix + (isLowerCase ? newNoteName.toLowerCase() : newNoteName), text.slice(noteText.length)];
}

/**
 * Rewrites the root and the bass of a chord, and keeps every other character and the letter case.
 * @param {import('./wordTokens').SheetToken} token A token with a chord.
 * @param {import('../theory/chordTransposition').Transposition} transposition
 * @returns {string}
 */
export function rewriteChord({ text, chord }, transposition) {
  const { rootName, bassName } = transposeChord(chord, transposition);
  const [rootText, remainder] = replaceLeadingNote(text, chord.rootName, rootName);
  // Without parentheses, F#b5 shifted to G would read as Gb5.
  const suffix = rootName.length === 1 ? remainder.replace(LEADING_ALTERATION_PATTERN, '($&)') : remainder;
  if (!bassName) return rootText + suffix;
  return (
    rootText +
    suffix.replace(BASS_PATTERN, (bassText) =>
      replaceLeadingNote(bassText, chord.bassName, bassName).join(''),
    )
  );
}

/**
 * Splits a line into segments and replaces its chords. On a chord line, a run of two or more spaces is resized,
 * to at least one, so that the text after it keeps its column.
 * @param {import('./sheetParser').SheetLine} line
 * @param {(token: import('./wordTokens').SheetToken) => string} getChordText
 * @returns {LineSegment[]} Text segments, which may be empty, alternate with tokens.
 */
export function rewriteLine({ kind, text, tokens }, getChordText) {
  // The number of columns by which the output is ahead of the source.
  let columnOffset = 0;

  function resizeWhitespace(run) {
    if (run.includes('\t')) {
      columnOffset = 0;
      return run;
    }
    const length = Math.max(1, run.length - columnOffset);
    columnOffset += length - run.length;
    return run.slice(0, length).padEnd(length, run.at(-1));
  }

  function createTextSegment(sourceText, trailingText = '') {
    const isResized = kind === 'chords' && columnOffset !== 0;
    const resizedText = isResized ? sourceText.replace(WHITESPACE_RUN_PATTERN, resizeWhitespace) : sourceText;
    return { type: 'text', text: resizedText + trailingText, sourceText: sourceText + trailingText };
  }

  if (tokens.length === 0) return [createTextSegment(text)];
  const segments = [];
  let index = 0;
  tokens.forEach((token) => {
    segments.push(createTextSegment(text.slice(index, token.startIndex)));
    const tokenText = token.chord ? getChordText(token) : token.text;
    segments.push({ type: token.chord ? 'chord' : 'flagged', text: tokenText, sourceText: token.text });
    columnOffset += tokenText.length - token.text.length;
    index = token.startIndex + token.text.length;
  });
  const endIndex = text.trimEnd().length;
  segments.push(createTextSegment(text.slice(index, endIndex), text.slice(endIndex)));
  return segments;
}
