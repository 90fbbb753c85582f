import FilterChip from './FilterChip';
import ScrollingRow from './ScrollingRow';

/** A scrolling single choice. Each option is `{ value, label, accessibilityLabel? }`. */
export default function ChipRow({ label, options, value, onChange }) {
  return (
    <ScrollingRow
      role="radiogroup"
      aria-label={label}
      selectedIndex={options.findIndex((option) => option.value === value)}
    >
      {options.map((option) => (
        <FilterChip
          key={option.value}
          title={option.label}
          label={option.accessibilityLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollingRow>
  );
}
