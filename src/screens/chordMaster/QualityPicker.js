import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import ChipRow from '../../components/ChipRow';
import ChordQualitySheet from '../../components/ChordQualitySheet';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import { SPACE } from '../../constants/layout';
import { getChordTemplateById } from '../../lib/theory/chordTemplates';

const CHIP_TEMPLATE_IDS = [
  'major',
  'minor',
  '7',
  'm7',
  'maj7',
  'sus2',
  'sus4',
  'add9',
  '5',
  '6',
  '9',
  'dim',
  'm7b5',
  'aug',
];

/** Chips for the everyday chord types, and a button that lists all of them. `templateId` may be undefined. */
export default function QualityPicker({ templateId, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [...new Set([...CHIP_TEMPLATE_IDS, templateId])].filter(Boolean).map((id) => {
    const { symbol, name } = getChordTemplateById(id);
    return { value: id, label: id === symbol ? symbol : name, accessibilityLabel: name };
  });
  return (
    <InlineGroup>
      <View style={styles.chips}>
        <ChipRow label="Chord type" options={options} value={templateId} onChange={onChange} />
      </View>
      <IconButton icon="list-outline" label="All chord types" isTinted onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ChordQualitySheet value={templateId} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flex: 1, marginLeft: -SPACE.md, paddingHorizontal: SPACE.md },
});
