import { assert, constantFrom, integer, property } from 'fast-check';

import { STRING_SETS, TRIAD_QUALITIES } from '../../../src/constants/triads';
import { TUNING_PRESETS } from '../../../src/constants/tunings';
import { formatFrets, listSoundingPitches } from '../../../src/lib/guitar/strings';
import { findTriadShapes } from '../../../src/lib/guitar/triads';
import { getDegreeSemitones } from '../../../src/lib/theory/degrees';

test('lists C major on strings 1-2-3 at every position up the neck', () => {
  const shapes = findTriadShapes(0, ['1', '3', '5'], { stringSet: '1-2-3' });

  expect(shapes.map(({ frets }) => formatFrets(frets.slice(3), '-'))).toEqual([
    '0-1-0',
    '5-5-3',
    '9-8-8',
    '12-13-12',
    '17-17-15',
    '21-20-20',
  ]);
});

test('omits a shape that passes the last fret', () => {
  expect(findTriadShapes(0, ['1', '3', '5'], { stringSet: '1-2-3', fretCount: 12 })).toHaveLength(3);
});

test('omits a shape that would need a negative fret', () => {
  expect(findTriadShapes(7, ['1', '3', '5'], { stringSet: '1-2-3' })[0].frets).toEqual([
    null,
    null,
    null,
    4,
    3,
    3,
  ]);
});

test('sounds the tones in the order of the inversion in any tuning', () => {
  const arbitraries = [
    constantFrom(...TUNING_PRESETS),
    constantFrom(...TRIAD_QUALITIES),
    constantFrom(...STRING_SETS),
    integer({ min: 0, max: 11 }),
  ];
  assert(
    property(...arbitraries, ({ pitches: tuningPitches }, { degrees }, stringSet, root) => {
      const tones = degrees.map((degree) => (root + getDegreeSemitones(degree)) % 12);

      for (const { frets, inversion } of findTriadShapes(root, degrees, { stringSet, tuningPitches })) {
        expect(listSoundingPitches(frets, tuningPitches).map((pitch) => pitch % 12)).toEqual([
          ...tones.slice(inversion),
          ...tones.slice(0, inversion),
        ]);
      }
    }),
  );
});
