import FilterChip from './FilterChip';

/** Switches diatonic chords between triads (`noteCount` 3) and sevenths (4). */
export default function SeventhsChip({ noteCount, onChange }) {
  return (
    <FilterChip
      role="checkbox"
      title="7ths"
      label="Seventh chords"
      isSelected={noteCount === 4}
      onPress={() => onChange(noteCount === 4 ? 3 : 4)}
    />
  );
}
