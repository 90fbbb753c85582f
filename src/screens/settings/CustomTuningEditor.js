import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import InlineGroup from '../../components/InlineGroup';
import NumberStepper from '../../components/NumberStepper';
import { SPACE } from '../../constants/layout';
import { MAX_OPEN_PITCH, MIN_OPEN_PITCH } from '../../constants/limits';
import { useSettings, useUpdateSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleNote } from '../../lib/audio/noteTiming';
import { replaceItem } from '../../lib/collections';
import { getStringNumber } from '../../lib/guitar/strings';
import { spellTuning } from '../../lib/guitar/tunings';
import { getOctave } from '../../lib/theory/notes';

const STRING_TITLES = [
  'String 6 (thickest)',
  'String 5',
  'String 4',
  'String 3',
  'String 2',
  'String 1 (thinnest)',
];

export default function CustomTuningEditor() {
  const { tuningPitches, enharmonicDefault } = useSettings();
  const updateSettings = useUpdateSettings();
  const { playNotes } = usePlayback();
  const noteNames = spellTuning(tuningPitches, enharmonicDefault);

  function changePitch(stringIndex, pitch) {
    const pitches = replaceItem(tuningPitches, stringIndex, pitch);
    updateSettings({ tuningPitches: pitches, customTuningPitches: pitches });
    playNotes(scheduleNote({ string: getStringNumber(stringIndex), fret: 0 }), { tuningPitches: pitches });
  }

  return (
    <Card style={styles.card}>
      {tuningPitches.map((pitch, stringIndex) => (
        <InlineGroup key={stringIndex}>
          <AppText style={styles.title}>{STRING_TITLES[stringIndex]}</AppText>
          <NumberStepper
            label={`string ${getStringNumber(stringIndex)} pitch`}
            value={pitch}
            text={`${noteNames[stringIndex]}${getOctave(pitch)}`}
            min={MIN_OPEN_PITCH}
            max={MAX_OPEN_PITCH}
            onChange={(value) => changePitch(stringIndex, value)}
          />
        </InlineGroup>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm },
  title: { flex: 1 },
});
