import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Line, Path, Svg } from 'react-native-svg';

import SvgLabel from '../../components/SvgLabel';
import { RADIUS } from '../../constants/layout';
import { IN_TUNE_CENTS, MAX_NEEDLE_CENTS } from '../../constants/tuner';
import { useColors } from '../../hooks/useColors';
import { createRange } from '../../lib/collections';

const MAX_ANGLE_RAD = Math.PI / 4;
const RADIANS_PER_CENT = MAX_ANGLE_RAD / MAX_NEEDLE_CENTS;
const TICK_CENTS = createRange(-10, 10).map((index) => (index * MAX_NEEDLE_CENTS) / 10);
const TICK_LABELS = { '-50': '−50', '-25': '−25', 0: '0', 25: '+25', 50: '+50' };
// Space outside the arc, for the labels.
const MARGIN = 22;
const NEEDLE_WIDTH = 5;
// Slightly longer than the 100 ms between microphone buffers, so that the needle never waits for the next one.
const NEEDLE_TIMING = { duration: 140, easing: Easing.linear };

const getArcRadius = (width) => (width / 2 - MARGIN) / Math.sin(MAX_ANGLE_RAD);
const getScaleHeight = (width) => 2 * MARGIN + getArcRadius(width) * (1 - Math.cos(MAX_ANGLE_RAD));

const GaugeScale = memo(function GaugeScale({ width }) {
  const colors = useColors();
  const radius = getArcRadius(width);
  const getPoint = (cents, inset) => ({
    x: width / 2 + (radius - inset) * Math.sin(cents * RADIANS_PER_CENT),
    y: MARGIN + radius - (radius - inset) * Math.cos(cents * RADIANS_PER_CENT),
  });
  const [zoneStart, zoneEnd] = [getPoint(-IN_TUNE_CENTS, 11), getPoint(IN_TUNE_CENTS, 11)];
  return (
    <Svg width={width} height={getScaleHeight(width)}>
      <Path
        d={`M ${zoneStart.x} ${zoneStart.y} A ${radius} ${radius} 0 0 1 ${zoneEnd.x} ${zoneEnd.y}`}
        fill="none"
        stroke={colors.success}
        strokeOpacity={0.3}
        strokeWidth={22}
      />
      {TICK_CENTS.map((cents) => {
        const isMajor = cents in TICK_LABELS;
        const [outer, inner] = [getPoint(cents, 0), getPoint(cents, isMajor ? 22 : 12)];
        return (
          <Line
            key={cents}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={isMajor ? colors.secondary : colors.fretWire}
            strokeWidth={2}
          />
        );
      })}
      {Object.entries(TICK_LABELS).map(([cents, label]) => (
        <SvgLabel key={cents} {...getPoint(Number(cents), -14)} fill={colors.secondary}>
          {label}
        </SvgLabel>
      ))}
    </Svg>
  );
});

/** A needle from −50 to +50 cents. It stays at the end of the scale beyond that. `color` is a palette key. */
export default function CentsGauge({ width, maxHeight, cents, color }) {
  const colors = useColors();
  const needleCents = useSharedValue(0);
  // The needle reaches as far towards its pivot as the height allows.
  const height = clamp(maxHeight, getScaleHeight(width), MARGIN + getArcRadius(width));
  const needleLength = height - MARGIN;
  const pivotOffset = getArcRadius(width) - needleLength / 2;

  useEffect(() => {
    needleCents.set(withTiming(clamp(cents, -MAX_NEEDLE_CENTS, MAX_NEEDLE_CENTS), NEEDLE_TIMING));
  }, [cents, needleCents]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: pivotOffset },
      { rotate: `${(needleCents.get() * RADIANS_PER_CENT).toFixed(4)}rad` },
      { translateY: -pivotOffset },
    ],
  }));

  return (
    <View aria-hidden style={{ height }}>
      <GaugeScale width={width} />
      <Animated.View
        style={[
          styles.needle,
          { left: (width - NEEDLE_WIDTH) / 2, height: needleLength, backgroundColor: colors[color] },
          rotationStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  needle: { position: 'absolute', top: MARGIN, width: NEEDLE_WIDTH, borderRadius: RADIUS.round },
});
