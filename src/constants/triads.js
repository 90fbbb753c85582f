/** `value` is stored in practice presets, and `suffix` follows the root in a chord symbol. */
export const TRIAD_QUALITIES = [
  { value: 'maj', label: 'Major', suffix: '', degrees: ['1', '3', '5'] },
  { value: 'min', label: 'Minor', suffix: 'm', degrees: ['1', 'b3', '5'] },
  { value: 'aug', label: 'Aug', suffix: 'aug', degrees: ['1', '3', '#5'] },
  { value: 'dim', label: 'Dim', suffix: 'dim', degrees: ['1', 'b3', 'b5'] },
];

/** Indexed by inversion number. */
export const TRIAD_INVERSIONS = [
  { value: 0, label: 'Root', name: 'Root position' },
  { value: 1, label: '1st inv', name: '1st inversion' },
  { value: 2, label: '2nd inv', name: '2nd inversion' },
];

export const STRING_SETS = ['1-2-3', '2-3-4', '3-4-5', '4-5-6'];

export const STRING_SET_OPTIONS = STRING_SETS.map((stringSet) => ({
  value: stringSet,
  label: stringSet,
  accessibilityLabel: `Strings ${stringSet}`,
}));
