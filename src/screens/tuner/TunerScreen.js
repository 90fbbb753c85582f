import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import MicrophoneMessage from '../../components/MicrophoneMessage';
import NumberStepper from '../../components/NumberStepper';
import PickerButton from '../../components/PickerButton';
import PlayButton from '../../components/PlayButton';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import TuningPickerSheet from '../../components/TuningPickerSheet';
import { MAX_A4_HZ, MIN_A4_HZ } from '../../constants/limits';
import { TUNER_MODE_OPTIONS } from '../../constants/tuner';
import { CUSTOM_TUNING_NAME } from '../../constants/tunings';
import { useSettings, useUpdateSettings } from '../../contexts/SettingsContext';
import { useObservedField } from '../../hooks/useObservedField';
import { usePitchListener } from '../../hooks/usePitchListener';
import { createTunerSession } from '../../lib/tuner/tunerSession';
import { formatTunerPitch } from '../../lib/tuner/tuningAdvice';
import StringTargets from './StringTargets';
import TunerMeter from './TunerMeter';
import { useReferenceNote } from './useReferenceNote';

/** Plays the locked string, or else the one that was measured last. */
function ReferenceNoteButton({ session, lockedStringIndex, referenceNote }) {
  const settings = useSettings();
  const measuredStringIndex = useObservedField(session, 'stringIndex');
  const stringIndex = lockedStringIndex ?? measuredStringIndex ?? 0;
  return (
    <PlayButton
      title={`Hear ${formatTunerPitch(settings.tuningPitches[stringIndex], settings)}`}
      variant="secondary"
      isPlaying={referenceNote.isPlaying}
      isSoundUnavailable={referenceNote.isSoundUnavailable}
      onPlay={() => referenceNote.playString(stringIndex)}
      onStop={referenceNote.stopPlayback}
      style={styles.referenceButton}
    />
  );
}

export default function TunerScreen({ navigation }) {
  const { tunerMode, tuningName, tuningPitches, a4Hz } = useSettings();
  const updateSettings = useUpdateSettings();
  const [lockedStringIndex, setLockedStringIndex] = useState(null);
  const [isTuningPickerOpen, setIsTuningPickerOpen] = useState(false);
  const isGuided = tunerMode === 'guided';
  // A new session clears the marks of the tuned strings, which are valid only for one set of targets.
  const session = useMemo(
    () => createTunerSession({ isGuided, tuningPitches, a4Hz }),
    [isGuided, tuningPitches, a4Hz],
  );
  const referenceNote = useReferenceNote();
  const listener = usePitchListener({
    isEnabled: !referenceNote.isPlaying,
    onReading: ({ frequencyHz }) => session.addReading(frequencyHz, lockedStringIndex),
    onInterrupt: session.clearMeasurement,
  });
  useEffect(() => {
    if (!listener.isListening) session.clearMeasurement();
  }, [listener.isListening, session]);

  const header = (
    <SegmentedControl
      label="Tuner mode"
      options={TUNER_MODE_OPTIONS}
      value={tunerMode}
      onChange={(newMode) => updateSettings({ tunerMode: newMode })}
    />
  );
  const diagram = listener.blockingReason ? (
    <ScrollView style={styles.fill} contentContainerStyle={styles.message}>
      <MicrophoneMessage listener={listener} />
    </ScrollView>
  ) : (
    <TunerMeter
      session={session}
      idleText={referenceNote.isPlaying ? 'Listen to the note' : 'Play a string'}
    />
  );

  return (
    <>
      <ToolLayout header={header} diagram={diagram}>
        {isGuided && (
          <>
            <StringTargets
              session={session}
              lockedStringIndex={lockedStringIndex}
              onLockChange={setLockedStringIndex}
            />
            <InlineGroup>
              <PickerButton
                label="Tuning"
                valueText={tuningName}
                onPress={() => setIsTuningPickerOpen(true)}
                style={styles.tuningButton}
              />
              {tuningName === CUSTOM_TUNING_NAME && (
                <IconButton
                  icon="create-outline"
                  label="Edit custom tuning"
                  onPress={() => navigation.navigate('Settings')}
                />
              )}
              <ReferenceNoteButton
                session={session}
                lockedStringIndex={lockedStringIndex}
                referenceNote={referenceNote}
              />
            </InlineGroup>
          </>
        )}
        <InlineGroup>
          <AppText style={styles.fill}>Reference A4</AppText>
          <NumberStepper
            label="reference A4"
            value={a4Hz}
            text={`${a4Hz} Hz`}
            min={MIN_A4_HZ}
            max={MAX_A4_HZ}
            onChange={(newA4Hz) => updateSettings({ a4Hz: newA4Hz })}
          />
        </InlineGroup>
      </ToolLayout>
      {isTuningPickerOpen && <TuningPickerSheet onClose={() => setIsTuningPickerOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  message: { flexGrow: 1 },
  tuningButton: { flex: 1, alignSelf: 'stretch' },
  referenceButton: { minWidth: 108, maxWidth: '45%' },
});
