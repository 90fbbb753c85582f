import { MAX_BEATS_PER_MEASURE } from './limits';

/** In the order that taps on a beat cycle through. */
export const BEAT_ACCENT_OPTIONS = [
  { value: 'normal', label: 'normal' },
  { value: 'accent', label: 'accented' },
  { value: 'silent', label: 'silent' },
];

export const DEFAULT_BEAT_ACCENTS = Object.freeze([
  'accent',
  ...new Array(MAX_BEATS_PER_MEASURE - 1).fill('normal'),
]);

/** Each value is the number of clicks in a beat. */
export const SUBDIVISION_OPTIONS = [
  { value: 1, label: 'Quarters' },
  { value: 2, label: '8ths' },
  { value: 3, label: 'Triplets' },
  { value: 4, label: '16ths' },
];

export const CLICK_TIMBRE_OPTIONS = [
  { value: 'wood', label: 'Wood' },
  { value: 'beep', label: 'Beep' },
  { value: 'cowbell', label: 'Cowbell' },
];

export const MAX_RAMP_STEP_BPM = 20;
export const MAX_RAMP_MEASURE_COUNT = 32;
