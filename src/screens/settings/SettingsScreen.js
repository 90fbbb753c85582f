import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import NumberStepper from '../../components/NumberStepper';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SettingRow from '../../components/SettingRow';
import SwitchRow from '../../components/SwitchRow';
import ToolLayout from '../../components/ToolLayout';
import TuningPickerSheet from '../../components/TuningPickerSheet';
import { SPACE } from '../../constants/layout';
import { MAX_FRET_COUNT, MIN_FRET_COUNT } from '../../constants/limits';
import { APPEARANCE_OPTIONS, ENHARMONIC_OPTIONS, TIMBRE_OPTIONS } from '../../constants/options';
import { CUSTOM_TUNING_NAME, STANDARD_TUNING_PITCHES } from '../../constants/tunings';
import { useSettings, useUpdateSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { spellTuning } from '../../lib/guitar/tunings';
import BackupSection from './BackupSection';
import CustomTuningEditor from './CustomTuningEditor';

// An open G chord in standard tuning.
const PREVIEW_NOTES = scheduleChord([3, 2, 0, 0, 0, 3]);

export default function SettingsScreen({ navigation }) {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { playNotes } = usePlayback();
  const [isTuningPickerOpen, setIsTuningPickerOpen] = useState(false);

  function selectTimbre(timbre) {
    updateSettings({ timbre });
    playNotes(PREVIEW_NOTES, { timbre, tuningPitches: STANDARD_TUNING_PITCHES });
  }

  return (
    <ToolLayout>
      <View style={styles.sections}>
        <Section title="Guitar sound">
          <SegmentedControl
            label="Guitar sound"
            options={TIMBRE_OPTIONS}
            value={settings.timbre}
            onChange={selectTimbre}
          />
        </Section>
        <Section title="Your guitar" style={styles.rows}>
          <SettingRow
            title="Tuning"
            description={spellTuning(settings.tuningPitches, settings.enharmonicDefault).join(' ')}
            valueText={settings.tuningName}
            onPress={() => setIsTuningPickerOpen(true)}
          />
          {settings.tuningName === CUSTOM_TUNING_NAME && <CustomTuningEditor />}
          <SettingRow title="Frets">
            <NumberStepper
              label="frets"
              value={settings.fretCount}
              min={MIN_FRET_COUNT}
              max={MAX_FRET_COUNT}
              onChange={(fretCount) => updateSettings({ fretCount })}
            />
          </SettingRow>
          <SwitchRow
            title="Left-handed"
            description="Mirrors every fretboard and diagram"
            value={settings.leftHanded}
            onChange={(leftHanded) => updateSettings({ leftHanded })}
          />
        </Section>
        <Section title="Note names">
          <SegmentedControl
            label="Note names"
            options={ENHARMONIC_OPTIONS}
            value={settings.enharmonicDefault}
            onChange={(enharmonicDefault) => updateSettings({ enharmonicDefault })}
          />
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={settings.appearance}
            onChange={(appearance) => updateSettings({ appearance })}
          />
        </Section>
        <BackupSection />
        <SettingRow title="About Fretwren" onPress={() => navigation.navigate('About')} />
      </View>
      {isTuningPickerOpen && <TuningPickerSheet onClose={() => setIsTuningPickerOpen(false)} />}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.md, paddingVertical: SPACE.xs },
  rows: { gap: 0 },
});
