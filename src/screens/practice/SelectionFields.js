import { StyleSheet, View } from 'react-native';

import FilterChip from '../../components/FilterChip';
import NoteKeypad from '../../components/NoteKeypad';
import NumberStepper from '../../components/NumberStepper';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import SettingRow from '../../components/SettingRow';
import { SPACE } from '../../constants/layout';
import { ENHARMONIC_OPTIONS } from '../../constants/options';
import { NATURAL_PITCH_CLASSES } from '../../constants/practice';
import { STRING_SET_OPTIONS, TRIAD_INVERSIONS, TRIAD_QUALITIES } from '../../constants/triads';
import { useSettings } from '../../contexts/SettingsContext';
import { toggleItem } from '../../lib/collections';
import { STRING_NUMBERS } from '../../lib/guitar/strings';
import { getDrillRange } from '../../lib/practice/prompts';
import { matchesFields } from '../../lib/practice/setups';
import { formatNoteName, PITCH_CLASSES } from '../../lib/theory/notes';

const STRING_OPTIONS = [...STRING_NUMBERS]
  .reverse()
  .map((string) => ({ value: string, label: String(string), accessibilityLabel: `String ${string}` }));
const NOTE_SET_OPTIONS = [
  { value: 'natural', label: 'Natural', notes: NATURAL_PITCH_CLASSES },
  { value: 'all', label: 'All', notes: PITCH_CLASSES },
  { value: 'chosen', label: 'Choose', notes: [] },
];
const CHIP_FIELDS = {
  note: [{ name: 'strings', title: 'Strings (6 is the thickest)', options: STRING_OPTIONS }],
  triad: [
    { name: 'qualities', title: 'Qualities', options: TRIAD_QUALITIES },
    { name: 'inversions', title: 'Inversions', options: TRIAD_INVERSIONS },
    { name: 'stringSets', title: 'String sets', options: STRING_SET_OPTIONS },
  ],
};

/** The controls that decide which prompts a drill has. */
export default function SelectionFields({ setup, onChange }) {
  const { fretCount } = useSettings();
  const { startFret, endFret } = getDrillRange(setup, fretCount);
  const noteLabel = setup.kind === 'note' ? 'Note' : 'Root';
  const noteSet = NOTE_SET_OPTIONS.find(({ notes }) => matchesFields(setup, { notes }))?.value ?? 'chosen';

  function selectNoteSet(value) {
    if (value !== noteSet)
      onChange({ notes: NOTE_SET_OPTIONS.find((option) => option.value === value).notes });
  }

  return (
    <>
      {CHIP_FIELDS[setup.kind].map(({ name, title, options }) => (
        <Section key={name} title={title}>
          <View style={styles.chips}>
            {options.map(({ value, label, accessibilityLabel }) => (
              <FilterChip
                key={value}
                role="checkbox"
                title={label}
                label={accessibilityLabel}
                isSelected={setup[name].includes(value)}
                onPress={() => onChange({ [name]: toggleItem(setup[name], value) })}
                style={styles.chip}
              />
            ))}
          </View>
        </Section>
      ))}
      <Section title={`${noteLabel}s`}>
        <SegmentedControl
          label={`${noteLabel}s`}
          options={NOTE_SET_OPTIONS}
          value={noteSet}
          onChange={selectNoteSet}
        />
        <NoteKeypad
          label={noteLabel}
          noteNames={PITCH_CLASSES.map((pitchClass) => formatNoteName(pitchClass, setup.enharmonic))}
          selectedPitchClasses={setup.notes}
          onPressNote={(pitchClass) => onChange({ notes: toggleItem(setup.notes, pitchClass) })}
        />
      </Section>
      <Section title="Sharps and flats">
        <SegmentedControl
          label="Sharps and flats"
          options={ENHARMONIC_OPTIONS}
          value={setup.enharmonic}
          onChange={(enharmonic) => onChange({ enharmonic })}
        />
      </Section>
      <View>
        <SettingRow title="Lowest fret">
          <NumberStepper
            label="lowest fret"
            value={startFret}
            min={0}
            max={endFret}
            onChange={(fret) => onChange({ startFret: fret })}
          />
        </SettingRow>
        <SettingRow title="Highest fret">
          <NumberStepper
            label="highest fret"
            value={endFret}
            min={startFret}
            max={fretCount}
            onChange={(fret) => onChange({ endFret: fret })}
          />
        </SettingRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  chip: { flexGrow: 1 },
});
