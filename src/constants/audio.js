/** Sample rate of the bundled recordings and of all rendered audio, in hertz. */
export const SAMPLE_RATE = 32_000;

/** MIDI numbers of the bundled recordings, which are the same for every timbre. */
export const SAMPLE_PITCHES = [36, 39, 42, 45, 48, 51, 54, 57, 60, 63, 66, 69, 72, 75, 78, 81, 84, 87];

export const SAMPLE_DURATION_SEC = 2.5;

/** Time between consecutive strings of a chord, by playing style. */
export const STRING_INTERVAL_SEC = Object.freeze({ strum: 0.028, arpeggio: 0.22 });
