export const TUNER_MODE_OPTIONS = [
  { value: 'chromatic', label: 'Chromatic' },
  { value: 'guided', label: 'Guided' },
];

export const IN_TUNE_CENTS = 5;
export const NEARLY_IN_TUNE_CENTS = 15;
export const MAX_NEEDLE_CENTS = 50;
