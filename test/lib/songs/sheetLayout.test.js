import * as fc from 'fast-check';

import { layOutSheet } from '../../../src/lib/songs/sheetLayout';
import { transposeSheet } from '../../../src/lib/songs/transposition';

function listRowTexts(text, columnCount, semitones = 0) {
  const rows = layOutSheet(transposeSheet(text, { semitones }).lines, columnCount);
  return rows.map(({ segments }) =>
    segments
      .map((segment) => segment.text)
      .join('')
      .trimEnd(),
  );
}

test('a chord line wraps with its lyric', () => {
  expect(listRowTexts('G              C\nSalt is on the window', 16)).toEqual([
    'G',
    'Salt is on the',
    'C',
    'window',
  ]);
});

test('ChordPro chords move above their syllables', () => {
  expect(listRowTexts('[G]Seven lan[D]terns', 40)).toEqual(['G        D', 'Seven lanterns']);
});

test('a word is hyphenated where its chords would collide', () => {
  expect(listRowTexts('[Cmaj7]har[G]bour', 40)).toEqual(['Cmaj7 G', 'har---bour']);
});

test('the lyric stretches when a transposed chord needs more columns', () => {
  expect(listRowTexts('C G\nI know', 40, 1)).toEqual(['Db Ab', 'I  know']);
});

test('a chord after a single space keeps its syllable when the previous chord gets shorter', () => {
  expect(listRowTexts('Bb Eb\nwe know', 40, 2)).toEqual(['C  F', 'we know']);
});

test('a tab advances to the next multiple of eight columns', () => {
  expect(listRowTexts('G\tC\nSalt is on', 40)).toEqual(['G       C', 'Salt is on']);
});

test('a combining accent and a zero-width space take no column', () => {
  expect(listRowTexts('[G]cafe\u0301\u200B [C]noir', 40)).toEqual(['G    C', 'café noir']);
});

test('a wide character takes two columns', () => {
  expect(listRowTexts('[G]春風[C]吹く', 40)[0]).toBe('G   C');
});

test('the strings of tablature wrap together at a bar line', () => {
  expect(listRowTexts('e|--0--|--12--|\nB|--1--|--13--|', 12)).toEqual([
    'e|--0--',
    'B|--1--',
    '',
    '|--12--|',
    '|--13--|',
  ]);
});

test('ChordPro directives show their value or their section', () => {
  expect(listRowTexts('{title: Pier}\n{soc}\n[G]la\n{eoc}\n{capo: 2}', 40)).toEqual([
    'Pier',
    'Chorus',
    'G',
    'la',
    '{capo: 2}',
  ]);
});

test('at any width and shift, each chord is above the first letter of its word', () => {
  const entry = fc.record({
    symbol: fc.constantFrom('G', 'F#m7', 'Bb/D'),
    word: fc.constantFrom('On', 'Over', 'Overboard'),
  });
  fc.assert(
    fc.property(
      fc.array(entry, { minLength: 1 }),
      fc.integer({ min: 12, max: 50 }),
      fc.nat(11),
      (entries, columnCount, semitones) => {
        const chordLine = entries.map(({ symbol, word }) => symbol.padEnd(word.length + 5)).join('');
        const lyric = entries.map(({ word }) => `${word} the `).join('');
        const rows = listRowTexts(`${chordLine}\n${lyric}`, columnCount, semitones);

        const lettersBelowChords = rows.flatMap((row, rowIndex) =>
          [...row.matchAll(/[A-G]\S*/g)].map(({ index }) => rows[rowIndex + 1][index]),
        );
        expect(lettersBelowChords).toEqual(entries.map(() => 'O'));
      },
    ),
  );
});

test('no row of any text is wider than the column count', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'GAm7/|-()[] \t\nxe0'.split(''), 'word', '春'),
    maxLength: 120,
    size: 'max',
  });
  fc.assert(
    fc.property(text, fc.integer({ min: 1, max: 30 }), (sheetText, columnCount) =>
      listRowTexts(sheetText, columnCount, 1).every((row) => row.length <= columnCount),
    ),
  );
});
