import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineGroup from '../../components/InlineGroup';
import NumberStepper from '../../components/NumberStepper';
import PickerButton from '../../components/PickerButton';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { MAX_BEATS_PER_MEASURE } from '../../constants/limits';
import { PLAYBACK_INTERRUPTED_MESSAGE, SOUND_UNAVAILABLE_MESSAGE } from '../../constants/messages';
import { CLICK_TIMBRE_OPTIONS, SUBDIVISION_OPTIONS } from '../../constants/metronome';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useObservedField } from '../../hooks/useObservedField';
import BeatDots from './BeatDots';
import SpeedTrainerSheet from './SpeedTrainerSheet';
import TapTempoButton from './TapTempoButton';
import TempoControl from './TempoControl';
import { useMetronomeSetup } from './useMetronomeSetup';

const ERROR_MESSAGES = {
  interrupted: PLAYBACK_INTERRUPTED_MESSAGE,
  failed: `${SOUND_UNAVAILABLE_MESSAGE}. Start the metronome again to retry.`,
};

export default function MetronomeScreen() {
  const { metronome } = useServices();
  const showToast = useShowToast();
  const { setup, isLoaded, changeSetup } = useMetronomeSetup();
  const status = useObservedField(metronome, 'status');
  const bpm = useObservedField(metronome, 'bpm') ?? setup.bpm;
  const [isSpeedTrainerOpen, setIsSpeedTrainerOpen] = useState(false);
  const changeBpm = useCallback((newBpm) => changeSetup('bpm', newBpm), [changeSetup]);
  if (!isLoaded) return null;

  const startMetronome = () =>
    metronome.startMetronome(setup, (errorCode) => showToast(ERROR_MESSAGES[errorCode]));

  const diagram = (
    <View style={styles.diagram}>
      <BeatDots
        beatsPerMeasure={setup.beatsPerMeasure}
        beatAccents={setup.beatAccents}
        onChange={(beatAccents) => changeSetup('beatAccents', beatAccents)}
      />
      <AppText variant="caption" color="muted" isCentered>
        Tap a beat to accent or mute it
      </AppText>
      <TempoControl bpm={bpm} onChange={changeBpm} />
    </View>
  );
  const footer = (
    <>
      {status === 'paused' ? (
        <Button title="Resume" icon="play" onPress={metronome.resumeMetronome} style={styles.footerButton} />
      ) : (
        <TapTempoButton onChange={changeBpm} style={styles.footerButton} />
      )}
      {status === 'stopped' ? (
        <Button title="Start" icon="play" onPress={startMetronome} style={styles.footerButton} />
      ) : (
        <Button title="Stop" icon="stop" onPress={metronome.stopMetronome} style={styles.footerButton} />
      )}
    </>
  );

  return (
    <>
      <ToolLayout diagram={diagram} footer={footer}>
        <InlineGroup>
          <AppText style={styles.beatsText}>Beats per measure</AppText>
          <NumberStepper
            label="beats per measure"
            value={setup.beatsPerMeasure}
            min={1}
            max={MAX_BEATS_PER_MEASURE}
            onChange={(beatsPerMeasure) => changeSetup('beatsPerMeasure', beatsPerMeasure)}
          />
        </InlineGroup>
        <SegmentedControl
          label="Subdivision"
          options={SUBDIVISION_OPTIONS}
          value={setup.clicksPerBeat}
          onChange={(clicksPerBeat) => changeSetup('clicksPerBeat', clicksPerBeat)}
        />
        <SegmentedControl
          label="Click sound"
          options={CLICK_TIMBRE_OPTIONS}
          value={setup.clickTimbre}
          onChange={(clickTimbre) => changeSetup('clickTimbre', clickTimbre)}
        />
        <PickerButton
          label="Speed trainer"
          valueText={setup.isRampEnabled ? `${setup.bpm} to ${setup.rampTargetBpm} BPM` : 'Off'}
          onPress={() => setIsSpeedTrainerOpen(true)}
        />
      </ToolLayout>
      {isSpeedTrainerOpen && (
        <SpeedTrainerSheet
          setup={setup}
          onChange={changeSetup}
          onClose={() => setIsSpeedTrainerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  diagram: { flex: 1, gap: SPACE.xs },
  beatsText: { flex: 1 },
  footerButton: { flex: 1, minHeight: 56 },
});
