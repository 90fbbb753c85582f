import { DASH_CHARACTERS, INVISIBLE_CHARACTERS } from '../text';
import { parseKeyName } from '../theory/keys';
import { maskText } from './chordLines';

// Indexed by fret.
const FRET_WORDS = [
  'none no',
  'one first i',
  'two second ii',
  'three third iii',
  'four fourth iv',
  'five fifth v',
  'six sixth vi',
  'seven seventh vii',
  'eight eighth viii',
  'nine ninth ix',
  'ten tenth x',
  'eleven eleventh xi',
  'twelve twelfth xii',
].map((words) => words.split(' '));

const GAP = `[\\s:=@#.,*(${DASH_CHARACTERS}${INVISIBLE_CHARACTERS}]{0,20}`;
// The lookahead excludes the pronoun in "the capo I lost".
const FRET = `(?!i [a-z])(1[0-2]|0?\\d|${FRET_WORDS.flat().join('|')})(?:st|nd|rd|th|fr)?(?![a-z\\d'’])`;
const CAPO_PATTERN = new RegExp(
  [
    `\\b[ck]apo(?:traste)?${GAP}(?:(?:on|at|in|to|up|na|the|fret|fr)${GAP}){0,3}${FRET}(?:\\sfret)?`,
    `\\b${FRET}\\sfret\\scapo\\b`,
    '\\b(?:no|without(?:\\sa)?)\\scapo\\b',
  ].join('|'),
  'i',
);

const KEY_LABEL = '(?:(?:original|song|in|the)\\s){0,2}(?:key(?:\\s(?:of|is))?\\b|(?:tom|tono|tonart)(?=:))';
const KEY_NAME = '[a-g](?:[#b♯♭]|[\\s-]?(?:sharp|flat))?(?:\\s?(?:major|minor|maj|min)|m)?';
// The label starts the line or follows a separator, unlike the "key" of "turn the key a little".
const KEY_PATTERN = new RegExp(
  `(?:^\\s?|[^a-z\\s]\\s?|\\s\\s|\\t)${KEY_LABEL}${GAP}\\[?(${KEY_NAME})(?![\\w#'’])`,
  'i',
);
const KEYWORD_PATTERN = /[ck]apo|key|to(?:m|no|nart):/i;

function parseFret(text) {
  const word = text.toLowerCase();
  return /\d/.test(word) ? Number(word) : FRET_WORDS.findIndex((words) => words.includes(word));
}

/**
 * Reads what a line says about the capo and the key: "Capo on 2nd fret", "Key: G", "{capo: 3}".
 * @param {string} text One line.
 * @returns {{ capoFret: number | null, key: import('../theory/keys').Key | null, remainder: string } | null}
 *   Null when the line states neither. `capoFret` is 0-12, and `remainder` is `text` with the statements masked.
 */
export function readStatements(text) {
  if (!KEYWORD_PATTERN.test(text)) return null;
  const capoMatch = CAPO_PATTERN.exec(text);
  const textWithoutCapo = text.replace(CAPO_PATTERN, maskText);
  const keyMatch = KEY_PATTERN.exec(textWithoutCapo);
  if (!capoMatch && !keyMatch) return null;
  return {
    capoFret: capoMatch && parseFret(capoMatch[1] ?? capoMatch[2] ?? 'none'),
    key: keyMatch && parseKeyName(keyMatch[1]),
    remainder: textWithoutCapo.replace(KEY_PATTERN, maskText),
  };
}
