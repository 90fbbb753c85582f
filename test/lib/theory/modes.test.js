import { createRange } from '../../../src/lib/collections';
import {
  getKeySignature,
  listCircleChords,
  resolveCircleKey,
  selectCircleCell,
} from '../../../src/lib/theory/circleOfFifths';
import { convertMode, listModes } from '../../../src/lib/theory/modes';
import { findScale, listScaleRootNames, SCALE_DEFINITIONS } from '../../../src/lib/theory/scales';

describe('listModes', () => {
  test.each([
    ['minor', 'Aeolian, Locrian, Ionian, Dorian, Phrygian, Lydian, Mixolydian'],
    ['Gong', 'Gong, Shang, Jue, Zhi, Yu'],
  ])('lists the modes of %s', (name, modeNames) => {
    expect(listModes(findScale(name)).map((mode) => mode.name)).toEqual(modeNames.split(', '));
  });

  test.each(['blues', 'whole tone', 'diminished'])('lists no modes of %s', (name) => {
    expect(listModes(findScale(name))).toEqual([]);
  });
});

describe('convertMode', () => {
  test.each([
    ['D', 'Dorian', 'Ionian', 'C'],
    ['F#', 'Ionian', 'Locrian', 'E#'],
    ['E', 'Phrygian Dominant', 'Harmonic Minor', 'A'],
  ])('converts %s %s to %s on %s', (rootName, source, target, relativeRootName) => {
    expect(convertMode(rootName, findScale(source), findScale(target))).toMatchObject({ relativeRootName });
  });

  test('lists the altered degrees of the parallel mode', () => {
    expect(convertMode('D', findScale('Dorian'), findScale('Ionian')).alterations).toEqual([
      { degree: '3', fromName: 'F', toName: 'F#' },
      { degree: '7', fromName: 'C', toName: 'C#' },
    ]);
  });

  test('is the identity there and back, for every pair of modes on every root', () => {
    const isIdentity = (rootName, source, target) =>
      convertMode(convertMode(rootName, source, target).relativeRootName, target, source).relativeRootName ===
      rootName;

    const failingScales = SCALE_DEFINITIONS.filter((source) =>
      listScaleRootNames(source, 'both').some((rootName) =>
        listModes(source).some((target) => !isIdentity(rootName, source, target)),
      ),
    );

    expect(failingScales).toEqual([]);
  });

  test('rejects a mode of another parent', () => {
    expect(() => convertMode('C', findScale('Dorian'), findScale('Altered'))).toThrow(RangeError);
  });
});

describe('circle of fifths', () => {
  const C_MAJOR = { sectorIndex: 0, ringIndex: 0, modeIndex: 0 };

  test.each([
    ['both', 'C G D A E B F# Db Ab Eb Bb F'],
    ['sharp', 'C G D A E B F# C# Ab Eb Bb F'],
    ['flat', 'C G D A E B Gb Db Ab Eb Bb F'],
  ])('orders the major keys with enharmonic "%s"', (enharmonic, symbols) => {
    expect(listCircleChords(enharmonic).map(([major]) => major.symbol)).toEqual(symbols.split(' '));
  });

  test('shifts the marked chords two sectors for Dorian', () => {
    const { cells } = resolveCircleKey(listCircleChords('both'), { ...C_MAJOR, modeIndex: 1 }, 'both');

    expect(
      cells.filter(({ numeral }) => numeral).map(({ symbol, numeral }) => `${symbol} ${numeral}`),
    ).toEqual(['Eb bIII', 'Cm i', 'Bb bVII', 'Gm v', 'Adim vi°', 'F IV', 'Dm ii']);
  });

  test.each(['both', 'sharp', 'flat'])(
    'marks seven chords for every selection with enharmonic "%s"',
    (enharmonic) => {
      const circleChords = listCircleChords(enharmonic);
      const selections = resolveCircleKey(circleChords, C_MAJOR, enharmonic).cells.flatMap((cell) =>
        createRange(0, 6).map((modeIndex) => ({ ...cell, modeIndex })),
      );

      const markedCounts = selections.map(
        (selection) =>
          resolveCircleKey(circleChords, selection, enharmonic).cells.filter(({ numeral }) => numeral).length,
      );

      expect(new Set(markedCounts)).toEqual(new Set([7]));
    },
  );

  test('selects Aeolian with a cell of the minor ring', () => {
    expect(selectCircleCell(C_MAJOR, { sectorIndex: 1, ringIndex: 1 }).modeIndex).toBe(5);
  });

  test('keeps the mode within one ring', () => {
    expect(selectCircleCell({ ...C_MAJOR, modeIndex: 1 }, { sectorIndex: 3 }).modeIndex).toBe(1);
  });

  test('wraps a negative sectorIndex', () => {
    expect(selectCircleCell(C_MAJOR, { sectorIndex: -13 }).sectorIndex).toBe(11);
  });

  test.each([
    ['A', 'Aeolian', 'No sharps or flats'],
    ['G', 'Ionian', '1 sharp: F#'],
    ['E', 'Ionian', '4 sharps: F# C# G# D#'],
    ['C', 'Dorian', '2 flats: Bb Eb'],
  ])('describes the key signature of %s %s', (rootName, name, description) => {
    expect(getKeySignature({ rootName, scale: findScale(name) }).description).toBe(description);
  });
});
