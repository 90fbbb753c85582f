import { View } from 'react-native';

import OptionRow from '../../components/OptionRow';
import SavedItemRow from '../../components/SavedItemRow';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { DRILL_MODE_LABELS } from '../../constants/practice';
import { pickSetupFields } from '../../lib/practice/setups';
import { formatCount } from '../../lib/text';

function describePreset({ kind, mode, bpm, strings, stringSets, notes }) {
  const selection =
    kind === 'note'
      ? [formatCount(notes.length, 'note'), formatCount(strings.length, 'string')]
      : [formatCount(notes.length, 'root'), formatCount(stringSets.length, 'string set')];
  return [mode === 'timed' ? `${bpm} BPM` : DRILL_MODE_LABELS[mode], ...selection].join(' · ');
}

/** Lists saved presets and built-in levels. `onSelect` receives the setup fields to apply. */
export default function PresetSheet({ presets, levels, selectedLevel, onSelect, onDelete, onClose }) {
  function selectFields(fields) {
    onClose();
    onSelect(fields);
  }

  return (
    <Sheet title="Levels and presets" onClose={onClose}>
      {presets.length > 0 && (
        <Section title="Your presets">
          <View>
            {presets.map((preset) => (
              <SavedItemRow
                key={preset.id}
                name={preset.name}
                description={describePreset(preset)}
                onOpen={() => selectFields(pickSetupFields(preset))}
                onDelete={() => onDelete(preset.id)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title="Levels">
        <View role="radiogroup" aria-label="Levels">
          {levels.map((level) => (
            <OptionRow
              key={level.id}
              title={`${level.number}. ${level.name}`}
              isSelected={level === selectedLevel}
              onPress={() => selectFields(level.selection)}
            />
          ))}
        </View>
      </Section>
    </Sheet>
  );
}
