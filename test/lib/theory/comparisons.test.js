import * as fc from 'fast-check';

import { parseChordList } from '../../../src/lib/theory/chordLists';
import {
  compareNoteSets,
  describeCommonNotes,
  findFreeSlotColor,
  parseChordComparison,
  resolveComparisonItem,
  setSlotItem,
} from '../../../src/lib/theory/comparisons';

describe('parseChordList', () => {
  test.each([
    ['C Am', ['C', 'Am']],
    [' c,am ,, F♯m7♭5\n', ['C', 'Am', 'F#m7b5']],
    ['| C | G/B |', ['C', 'G/B']],
    ['C - G – Am', ['C', 'G', 'Am']],
    ['C-G-Am-F', ['C', 'G', 'Am', 'F']],
    ['C→G', ['C', 'G']],
    ['D-7 G7', ['D-7', 'G7']],
    ['C major, F sharp minor', ['Cmajor', 'F#minor']],
    ['Am7 b5 D7 (b9)', ['Am7 b5', 'D7 (b9)']],
    ['e5 b5', ['E5', 'B5']],
    ['B flat 7', ['Bb7']],
    ['C7(b9, #11) F', ['C7(b9, #11)', 'F']],
    ['[Am] “G” (F).', ['Am', 'G', 'F']],
    ['Ｃ，Ａｍ', ['C', 'Am']],
    ['', []],
  ])('reads %j as %j', (text, symbols) => {
    const { chords, invalidTokens } = parseChordList(text);

    expect([chords.map(({ symbol }) => symbol), invalidTokens]).toEqual([symbols, []]);
  });

  test.each([
    ['C Xzz Am', ['Xzz']],
    ['C H minor', ['H', 'minor']],
    ['C, 7', ['7']],
    ['Am7(b5', ['Am7(b5']],
  ])('reports the invalid tokens of %j', (text, invalidTokens) => {
    expect(parseChordList(text).invalidTokens).toEqual(invalidTokens);
  });
});

describe('parseChordComparison', () => {
  test('counts a repeated chord once', () => {
    expect(parseChordComparison('C G c').noteSets.map(({ name }) => name)).toEqual(['C', 'G']);
  });

  test('explains that a fifth chord is not shown', () => {
    expect(parseChordComparison('C D E F G').errorMessage).toBe(
      'Only the first 4 chords are shown. Remove one to see another.',
    );
  });

  test('returns at most four sets for any text', () => {
    const words = fc.array(
      fc.oneof(fc.constantFrom('C', 'Am', 'F#7', 'Bb', 'E/G#'), fc.string({ unit: 'binary' })),
    );

    fc.assert(
      fc.property(words, (tokens) => {
        expect(parseChordComparison(tokens.join(' ')).noteSets.length).toBeLessThanOrEqual(4);
      }),
    );
  });
});

describe('compareNoteSets', () => {
  const describeChords = (text) => describeCommonNotes(parseChordComparison(text).noteSets);

  test('lists only the notes that every set has', () => {
    expect(describeChords('C Am F')).toBe('Shared by all: C');
  });

  test('treats enharmonic notes as one', () => {
    expect(describeChords('E Fm')).toBe('Shared by all: G#');
  });

  test('says when no note is common', () => {
    expect(describeChords('C Dm')).toBe('No note is shared by all');
  });

  test('marks no note of a single set as common', () => {
    const notes = compareNoteSets(parseChordComparison('C').noteSets);

    expect(notes.map(({ isCommon }) => isCommon)).toEqual([false, false, false]);
  });
});

test.each([
  ['scale', 'minor-pentatonic', 9, 'A Minor Pentatonic', ['A', 'C', 'D', 'E', 'G']],
  ['triad', 'dim', 11, 'B diminished triad', ['B', 'D', 'F']],
  ['chord', '13', 0, 'C13 chord', ['C', 'E', 'G', 'Bb', 'D', 'A']],
  ['scale', 'removed', 0, 'Unknown scale', []],
])('resolves the %s "%s" on root %i', (kind, refId, root, name, noteNames) => {
  expect(resolveComparisonItem({ kind, refId, root, color: 'red' }, 'both')).toEqual({
    name,
    noteNames,
    color: 'red',
  });
});

test('reuses the color of a removed item', () => {
  expect(findFreeSlotColor([{ color: 'blue' }, { color: 'teal' }])).toBe('gold');
});

test('keeps items in slot order', () => {
  const items = setSlotItem([{ color: 'blue' }, { color: 'teal' }], { color: 'gold' });

  expect(items.map(({ color }) => color)).toEqual(['blue', 'gold', 'teal']);
});
