import { TUNING_PRESETS } from '../../../src/constants/tunings';
import { getTuningName, spellTuning } from '../../../src/lib/guitar/tunings';
import { STORE_FORMATS } from '../../../src/lib/storage/stores';

test('has at least 24 distinct presets', () => {
  expect(new Set(TUNING_PRESETS.map(({ pitches }) => String(pitches))).size).toBeGreaterThanOrEqual(24);
});

test('accepts every preset as a stored setting', () => {
  expect(
    TUNING_PRESETS.filter(
      ({ pitches }) => STORE_FORMATS.settings.parseValue({ tuningPitches: pitches }).isDamaged,
    ),
  ).toEqual([]);
});

test.each([
  ['Half step down', 'Eb Ab Db Gb Bb Eb'],
  ['Open D', 'D A D F# A D'],
  ['Open G minor', 'D G D G Bb D'],
  ['Drop C#', 'C# G# C# F# A# D#'],
])('spells %s as %s', (presetName, expectedText) => {
  expect(spellTuning(TUNING_PRESETS.find(({ name }) => name === presetName).pitches).join(' ')).toBe(
    expectedText,
  );
});

test('names pitches that match no preset "Custom"', () => {
  expect(getTuningName([40, 45, 50, 55, 59, 66])).toBe('Custom');
});
