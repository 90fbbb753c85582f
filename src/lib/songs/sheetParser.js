import { STRING_COUNT } from '../../constants/limits';
import { STANDARD_TUNING_PITCHES } from '../../constants/tunings';
import { inferKey } from '../theory/keyInference';
import { transposeKey } from '../theory/keys';
import { getPitchClass } from '../theory/notes';
import { classifyLine, findEnclosedChords } from './lineClassification';

/**
 * @typedef {import('./lineClassification').LineClassification & { text: string, ending: string }} SheetLine
 *
 * @typedef {object} ParsedSheet
 * @property {SheetLine[]} lines
 * @property {import('../theory/chordSymbols').ParsedChord[]} chords As written, in order, with repetitions.
 * @property {string[]} flaggedTokens The unparseable words of the chord lines, in order.
 * @property {number} capoFret 0-12: the first capo position that the text states, or 0.
 * @property {import('../theory/keys').Key | null} soundingKey With that capo. Null without chords.
 */

// Word separates lines with a vertical tab, and PDF text separates pages with a form feed.
const LINE_ENDING_PATTERN = /(\r\n|[\n\r\v\f\u0085\u2028\u2029])/;
const PARENTHESES_PATTERN = /\([^()]*\)/g;
const LIST_MARKERS = ['a', 'b', 'c'];
const TUNING_WORD_PATTERN = /\b(?:tun(?:e|ed|ing)|standard|(?:drop|open) [a-g])\b|afina|accordage|stimmung/i;
const TUNING_LABEL_PATTERN = /tuning\W{0,4}$/i;

/** Some songbooks write "(G)Seven (D)lanterns". A lone "(C) 2019" or a list of "(a)", "(b)" is not that format. */
function resolveParenthesizedChords(lines) {
  const tokensByLine = lines.map(({ kind, text }) =>
    kind === 'lyrics' && text.includes('(') ? findEnclosedChords(text, PARENTHESES_PATTERN) : [],
  );
  const tokens = tokensByLine.flat();
  if (tokens.length < 2 || tokens.every(({ text }) => LIST_MARKERS.includes(text.toLowerCase())))
    return lines;
  return lines.map((line, index) =>
    tokensByLine[index].length > 0 ? { ...line, kind: 'inline', tokens: tokensByLine[index] } : line,
  );
}

function hasStandardIntervals(pitchClasses) {
  const offsets = STANDARD_TUNING_PITCHES.map((pitch, index) => getPitchClass(pitch - pitchClasses[index]));
  return new Set(offsets).size === 1;
}

/** The open strings of a tuning look like six major chords. Without a label, only standard intervals are one. */
function isTuningValue({ text, tokens }, previousText, isOnlyLine) {
  const pitchClasses = tokens
    .filter(({ chord }) => chord?.suffix === '')
    .map(({ chord }) => chord.rootPitchClass);
  if (pitchClasses.length < STRING_COUNT) return false;
  if (TUNING_WORD_PATTERN.test(text) || TUNING_LABEL_PATTERN.test(previousText)) return true;
  return (
    !isOnlyLine &&
    tokens.length === STRING_COUNT &&
    [pitchClasses, [...pitchClasses].reverse()].some(hasStandardIntervals)
  );
}

function parseLines(text) {
  const parts = text.split(LINE_ENDING_PATTERN);
  const isOnlyLine = !LINE_ENDING_PATTERN.test(text.trim());
  const lines = [];
  for (let index = 0; index < parts.length; index += 2) {
    const line = {
      text: parts[index],
      ending: parts[index + 1] ?? '',
      ...classifyLine(parts[index], isOnlyLine),
    };
    lines.push(
      isTuningValue(line, parts[index - 2] ?? '', isOnlyLine)
        ? { ...line, kind: 'metadata', tokens: [] }
        : line,
    );
  }
  return resolveParenthesizedChords(lines);
}

/**
 * Parses a chord list, bar lines, chords above lyrics or ChordPro, in time linear in the length of `text`.
 * @param {string} text
 * @returns {ParsedSheet}
 */
export function parseSheet(text) {
  const lines = parseLines(text);
  const tokens = lines.flatMap((line) => line.tokens);
  const chords = tokens.filter(({ chord, isBassOnly }) => chord && !isBassOnly).map(({ chord }) => chord);
  const capoFret = lines.find(({ statedCapoFret }) => Number.isInteger(statedCapoFret))?.statedCapoFret ?? 0;
  const statedKey = lines.find((line) => line.statedKey)?.statedKey;
  // With a capo, some sheets state the key of the shapes and others the key that sounds.
  const writtenKey = inferKey(chords, statedKey ? [statedKey, transposeKey(statedKey, -capoFret)] : []);
  return {
    lines,
    chords,
    flaggedTokens: tokens.filter(({ chord }) => !chord).map((token) => token.text),
    capoFret,
    soundingKey: writtenKey && transposeKey(writtenKey, capoFret),
  };
}
