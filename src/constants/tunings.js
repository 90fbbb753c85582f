/** Open-string MIDI numbers, low E first. */
export const STANDARD_TUNING_PITCHES = Object.freeze([40, 45, 50, 55, 59, 64]);

export const STANDARD_TUNING_NAME = 'Standard';
export const CUSTOM_TUNING_NAME = 'Custom';

export const TUNING_PRESETS = [
  { group: 'Standard', name: STANDARD_TUNING_NAME, pitches: STANDARD_TUNING_PITCHES },
  { group: 'Standard', name: 'Half step down', pitches: [39, 44, 49, 54, 58, 63] },
  { group: 'Standard', name: 'Whole step down', pitches: [38, 43, 48, 53, 57, 62] },
  { group: 'Standard', name: 'C# standard', pitches: [37, 42, 47, 52, 56, 61] },
  { group: 'Standard', name: 'C standard', pitches: [36, 41, 46, 51, 55, 60] },
  { group: 'Standard', name: 'Baritone B', pitches: [35, 40, 45, 50, 54, 59] },
  { group: 'Drop', name: 'Drop D', pitches: [38, 45, 50, 55, 59, 64] },
  { group: 'Drop', name: 'Double drop D', pitches: [38, 45, 50, 55, 59, 62] },
  { group: 'Drop', name: 'Drop C#', pitches: [37, 44, 49, 54, 58, 63] },
  { group: 'Drop', name: 'Drop C', pitches: [36, 43, 48, 53, 57, 62] },
  { group: 'Drop', name: 'Drop B', pitches: [35, 42, 47, 52, 56, 61] },
  { group: 'Drop', name: 'Drop A', pitches: [33, 40, 45, 50, 54, 59] },
  { group: 'Open', name: 'Open G', pitches: [38, 43, 50, 55, 59, 62] },
  { group: 'Open', name: 'Open D', pitches: [38, 45, 50, 54, 57, 62] },
  { group: 'Open', name: 'Open E', pitches: [40, 47, 52, 56, 59, 64] },
  { group: 'Open', name: 'Open A', pitches: [40, 45, 52, 57, 61, 64] },
  { group: 'Open', name: 'Open C', pitches: [36, 43, 48, 55, 60, 64] },
  { group: 'Open', name: 'Open C6', pitches: [36, 45, 48, 55, 60, 64] },
  { group: 'Open', name: 'Open D minor', pitches: [38, 45, 50, 53, 57, 62] },
  { group: 'Open', name: 'Open E minor', pitches: [40, 47, 52, 55, 59, 64] },
  { group: 'Open', name: 'Open G minor', pitches: [38, 43, 50, 55, 58, 62] },
  { group: 'Open', name: 'Dobro G', pitches: [43, 47, 50, 55, 59, 62] },
  { group: 'Modal and other', name: 'DADGAD', pitches: [38, 45, 50, 55, 57, 62] },
  { group: 'Modal and other', name: 'Orkney', pitches: [36, 43, 50, 55, 60, 62] },
  { group: 'Modal and other', name: 'G modal', pitches: [38, 43, 50, 55, 60, 62] },
  { group: 'Modal and other', name: 'FACGCE', pitches: [41, 45, 48, 55, 60, 64] },
  { group: 'Modal and other', name: 'Lute', pitches: [40, 45, 50, 54, 59, 64] },
  { group: 'Modal and other', name: 'All fourths', pitches: [40, 45, 50, 55, 60, 65] },
  { group: 'Modal and other', name: 'New standard', pitches: [36, 43, 50, 57, 64, 67] },
];
