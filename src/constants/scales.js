/** Listed first in the scale picker, in this order. */
export const EVERYDAY_SCALE_IDS = [
  'major',
  'natural-minor',
  'minor-pentatonic',
  'major-pentatonic',
  'minor-blues',
  'harmonic-minor',
  'melodic-minor',
];

/** The parent scales whose modes the Mode Converter offers. `value` is a scale id. */
export const MODE_PARENT_OPTIONS = [
  { value: 'major', label: 'Major' },
  { value: 'harmonic-minor', label: 'Harmonic minor' },
  { value: 'melodic-minor', label: 'Melodic minor' },
  { value: 'harmonic-major', label: 'Harmonic major' },
];

/** `value` is the field of a ScaleTone that labels its dots. */
export const DOT_LABEL_OPTIONS = [
  { value: 'degree', label: '123', accessibilityLabel: 'Label with degrees' },
  { value: 'noteName', label: 'ABC', accessibilityLabel: 'Label with note names' },
];

/** Whose root the Position Finder counts degrees from. */
export const POSITION_CONTEXT_OPTIONS = [
  { value: 'key', label: 'Key' },
  { value: 'mode', label: 'Mode' },
];

export const DEFAULT_ANCHOR_FRET = 5;
export const SCALE_STEP_DURATION_SEC = 0.3;
