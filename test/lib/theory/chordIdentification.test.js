import { array, assert, integer, property } from 'fast-check';

import { STANDARD_TUNING_PITCHES } from '../../../src/constants/tunings';
import { listSoundingPitches } from '../../../src/lib/guitar/strings';
import {
  describeOmissions,
  identifyPitchClasses,
  identifyPitches,
} from '../../../src/lib/theory/chordIdentification';
import { parseChordSymbol } from '../../../src/lib/theory/chordSymbols';
import { parseNoteName } from '../../../src/lib/theory/notes';

const listSymbols = (matches) => matches.map(({ symbol }) => symbol);
const identifyNoteNames = (text) => identifyPitchClasses(text.split(' ').map(parseNoteName));

function identifyShape(shapeText, options) {
  const frets = [...shapeText].map((character) => (character === 'x' ? null : Number(character)));
  return listSymbols(identifyPitches(listSoundingPitches(frets, STANDARD_TUNING_PITCHES), options));
}

describe('identifyPitches', () => {
  test.each([
    ['x32010', 'C'],
    ['x20003', 'G/B'],
    ['332010', 'C/G'],
    ['032010', 'C/E'],
    ['002210', 'Am/E'],
    ['x32030', 'Cadd9'],
    ['x68886', 'Eb'],
    ['244222', 'F#m'],
    ['200232', 'D/F#'],
    ['2x221x', 'F#m7b5'],
    ['x32310', 'C7'],
    ['022xxx', 'E5'],
    ['x7678x', 'E7#9'],
  ])('ranks the shape %s as %s first', (shapeText, expectedSymbol) => {
    expect(identifyShape(shapeText)[0]).toBe(expectedSymbol);
  });

  test('ranks an omitted 5th before an inversion', () => {
    expect(identifyShape('x32210')).toEqual(['C6', 'Am/C']);
  });

  test('ranks an inversion before a bass outside the chord', () => {
    expect(identifyShape('x22010').filter((symbol) => symbol.startsWith('C'))).toEqual(['Cmaj7/B', 'C/B']);
  });

  test('takes the lowest pitch as the bass, in any order', () => {
    expect(identifyPitches([60, 67, 52])[0].symbol).toBe('C/E');
  });

  test.each([
    ['sharp', 'D#'],
    ['flat', 'Eb'],
  ])('spells the root with the %s setting', (enharmonic, expectedSymbol) => {
    expect(identifyShape('x68886', { enharmonic })[0]).toBe(expectedSymbol);
  });

  test.each([[[]], [[60]], [[48, 60]]])('returns no match for the pitches %j', (pitches) => {
    expect(identifyPitches(pitches)).toEqual([]);
  });

  test('returns only symbols that parse to the matched root', () => {
    assert(
      property(array(integer({ min: 36, max: 88 }), { minLength: 2, maxLength: 6 }), (pitches) => {
        const matches = identifyPitches(pitches);

        expect(matches.map(({ symbol }) => parseChordSymbol(symbol).rootPitchClass)).toEqual(
          matches.map(({ rootPitchClass }) => rootPitchClass),
        );
      }),
    );
  });
});

describe('identifyPitchClasses', () => {
  test.each([
    ['C E G B', 'Cmaj7'],
    ['E G B C', 'Cmaj7'],
    ['A C G', 'Am7'],
    ['G C', 'C5'],
    ['C E G Bb D F', 'C11'],
  ])('ranks %s as %s first', (text, expectedSymbol) => {
    expect(identifyNoteNames(text)[0].symbol).toBe(expectedSymbol);
  });

  test.each([
    ['C E G A', ['C6', 'Am7']],
    ['A C E G', ['Am7', 'C6']],
  ])('lets the first note of %s decide a tie', (text, expectedSymbols) => {
    expect(listSymbols(identifyNoteNames(text))).toEqual(expectedSymbols);
  });

  test('prefers fewer accidentals to the first note', () => {
    expect(listSymbols(identifyNoteNames('Eb G Bb C'))).toEqual(['Cm7', 'Eb6']);
  });

  test('matches a dominant 11th without its 3rd', () => {
    const match = identifyNoteNames('C G Bb D F').find(({ symbol }) => symbol === 'C11');

    expect(describeOmissions(match.omittedDegrees)).toBe('no 3rd');
  });

  test('suggests the triad of a third, without its 5th', () => {
    expect(identifyNoteNames('A C')).toMatchObject([{ symbol: 'Am', omittedDegrees: ['5'] }]);
  });

  test('returns no match for a semitone cluster', () => {
    expect(identifyNoteNames('C C# D')).toEqual([]);
  });
});
