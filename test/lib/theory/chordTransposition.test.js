import { transposeChordSymbol } from '../../../src/lib/theory/chordTransposition';
import { parseKeyName } from '../../../src/lib/theory/keys';

test.each([
  ['Em7', 2, 'A', 'F#m7'],
  ['D/F#', 3, 'Bb', 'F/A'],
  ['C', 3, 'Gm', 'Eb'],
  ['C', -2, 'C', 'A#'],
  ['E/G#', -2, 'F', 'D/Gb'],
  ['Cb', 12, 'C', 'Cb'],
  ['Xzz', 2, 'C', 'Xzz'],
])('by key, %s shifted by %i into %s is %s', (symbol, semitones, keyName, expected) => {
  expect(transposeChordSymbol(symbol, { semitones, key: parseKeyName(keyName) })).toBe(expected);
});

test.each([
  ['C', -2, 'C', 'Bb'],
  ['E/G#', -2, 'F', 'D/F#'],
  ['D/C', -2, 'C', 'C/Bb'],
  ['D#dim7', -2, 'C', 'C#dim7'],
  ['E7/G#', 5, 'Dm', 'A7/C#'],
  ['B7/D#', 2, 'F#m', 'C#7/F'],
  ['Eb', 6, 'Gb', 'A'],
])('by degree, %s shifted by %i into %s is %s', (symbol, semitones, keyName, expected) => {
  const transposition = { semitones, key: parseKeyName(keyName), spelling: 'degree' };

  expect(transposeChordSymbol(symbol, transposition)).toBe(expected);
});
