import { useWindowLayout } from '../hooks/useWindowLayout';
import ChipRow from './ChipRow';
import NoteKeypad from './NoteKeypad';

/**
 * Selects one pitch class: a keypad in a tall window, and one scrolling row otherwise or when `isCompact`.
 * `noteNames` is indexed by pitch class. Each option's accessibility label is like "Root F#".
 */
export default function RootPicker({ label = 'Root', noteNames, value, onChange, isCompact = false }) {
  const { isTall } = useWindowLayout();
  if (isTall && !isCompact) {
    return (
      <NoteKeypad
        label={label}
        keyRole="radio"
        noteNames={noteNames}
        selectedPitchClasses={[value]}
        onPressNote={onChange}
      />
    );
  }
  const options = noteNames.map((noteName, pitchClass) => ({
    value: pitchClass,
    label: noteName,
    accessibilityLabel: `${label} ${noteName}`,
  }));
  return <ChipRow label={label} options={options} value={value} onChange={onChange} />;
}
