import * as fc from 'fast-check';

import { STRING_SETS } from '../../../src/constants/triads';
import { STANDARD_TUNING_PITCHES, TUNING_PRESETS } from '../../../src/constants/tunings';
import { formatFrets, listSoundingPitches } from '../../../src/lib/guitar/strings';
import { findChordTriads, findTriadPath, measureLoopMovement } from '../../../src/lib/guitar/voiceLeading';
import { FLAT_NOTE_NAMES } from '../../../src/lib/theory/notes';

const formatPath = (path) => path.map(({ frets }) => formatFrets(frets));
const sumNumbers = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

/** Returns `[movement, fretSum]` without using the module under test. */
function scorePath(path) {
  const movements = path.flatMap(({ frets }, index) =>
    frets.map((fret, stringIndex) => Math.abs(fret - path[(index + 1) % path.length].frets[stringIndex])),
  );
  return [sumNumbers(movements), sumNumbers(path.flatMap(({ frets }) => frets))];
}

function findBestScoreExhaustively(shapeLists) {
  return shapeLists
    .reduce((paths, shapes) => paths.flatMap((path) => shapes.map((shape) => [...path, shape])), [[]])
    .map(scorePath)
    .sort((first, second) => first[0] - second[0] || first[1] - second[1])[0];
}

test('leads I-V-vi-IV in C through 553, 433, 555 and 565', () => {
  const path = findTriadPath(['C', 'G', 'Am', 'F'], { stringSet: '1-2-3' });

  expect(formatPath(path)).toEqual(['xxx553', 'xxx433', 'xxx555', 'xxx565']);
});

test('includes the return to the first chord in the movement', () => {
  expect(measureLoopMovement(findTriadPath(['C', 'G', 'Am', 'F']))).toBe(12);
});

test('equals an exhaustive search in movement, and then in position', () => {
  const symbol = fc
    .tuple(
      fc.constantFrom(...FLAT_NOTE_NAMES),
      fc.constantFrom('', 'm', 'dim', 'aug', '7', 'm9', 'sus2', 'sus4', '5'),
    )
    .map((parts) => parts.join(''));
  const triadOptions = fc.record({
    stringSet: fc.constantFrom(...STRING_SETS),
    tuningPitches: fc.constantFrom(...TUNING_PRESETS.map(({ pitches }) => pitches)),
    fretCount: fc.integer({ min: 12, max: 24 }),
  });

  fc.assert(
    fc.property(fc.array(symbol, { minLength: 1, maxLength: 5 }), triadOptions, (symbols, options) => {
      const shapeLists = symbols.map((text) => findChordTriads(text, options).shapes);
      fc.pre(shapeLists.every((shapes) => shapes.length > 0));

      expect(scorePath(findTriadPath(symbols, options))).toEqual(findBestScoreExhaustively(shapeLists));
    }),
  );
});

test.each([
  ['Cmaj9', 'C E G'],
  ['C7#9', 'C E G'],
  ['C11', 'C E G'],
  ['Cadd9/B', 'C E G'],
  ['Cm7b5', 'C Eb Gb'],
  ['C7#5', 'Ab C E'],
  ['C9sus4', 'C F G'],
  ['Csus2', 'C D G'],
  ['C5', 'C G'],
])('reduces %s to the notes %s', (symbol, noteNames) => {
  const [{ frets }] = findTriadPath([symbol]);

  const pitches = listSoundingPitches(frets, STANDARD_TUNING_PITCHES);
  expect(new Set(pitches.map((pitch) => FLAT_NOTE_NAMES[pitch % 12]))).toEqual(new Set(noteNames.split(' ')));
});

test('mutes a symbol that is not a chord, and connects the others', () => {
  expect(formatPath(findTriadPath(['Xzz', 'C', 'F']))).toEqual(['xxxxxx', 'xxx010', 'xxx211']);
});

test('returns an empty path for no chords', () => {
  expect(findTriadPath([])).toEqual([]);
});
