import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import AppText from '../../components/AppText';
import { MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';
import { useColors } from '../../hooks/useColors';
import { getShortestTurnDeg, getTouchAngleDeg } from '../../lib/angles';

const DEGREES_PER_BPM = 5;
const TICK_COUNT = 36;
const TURN_DURATION_MS = 120;
// Near the center, a small movement would be a large angle.
const MIN_TOUCH_RADIUS = 20;

const DialFace = memo(function DialFace({ size }) {
  const colors = useColors();
  const center = size / 2;
  const tickRadius = center - 15;
  const tickSpacing = (2 * Math.PI * tickRadius) / TICK_COUNT;
  return (
    <Svg width={size} height={size}>
      <Circle
        cx={center}
        cy={center}
        r={center - 1}
        fill={colors.card}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Circle
        cx={center}
        cy={center}
        r={tickRadius}
        fill="none"
        stroke={colors.fretWire}
        strokeWidth={10}
        strokeDasharray={[2, tickSpacing - 2]}
      />
      <Circle cx={center} cy={center - tickRadius} r={8} fill={colors.accent} />
    </Svg>
  );
});

/** A wheel that turns with the finger: clockwise is faster. `onChange` must have a stable identity. */
export default function TempoDial({ size, bpm, onChange }) {
  // Fractional, so that slow movements accumulate.
  const dialBpm = useSharedValue(bpm);
  const isTurning = useSharedValue(false);

  useEffect(() => {
    if (!isTurning.get()) dialBpm.set(withTiming(bpm, { duration: TURN_DURATION_MS }));
  }, [bpm, dialBpm, isTurning]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .minDistance(2)
        .onStart(() => isTurning.set(true))
        .onChange(({ x, y, changeX, changeY }) => {
          const points = [
            { x: x - changeX, y: y - changeY },
            { x, y },
          ];
          if (points.some((point) => Math.hypot(point.x - size / 2, point.y - size / 2) < MIN_TOUCH_RADIUS))
            return;
          const turnDeg = getShortestTurnDeg(
            getTouchAngleDeg(points[0], size),
            getTouchAngleDeg(points[1], size),
          );
          const previousBpm = dialBpm.get();
          const newBpm = clamp(previousBpm + turnDeg / DEGREES_PER_BPM, MIN_METRONOME_BPM, MAX_METRONOME_BPM);
          dialBpm.set(newBpm);
          if (Math.round(newBpm) !== Math.round(previousBpm)) scheduleOnRN(onChange, Math.round(newBpm));
        })
        .onFinalize(() => isTurning.set(false)),
    [size, onChange, dialBpm, isTurning],
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${dialBpm.get() * DEGREES_PER_BPM}deg` }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Tempo dial, ${bpm} BPM`}
        style={[styles.dial, { width: size, height: size }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
          <DialFace size={size} />
        </Animated.View>
        <AppText variant="tempo">{bpm}</AppText>
        <AppText variant="sectionLabel" color="muted">
          BPM
        </AppText>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
});
