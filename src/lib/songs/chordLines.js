import { INVISIBLE_CHARACTERS } from '../text';
import { parseChordSymbol } from '../theory/chordSymbols';
import { tokenizeWord } from './wordTokens';

/** @typedef {import('./wordTokens').SheetToken} SheetToken */

const SECTION_WORDS =
  '(?:(?:pre|post)[- ]?)?(?:chorus|verse)|intro(?:duction)?|outro|bridge|solo|interlude|instrumental|ending|' +
  'coda|tag|refrain|break(?:down)?|riff|turnaround|hook|vamp|middle (?:8|eight)|part|section|chords?';
const SECTION_NAME = `(?:(?:guitar|final|last|\\d(?:st|nd|rd|th)) )?(?:${SECTION_WORDS})(?![a-z])`;
const SECTION_LABEL_PATTERN = new RegExp(`^[\\s*${INVISIBLE_CHARACTERS}]*${SECTION_NAME}`, 'i');
const COLON_LABEL_PATTERN = /^\s*([^\s:|‖][^:|‖]{0,29}):(?![|‖])/;
const LETTERED_SECTION_PATTERN = /^\s*(?:verse|chorus|bridge|part|section|riff|solo) [a-d]\s*$/i;
const INSTRUCTION_PATTERN =
  /\b(?:no chord|let ring|fade(?: out)?|palm mute|al (?:coda|fine)|repeat|twice|times|then|hold|stop|tacet|riff|fill|bars?|rit|fine|etc)\b/gi;
const GROUP_PATTERN = /\([^()]*\)|\[[^[\]]*\]|\{[^{}]*\}/g;
// A word is a run without whitespace, or a chord that is written with spaces: "C sharp minor", "C7 (b9)".
const WORD_PATTERN = new RegExp(
  [
    '[A-G][#b♯♭]?(?: (?:sharp|flat))?(?: (?:major|minor|(?:maj|min|dim|aug|sus|add)\\d*))?(?=[,|]?(?:\\s|$))',
    '[A-G][\\w#♯♭]{0,6}[m379] \\(?(?:[#b♯♭](?:5|9|11|13)|(?:sus|add)\\d)\\S*',
    '\\S+',
  ].join('|'),
  'g',
);
// A word of letters that does not start with a note needs no parsing.
const PLAIN_WORD_PATTERN = /^[H-MO-WYZh-mo-wyz][A-Za-z']*$/;
const AMBIGUOUS_CHORD_PATTERN = /^(?:[a-g]o|am?|a (?:flat|sharp|major|minor|dim))$/i;
const STANDALONE_CHORD_PATTERN = /^A(?:m| major| minor)?$/;

/**
 * Replaces text with spaces, so that the offsets of the text after it stay the same.
 * @param {string} text
 * @returns {string}
 */
export function maskText(text) {
  return ' '.repeat(text.length);
}

/**
 * Lists the chords and the unparseable words of a text.
 * @param {string} text
 * @param {number} [offset] Added to each `startIndex`.
 * @returns {SheetToken[]}
 */
export function tokenizeText(text, offset = 0) {
  const tokens = [];
  for (let match = WORD_PATTERN.exec(text); match; match = WORD_PATTERN.exec(text)) {
    const word = match[0];
    const startIndex = offset + match.index;
    if (PLAIN_WORD_PATTERN.test(word)) tokens.push({ text: word, startIndex, chord: null });
    else
      tokenizeWord(word).forEach((token) =>
        tokens.push({ ...token, startIndex: startIndex + token.startIndex }),
      );
  }
  return tokens;
}

/**
 * Returns whether a token is a chord that is not also a word, as "Am", "Do" and "a" are.
 * @param {SheetToken} token
 * @returns {boolean}
 */
export function isUnambiguousChord({ text, chord }) {
  return chord !== null && !AMBIGUOUS_CHORD_PATTERN.test(text);
}

/** Returns the length of a leading label such as "Intro" or "Guitar 2:", or 0. */
function measureLabel(text) {
  const match = COLON_LABEL_PATTERN.exec(text);
  // The text before the colon of "G C D: x2" is not a label.
  if (match && tokenizeText(match[1]).filter(({ chord }) => chord).length < 2) return match[0].length;
  return SECTION_LABEL_PATTERN.exec(text)?.[0].length ?? 0;
}

/** Masks remarks such as "(let ring)" and "[Intro]". One that names a chord is returned as unparseable. */
function maskRemarks(text) {
  const remarkTokens = [];
  const maskedText = text.replace(GROUP_PATTERN, (group, startIndex) => {
    const tokens = tokenizeText(group.slice(1, -1));
    const isSuffix = /\S/.test(text.charAt(startIndex - 1)) && parseChordSymbol(`C${group}`) !== null;
    if (isSuffix || tokens.every(({ chord }) => chord)) return group;
    if (group[0] === '(' && tokens.some(isUnambiguousChord))
      remarkTokens.push({ text: group, startIndex, chord: null });
    return maskText(group);
  });
  return { maskedText, remarkTokens };
}

function isChordLine(tokens, isOnlyLine) {
  const chordTokens = tokens.filter(({ chord }) => chord);
  if (chordTokens.length === 0) return false;
  const wordCount = tokens.length - chordTokens.length;
  const standaloneCount = chordTokens.filter(({ text }) => STANDALONE_CHORD_PATTERN.test(text)).length;
  if (wordCount === 0) return standaloneCount === tokens.length || tokens.some(isUnambiguousChord);

  // Beside other words, "em" is a word too: "Go get em".
  const hasUnambiguousChord = chordTokens.some((token) => isUnambiguousChord(token) && token.text !== 'em');
  // So is "a" after a capital letter: "E a vida".
  const articleCount = /^[A-Z]/.test(tokens[0].text) ? tokens.filter(({ text }) => text === 'a').length : 0;
  return hasUnambiguousChord && (isOnlyLine || chordTokens.length - articleCount > wordCount);
}

/**
 * Classifies a line that has no ChordPro brackets.
 * @param {string} text One line.
 * @param {boolean} isOnlyLine In a one-line input, one unambiguous chord makes a chord line.
 * @returns {{ kind: 'chords' | 'heading' | 'lyrics', tokens: SheetToken[] }} Only a chord line has tokens.
 */
export function classifyPlainLine(text, isOnlyLine) {
  if (LETTERED_SECTION_PATTERN.test(text)) return { kind: 'heading', tokens: [] };
  const { maskedText, remarkTokens } = maskRemarks(text);
  const labelLength = measureLabel(maskedText);
  const content = maskedText.slice(labelLength);
  const allTokens = tokenizeText(content, labelLength);
  // An instruction is a marker beside a chord ("G hold"), but a word in a lyric ("A stop").
  const tokens =
    allTokens.some(isUnambiguousChord) && allTokens.some(({ chord }) => !chord)
      ? tokenizeText(content.replace(INSTRUCTION_PATTERN, maskText), labelLength)
      : allTokens;
  if (isChordLine(tokens, isOnlyLine)) {
    return {
      kind: 'chords',
      tokens: tokens.concat(remarkTokens).sort((first, second) => first.startIndex - second.startIndex),
    };
  }
  const isHeading = tokens.length === 0 && (labelLength > 0 || text.includes('['));
  return { kind: isHeading ? 'heading' : 'lyrics', tokens: [] };
}
