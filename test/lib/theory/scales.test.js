// The expected values in this file and in regionalScales.json are model-labelled.
import { Interval, ScaleType } from 'tonal';

import { parseChordSymbol } from '../../../src/lib/theory/chordSymbols';
import { buildDiatonicChords } from '../../../src/lib/theory/diatonicChords';
import { FLAT_NOTE_NAMES, parseNoteName, SHARP_NOTE_NAMES } from '../../../src/lib/theory/notes';
import {
  chooseScaleRootName,
  findScale,
  getScaleById,
  SCALE_DEFINITIONS,
  spellScale,
} from '../../../src/lib/theory/scales';
import regionalScales from '../../fixtures/regionalScales.json';

const ROOT_NAMES = [...new Set([...SHARP_NOTE_NAMES, ...FLAT_NOTE_NAMES])];

/** Returns "<root> <scale id>" for every combination that fails `isValid`. */
function listViolations(scales, isValid) {
  return scales.flatMap((scale) =>
    ROOT_NAMES.filter((rootName) => !isValid(rootName, scale)).map((rootName) => `${rootName} ${scale.id}`),
  );
}

const listPitchClasses = (rootName, { intervals }) =>
  intervals.map((semitones) => (parseNoteName(rootName) + semitones) % 12);

describe('scale data', () => {
  test('has at least 130 scales', () => {
    expect(SCALE_DEFINITIONS.length).toBeGreaterThanOrEqual(130);
  });

  test('resolves every id, name and alias to its own scale', () => {
    const ambiguousScales = SCALE_DEFINITIONS.filter(
      (scale) =>
        getScaleById(scale.id) !== scale ||
        [scale.name, ...scale.aliases].some((name) => findScale(name) !== scale),
    );

    expect(ambiguousScales).toEqual([]);
  });

  test("has every scale of tonal's dictionary under each of tonal's names", () => {
    const missingNames = ScaleType.all().flatMap(({ name, aliases, intervals }) =>
      [name, ...aliases].filter(
        (text) => String(findScale(text)?.intervals) !== String(intervals.map(Interval.semitones)),
      ),
    );

    expect(missingNames).toEqual([]);
  });

  test.each(regionalScales)('has the intervals of $name', ({ name, intervals }) => {
    expect(findScale(name).intervals).toEqual(intervals);
  });

  test.each([
    'Major',
    'Minor',
    'Diminished',
    'Augmented',
    'Modes',
    'Pentatonic',
    'Blues',
    'Jazz',
    'Arabic / Middle Eastern',
    'Exotic',
    'Symmetrical',
    'Chinese',
    'Japanese',
    'Korean',
  ])('has several scales in the family %s', (family) => {
    expect(SCALE_DEFINITIONS.filter((scale) => scale.family === family).length).toBeGreaterThan(1);
  });

  test('makes each mode the rotation of its parent at modeIndex', () => {
    const modes = SCALE_DEFINITIONS.filter(({ parentId }) => parentId !== null);

    const violations = listViolations(modes, (rootName, mode) => {
      const parentNames = spellScale(rootName, getScaleById(mode.parentId));
      const rotatedNames = [...parentNames.slice(mode.modeIndex), ...parentNames.slice(0, mode.modeIndex)];
      return String(rotatedNames.map(parseNoteName)) === String(listPitchClasses(rotatedNames[0], mode));
    });

    expect(violations).toEqual([]);
  });

  test.each([
    ['Major', null, null, true],
    ['Dorian', 'major', 1, true],
    ['Altered', 'melodic-minor', 6, true],
    ['Hijaz', 'harmonic-minor', 4, true],
    ['Mixolydian b2', 'harmonic-major', 4, true],
    ['Hungarian Minor', 'double-harmonic-major', 3, false],
    ['Minor Pentatonic', 'major-pentatonic', 4, false],
    ['Whole Tone', null, null, false],
  ])('gives %s parentId %s, modeIndex %s and hasDiatonic %s', (name, parentId, modeIndex, hasDiatonic) => {
    expect(findScale(name)).toMatchObject({ parentId, modeIndex, hasDiatonic });
  });
});

describe('findScale', () => {
  test.each([
    ['minor', 'Natural Minor'],
    ['  HARMONIC   MINOR ', 'Harmonic Minor'],
    ['the blues scale', 'Minor Blues'],
    ['whole–tone', 'Whole Tone'],
    ['Dorian ♭2', 'Dorian b2'],
    ['mixolydian flat 6', 'Mixolydian b6'],
    ['Locrian ♮2', 'Locrian #2'],
    ['Hirajōshi', 'Hirajoshi'],
    ['Maqam Hijaz', 'Hijaz'],
    ['Messiaen’s mode #3', 'Messiaen Mode 3'],
  ])('reads "%s" as %s', (text, name) => {
    expect(findScale(text).name).toBe(name);
  });

  test.each(['', 'Xzz', 'constructor', 'Rast'])('returns null for "%s"', (text) => {
    expect(findScale(text)).toBeNull();
  });
});

describe('spellScale', () => {
  test.each([
    ['F#', 'major', 'F# G# A# B C# D# E#'],
    ['A', 'melodic minor', 'A B C D E F# G#'],
    ['Gb', 'major', 'Gb Ab Bb Cb Db Eb F'],
    ['G#', 'harmonic minor', 'G# A# B C# D# E F##'],
    ['C', 'minor pentatonic', 'C Eb F G Bb'],
    ['b♭', 'major', 'Bb C D Eb F G A'],
    ['A', 'blues', 'A C D Eb E G'],
  ])('spells %s %s as %s', (rootName, name, noteNames) => {
    expect(spellScale(rootName, findScale(name)).join(' ')).toBe(noteNames);
  });

  test('matches the intervals of every scale on every root', () => {
    const violations = listViolations(
      SCALE_DEFINITIONS,
      (rootName, scale) =>
        String(spellScale(rootName, scale).map(parseNoteName)) === String(listPitchClasses(rootName, scale)),
    );

    expect(violations).toEqual([]);
  });

  test('uses each letter once in every seven-note scale', () => {
    const violations = listViolations(
      SCALE_DEFINITIONS.filter(({ intervals }) => intervals.length === 7),
      (rootName, scale) => new Set(spellScale(rootName, scale).map(([letter]) => letter)).size === 7,
    );

    expect(violations).toEqual([]);
  });
});

test.each([
  [1, 'major', 'both', 'Db'],
  [1, 'minor', 'both', 'C#'],
  [1, 'major', 'sharp', 'C#'],
  [6, 'major', 'flat', 'Gb'],
  [10, 'major', 'sharp', 'Bb'],
  [6, 'minor', 'flat', 'F#'],
  [8, 'harmonic minor', 'both', 'Ab'],
])('names pitch class %i of %s with enharmonic "%s" as %s', (pitchClass, name, enharmonic, rootName) => {
  expect(chooseScaleRootName(pitchClass, findScale(name), enharmonic)).toBe(rootName);
});

describe('buildDiatonicChords', () => {
  test.each([
    ['C', 'major', 3, 'C Dm Em F G Am Bdim'],
    ['D', 'melodic minor', 4, 'DmMaj7 Em7 Fmaj7#5 G7 A7 Bm7b5 C#m7b5'],
    ['A', 'harmonic minor', 3, 'Am Bdim Caug Dm E F G#dim'],
    ['C', 'harmonic major', 4, 'Cmaj7 Dm7b5 Em7 FmMaj7 G7 Abmaj7#5 Bdim7'],
    ['F#', 'major', 3, 'F# G#m A#m B C# D#m E#dim'],
  ])('builds %s %s with %i notes as %s', (rootName, name, noteCount, symbols) => {
    const chords = buildDiatonicChords(rootName, findScale(name), { noteCount });

    expect(chords.map(({ symbol }) => symbol).join(' ')).toBe(symbols);
  });

  test.each([
    ['major', 4, 'Imaj7 ii7 iii7 IVmaj7 V7 vi7 viiø7'],
    ['harmonic minor', 3, 'i ii° bIII+ iv V bVI vii°'],
  ])('numbers %s with %i notes as %s', (name, noteCount, numerals) => {
    const chords = buildDiatonicChords('E', findScale(name), { noteCount });

    expect(chords.map(({ numeral }) => numeral).join(' ')).toBe(numerals);
  });

  test.each([3, 4])('uses only scale notes in every chord of %i notes', (noteCount) => {
    const violations = listViolations(SCALE_DEFINITIONS, (rootName, scale) =>
      buildDiatonicChords(rootName, scale, { noteCount })
        .flatMap(({ symbol }) => parseChordSymbol(symbol).pitchClasses)
        .every((pitchClass) => listPitchClasses(rootName, scale).includes(pitchClass)),
    );

    expect(violations).toEqual([]);
  });

  test('returns no chords for a scale without hasDiatonic', () => {
    expect(buildDiatonicChords('A', findScale('blues'))).toEqual([]);
  });

  test('rejects a noteCount other than 3 or 4', () => {
    expect(() => buildDiatonicChords('C', findScale('major'), { noteCount: 5 })).toThrow(
      'noteCount must be 3 or 4, received 5',
    );
  });
});
