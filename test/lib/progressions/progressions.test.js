import { getVoicings } from '../../../src/lib/guitar/voicings';
import {
  analyzeChord,
  listKeyChords,
  spellKey,
  transposeProgression,
} from '../../../src/lib/progressions/progressionKeys';
import {
  buildProgressionRecord,
  createEmptyProgression,
  insertChords,
  parseTypedChords,
} from '../../../src/lib/progressions/progressions';
import { PROGRESSION_TEMPLATES, resolveTemplate } from '../../../src/lib/progressions/templates';
import { STORE_FORMATS } from '../../../src/lib/storage/stores';
import { PITCH_CLASSES } from '../../../src/lib/theory/notes';

const C_MAJOR = spellKey({ keyRoot: 0, keyType: 'major' }, 'both');
const A_MINOR = spellKey({ keyRoot: 9, keyType: 'minor' }, 'both');

const joinSymbols = (chords) => chords.map(({ symbol }) => symbol).join(' ');

/** Returns every chord of every template in all twelve keys. */
function listTemplateChords(enharmonic) {
  return PROGRESSION_TEMPLATES.flatMap((template) =>
    PITCH_CLASSES.flatMap((keyRoot) => {
      const key = spellKey({ keyRoot, keyType: template.keyType }, enharmonic);
      const { chords } = resolveTemplate(template, key.rootName);
      return chords.map(({ symbol }, index) => ({ symbol, key, numeral: template.degrees[index] }));
    }),
  );
}

describe('templates', () => {
  const listTemplates = (keyType) => PROGRESSION_TEMPLATES.filter((template) => template.keyType === keyType);

  test.each(['major', 'minor'])('has at least 30 in %s', (keyType) => {
    expect(listTemplates(keyType).length).toBeGreaterThanOrEqual(30);
  });

  test.each(['major', 'minor'])('covers every genre in %s', (keyType) => {
    const genres = new Set(listTemplates(keyType).map(({ genre }) => genre));

    expect([...genres]).toEqual(['Pop', 'Rock', 'Blues', 'Jazz', 'Folk', 'Flamenco', 'Classical']);
  });

  test('has distinct ids', () => {
    expect(new Set(PROGRESSION_TEMPLATES.map(({ id }) => id)).size).toBe(PROGRESSION_TEMPLATES.length);
  });

  test.each(['both', 'sharp', 'flat'])(
    'resolves to its own numerals in all keys with enharmonic "%s"',
    (enharmonic) => {
      const mismatches = listTemplateChords(enharmonic).filter(
        ({ symbol, key, numeral }) => analyzeChord(symbol, key).numeral !== numeral,
      );

      expect(mismatches).toEqual([]);
    },
  );

  test('resolves to playable chords in all keys', () => {
    expect(listTemplateChords('both').filter(({ symbol }) => getVoicings(symbol).length === 0)).toEqual([]);
  });

  test.each([
    ['four-chord-pop', 'Eb', 'Eb Bb Cm Ab'],
    ['circle-progression', 'F#', 'F# B E#dim A#m D#m G#m C# F#'],
    ['aeolian-cadence', 'C', 'Ab Bb C'],
    ['andalusian-cadence', 'A', 'Am G F E'],
    ['minor-two-five-one', 'G', 'Am7b5 D7 Gm7'],
    ['line-cliche', 'D', 'Dm DmMaj7 Dm7 Dm6'],
  ])('spells %s in %s as %s', (templateId, tonicName, symbols) => {
    const template = PROGRESSION_TEMPLATES.find(({ id }) => id === templateId);

    expect(joinSymbols(resolveTemplate(template, tonicName).chords)).toBe(symbols);
  });

  test('saves every template as a valid record', () => {
    const records = PROGRESSION_TEMPLATES.map((template) =>
      buildProgressionRecord({ ...resolveTemplate(template, 'E'), id: template.id }, new Date(0)),
    );

    expect(STORE_FORMATS.progressions.parseValue(records).isDamaged).toBe(false);
  });
});

test.each([
  ['Dmin7', 'ii7', false],
  ['G/B', 'V', false],
  ['C/Bb', 'I', true],
  ['A#', 'bVII', true],
  ['C#dim7', '#i°7', true],
  ['E7', 'III7', true],
  ['Xzz', '?', false],
])('analyzes %s in C major as %s with isOutsideKey %s', (symbol, numeral, isOutsideKey) => {
  expect(analyzeChord(symbol, C_MAJOR)).toEqual({ numeral, isOutsideKey });
});

test('counts the dominant seventh as part of a minor key', () => {
  expect(analyzeChord('E7', A_MINOR).isOutsideKey).toBe(false);
});

test('offers both dominants of a minor key', () => {
  expect(joinSymbols(listKeyChords(A_MINOR, 3))).toBe('Am Bdim C Dm Em E F G');
});

test.each([
  [2, 'D A/C# Bm7 C'],
  [5, 'F C/E Dm7 Eb'],
  [6, 'F# C#/F D#m7 E'],
])('transposes C G/B Am7 Bb to keyRoot %i as %s', (keyRoot, symbols) => {
  const { chords } = parseTypedChords('C G/B Am7 Bb');
  const progression = { ...createEmptyProgression({ keyRoot: 0, keyType: 'major' }), chords };

  expect(joinSymbols(transposeProgression(progression, keyRoot, 'both').chords)).toBe(symbols);
});

test('inserts none of the chords when the last would be the 33rd', () => {
  const { chords } = parseTypedChords('C '.repeat(31));

  expect(insertChords(chords, 0, parseTypedChords('F G').chords)).toBeNull();
});
