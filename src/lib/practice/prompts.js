import { DEFAULT_FRET_COUNT, MAX_FRET_COUNT } from '../../constants/limits';
import { TRIAD_QUALITIES } from '../../constants/triads';
import { STANDARD_TUNING_PITCHES } from '../../constants/tunings';
import { createRange } from '../collections';
import { getPositionPitch, listFretPositions, MUTED_FRETS, toggleFret } from '../guitar/strings';
import { findTriadShapes } from '../guitar/triads';
import { spellChordTones } from '../theory/chordSymbols';
import { chooseRootName } from '../theory/degrees';
import { formatNoteName, formatShortNoteName, getPitchClass } from '../theory/notes';

/**
 * @typedef {object} DrillSetup A PracticePreset without its `id` and `name`. In a triad drill, `notes` are roots.
 *
 * @typedef {{ tuningPitches: number[], fretCount: number }} Instrument
 *
 * @typedef {object} Prompt
 * @property {string} id Independent of the spelling and the fret range.
 * @property {string} subject For example "G" or "D min".
 * @property {string} text Starts with the subject: "G on string 3" or "D min, 1st inv, strings 2-3-4".
 * @property {string[]} noteNames Root first.
 * @property {import('../guitar/strings').Frets[]} answers Every correct shape in the fret range, lowest first.
 */

const INVERSION_TEXTS = ['root pos', '1st inv', '2nd inv'];

/**
 * Returns the fret range of a setup, limited to the neck.
 * @param {{ startFret?: number, endFret?: number }} setup
 * @param {number} fretCount 12-24.
 * @returns {{ startFret: number, endFret: number }} Both are inclusive.
 */
export function getDrillRange({ startFret = 0, endFret = MAX_FRET_COUNT }, fretCount) {
  return { startFret: Math.min(startFret, endFret, fretCount), endFret: Math.min(endFret, fretCount) };
}

/**
 * Returns the id of the prompt for a note on a string.
 * @param {number} string 1 (high E) to 6 (low E).
 * @param {number} pitch MIDI number or pitch class.
 * @returns {string}
 */
export function getNotePromptId(string, pitch) {
  return `${string}/${getPitchClass(pitch)}`;
}

function listNotePrompts({ strings, notes, enharmonic }, { tuningPitches, fretCount }) {
  return strings.flatMap((string) =>
    notes.map((pitchClass) => {
      const lowestFret = getPitchClass(pitchClass - getPositionPitch({ string, fret: 0 }, tuningPitches));
      const frets = [lowestFret, lowestFret + 12, lowestFret + 24].filter((fret) => fret <= fretCount);
      const subject = formatNoteName(pitchClass, enharmonic);
      return {
        id: getNotePromptId(string, pitchClass),
        subject,
        text: `${subject} on string ${string}`,
        noteNames: [formatShortNoteName(pitchClass, enharmonic)],
        answers: frets.map((fret) => toggleFret(MUTED_FRETS, { string, fret })),
      };
    }),
  );
}

function listChordPrompts(
  root,
  { value: quality, degrees },
  { stringSets, inversions, enharmonic },
  instrument,
) {
  const rootName = chooseRootName(root, degrees, enharmonic);
  const noteNames = spellChordTones({ rootName, degrees });
  const subject = `${rootName} ${quality}`;
  return stringSets.flatMap((stringSet) => {
    const shapes = findTriadShapes(root, degrees, { stringSet, ...instrument });
    return inversions.map((inversion) => ({
      id: `${stringSet}/${root}/${quality}/${inversion}`,
      subject,
      text: `${subject}, ${INVERSION_TEXTS[inversion]}, strings ${stringSet}`,
      noteNames,
      answers: shapes.filter((shape) => shape.inversion === inversion).map(({ frets }) => frets),
    }));
  });
}

function listTriadPrompts(setup, instrument) {
  return TRIAD_QUALITIES.filter(({ value }) => setup.qualities.includes(value)).flatMap((quality) =>
    setup.notes.flatMap((root) => listChordPrompts(root, quality, setup, instrument)),
  );
}

/**
 * Lists the prompts of a setup that have an answer in its fret range.
 * @param {DrillSetup} setup
 * @param {Instrument} instrument
 * @returns {Prompt[]}
 */
export function listPrompts(setup, { tuningPitches, fretCount }) {
  const { startFret, endFret } = getDrillRange(setup, fretCount);
  const isInRange = (frets) => frets.every((fret) => fret === null || (fret >= startFret && fret <= endFret));
  const listKindPrompts = setup.kind === 'triad' ? listTriadPrompts : listNotePrompts;
  return listKindPrompts(setup, { tuningPitches, fretCount })
    .map((prompt) => ({ ...prompt, answers: prompt.answers.filter(isInRange) }))
    .filter(({ answers }) => answers.length > 0);
}

/**
 * Draws a prompt at random, in proportion to its weight. The previous one repeats only if it is the only one.
 * @param {Prompt[]} prompts At least one.
 * @param {Prompt | null} previousPrompt
 * @param {() => number} getRandomNumber Returns a value from 0 to 1.
 * @param {(prompt: Prompt) => number} [getWeight] Returns a positive number.
 * @returns {Prompt}
 */
export function drawPrompt(prompts, previousPrompt, getRandomNumber, getWeight = () => 1) {
  const candidates = prompts.filter(({ id }) => id !== previousPrompt?.id);
  if (candidates.length === 0) return prompts[0];
  const weights = candidates.map(getWeight);
  let remainingWeight = getRandomNumber() * weights.reduce((sum, weight) => sum + weight);
  let index = 0;
  while (index < candidates.length - 1 && remainingWeight >= weights[index])
    remainingWeight -= weights[index++];
  return candidates[index];
}

/**
 * Generates a series of note prompts without immediate repeats.
 * @param {DrillSetup} preset
 * @param {{ promptCount: number, getRandomNumber?: () => number } & Partial<Instrument>} options
 * @returns {{ string: number, fret: number, pitchClass: number, text: string }[]} `fret` is the lowest answer.
 *   Empty when the selection has no answer.
 */
export function generateNotePrompts(
  preset,
  {
    promptCount = 1,
    getRandomNumber = Math.random,
    tuningPitches = STANDARD_TUNING_PITCHES,
    fretCount = DEFAULT_FRET_COUNT,
  } = {},
) {
  const prompts = listPrompts({ ...preset, kind: 'note' }, { tuningPitches, fretCount });
  if (prompts.length === 0) return [];
  let prompt = null;
  return createRange(1, promptCount).map(() => {
    prompt = drawPrompt(prompts, prompt, getRandomNumber);
    const [position] = listFretPositions(prompt.answers[0]);
    return {
      ...position,
      pitchClass: getPitchClass(getPositionPitch(position, tuningPitches)),
      text: prompt.text,
    };
  });
}
