export const MAX_CAPO_FRET = 12;
export const MAX_SHIFT_SEMITONES = 12;

/** Width of a Roboto Mono character, and height of a row, as multiples of the font size. */
export const SHEET_CHARACTER_WIDTH_EM = 0.601;
export const SHEET_LINE_HEIGHT_EM = 1.35;

/** Font size of a result that has only a few lines. */
export const SHORT_SHEET_FONT_SIZE = 20;

export const STAGE_FONT_SIZE = Object.freeze({ min: 12, max: 40, step: 2, initial: 20 });

/** Auto-scroll speed levels. The speed is `rowsPerSec` at level 1, times `growthFactor` for each level above. */
export const SCROLL_SPEED = Object.freeze({
  min: 1,
  max: 15,
  initial: 7,
  rowsPerSec: 0.12,
  growthFactor: 1.25,
});

/** The keys that a user can choose, by key type. */
export const KEY_CHOICES = Object.freeze({
  major: ['C', 'C#', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
  minor: ['Cm', 'C#m', 'Dm', 'D#m', 'Ebm', 'Em', 'Fm', 'F#m', 'Gm', 'G#m', 'Abm', 'Am', 'Bbm', 'Bm'],
});
