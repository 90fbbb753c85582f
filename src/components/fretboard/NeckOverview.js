import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { scrollTo, useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect, Svg } from 'react-native-svg';

import { getTintColor } from '../../constants/colors';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { STRING_COUNT } from '../../constants/limits';
import { useColors } from '../../hooks/useColors';
import { useStyles } from '../../hooks/useStyles';
import { createRange } from '../../lib/collections';
import SvgLabel from '../SvgLabel';
import { MARKED_FRETS, OPEN_COLUMN_WIDTH } from './geometry';

const STRIP_TOP = 3;
const STRIP_HEIGHT = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_FRETS = 5;

/**
 * A miniature of the whole neck that shows and moves the visible range, on the UI thread.
 * `scrollView` is the neck's animated ref, and `scrollX` is a shared value with its offset.
 */
export default function NeckOverview({ geometry, markers, scrollView, scrollX }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  const { fretCount, fretWidth, leftHanded, neckWidth, viewportWidth, maxScrollX, getWireX, getCellX } =
    geometry;
  const width = viewportWidth + OPEN_COLUMN_WIDTH - 2 * SPACE.md;
  const scale = width / neckWidth;

  const gesture = useMemo(() => {
    const centerViewport = (event) => {
      'worklet';
      scrollTo(scrollView, Math.max(0, Math.min(maxScrollX, event.x / scale - viewportWidth / 2)), 0, false);
    };
    return Gesture.Pan().activeOffsetX([-2, 2]).onBegin(centerViewport).onUpdate(centerViewport);
  }, [scrollView, maxScrollX, scale, viewportWidth]);
  const rangeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() * scale }] }));

  function handleAccessibilityAction({ nativeEvent }) {
    const direction = (nativeEvent.actionName === 'increment') === leftHanded ? -1 : 1;
    scrollView.current.scrollTo({
      x: scrollX.get() + direction * ACCESSIBILITY_STEP_FRETS * fretWidth,
      animated: false,
    });
  }

  const wirePath = createRange(0, fretCount)
    .map((fret) => `M${getWireX(fret) * scale} ${STRIP_TOP}v${STRIP_HEIGHT}`)
    .join('');
  // A very short segment with round caps draws a dot, so all markers share one path.
  const markerPath = markers
    .map(
      ({ string, fret }) =>
        `M${getCellX(fret) * scale} ${STRIP_TOP + (STRIP_HEIGHT * string) / (STRING_COUNT + 1)}h0.1`,
    )
    .join('');

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Visible frets"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.overview}
      >
        <Svg width={width} height={MIN_TOUCH_SIZE}>
          <Rect y={STRIP_TOP} width={width} height={STRIP_HEIGHT} fill={colors.card} />
          <Path d={wirePath} stroke={colors.border} />
          {markers.length > 0 && (
            <Path d={markerPath} stroke={colors.secondary} strokeWidth={3} strokeLinecap="round" />
          )}
          {MARKED_FRETS.filter((fret) => fret <= fretCount).map((fret) => (
            <SvgLabel
              key={fret}
              x={getCellX(fret) * scale}
              y={MIN_TOUCH_SIZE - 5}
              size="xs"
              fill={colors.muted}
            >
              {fret}
            </SvgLabel>
          ))}
        </Svg>
        <Animated.View style={[styles.visibleRange, { width: viewportWidth * scale }, rangeStyle]} />
      </View>
    </GestureDetector>
  );
}

const createStyles = (colors) => ({
  overview: { marginHorizontal: SPACE.md },
  visibleRange: {
    position: 'absolute',
    top: STRIP_TOP - 1,
    height: STRIP_HEIGHT + 2,
    borderWidth: 1.5,
    borderRadius: 5,
    borderColor: colors.accent,
    backgroundColor: getTintColor(colors.accent),
    pointerEvents: 'none',
  },
});
