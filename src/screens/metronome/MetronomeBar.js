import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useObservedField } from '../../hooks/useObservedField';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** The tempo and a stop button, along the bottom edge or, in landscape, the right edge. */
export default function MetronomeBar({ onOpen }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowLayout();
  const { metronome } = useServices();
  const bpm = useObservedField(metronome, 'bpm');
  const isPaused = useObservedField(metronome, 'status') === 'paused';
  const direction = { flexDirection: isLandscape ? 'column' : 'row' };
  // The negative margin overlaps the safe area that the screen leaves empty, so that it is not reserved twice.
  const spacing = isLandscape
    ? {
        borderLeftWidth: 1,
        marginLeft: -insets.right,
        paddingRight: insets.right,
        paddingTop: insets.top,
        paddingBottom: insets.bottom + SPACE.sm,
      }
    : {
        borderTopWidth: 1,
        marginTop: -insets.bottom,
        paddingBottom: insets.bottom,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.sm,
      };

  return (
    <View style={[styles.bar, direction, spacing]}>
      <Touchable
        label={`Open metronome, ${isPaused ? 'paused' : 'playing'} at ${bpm} BPM`}
        onPress={onOpen}
        style={[styles.summary, direction, !isLandscape && styles.leftAligned]}
      >
        <Icon name="timer-outline" />
        <AppText variant="number">{bpm}</AppText>
        <AppText variant="chip" color="secondary">
          BPM
        </AppText>
      </Touchable>
      {isPaused && <IconButton icon="play" label="Resume metronome" onPress={metronome.resumeMetronome} />}
      <IconButton icon="stop" label="Stop metronome" onPress={metronome.stopMetronome} />
    </View>
  );
}

const createStyles = (colors) => ({
  bar: { backgroundColor: colors.card, borderColor: colors.accent },
  summary: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  leftAligned: { justifyContent: 'flex-start' },
});
