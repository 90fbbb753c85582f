import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import ChipRow from '../../components/ChipRow';
import RootPicker from '../../components/RootPicker';
import Section from '../../components/Section';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { MODE_PARENT_OPTIONS } from '../../constants/scales';
import { useSettings } from '../../contexts/SettingsContext';
import { convertMode, formatModeTitle, listModes } from '../../lib/theory/modes';
import { getScaleById, listScaleRootNames } from '../../lib/theory/scales';
import ModeResultCard from './ModeResultCard';

// C Ionian to Aeolian: the relative and parallel minor, which most players already know.
const INITIAL_QUERY = { parentId: 'major', rootPitchClass: 0, sourceIndex: 0, targetIndex: 5 };

function describeAlterations(alterations) {
  if (alterations.length === 0) return 'Same root, and no note changes';
  return `Same root: ${alterations.map(({ fromName, toName }) => `${fromName} to ${toName}`).join(', ')}`;
}

export default function ModeConverterScreen() {
  const { enharmonicDefault } = useSettings();
  const [query, setQuery] = useState(INITIAL_QUERY);
  const changeQuery = (changes) => setQuery({ ...query, ...changes });

  const modes = listModes(getScaleById(query.parentId));
  const [sourceMode, targetMode] = [modes[query.sourceIndex], modes[query.targetIndex]];
  const rootNames = listScaleRootNames(sourceMode, enharmonicDefault);
  const rootName = rootNames[query.rootPitchClass];
  const { relativeRootName, alterations } = convertMode(rootName, sourceMode, targetMode);
  const createModeOptions = (direction) =>
    modes.map(({ name }, index) => ({
      value: index,
      label: name,
      accessibilityLabel: `${direction} ${name}`,
    }));

  return (
    <ToolLayout
      diagram={
        <ScrollView contentContainerStyle={styles.results}>
          <ModeResultCard
            heading="Relative"
            mode={{ rootName: relativeRootName, scale: targetMode }}
            explanation={`Same notes as ${formatModeTitle({ rootName, scale: sourceMode })}`}
          />
          <ModeResultCard
            heading="Parallel"
            mode={{ rootName, scale: targetMode }}
            explanation={describeAlterations(alterations)}
            markedDegrees={alterations.map(({ degree }) => degree)}
          />
        </ScrollView>
      }
    >
      <Section title="From">
        <RootPicker
          label="Key"
          noteNames={rootNames}
          value={query.rootPitchClass}
          onChange={(rootPitchClass) => changeQuery({ rootPitchClass })}
        />
        <ChipRow
          label="From mode"
          options={createModeOptions('From')}
          value={query.sourceIndex}
          onChange={(sourceIndex) => changeQuery({ sourceIndex })}
        />
      </Section>
      <Section title="To">
        <ChipRow
          label="To mode"
          options={createModeOptions('To')}
          value={query.targetIndex}
          onChange={(targetIndex) => changeQuery({ targetIndex })}
        />
      </Section>
      <Section title="Modes of">
        <ChipRow
          label="Modes of"
          options={MODE_PARENT_OPTIONS}
          value={query.parentId}
          onChange={(parentId) => changeQuery({ parentId })}
        />
      </Section>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, gap: SPACE.sm },
});
