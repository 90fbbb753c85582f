import { assert, constantFrom, integer, property } from 'fast-check';

import chordVoicings from '../../../assets/data/chordVoicings.json';
import { isVoicingPlayable } from '../../../scripts/chords/playability';
import { STANDARD_TUNING_PITCHES, TUNING_PRESETS } from '../../../src/constants/tunings';
import { assignFingers } from '../../../src/lib/guitar/fingering';
import { formatFrets, listSoundingPitches } from '../../../src/lib/guitar/strings';
import { getVoicings } from '../../../src/lib/guitar/voicings';
import { identifyPitches } from '../../../src/lib/theory/chordIdentification';
import { CHORD_TEMPLATES } from '../../../src/lib/theory/chordTemplates';
import { SHARP_NOTE_NAMES } from '../../../src/lib/theory/notes';

const listIds = (voicings) => voicings.map(({ id }) => id);
const getBassPitchClass = (frets, tuningPitches) =>
  Math.min(...listSoundingPitches(frets, tuningPitches)) % 12;

function isIdentifiedAs({ frets, root, templateId }, tuningPitches) {
  return identifyPitches(listSoundingPitches(frets, tuningPitches)).some(
    ({ rootPitchClass, template, omittedDegrees }) =>
      rootPitchClass === root &&
      template.id === templateId &&
      (template.degrees.length > 3 || omittedDegrees.length === 0),
  );
}

describe('bundled voicings', () => {
  const voicingLists = CHORD_TEMPLATES.flatMap(({ symbol }) =>
    SHARP_NOTE_NAMES.map((rootName) => getVoicings(rootName + symbol)),
  );

  test('hold at least 3,600 distinct shapes', () => {
    expect(new Set(chordVoicings.map(({ frets }) => String(frets))).size).toBeGreaterThanOrEqual(3600);
  });

  test('are all reachable through getVoicings', () => {
    expect(listIds(voicingLists.flat())).toEqual(listIds(chordVoicings));
  });

  test('are all identified as their own chord', () => {
    expect(
      listIds(chordVoicings.filter((voicing) => !isIdentifiedAs(voicing, STANDARD_TUNING_PITCHES))),
    ).toEqual([]);
  });

  test('sound only tones of their template', () => {
    const hasForeignTone = ({ frets, root, templateId }) => {
      const pitchClasses = CHORD_TEMPLATES.find(({ id }) => id === templateId).intervals.map(
        (interval) => (root + interval) % 12,
      );
      return listSoundingPitches(frets, STANDARD_TUNING_PITCHES).some(
        (pitch) => !pitchClasses.includes(pitch % 12),
      );
    };

    expect(listIds(chordVoicings.filter(hasForeignTone))).toEqual([]);
  });

  test('are all playable', () => {
    expect(listIds(chordVoicings.filter((voicing) => !isVoicingPlayable(voicing)))).toEqual([]);
  });

  test('start with the root in the bass for every chord', () => {
    const firstVoicings = voicingLists.map(([voicing]) => voicing);

    expect(
      listIds(
        firstVoicings.filter(({ frets, root }) => getBassPitchClass(frets, STANDARD_TUNING_PITCHES) !== root),
      ),
    ).toEqual([]);
  });

  test('never repeat a shape of the same chord with a string dropped', () => {
    const isSubset = (voicing, other) =>
      voicing !== other && voicing.frets.every((fret, index) => fret === null || fret === other.frets[index]);

    const subsets = voicingLists.flatMap((voicings) =>
      voicings.filter((voicing) => voicings.some((other) => isSubset(voicing, other))),
    );

    expect(listIds(subsets)).toEqual([]);
  });
});

describe('getVoicings', () => {
  test.each(
    Object.entries({
      C: 'x32010',
      Cmaj7: 'x32000',
      G: '320003',
      F: '133211',
      Bm: 'x24432',
      Am: 'x02210',
      Bb: 'x13331',
      'F#m': '244222',
      B7: 'x21202',
      E7: '020100',
      'D/F#': '200232',
      'G/B': 'x20003',
      'C/G': '332010',
    }),
  )('starts %s with %s', (symbol, expectedShape) => {
    expect(formatFrets(getVoicings(symbol)[0].frets)).toBe(expectedShape);
  });

  test('starts Gb with the open G shape when tuned a half step down', () => {
    expect(getVoicings('Gb', { tuningPitches: [39, 44, 49, 54, 58, 63] })[0].frets).toEqual([
      3, 2, 0, 0, 0, 3,
    ]);
  });

  test('starts D with all strings open in open D', () => {
    expect(getVoicings('D', { tuningPitches: [38, 45, 50, 54, 57, 62] })[0].frets).toEqual([
      0, 0, 0, 0, 0, 0,
    ]);
  });

  test('returns no voicing for text that is not a chord', () => {
    expect(getVoicings('Xzz')).toEqual([]);
  });

  test('returns only valid, playable voicings on the neck in any tuning', () => {
    const arbitraries = [
      constantFrom(...TUNING_PRESETS),
      constantFrom(...CHORD_TEMPLATES),
      integer({ min: 0, max: 11 }),
      integer({ min: 12, max: 24 }),
    ];
    assert(
      property(...arbitraries, ({ pitches: tuningPitches }, template, root, fretCount) => {
        const isAcceptable = ({ frets, fingers }) =>
          isIdentifiedAs({ frets, root, templateId: template.id }, tuningPitches) &&
          isVoicingPlayable({ frets, fingers }) &&
          Math.max(...frets) <= fretCount;

        const voicings = getVoicings(SHARP_NOTE_NAMES[root] + template.symbol, { tuningPitches, fretCount });

        expect(voicings.filter((voicing) => !isAcceptable(voicing))).toEqual([]);
      }),
    );
  });

  test.each(TUNING_PRESETS)('sounds the slash bass lowest in $name', ({ pitches: tuningPitches }) => {
    const bassPitchClasses = getVoicings('Am/G', { tuningPitches }).map(({ frets }) =>
      getBassPitchClass(frets, tuningPitches),
    );

    expect(new Set(bassPitchClasses)).toEqual(new Set([7]));
  });
});

describe('isVoicingPlayable', () => {
  test.each([
    ['a five-fret span below fret 5', [1, 2, 3, 5, null, null], [1, 2, 3, 4, null, null]],
    ['a higher finger on a lower fret', [3, 2, 0, 0, 0, 3], [1, 2, null, null, null, 3]],
    ['an open string under a barre', [1, 0, 3, 2, 1, 1], [1, null, 3, 2, 1, 1]],
    ['a fretted note without a finger', [0, 2, 2, 0, 0, 0], [null, 2, null, null, null, null]],
  ])('rejects %s', (_, frets, fingers) => {
    expect(isVoicingPlayable({ frets, fingers })).toBe(false);
  });
});

describe('assignFingers', () => {
  test.each([
    ['one finger per fret', [null, 3, 2, 0, 1, 0], [null, 3, 2, null, 1, null]],
    ['an index barre', [1, 3, 3, 2, 1, 1], [1, 3, 4, 2, 1, 1]],
    ['a ring-finger barre', [null, 3, 2, 3, 3, 3], [null, 2, 1, 3, 3, 3]],
    ['null for five different frets', [5, 6, 7, 8, 9, null], null],
  ])('returns %s', (_, frets, expectedFingers) => {
    expect(assignFingers(frets)).toEqual(expectedFingers);
  });
});
