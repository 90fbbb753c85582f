import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from '../../hooks/useColors';
import SvgLabel from '../SvgLabel';

const RADIUS = 14;
const PIE_RADIUS = 15.5;
const PIE_LABEL_RADIUS = 9;
const RING_RADIUS = 18;
const HIGHLIGHT_HALF_SIZE = 20.5;
const DIMMED_RADIUS = 12;
// Keeps the rings of adjacent strings apart at the compact string spacing.
const COMPACT_SCALE = 0.84;

function createSlicePath(sliceIndex, sliceCount) {
  const [start, end] = [sliceIndex, sliceIndex + 1].map((index) => {
    // Slices run clockwise from the bottom, so the first of two is on the left.
    const angle = (2 * Math.PI * index) / sliceCount;
    return `${(-PIE_RADIUS * Math.sin(angle)).toFixed(2)} ${(PIE_RADIUS * Math.cos(angle)).toFixed(2)}`;
  });
  return `M0 0L${start}A${PIE_RADIUS} ${PIE_RADIUS} 0 0 1 ${end}Z`;
}

function getCenterAppearance({ fills, isCommon, isDimmed }, colors) {
  if (isDimmed) {
    return { radius: DIMMED_RADIUS, fill: colors.surface, stroke: colors.muted, textColor: colors.secondary };
  }
  if (isCommon)
    return { radius: PIE_LABEL_RADIUS, fill: colors.text, stroke: colors.card, textColor: colors.card };
  if (fills.length > 1) return { radius: PIE_LABEL_RADIUS, fill: colors.card, textColor: colors.text };
  return { radius: RADIUS, fill: fills[0] ?? colors.accent, textColor: colors.onFill };
}

/** One dot on the fretboard. See FretMarker in Fretboard.js for the props. */
function NoteMarker({ x, y, isCompact, ...marker }) {
  const { label = '', fills = [], isRoot, isHighlighted } = marker;
  const colors = useColors();
  const { radius, fill, stroke, textColor } = getCenterAppearance({ ...marker, fills }, colors);
  const isPie = fills.length > 1;
  const maxLabelLength = isPie ? 1 : 3;
  return (
    <G transform={`translate(${x} ${y}) scale(${isCompact ? COMPACT_SCALE : 1})`}>
      {isHighlighted && (
        <Rect
          x={-HIGHLIGHT_HALF_SIZE}
          y={-HIGHLIGHT_HALF_SIZE}
          width={2 * HIGHLIGHT_HALF_SIZE}
          height={2 * HIGHLIGHT_HALF_SIZE}
          rx={9}
          fill={colors.text}
        />
      )}
      {isRoot && (
        <Circle
          testID="root-ring"
          r={RING_RADIUS}
          stroke={isHighlighted ? colors.card : colors.text}
          strokeWidth={2}
          fill="none"
        />
      )}
      {isPie &&
        fills.map((sliceFill, index) => (
          <Path
            key={index}
            testID="pie-slice"
            d={createSlicePath(index, fills.length)}
            fill={sliceFill}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        ))}
      <Circle r={radius} fill={fill} stroke={stroke} />
      <SvgLabel x={0} y={0} size={label.length > maxLabelLength ? 'sm' : 'md'} fill={textColor}>
        {label}
      </SvgLabel>
    </G>
  );
}

/** Compares `fills` by content, because callers build a new array on each render. */
function arePropsEqual(previous, next) {
  return Object.keys({ ...previous, ...next }).every((name) =>
    name === 'fills' ? String(previous.fills) === String(next.fills) : previous[name] === next[name],
  );
}

export default memo(NoteMarker, arePropsEqual);
