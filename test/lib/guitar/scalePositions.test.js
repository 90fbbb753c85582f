import * as fc from 'fast-check';

import { STANDARD_TUNING_PITCHES, TUNING_PRESETS } from '../../../src/constants/tunings';
import { resolvePosition } from '../../../src/lib/guitar/positionFinder';
import { buildOctaveRun, findTonePositions, getPositionWindow } from '../../../src/lib/guitar/scalePositions';
import { getPositionPitch } from '../../../src/lib/guitar/strings';
import { formatScaleTitle } from '../../../src/lib/theory/modes';
import { findScale, listScaleTones, SCALE_DEFINITIONS } from '../../../src/lib/theory/scales';

const DROP_D_PITCHES = [38, 45, 50, 55, 59, 64];
const STANDARD_GUITAR = { tuningPitches: STANDARD_TUNING_PITCHES, fretCount: 22 };
const C_MAJOR = { rootName: 'C', scale: findScale('major') };
const QUERY = { rootedScale: C_MAJOR, anchorFret: 5, context: 'key', modeIndex: null };

const getTitle = (query, instrument = STANDARD_GUITAR) =>
  formatScaleTitle(resolvePosition(query, instrument).contextScale);

test.each([
  [5, 22, 4, 8],
  [0, 22, 0, 4],
  [1, 22, 0, 4],
  [22, 22, 18, 22],
  [12, 12, 8, 12],
  [24, 24, 20, 24],
])('anchor %i on %i frets has the window %i-%i', (anchorFret, fretCount, startFret, endFret) => {
  expect(getPositionWindow(anchorFret, fretCount)).toEqual({ startFret, endFret });
});

test.each([
  ['the open position', 0, 22, STANDARD_TUNING_PITCHES, '0,1,3 0,2,3 0,2,3 0,2,4 0,1,3 0,1,3'],
  ['the last fret', 22, 22, STANDARD_TUNING_PITCHES, '19,20,22 19,20,22 19,21,22 19,21,22 18,20,22 19,20,22'],
  ['a 12-fret neck', 12, 12, STANDARD_TUNING_PITCHES, '8,10,12 8,10,12 9,10,12 9,10,12 8,10,12 8,10,12'],
  ['drop D', 0, 22, DROP_D_PITCHES, '0,2,3 0,2,3 0,2,3 0,2,4 0,1,3 0,1,3'],
])(
  'finds C major from string 6 to string 1 for %s',
  (_, anchorFret, fretCount, tuningPitches, expectedFrets) => {
    const range = getPositionWindow(anchorFret, fretCount);

    const positions = findTonePositions(listScaleTones('C', C_MAJOR.scale), range, tuningPitches);

    const listFrets = (string) =>
      positions.filter((position) => position.string === string).map(({ fret }) => fret);
    expect([6, 5, 4, 3, 2, 1].map(listFrets).join(' ')).toBe(expectedFrets);
  },
);

test.each([
  [5, STANDARD_TUNING_PITCHES, 'A Aeolian'],
  [6, STANDARD_TUNING_PITCHES, 'B Locrian'],
  [5, DROP_D_PITCHES, 'G Mixolydian'],
])('defaults anchor %i in tuning %j to %s', (anchorFret, tuningPitches, title) => {
  expect(getTitle({ ...QUERY, anchorFret, context: 'mode' }, { tuningPitches, fretCount: 22 })).toBe(title);
});

test.each([
  ['D', 'Dorian', 'C Major'],
  ['A', 'minor', 'A Natural Minor'],
  ['C', 'Major Blues', 'C Major Blues'],
])('counts the key context of %s %s from %s', (rootName, name, title) => {
  expect(getTitle({ ...QUERY, rootedScale: { rootName, scale: findScale(name) } })).toBe(title);
});

test('has the same notes in both contexts', () => {
  const listPitchClasses = (query) => {
    const { rootName, scale } = resolvePosition(query, STANDARD_GUITAR).contextScale;
    return new Set(listScaleTones(rootName, scale).map(({ pitchClass }) => pitchClass));
  };

  fc.assert(
    fc.property(fc.constantFrom(...SCALE_DEFINITIONS), fc.nat(22), (scale, anchorFret) => {
      const query = { ...QUERY, rootedScale: { rootName: 'Eb', scale }, anchorFret };
      expect(listPitchClasses({ ...query, context: 'mode' })).toEqual(listPitchClasses(query));
    }),
  );
});

test('runs a position from the root to both ends and back', () => {
  const query = { ...QUERY, rootedScale: { rootName: 'C', scale: findScale('major pentatonic') } };

  const { run } = resolvePosition(query, STANDARD_GUITAR);

  expect(run.map((position) => getPositionPitch(position, STANDARD_TUNING_PITCHES))).toEqual([
    48, 50, 52, 55, 57, 60, 62, 64, 67, 69, 72, 69, 67, 64, 62, 60, 57, 55, 52, 50, 48, 45, 48,
  ]);
});

test.each(TUNING_PRESETS)('runs one octave up and down in $name', ({ pitches }) => {
  const runPitches = buildOctaveRun(C_MAJOR, pitches).map((position) => getPositionPitch(position, pitches));

  expect(runPitches).toEqual([48, 50, 52, 53, 55, 57, 59, 60, 59, 57, 55, 53, 52, 50, 48]);
});
