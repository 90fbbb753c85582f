import { areArraysEqual } from '../collections';
import { getPositionPitch, listFretPositions } from '../guitar/strings';
import { spellStringNotes } from '../guitar/voicingText';
import { formatNoteName, getPitchClass, parseNoteName } from '../theory/notes';

/**
 * @typedef {import('./prompts').Prompt} Prompt
 * @typedef {{ isCorrect: boolean, message: string }} Outcome `message` is for the user.
 * @typedef {{ tuningPitches: number[], enharmonic: import('../theory/notes').Enharmonic }} GradingOptions
 */

const CORRECT_OUTCOME = { isCorrect: true, message: 'Correct' };

/** @type {Outcome} */
export const SKIPPED_OUTCOME = { isCorrect: false, message: 'Here it is. It will come up again soon.' };

const createMiss = (explanation) => ({ isCorrect: false, message: `Not quite. ${explanation}` });
const isPromptedNote = (prompt, pitch) => parseNoteName(prompt.noteNames[0]) === getPitchClass(pitch);

/**
 * Grades the frets that the user tapped. Any answer in the fret range is correct.
 * @param {Prompt} prompt
 * @param {import('../guitar/strings').Frets} frets As many notes as the prompt has.
 * @param {GradingOptions} options
 * @returns {Outcome}
 */
export function gradePlacedFrets({ answers, noteNames }, frets, { tuningPitches, enharmonic }) {
  if (answers.some((answer) => areArraysEqual(answer, frets))) return CORRECT_OUTCOME;
  if (noteNames.length > 1) {
    const stringNotes = spellStringNotes(answers[0], tuningPitches, noteNames, enharmonic);
    return createMiss(`It's ${stringNotes.filter(Boolean).join(' ')}, low to high.`);
  }
  const [position] = listFretPositions(frets);
  const noteName = formatNoteName(getPositionPitch(position, tuningPitches), enharmonic);
  return createMiss(`That was ${noteName} on string ${position.string}.`);
}

/**
 * Grades the name that the user gave to a marked note.
 * @param {Prompt} prompt
 * @param {number} pitchClass 0-11.
 * @param {GradingOptions} options
 * @returns {Outcome}
 */
export function gradeNamedNote(prompt, pitchClass, { enharmonic }) {
  if (isPromptedNote(prompt, pitchClass)) return CORRECT_OUTCOME;
  return createMiss(`You chose ${formatNoteName(pitchClass, enharmonic)}.`);
}

/**
 * Grades a note that the microphone heard.
 * @param {Prompt} prompt
 * @param {{ pitch: number, isCorrect: boolean }} playedNote
 * @param {GradingOptions} options
 * @returns {Outcome}
 */
export function gradePlayedNote(prompt, { pitch, isCorrect }, { enharmonic }) {
  if (isCorrect) return CORRECT_OUTCOME;
  if (isPromptedNote(prompt, pitch)) return createMiss('Right note, wrong octave.');
  return createMiss(`You played ${formatNoteName(pitch, enharmonic)}.`);
}
