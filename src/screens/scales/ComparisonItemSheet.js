import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChordQualitySheet from '../../components/ChordQualitySheet';
import NoteKeypad from '../../components/NoteKeypad';
import PickerButton from '../../components/PickerButton';
import ScalePickerButton from '../../components/ScalePickerButton';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import { TRIAD_QUALITIES } from '../../constants/triads';
import { useSettings } from '../../contexts/SettingsContext';
import { getChordTemplateById } from '../../lib/theory/chordTemplates';
import { resolveComparisonItem } from '../../lib/theory/comparisons';
import { PITCH_CLASSES } from '../../lib/theory/notes';
import { getScaleById } from '../../lib/theory/scales';

const KIND_OPTIONS = [
  { value: 'scale', label: 'Scale' },
  { value: 'triad', label: 'Triad' },
  { value: 'chord', label: 'Chord' },
];
const DEFAULT_REF_IDS = { scale: 'major', triad: 'maj', chord: '7' };

function ReferencePicker({ kind, refId, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (kind === 'scale') {
    return <ScalePickerButton scale={getScaleById(refId)} onChange={({ id }) => onChange(id)} />;
  }
  if (kind === 'triad') {
    return <SegmentedControl label="Quality" options={TRIAD_QUALITIES} value={refId} onChange={onChange} />;
  }
  return (
    <>
      <PickerButton
        label="Chord type"
        valueText={getChordTemplateById(refId).name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChordQualitySheet value={refId} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function ItemForm({ initialItem, onSubmit }) {
  const { enharmonicDefault } = useSettings();
  const resolveItem = (fields) => resolveComparisonItem(fields, enharmonicDefault);
  const [item, setItem] = useState(() => {
    const isKnown = resolveItem(initialItem).noteNames.length > 0;
    return isKnown ? initialItem : { ...initialItem, refId: DEFAULT_REF_IDS[initialItem.kind] };
  });
  const { name, noteNames } = resolveItem(item);

  function selectKind(kind) {
    if (kind !== item.kind) setItem({ ...item, kind, refId: DEFAULT_REF_IDS[kind] });
  }

  return (
    <>
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={item.kind} onChange={selectKind} />
      <NoteKeypad
        label="Root"
        keyRole="radio"
        noteNames={PITCH_CLASSES.map((root) => resolveItem({ ...item, root }).noteNames[0])}
        selectedPitchClasses={[item.root]}
        onPressNote={(root) => setItem({ ...item, root })}
      />
      <ReferencePicker
        kind={item.kind}
        refId={item.refId}
        onChange={(refId) => setItem({ ...item, refId })}
      />
      <AppText variant="control" color="secondary" isCentered>
        {noteNames.join('  ')}
      </AppText>
      <Button title={`Show ${name}`} onPress={() => onSubmit(item)} />
    </>
  );
}

/** Edits a ComparisonItem. A missing or unknown `initialItem.refId` starts as the default of its kind. */
export default function ComparisonItemSheet({ initialItem, onSubmit, onClose }) {
  function submitItem(item) {
    onClose();
    onSubmit(item);
  }
  return (
    <Sheet title="Scale, triad or chord" onClose={onClose}>
      <ItemForm initialItem={initialItem} onSubmit={submitItem} />
    </Sheet>
  );
}
