import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getTintColor } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { BEAT_ACCENT_OPTIONS } from '../../constants/metronome';
import { useServices } from '../../contexts/ServicesContext';
import { useObservedField } from '../../hooks/useObservedField';
import { useStyles } from '../../hooks/useStyles';
import { replaceItem } from '../../lib/collections';

const MAX_COLUMN_COUNT = 6;
const COLUMN_WIDTH = MIN_TOUCH_SIZE + 4;
const PULSE_SCALE = 1.25;
const PULSE_DURATION_MS = 180;

/** `pulseKey` is null unless this beat is sounding. Each new value starts a pulse. */
function BeatDot({ beatNumber, accent, pulseKey, onChange }) {
  const styles = useStyles(createStyles);
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const optionIndex = BEAT_ACCENT_OPTIONS.findIndex(({ value }) => value === accent);
  const isSounding = pulseKey !== null;

  useEffect(() => {
    if (pulseKey === null) return;
    scale.set(
      withSequence(withTiming(PULSE_SCALE, { duration: 0 }), withTiming(1, { duration: PULSE_DURATION_MS })),
    );
  }, [pulseKey, scale]);

  return (
    <Touchable
      label={`Beat ${beatNumber}, ${BEAT_ACCENT_OPTIONS[optionIndex].label}`}
      aria-selected={isSounding}
      onPress={() => onChange(BEAT_ACCENT_OPTIONS[(optionIndex + 1) % BEAT_ACCENT_OPTIONS.length].value)}
      style={styles.cell}
    >
      <Animated.View style={[styles.dot, styles[accent], isSounding && styles.sounding, animatedStyle]}>
        {accent === 'silent' ? (
          <Icon name="volume-mute-outline" size="sm" color={isSounding ? 'onFill' : 'muted'} />
        ) : (
          <AppText variant={accent === 'accent' ? 'number' : 'chip'} color={isSounding ? 'onFill' : 'text'}>
            {beatNumber}
          </AppText>
        )}
      </Animated.View>
    </Touchable>
  );
}

/** One dot per beat. It is the only component that renders on a beat. */
export default function BeatDots({ beatsPerMeasure, beatAccents, onChange }) {
  const styles = useStyles(createStyles);
  const { metronome } = useServices();
  const soundingIndex = useObservedField(metronome, 'beatIndex');
  const beatCount = useObservedField(metronome, 'beatCount');
  const columnCount = Math.ceil(beatsPerMeasure / Math.ceil(beatsPerMeasure / MAX_COLUMN_COUNT));
  return (
    <View style={[styles.grid, { width: columnCount * COLUMN_WIDTH + 1 }]}>
      {beatAccents.slice(0, beatsPerMeasure).map((accent, beatIndex) => (
        <BeatDot
          key={beatIndex}
          beatNumber={beatIndex + 1}
          accent={accent}
          pulseKey={beatIndex === soundingIndex ? beatCount : null}
          onChange={(newAccent) => onChange(replaceItem(beatAccents, beatIndex, newAccent))}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: COLUMN_WIDTH, alignItems: 'center' },
  dot: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  normal: { borderWidth: 1, borderColor: colors.muted, backgroundColor: colors.card },
  accent: {
    width: 38,
    height: 38,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: getTintColor(colors.accent),
  },
  silent: { borderWidth: 1, borderColor: colors.border },
  sounding: { borderColor: colors.accent, backgroundColor: colors.accent },
});
