import * as fc from 'fast-check';
import { Chord, Note } from 'tonal';

import { STRING_SETS } from '../../../src/constants/triads';
import { TUNING_PRESETS } from '../../../src/constants/tunings';
import { createRange } from '../../../src/lib/collections';
import { listFretPositions, listSoundingPitches } from '../../../src/lib/guitar/strings';
import { generateNotePrompts, listPrompts } from '../../../src/lib/practice/prompts';
import { createTimedSteps } from '../../../src/lib/practice/timedSteps';
import { createRandomGenerator } from '../../support/randomNumbers';

const INSTRUMENT = { tuningPitches: [40, 45, 50, 55, 59, 64], fretCount: 22 };
const TRIAD_SETUP = { kind: 'triad', notes: [2], qualities: ['min'], inversions: [1], stringSets: ['2-3-4'] };

describe('listPrompts', () => {
  test.each([
    ['sharp', 'A# on string 3'],
    ['flat', 'Bb on string 3'],
    ['both', 'A#/Bb on string 3'],
  ])('with the format %s, writes "%s"', (enharmonic, expected) => {
    expect(listPrompts({ strings: [3], notes: [10], enharmonic }, INSTRUMENT)[0].text).toBe(expected);
  });

  test('writes a triad with its inversion and strings', () => {
    expect(listPrompts(TRIAD_SETUP, INSTRUMENT)[0].text).toBe('D min, 1st inv, strings 2-3-4');
  });

  test('lists every shape in the fret range as an answer', () => {
    expect(listPrompts(TRIAD_SETUP, INSTRUMENT)[0].answers).toEqual([
      [null, null, 3, 2, 3, null],
      [null, null, 15, 14, 15, null],
    ]);
  });

  test('omits a prompt without an answer in the fret range', () => {
    const prompts = listPrompts({ strings: [6], notes: [0, 4, 7], startFret: 1, endFret: 5 }, INSTRUMENT);

    expect(prompts.map(({ text }) => text)).toEqual(['G on string 6']);
  });
});

describe('generateNotePrompts', () => {
  const listFrets = (preset, options) =>
    generateNotePrompts(preset, { promptCount: 4, ...options }).map(({ fret }) => fret);

  test.each([
    [0, [3, 5, 3, 5]],
    [1, [5, 3, 5, 3]],
  ])('never repeats a prompt, even when the random number is always %d', (randomNumber, expected) => {
    expect(listFrets({ strings: [6], notes: [7, 9] }, { getRandomNumber: () => randomNumber })).toEqual(
      expected,
    );
  });

  test('repeats the only prompt, in the given tuning', () => {
    expect(listFrets({ strings: [6], notes: [7] }, { tuningPitches: [38, 45, 50, 55, 59, 64] })).toEqual([
      5, 5, 5, 5,
    ]);
  });

  test('returns nothing for an empty selection', () => {
    expect(listFrets({ strings: [], notes: [7] })).toEqual([]);
  });
});

describe('in any tuning, fret count and selection', () => {
  const selectItems = (items) => fc.subarray(items, { minLength: 1 });
  const instrumentArbitrary = fc.record({
    tuningPitches: fc.oneof(
      fc.constantFrom(...TUNING_PRESETS.map(({ pitches }) => pitches)),
      fc.array(fc.integer({ min: 33, max: 69 }), { minLength: 6, maxLength: 6 }),
    ),
    fretCount: fc.integer({ min: 12, max: 24 }),
  });
  const setupArbitrary = fc.record({
    strings: selectItems([1, 2, 3, 4, 5, 6]),
    notes: selectItems(createRange(0, 11)),
    qualities: selectItems(['maj', 'min', 'aug', 'dim']),
    inversions: selectItems([0, 1, 2]),
    stringSets: selectItems(STRING_SETS),
    enharmonic: fc.constantFrom('sharp', 'flat', 'both'),
    startFret: fc.nat(7),
    endFret: fc.integer({ min: 7, max: 24 }),
    bpm: fc.constant(60),
    beatsPerPrompt: fc.constant(2),
  });

  /** Reads the strings and their pitch classes, lowest first, from the text alone. tonal is the oracle. */
  function parsePromptText(text) {
    const noteMatch = /^([A-G][#b]?)\S* on string (\d)$/.exec(text);
    if (noteMatch) return { strings: [Number(noteMatch[2])], pitchClasses: [Note.chroma(noteMatch[1])] };
    const [, rootName, quality, inversion, stringSet] = /^(\S+) (\w+), (\w+) \w+, strings (.+)$/.exec(text);
    const chromas = Chord.getChord(quality, rootName).notes.map(Note.chroma);
    const bassIndex = ['root', '1st', '2nd'].indexOf(inversion);
    return {
      strings: stringSet.split('-').map(Number).reverse(),
      pitchClasses: [...chromas.slice(bassIndex), ...chromas.slice(0, bassIndex)],
    };
  }

  function assertForEachPromptStep(kind, checkStep) {
    fc.assert(
      fc.property(setupArbitrary, instrumentArbitrary, (setup, instrument) => {
        const prompts = listPrompts({ ...setup, kind }, instrument);
        fc.pre(prompts.length > 0);
        const getStep = createTimedSteps(setup, {
          prompts,
          instrument,
          renderSound: (notes) => notes,
          getRandomNumber: createRandomGenerator(1),
        });
        createRange(0, 15)
          .map(getStep)
          .filter(({ isRevealed }) => isRevealed === false)
          .forEach((step) => checkStep(step, setup, instrument));
      }),
    );
  }

  test.each(['note', 'triad'])('every answer of a %s prompt matches its text', (kind) => {
    assertForEachPromptStep(kind, ({ prompt }, setup, { tuningPitches }) => {
      for (const frets of prompt.answers) {
        expect({
          strings: listFretPositions(frets).map(({ string }) => string),
          pitchClasses: listSoundingPitches(frets, tuningPitches).map((pitch) => pitch % 12),
        }).toEqual(parsePromptText(prompt.text));
      }
    });
  });

  test.each(['note', 'triad'])('the sound of a %s prompt matches its text', (kind) => {
    assertForEachPromptStep(kind, ({ prompt, sounds }) => {
      const notes = sounds[0].loadSamples();

      expect({
        strings: notes.map(({ string }) => string),
        pitchClasses: notes.map(({ pitch }) => pitch % 12),
      }).toEqual(parsePromptText(prompt.text));
    });
  });

  test.each(['note', 'triad'])('every answer of a %s prompt is in the fret range and on the neck', (kind) => {
    assertForEachPromptStep(kind, ({ prompt }, { startFret, endFret }, { fretCount }) => {
      const frets = prompt.answers.flat().filter((fret) => fret !== null);

      expect(frets.filter((fret) => fret < startFret || fret > endFret || fret > fretCount)).toEqual([]);
    });
  });
});
