export const TIMBRE_OPTIONS = [
  { value: 'nylon', label: 'Nylon' },
  { value: 'classical', label: 'Classical' },
  { value: 'steel', label: 'Steel' },
];

export const ENHARMONIC_OPTIONS = [
  { value: 'sharp', label: 'Sharps' },
  { value: 'flat', label: 'Flats' },
  { value: 'both', label: 'Both' },
];

export const APPEARANCE_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];
