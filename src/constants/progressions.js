export const MAX_PROGRESSION_CHORD_COUNT = 32;

export const MIN_CHORD_BEAT_COUNT = 1;
export const MAX_CHORD_BEAT_COUNT = 8;
export const DEFAULT_CHORD_BEAT_COUNT = 4;

export const MIN_LOOP_BPM = 40;
export const MAX_LOOP_BPM = 240;
export const DEFAULT_LOOP_BPM = 100;

export const KEY_TYPE_OPTIONS = [
  { value: 'major', label: 'Major' },
  { value: 'minor', label: 'Minor' },
];
