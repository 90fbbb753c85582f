import { getPitchFrequencyHz } from '../../../src/lib/theory/notes';
import { createPitchSmoother } from '../../../src/lib/tuner/pitchSmoother';
import { createTunerSession } from '../../../src/lib/tuner/tunerSession';
import { describeMeasurement, formatTunerPitch } from '../../../src/lib/tuner/tuningAdvice';

const SETTINGS = { tuningPitches: [38, 45, 50, 55, 59, 64], enharmonicDefault: 'both', a4Hz: 440 };

const repeatValue = (value, count) => new Array(count).fill(value);

function measurePitches(pitches, { isGuided = true, lockedStringIndex } = {}) {
  const session = createTunerSession({ ...SETTINGS, isGuided });
  pitches.forEach((pitch) => session.addReading(pitch && getPitchFrequencyHz(pitch), lockedStringIndex));
  return session.getSnapshot();
}

describe('smoothing', () => {
  const smoothPitches = (pitches) => pitches.map(createPitchSmoother());

  test('reduces a jitter of 3 cents to under 1 cent', () => {
    const pitches = smoothPitches(repeatValue([45.03, 44.97], 20).flat()).slice(10);

    expect(Math.max(...pitches.map((pitch) => Math.abs(pitch - 45)))).toBeLessThan(0.01);
  });

  test('ignores a single octave error', () => {
    expect(smoothPitches([45, 45, 45, 57, 45]).slice(2)).toEqual([45, 45, 45]);
  });

  test('jumps to a new note on its second reading', () => {
    expect(smoothPitches([45, 45, 45, 50, 50]).slice(3)).toEqual([45, 50]);
  });

  test('follows a turn of 20 cents to within 2 cents in 0.4 s', () => {
    expect(smoothPitches([45, 45, 45, ...repeatValue(45.2, 8)]).at(-1)).toBeGreaterThan(45.18);
  });

  test('holds the note for 0.4 s after the readings end', () => {
    expect(smoothPitches([45, 45, 45, ...repeatValue(null, 9)]).slice(-2)).toEqual([45, null]);
  });
});

describe('advice', () => {
  test.each([
    [38, 'inTune', 'In tune', '0 cents from D2'],
    [38.05, 'inTune', 'In tune', '5 cents above D2'],
    [37.99, 'inTune', 'In tune', '1 cent below D2'],
    [37.94, 'near', 'Tune up', '6 cents below D2'],
    [38.15, 'near', 'Tune down', '15 cents above D2'],
    [38.16, 'far', 'Tune down', '16 cents above D2'],
    [39, 'far', 'Tune down', '1 semitone above D2'],
    [40, 'far', 'Tune down', '2 semitones above D2'],
    [43.5, 'far', 'Tune up', '1.5 semitones below A2'],
  ])('in drop D, MIDI %d is %s: %s, %s', (pitch, accuracy, instruction, deviationText) => {
    const { measurement } = measurePitches(repeatValue(pitch, 3));

    expect(describeMeasurement(measurement, SETTINGS)).toMatchObject({
      accuracy,
      instruction,
      deviationText,
    });
  });

  test('chromatic mode measures from the nearest note', () => {
    const { measurement } = measurePitches(repeatValue(39.7, 3), { isGuided: false });

    expect(measurement).toMatchObject({ targetPitch: 40, cents: -30 });
  });

  test('a locked string is the target even when another is nearer', () => {
    const { measurement } = measurePitches(repeatValue(45, 3), { lockedStringIndex: 2 });

    expect(measurement).toMatchObject({ targetPitch: 50, cents: -500 });
  });

  test('an open string keeps the spelling of its tuning', () => {
    expect(formatTunerPitch(54, { ...SETTINGS, tuningPitches: [39, 44, 49, 54, 58, 63] })).toBe('Gb3');
  });
});

describe('tuned strings', () => {
  const TUNED_A_PITCHES = repeatValue(45, 15);

  test.each([
    ['marks a string that stays in tune', TUNED_A_PITCHES, [1]],
    [
      'does not mark a string that passes through its target',
      [...repeatValue(45, 6), ...repeatValue(45.3, 20)],
      [],
    ],
    [
      'does not count the held display after a short note',
      [...repeatValue(45, 6), ...repeatValue(null, 20)],
      [],
    ],
    ['clears the mark of a string that drifts', [...TUNED_A_PITCHES, ...repeatValue(44.7, 15)], []],
    [
      'keeps the mark of a locked string while another sounds',
      [...TUNED_A_PITCHES, ...repeatValue(50, 15)],
      [1],
    ],
  ])('%s', (description, pitches, expectedIndexes) => {
    expect(measurePitches(pitches, { lockedStringIndex: 1 }).tunedStringIndexes).toEqual(expectedIndexes);
  });
});
