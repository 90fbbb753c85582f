import { DASH_CHARACTERS, INVISIBLE_CHARACTERS } from '../text';
import { classifyPlainLine, isUnambiguousChord, maskText, tokenizeText } from './chordLines';
import { readStatements } from './statements';

/**
 * @typedef {object} LineClassification
 * @property {'blank' | 'chords' | 'inline' | 'lyrics' | 'heading' | 'metadata' | 'directive' | 'tablature'} kind
 *   An "inline" line has its chords in brackets among the lyrics.
 * @property {import('./wordTokens').SheetToken[]} tokens Empty unless `kind` is "chords" or "inline".
 * @property {number | null} [statedCapoFret] 0-12.
 * @property {import('../theory/keys').Key | null} [statedKey]
 */

const PADDING = `[\\s${INVISIBLE_CHARACTERS}]*`;
const DASH = `[${DASH_CHARACTERS}]`;
const STRING_NAME = '[A-Ga-g][#b♯♭]?';

const BLANK_PATTERN = new RegExp(`^${PADDING}$`);
const DIRECTIVE_PATTERN = new RegExp(`^${PADDING}(?:\\{[^{}]*\\}${PADDING}$|#)`);
const TABLATURE_PATTERN = new RegExp(
  `^${PADDING}(?:${[
    // "e|--0--|", "B:-1-3-"
    `(?:${STRING_NAME}\\d?|\\d)\\s{0,2}[|:[│]{1,3}[*o]?(?:${DASH}{2}|${DASH}[\\d(x|]|[\\dx]{1,2}[${DASH_CHARACTERS}hpb/])`,
    // "E--3--5--", "|--3--|", "G--------"
    `(?:${STRING_NAME}\\s?|\\|)?${DASH}(?=[^\\sA-G]{4,}(?:\\s[^A-G]*)?$)(?:${DASH}{5}|${DASH}*\\d{1,2}(?:${DASH}{2}|[hpb/]|${DASH}\\d{1,2}${DASH}))`,
    // "e| 0 2 3 |"
    `${STRING_NAME}\\|[\\s|]*\\d[\\d\\s|]*$`,
  ].join('|')})`,
);
const METADATA_PATTERN = new RegExp(
  [
    `^${PADDING}(?:title|song|artist|album|author|composer|by|tempo|time|tuning)\\s?:`,
    `^${PADDING}strum(?:ming)?(?: pattern)?\\b[^a-ce-g]*$`,
  ].join('|'),
  'i',
);
// Down and up strokes: "D D U U D U".
const STRUMMING_PATTERN = new RegExp(`^(?:[\\w ]{1,20}:)?(?=[^U]*U)[DUXx\\s,|/${DASH_CHARACTERS}]+$`);
// A name with its frets, which a new name would contradict: "G 320003", "C: x-3-2-0-1-0".
const FINGERING_PATTERN =
  /(?:^|[\s:=-])(?:[\dxX]{6}|(?:(?:\d{1,2}|[xX])[-. ]){5}(?:\d{1,2}|[xX]))(?![\w)\]])/;
const BRACKET_PATTERN = /\[[^[\]]*\]/g;

/**
 * Lists the chords of a line that are enclosed in brackets.
 * @param {string} text One line.
 * @param {RegExp} groupPattern Global; matches one pair of single-character brackets and their content.
 * @returns {import('./wordTokens').SheetToken[]}
 */
export function findEnclosedChords(text, groupPattern) {
  const tokens = [...text.matchAll(groupPattern)].flatMap((match) => {
    const groupTokens = tokenizeText(match[0].slice(1, -1), match.index + 1);
    // In ChordPro, "[*A]" is an annotation.
    return match[0][1] !== '*' && groupTokens.every(({ chord }) => chord) ? groupTokens : [];
  });
  // Without another chord, "[Do]" is solfège and not D diminished.
  return tokens.some(({ chord }) => chord.suffix !== 'o') ? tokens : [];
}

function classifyBracketedLine(text) {
  const tokens = text.includes('[') ? findEnclosedChords(text, BRACKET_PATTERN) : [];
  if (tokens.length === 0) return null;
  const outerTokens = classifyPlainLine(text.replace(BRACKET_PATTERN, maskText), false).tokens;
  // "G [D] Em" is a chord line, while "[G]e [D]e" is a lyric.
  const isChordLine = outerTokens.some(isUnambiguousChord) && !/\]\w/.test(text);
  return isChordLine ? null : { kind: 'inline', tokens };
}

/** Chords can follow a statement ("Capo 2: G C D"), but one chord only describes it ("Capo 3 - G shapes"). */
function classifyStatementLine({ remainder }) {
  const { tokens } = classifyPlainLine(remainder, false);
  const hasChords = tokens.length > 1 && tokens.every(({ chord }) => chord);
  return hasChords ? { kind: 'chords', tokens } : { kind: 'metadata', tokens: [] };
}

function classifyContent(text, statements, isOnlyLine) {
  if (DIRECTIVE_PATTERN.test(text)) return { kind: 'directive', tokens: [] };
  if (TABLATURE_PATTERN.test(text)) return { kind: 'tablature', tokens: [] };
  const bracketedLine = classifyBracketedLine(statements?.remainder ?? text);
  if (bracketedLine) return bracketedLine;
  if (METADATA_PATTERN.test(text) || STRUMMING_PATTERN.test(text)) return { kind: 'metadata', tokens: [] };
  if (statements) return classifyStatementLine(statements);
  const plainLine = classifyPlainLine(text, isOnlyLine);
  return plainLine.kind !== 'lyrics' && FINGERING_PATTERN.test(text)
    ? { kind: 'metadata', tokens: [] }
    : plainLine;
}

/**
 * Classifies one line of a chord sheet and locates its chords.
 * @param {string} text Without its line ending.
 * @param {boolean} isOnlyLine Whether the sheet has no other text.
 * @returns {LineClassification}
 */
export function classifyLine(text, isOnlyLine) {
  if (BLANK_PATTERN.test(text)) return { kind: 'blank', tokens: [] };
  const statements = readStatements(text);
  const classification = classifyContent(text, statements, isOnlyLine);
  return statements
    ? { ...classification, statedCapoFret: statements.capoFret, statedKey: statements.key }
    : classification;
}
