import { DRILL_KINDS } from '../../../src/constants/practice';
import { STANDARD_TUNING_PITCHES, TUNING_PRESETS } from '../../../src/constants/tunings';
import { listPrompts } from '../../../src/lib/practice/prompts';
import { describeSetupError, findLevel, resolveSetup } from '../../../src/lib/practice/setups';

const INSTRUMENT = { tuningPitches: STANDARD_TUNING_PITCHES, fretCount: 22 };

const countLevelPrompts = (kind, instrument) =>
  DRILL_KINDS[kind].levels.map(({ selection }) => listPrompts({ kind, ...selection }, instrument).length);

test.each([
  ['note', [7, 7, 7, 7, 7, 7, 14, 14, 14, 42, 72]],
  ['triad', [7, 14, 21, 42, 84, 126, 168, 336, 576]],
])('the %s levels have every combination of their selection', (kind, expected) => {
  expect(countLevelPrompts(kind, INSTRUMENT)).toEqual(expected);
});

test.each(['note', 'triad'])(
  'in every preset tuning, no %s level has fewer prompts than the one before',
  (kind) => {
    for (const { pitches } of TUNING_PRESETS) {
      const counts = countLevelPrompts(kind, { tuningPitches: pitches, fretCount: 12 });

      expect(counts.filter((count, index) => count < counts[index - 1])).toEqual([]);
    }
  },
);

test('a level is recognized whatever the order of its strings', () => {
  const setup = { kind: 'note', strings: [6, 5], notes: [11, 9, 7, 5, 4, 2, 0], startFret: 0, endFret: 12 };

  expect(findLevel(setup).name).toBe('Strings 6 and 5');
});

test.each([
  [{ strings: [], notes: [0] }, 'Pick at least one string.'],
  [{ strings: [6], notes: [] }, 'Pick at least one note.'],
  [
    { strings: [6], notes: [0], endFret: 4 },
    'None of these notes fits frets 0–4 in your tuning. Widen the range or pick others.',
  ],
  [{ strings: [6], notes: [0] }, null],
])('the error message for %j is %j', (selection, expected) => {
  expect(describeSetupError({ kind: 'note', ...selection }, INSTRUMENT)).toBe(expected);
});

test('a triad setup with a note-only mode falls back to the timed mode', () => {
  expect(resolveSetup('triad', { mode: 'play' }, 'both').mode).toBe('timed');
});
