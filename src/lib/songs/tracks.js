import { INVISIBLE_CHARACTERS, NON_ASCII_PATTERN } from '../text';

/**
 * @typedef {object} Track One line of monospace text, in which each UTF-16 code unit is one column.
 * @property {string} text
 * @property {{ type: 'chord' | 'flagged', startColumn: number, endColumn: number }[]} spans Ascending.
 *
 * @typedef {import('./chordRewriting').LineSegment} LineSegment
 */

/** Has no width, and follows a character that is two columns wide. */
export const COLUMN_FILLER = '\u200B';

const TAB_WIDTH = 8;
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');
const WIDE_CHARACTER_PATTERN = /[\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFF01-\uFF60]/g;
const MID_WORD_PATTERN = /^[A-Za-z\u00C0-\u052F]{2}$/;
const INLINE_GROUP_PATTERN = /\[[^[\]]*\]|\([^()[\]]*\)/g;

/** Converts text to the form of a Track. Tabs expand as if the text started at `startColumn`. */
function normalizeColumns(text, startColumn = 0) {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return (
    text
      .normalize('NFC')
      .replace(INVISIBLE_PATTERN, '')
      .replaceAll('\u3000', '  ')
      .replace(/[^\S\t]/g, ' ')
      .replace(WIDE_CHARACTER_PATTERN, `$&${COLUMN_FILLER}`)
      // The font lacks these two glyphs, and a fallback font has another width.
      .replaceAll('♯', '#')
      .replaceAll('♭', 'b')
      .split('\t')
      .reduce(
        (result, part) => result + ' '.repeat(TAB_WIDTH - ((startColumn + result.length) % TAB_WIDTH)) + part,
      )
  );
}

function appendSegment(track, { type, text }) {
  const startColumn = track.text.length;
  track.text += normalizeColumns(text, startColumn);
  if (type !== 'text') track.spans.push({ type, startColumn, endColumn: track.text.length });
}

/**
 * Joins segments into a track.
 * @param {Pick<LineSegment, 'type' | 'text'>[]} segments
 * @returns {Track}
 */
export function createTrack(segments) {
  const track = { text: '', spans: [] };
  segments.forEach((segment) => appendSegment(track, segment));
  return track;
}

/** Puts each anchor above its `column` of the lyric. Where two anchors would collide, it stretches the lyric. */
function alignAnchors(anchors, lyric) {
  const chordTrack = createTrack([]);
  let lyricText = '';
  let lyricColumn = 0;
  for (const anchor of anchors) {
    const { column, isAttached } = anchor;
    lyricText += lyric.slice(lyricColumn, column).padEnd(column - lyricColumn);
    lyricColumn = column;
    const minColumn = chordTrack.text.length + (isAttached || chordTrack.text === '' ? 0 : 1);
    const isMidWord = column > 0 && MID_WORD_PATTERN.test(lyric.slice(column - 1, column + 1));
    lyricText = lyricText.padEnd(minColumn, isMidWord ? '-' : ' ');
    chordTrack.text = chordTrack.text.padEnd(lyricText.length);
    appendSegment(chordTrack, anchor);
  }
  return [chordTrack, { text: lyricText + lyric.slice(lyricColumn), spans: [] }];
}

/**
 * Aligns a transposed chord line with the lyric below it, by the columns of the source.
 * @param {LineSegment[]} chordSegments
 * @param {string} lyric
 * @returns {Track[]} The chords, then the lyric.
 */
export function alignChordLine(chordSegments, lyric) {
  const anchors = [];
  let sourceColumn = 0;
  let previousEndColumn = 0;
  for (const { type, text, sourceText } of chordSegments) {
    const source = normalizeColumns(sourceText, sourceColumn);
    if (source.trim() !== '') {
      const column = sourceColumn + source.search(/\S/);
      anchors.push({
        type,
        text: type === 'text' ? source.trim() : text,
        column,
        isAttached: column === previousEndColumn,
      });
      previousEndColumn = sourceColumn + source.trimEnd().length;
    }
    sourceColumn += source.length;
  }
  return alignAnchors(anchors, normalizeColumns(lyric));
}

/**
 * Moves the bracketed chords of a ChordPro line above their syllables.
 * @param {LineSegment[]} segments
 * @returns {Track[]} The chords, then the lyric.
 */
export function alignInlineLine(segments) {
  const track = createTrack(segments);
  const readSegments = createTrackReader(track);
  const anchors = [];
  let removedColumnCount = 0;
  const lyric = track.text.replace(INLINE_GROUP_PATTERN, (group, startColumn) => {
    const groupSegments = readSegments(startColumn + 1, startColumn + group.length - 1);
    if (group[0] === '(' && groupSegments.every(({ type }) => type === 'text')) return group;
    const column = startColumn - removedColumnCount;
    groupSegments.forEach((segment, index) => anchors.push({ ...segment, column, isAttached: index > 0 }));
    removedColumnCount += group.length;
    return '';
  });
  return alignAnchors(anchors, lyric);
}

/**
 * Creates a function that splits a range of a track into non-empty segments.
 * @param {Track} track
 * @returns {(startColumn: number, endColumn: number) => Pick<LineSegment, 'type' | 'text'>[]} Consecutive calls
 *   must pass ascending ranges. `endColumn` is exclusive.
 */
export function createTrackReader({ text, spans }) {
  let spanIndex = 0;
  return (startColumn, endColumn) => {
    const segments = [];
    let column = startColumn;
    while (column < Math.min(endColumn, text.length)) {
      while (spans[spanIndex]?.endColumn <= column) spanIndex++;
      const span = spans[spanIndex] ?? { startColumn: endColumn };
      const isInSpan = span.startColumn <= column;
      const nextColumn = Math.min(endColumn, isInSpan ? span.endColumn : span.startColumn);
      segments.push({ type: isInSpan ? span.type : 'text', text: text.slice(column, nextColumn) });
      column = nextColumn;
    }
    return segments;
  };
}
