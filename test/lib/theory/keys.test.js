import { parseChordSymbol } from '../../../src/lib/theory/chordSymbols';
import { inferKey } from '../../../src/lib/theory/keyInference';
import { createKey, parseKeyName, transposeKey } from '../../../src/lib/theory/keys';
import { PITCH_CLASSES } from '../../../src/lib/theory/notes';

const listKeys = (keyType) => PITCH_CLASSES.map((pitchClass) => createKey(pitchClass, keyType));
const joinNames = (keys) => keys.map(({ name }) => name).join(' ');
const parseChords = (text) => text.split(' ').map(parseChordSymbol);

describe('createKey', () => {
  test.each([
    ['major', 'C Db D Eb E F Gb G Ab A Bb B'],
    ['minor', 'Cm C#m Dm Ebm Em Fm F#m Gm G#m Am Bbm Bm'],
  ])('names the %s keys', (keyType, expected) => {
    expect(joinNames(listKeys(keyType))).toBe(expected);
  });

  test.each([
    ['major', 'Db Eb F Gb Ab Bb'],
    ['minor', 'Cm Dm Ebm Fm Gm Bbm'],
  ])('uses flats in six %s keys', (keyType, expected) => {
    expect(joinNames(listKeys(keyType).filter(({ enharmonic }) => enharmonic === 'flat'))).toBe(expected);
  });

  test('ignores tonicEnharmonic for a natural tonic', () => {
    expect(createKey(5, 'major', 'sharp').enharmonic).toBe('flat');
  });
});

describe('parseKeyName', () => {
  test.each([
    ['F#', 'F#', 'sharp'],
    ['G♭', 'Gb', 'flat'],
    ['d#m', 'D#m', 'sharp'],
    ['D minor', 'Dm', 'flat'],
    ['B flat major', 'Bb', 'flat'],
    ['Cb', 'B', 'sharp'],
  ])('reads %s as %s with %ss', (text, name, enharmonic) => {
    expect(parseKeyName(text)).toMatchObject({ name, enharmonic });
  });

  test.each(['', 'H', 'G7', 'C/E'])('returns null for "%s"', (text) => {
    expect(parseKeyName(text)).toBeNull();
  });
});

describe('transposeKey', () => {
  test('keeps the key type', () => {
    expect(transposeKey(parseKeyName('Am'), -11).name).toBe('Bbm');
  });

  test('keeps the spelling across an octave', () => {
    expect(transposeKey(parseKeyName('F#'), 12).name).toBe('F#');
  });
});

describe('inferKey', () => {
  test.each([
    ['G D Em C', 'G'],
    ['Em C G D', 'Em'],
    ['C G', 'C'],
    ['G C', 'G'],
    ['Dm7 G7 Cmaj7', 'C'],
    ['G7 C', 'C'],
    ['A7 A7 D7 A7 E7', 'A'],
    ['Am E7 E7', 'Am'],
    ['G B7 Em C', 'G'],
    ['E5 G5 A5', 'Em'],
    ['F# B C#', 'F#'],
    ['G7', 'G'],
  ])('finds that %s is in %s', (text, expected) => {
    expect(inferKey(parseChords(text)).name).toBe(expected);
  });

  test('accepts a stated key whose tonic is the first chord', () => {
    expect(inferKey(parseChords('D C G D'), [parseKeyName('D')]).name).toBe('D');
  });

  test('ignores a stated key that the chords contradict', () => {
    expect(inferKey(parseChords('D A Bm G'), [parseKeyName('G')]).name).toBe('D');
  });

  test('returns null without chords', () => {
    expect(inferKey([])).toBeNull();
  });
});
