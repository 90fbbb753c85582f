import { assert, property, string } from 'fast-check';

import { suggestChordSymbols } from '../../../src/lib/theory/chordSearch';
import { parseChordSymbol, spellChordTones } from '../../../src/lib/theory/chordSymbols';
import { CHORD_TEMPLATES, findChordTemplate } from '../../../src/lib/theory/chordTemplates';

describe('parseChordSymbol', () => {
  test.each([
    ['D7+5', 2, null, [0, 2, 6, 10]],
    ['E7-5', 4, null, [2, 4, 8, 10]],
    ['Fº', 5, null, [5, 8, 11]],
    ['DM/F#', 2, 6, [2, 6, 9]],
    ['C/D', 0, 2, [0, 2, 4, 7]],
    ['C6/9/E', 0, 4, [0, 2, 4, 7, 9]],
    ['C#7/E#', 1, 5, [1, 5, 8, 11]],
    ['Cb', 11, null, [3, 6, 11]],
    ['Bb5', 10, null, [5, 10]],
  ])(
    'returns the root, bass and pitch classes of %s',
    (text, rootPitchClass, bassPitchClass, pitchClasses) => {
      expect(parseChordSymbol(text)).toMatchObject({ rootPitchClass, bassPitchClass, pitchClasses });
    },
  );

  const SUFFIXES_BY_FORMULA = {
    '1 3 5': ['', 'M', 'maj', 'Major'],
    '1 b3 5': ['m', 'mi', 'min', '-', 'MIN'],
    '1 5': ['5', '(no3)', 'omit3'],
    '1 b3 b5': ['dim', '°', 'º', 'o', '0', 'mb5', 'm-5'],
    '1 3 #5': ['aug', '+', '+5', '5+', '(#5)'],
    '1 3 b5': ['(b5)', '-5'],
    '1 3 5 7': ['maj7', 'M7', 'Maj7', 'MAJ7', 'ma7', 'MA7', '7M', 'Δ', '∆7', '△7'],
    '1 b3 5 b7': ['m7', '-7', 'min7', 'mi7'],
    '1 b3 b5 b7': ['m7b5', 'm7-5', 'ø', 'Ø7', 'm7(b5)', 'm7/5-'],
    '1 b3 b5 bb7': ['dim7', '°7', 'o7', '07', '7dim'],
    '1 b3 5 7': ['mMaj7', 'mmaj7', 'mM7', 'm/maj7', 'm(maj7)', 'm7M', '-Δ', 'm#7'],
    '1 b3 5 7 9': ['m9(maj7)', 'mM9'],
    '1 4 5': ['sus', 'sus4', '4', 'msus4', 'SUS4'],
    '1 2 4 5': ['sus24', 'sus2sus4', 'sus2/4', 'sus42'],
    '1 2 3 5': ['2', 'add2', '+2'],
    '1 3 5 9': ['add9', '(add9)', '(9)', 'add(9)'],
    '1 b3 5 9': ['madd9'],
    '1 4 5 b7': ['7sus', '7sus4', 'sus7', '7/4'],
    '1 3 5 6 9': ['69', '6/9', '6add9', '6(9)'],
    '1 3 5 b7 9': ['9', '7(9)', '7/9'],
    '1 5 b7 9 11': ['11'],
    '1 b3 5 b7 9 11': ['m11'],
    '1 3 5 b7 9 13': ['13'],
    '1 3 5 b7 9 #11 13': ['13#11'],
    '1 4 5 b7 9 13': ['13sus'],
    '1 3 b7 b13': ['7b13'],
    '1 3 #5 b7': ['7#5', '+7', '7+', 'aug7', '7aug'],
    '1 3 5 b7 b9 #9': ['7b9#9', '7(b9,#9)', '7(b9, #9)'],
    '1 3 #5 b7 #9': ['7alt', 'alt'],
    '1 b3 b7': ['m7no5', 'm7(no 5th)'],
  };
  const formulaCases = Object.entries(SUFFIXES_BY_FORMULA).flatMap(([formula, suffixes]) =>
    suffixes.map((suffix) => [`C${suffix}`, formula]),
  );

  test.each(formulaCases)('reads %s as %s', (text, expectedFormula) => {
    expect(parseChordSymbol(text)?.degrees.join(' ')).toBe(expectedFormula);
  });

  test.each([
    ['f#m7', 'F#m7'],
    ['bb7', 'Bb7'],
    ['d/f#', 'D/F#'],
    ['B♭m7♭5', 'Bbm7b5'],
    ['E♭\uFE0F', 'Eb'],
    ['\uFEFF Am\u200B7\u00A0', 'Am7'],
    ['Ｃ＃ｍ７', 'C#m7'],
    ['G⁷', 'G7'],
    ['E7–5', 'E7-5'],
    ['C / G', 'C/G'],
    ['G**', 'G'],
    ['C sharp minor', 'C#minor'],
    ['b-flat', 'Bb'],
  ])('normalizes the typed text %j to %s', (text, expectedSymbol) => {
    expect(parseChordSymbol(text).symbol).toBe(expectedSymbol);
  });

  test.each([
    '',
    'Xzz',
    'H7',
    'Bad',
    'Face',
    'Add',
    'Dim',
    'Ebb',
    'Dom',
    'Amo',
    'Come',
    'Gone',
    'Cmm',
    'A440',
    'B52',
    'C77',
    'C(',
    'C()',
    'C/',
    'C/H',
    'C G',
    'C7m',
  ])('returns null for %j', (text) => {
    expect(parseChordSymbol(text)).toBeNull();
  });

  test('returns a symbol that parses to the same pitch classes, for any text', () => {
    const parsesConsistently = (suffix) => {
      const chord = parseChordSymbol(`E ${suffix}`);
      expect(chord && parseChordSymbol(chord.symbol).pitchClasses).toEqual(chord && chord.pitchClasses);
    };

    assert(property(string({ unit: 'binary' }), parsesConsistently), {
      examples: [['b9'], ['flat 5'], ['#11']],
    });
  });
});

describe('spellChordTones', () => {
  test.each([
    ['F#maj7', ['F#', 'A#', 'C#', 'E#']],
    ['Cdim7', ['C', 'Eb', 'Gb', 'Bbb']],
    ['C/Bb', ['C', 'E', 'G', 'Bb']],
  ])('spells %s from its root', (symbol, expectedNames) => {
    expect(spellChordTones(parseChordSymbol(symbol))).toEqual(expectedNames);
  });
});

describe('chord templates', () => {
  test('include at least 60 qualities', () => {
    expect(CHORD_TEMPLATES.length).toBeGreaterThanOrEqual(60);
  });

  test('are each found by their symbol and by every alias', () => {
    const unmatchedSuffixes = CHORD_TEMPLATES.flatMap((template) =>
      [template.symbol, ...template.aliases].filter(
        (suffix) => findChordTemplate(parseChordSymbol(`C${suffix}`)) !== template,
      ),
    );

    expect(unmatchedSuffixes).toEqual([]);
  });
});

describe('suggestChordSymbols', () => {
  test('completes a partly typed suffix', () => {
    expect(suggestChordSymbols('bbsu', 'C')).toEqual(['Bbsus2', 'Bbsus4', 'Bbsus2sus4']);
  });

  test('applies a quality without a root to the default root', () => {
    expect(suggestChordSymbols('half dim', 'F#')).toEqual(['F#m7b5']);
  });

  test('returns no suggestion for unrelated text', () => {
    expect(suggestChordSymbols('Xzz', 'C')).toEqual([]);
  });
});
