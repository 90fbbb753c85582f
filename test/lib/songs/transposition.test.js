import * as fc from 'fast-check';

import { parseSheet } from '../../../src/lib/songs/sheetParser';
import { transposeSheet } from '../../../src/lib/songs/transposition';
import * as chordSymbols from '../../../src/lib/theory/chordSymbols';
import { CHORD_TEMPLATES } from '../../../src/lib/theory/chordTemplates';
import { FLAT_NOTE_NAMES, SHARP_NOTE_NAMES } from '../../../src/lib/theory/notes';
// The expected values are model-labelled.
import SHEET_CASES from './sheetCases.json';

const listOutdatedLines = (text, options) =>
  transposeSheet(text, options)
    .lines.filter(({ isOutdated }) => isOutdated)
    .map(({ segments }) => segments[0].text);

test.each(SHEET_CASES)('transposes exactly: $name', ({ input, options, expected }) => {
  expect(transposeSheet(input, options).text).toBe(expected);
});

describe('keys', () => {
  test('a transposition that the capo cancels changes no text', () => {
    expect(transposeSheet('A# Cb E♭', { semitones: 2, capoFret: 2 }).text).toBe('A# Cb E♭');
  });

  test('toKey alone shifts from the inferred key', () => {
    expect(transposeSheet('G D Em C', { toKey: 'Bb' }).text).toBe('Bb F Gm Eb');
  });

  test('a major toKey moves an inferred minor key to that key signature', () => {
    expect(transposeSheet('Em C G D', { toKey: 'A' }).text).toBe('F#m D A E');
  });

  test('explicit keys of different types shift from tonic to tonic', () => {
    expect(transposeSheet('Am C G', { fromKey: 'Am', toKey: 'C' }).text).toBe('Cm Eb Bb');
  });

  test('an invalid key name throws an error that names the option', () => {
    expect(() => transposeSheet('G', { toKey: 'H' })).toThrow(
      'toKey must name a major or minor key, received "H"',
    );
  });
});

describe('a capo that the text states', () => {
  test('counts toward the sounding key', () => {
    expect(transposeSheet('Capo 2\nG C D').soundingKey.name).toBe('A');
  });

  test.each([
    [0, 'Capo 2\nA D E'],
    [2, 'Capo 2\nG C D'],
    [7, 'Capo 2\nD G A'],
  ])('is replaced by capoFret %i', (capoFret, expected) => {
    expect(transposeSheet('Capo 2\nG C D', { capoFret }).text).toBe(expected);
  });
});

test.each([
  [{}, []],
  [{ semitones: 1 }, ['Key: A']],
  [{ capoFret: 0 }, ['Capo 2']],
])('with %j, the outdated statements are %j', (options, expected) => {
  expect(listOutdatedLines('Key: A\nCapo 2\nG C D', options)).toEqual(expected);
});

describe('columns', () => {
  test.each([
    ['a run shrinks to at least one space', 'C/D  G', 1, 'Db/Eb Ab'],
    ['a later run absorbs the offset of single spaces', 'C F     G', 1, 'Db Gb   Ab'],
    ['a run grows after a shorter chord', 'Bb  Eb', 2, 'C   F'],
    ['a run of non-breaking spaces keeps its character', 'Bb\u00A0\u00A0Eb', 2, 'C\u00A0\u00A0\u00A0F'],
    ['trailing spaces stay', 'C G   ', 1, 'Db Ab   '],
    ['spaces in ChordPro lyrics stay', '[C]la   [G]la', 1, '[Db]la   [Ab]la'],
  ])('%s', (title, text, semitones, expected) => {
    expect(transposeSheet(text, { semitones }).text).toBe(expected);
  });
});

describe('properties', () => {
  const noteName = fc.constantFrom(...SHARP_NOTE_NAMES, ...FLAT_NOTE_NAMES, 'E#', 'Cb');
  const chordSymbol = fc
    .tuple(noteName, fc.constantFrom(...CHORD_TEMPLATES), fc.option(noteName, { freq: 2 }))
    .map(([rootName, { symbol }, bassName]) => rootName + symbol + (bassName ? `/${bassName}` : ''));
  const chordSymbolList = fc.array(chordSymbol, { minLength: 1, maxLength: 8 });
  const shift = fc.integer({ min: -12, max: 12 });
  const spellingName = fc.constantFrom('key', 'degree');
  const sheetFragment = fc.constantFrom(
    ...'ABGabm7#/|-:()[]{} \t\r\n\u200B♭x'.split(''),
    'capo ',
    'Key: ',
    'sus',
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: sheetFragment, maxLength: 40, size: 'max' }),
  );
  const getPitches = ({ rootPitchClass, bassPitchClass, pitchClasses }) => [
    rootPitchClass,
    bassPitchClass,
    pitchClasses,
  ];

  test('a shift followed by its inverse restores the pitches of every chord', () => {
    const separator = fc.constantFrom(' ', '    ', '|', ', ', ' - ', '\t', '\n');
    fc.assert(
      fc.property(chordSymbolList, separator, shift, spellingName, (symbols, gap, semitones, spelling) => {
        const shiftedText = transposeSheet(symbols.join(gap), { semitones, spelling }).text;
        const restoredText = transposeSheet(shiftedText, { semitones: -semitones, spelling }).text;

        expect(parseSheet(restoredText).chords.map(getPitches)).toEqual(
          symbols.map(chordSymbols.parseChordSymbol).map(getPitches),
        );
      }),
    );
  });

  test('a lyric never changes, even when its words look like chords', () => {
    const words = fc.array(
      fc.constantFrom('A', 'Am', 'a', 'am', 'Do', 'Go', 'em', 'Bad', 'Dad', 'Be', "C'mon", 'Ah,'),
    );
    fc.assert(
      fc.property(chordSymbolList, words, shift, (symbols, lyricWords, semitones) => {
        const lyric = [...lyricWords, 'home'].join(' ');

        expect(transposeSheet(`${symbols.join(' ')}\n${lyric}`, { semitones }).text.split('\n')[1]).toBe(
          lyric,
        );
      }),
    );
  });

  test('in any string, only note names, parentheses and spaces change', () => {
    const removeNotes = (text) => text.normalize('NFKC').replace(/[a-g#♭()\s\u200B]/gi, '');
    fc.assert(
      fc.property(anyText, shift, (text, semitones) => {
        expect(removeNotes(transposeSheet(text, { semitones }).text)).toBe(removeNotes(text));
      }),
      { numRuns: 1000 },
    );
  });

  test('no shift returns any string unchanged', () => {
    fc.assert(fc.property(anyText, (text) => transposeSheet(text).text === text));
  });

  test.each(['G-', 'G/', '(G', 'G,x'])('the parsed length grows linearly when "%s" repeats', (unit) => {
    const parseSpy = jest.spyOn(chordSymbols, 'parseChordSymbol');
    const measureParsedLength = (repeatCount) => {
      parseSpy.mockClear();
      transposeSheet(unit.repeat(repeatCount));
      return parseSpy.mock.calls.reduce((sum, [text]) => sum + text.length, 0);
    };

    const [shortLength, longLength] = [200, 2000].map(measureParsedLength);
    parseSpy.mockRestore();

    expect(longLength / shortLength).toBeCloseTo(10, 0);
  });
});
