import { CHORD_TEMPLATES } from '../lib/theory/chordTemplates';
import PickerSheet from './PickerSheet';

const OPTIONS = CHORD_TEMPLATES.map(({ id, symbol, name, aliases, degrees, family }) => ({
  value: id,
  label: name,
  description: [symbol, degrees.join('  ')].filter(Boolean).join('  ·  '),
  keywords: aliases.join(' '),
  group: family,
}));

/** Selects a chord template by id. */
export default function ChordQualitySheet(pickerProps) {
  return (
    <PickerSheet title="Chord type" searchLabel="Search chord types" options={OPTIONS} {...pickerProps} />
  );
}
