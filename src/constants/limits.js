export const STRING_COUNT = 6;
export const FINGER_COUNT = 4;

export const MIN_FRET_COUNT = 12;
export const MAX_FRET_COUNT = 24;
export const DEFAULT_FRET_COUNT = 22;

/** Range of an open string in a custom tuning, as MIDI numbers: A1 to A4. */
export const MIN_OPEN_PITCH = 33;
export const MAX_OPEN_PITCH = 69;

export const MIN_A4_HZ = 430;
export const MAX_A4_HZ = 450;
export const DEFAULT_A4_HZ = 440;

export const MIN_METRONOME_BPM = 20;
export const MAX_METRONOME_BPM = 300;
export const MAX_BEATS_PER_MEASURE = 12;

export const MIN_DRILL_BPM = 20;
export const MAX_DRILL_BPM = 200;

export const MAX_COMPARISON_ITEM_COUNT = 4;
export const MAX_CHORD_NAME_LENGTH = 30;
export const MAX_TITLE_LENGTH = 80;
export const MAX_SHEET_LENGTH = 50_000;

/** Android cannot read an AsyncStorage value above about 2 MB. */
export const MAX_STORED_VALUE_BYTES = 1_900_000;
