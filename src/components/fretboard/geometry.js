import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { STRING_COUNT } from '../../constants/limits';

export const OPEN_COLUMN_WIDTH = 48;
export const FRET_NUMBER_HEIGHT = 18;
export const MARKED_FRETS = [3, 5, 7, 9, 12, 15, 17, 19, 21, 24];

const COMPACT_STRING_SPACING = 32;

/**
 * Returns the dimensions of a fretboard in points. The open strings are a fixed column beside the scrolling
 * neck, so x is relative to that column for fret 0, and to the neck for the other frets.
 */
export function createGeometry({ fretCount, leftHanded, isCompact, width }) {
  const viewportWidth = width - OPEN_COLUMN_WIDTH;
  const fretWidth = Math.max(MIN_TOUCH_SIZE, viewportWidth / fretCount);
  const neckWidth = fretWidth * fretCount;
  const stringSpacing = isCompact ? COMPACT_STRING_SPACING : MIN_TOUCH_SIZE;
  const getWireX = (fret) => fretWidth * (leftHanded ? fretCount - fret : fret);
  return {
    fretCount,
    leftHanded,
    isCompact,
    fretWidth,
    neckWidth,
    viewportWidth,
    maxScrollX: Math.max(0, Math.round(neckWidth - viewportWidth)),
    stringSpacing,
    neckHeight: stringSpacing * STRING_COUNT,
    getWireX,
    getCellX: (fret) => (fret === 0 ? OPEN_COLUMN_WIDTH / 2 : getWireX(fret - 0.5)),
    getStringY: (string) => stringSpacing * (string - 0.5),
  };
}

/** Returns the left edge and the width of a fret range on the neck. */
export function getRangeBounds({ getWireX }, { startFret, endFret }) {
  const edges = [getWireX(Math.max(0, startFret - 1)), getWireX(endFret)];
  return { x: Math.min(...edges), width: Math.abs(edges[0] - edges[1]) };
}

/** Returns the scroll offset that shows a fret range: `scrollX` itself if the range is already visible. */
export function getScrollXForRange(geometry, range, scrollX) {
  const { viewportWidth, maxScrollX, leftHanded } = geometry;
  const { x, width } = getRangeBounds(geometry, range);
  if (x >= scrollX && x + width <= scrollX + viewportWidth) return scrollX;
  const overflow = width - viewportWidth;
  // A range wider than the viewport shows its lowest frets.
  const lowestFretsX = leftHanded ? x + overflow : x;
  return Math.max(0, Math.min(maxScrollX, overflow > 0 ? lowestFretsX : x + overflow / 2));
}
