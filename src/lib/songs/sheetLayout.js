import { readDirective } from './directives';
import { alignChordLine, alignInlineLine, COLUMN_FILLER, createTrack, createTrackReader } from './tracks';

/**
 * @typedef {object} SheetRow One line on the screen.
 * @property {'body' | 'heading' | 'metadata' | 'outdated'} appearance
 * @property {{ type: 'chord' | 'flagged' | 'text', text: string }[]} segments Empty for a blank row.
 */

const SPLIT_SYMBOL_PATTERN = new RegExp(`.[${COLUMN_FILLER}\\uDC00-\\uDFFF]|\\d\\d`);
const MAX_STRING_NAME_LENGTH = 3;
const MAX_TABLATURE_LINE_COUNT = 8;
const BLANK_ROW = { appearance: 'body', segments: [] };

function getAppearance({ kind, isOutdated }) {
  if (isOutdated) return 'outdated';
  return kind === 'heading' || kind === 'metadata' ? kind : 'body';
}

function readDirectiveBlock({ segments, isOutdated }) {
  const { role, text } = readDirective(segments[0].text);
  return {
    tracks: role === 'hidden' ? [] : [createTrack([{ type: 'text', text }])],
    appearance: getAppearance({ kind: role === 'metadata' ? role : 'heading', isOutdated }),
  };
}

/** Reads the lines from `index` on that share their columns, and so have to wrap together. */
function readBlock(lines, index) {
  const line = lines[index];
  const nextLine = lines[index + 1];
  const block = { lineCount: 1, appearance: getAppearance(line), isTablature: false };
  if (line.kind === 'directive') return { ...block, ...readDirectiveBlock(line) };
  if (line.kind === 'inline') return { ...block, tracks: alignInlineLine(line.segments) };
  if (line.kind === 'chords' && nextLine?.kind === 'lyrics') {
    return { ...block, lineCount: 2, tracks: alignChordLine(line.segments, nextLine.segments[0].text) };
  }
  const tracks = [createTrack(line.segments)];
  const canPrecedeTablature = line.kind === 'chords' || line.kind === 'tablature';
  while (
    canPrecedeTablature &&
    lines[index + tracks.length]?.kind === 'tablature' &&
    tracks.length < MAX_TABLATURE_LINE_COUNT
  ) {
    tracks.push(createTrack(lines[index + tracks.length].segments));
  }
  return { ...block, tracks, lineCount: tracks.length, isTablature: tracks.length > 1 };
}

const isBlankAt = ({ text }, column) => column >= text.length || text[column] === ' ';

function isWordBoundary(track, column) {
  // The first bar line of tablature follows the string name, which would be alone in its row.
  const isBarLine = track.text[column] === '|' && column > MAX_STRING_NAME_LENGTH;
  return isBarLine || isBlankAt(track, column - 1) || isBlankAt(track, column);
}

/** False inside a wide character, an emoji or a two-digit fret number. */
function isSymbolBoundary({ text }, column) {
  return !SPLIT_SYMBOL_PATTERN.test(text.slice(column - 1, column + 1));
}

/** Returns the columns at which a break would split a chord. */
function collectChordColumns({ spans }) {
  const columns = new Set();
  for (const { startColumn, endColumn } of spans) {
    for (let column = startColumn + 1; column < endColumn; column++) columns.add(column);
  }
  return columns;
}

function findBreakColumn(tracks, chordColumns, startColumn, maxColumn) {
  for (const isBoundary of [isWordBoundary, isSymbolBoundary]) {
    for (let column = maxColumn; column > startColumn; column--) {
      if (!chordColumns.has(column) && tracks.every((track) => isBoundary(track, column))) return column;
    }
  }
  return maxColumn;
}

/** Returns the column ranges of a block's rows. Columns that are blank in every track are dropped at a break. */
function listColumnRanges(tracks, columnCount) {
  const width = Math.max(...tracks.map(({ text }) => text.trimEnd().length));
  if (width <= columnCount) return [[0, width]];
  const chordColumns = collectChordColumns(tracks[0]);
  const isBlankColumn = (column) => tracks.every((track) => isBlankAt(track, column));
  const ranges = [];
  let column = 0;
  while (column < width) {
    const endColumn = findBreakColumn(tracks, chordColumns, column, column + columnCount);
    ranges.push([column, endColumn]);
    column = endColumn;
    while (column < width && isBlankColumn(column)) column++;
  }
  return ranges;
}

function wrapBlock({ tracks, appearance, isTablature }, columnCount) {
  const readers = tracks.map(createTrackReader);
  return listColumnRanges(tracks, columnCount).flatMap((range, rangeIndex) => {
    const rows = readers
      .map((readSegments) => ({ appearance, segments: readSegments(...range) }))
      .filter(({ segments }) => segments.some(({ text }) => text.trim() !== ''));
    return isTablature && rangeIndex > 0 ? [BLANK_ROW, ...rows] : rows;
  });
}

/**
 * Lays out a sheet for a monospace font. A chord line and its lyric wrap at the same column, so each chord stays
 * above its syllable, and the strings of tablature wrap together.
 * @param {import('./transposition').ArrangedLine[]} lines
 * @param {number} columnCount Positive integer: the characters that fit in a row.
 * @returns {SheetRow[]}
 */
export function layOutSheet(lines, columnCount) {
  const rowsByBlock = [];
  let index = 0;
  while (index < lines.length) {
    const block = readBlock(lines, index);
    rowsByBlock.push(lines[index].kind === 'blank' ? [BLANK_ROW] : wrapBlock(block, columnCount));
    index += block.lineCount;
  }
  return rowsByBlock.flat();
}
