import { convertBeatsToSec } from '../audio/beats';
import { createClickSound } from '../audio/clickSounds';
import { resolveNote, scheduleChord } from '../audio/noteTiming';
import { createRange } from '../collections';
import { drawPrompt } from './prompts';

/**
 * @typedef {import('../audio/sequenceTimeline').SequenceStep & DrillStepFields} DrillStep
 *
 * @typedef {object} DrillStepFields
 * @property {number} promptCount The prompts shown so far; 0 during the count-in.
 * @property {number} [remainingBeatCount] Present during the count-in.
 * @property {import('./prompts').Prompt} [prompt]
 * @property {boolean} [isRevealed]
 */

const COUNT_IN_BEAT_COUNT = 4;

/**
 * Creates the step function of a timed drill: a count-in, then a prompt step and a reveal step for each prompt.
 * @param {{ bpm: number, beatsPerPrompt: number }} setup
 * @param {object} options
 * @param {import('./prompts').Prompt[]} options.prompts At least one.
 * @param {{ timbre: string, tuningPitches: number[] }} options.instrument
 * @param {(notes: import('../audio/noteTiming').SoundingNote[]) => Promise<Int16Array>} options.renderSound
 * @param {() => number} options.getRandomNumber
 * @returns {(stepIndex: number) => DrillStep} Call it once per index, in ascending order.
 */
export function createTimedSteps(
  { bpm, beatsPerPrompt },
  { prompts, instrument, renderSound, getRandomNumber },
) {
  const revealBeat = beatsPerPrompt === 1 ? 0.5 : 1;
  const intervalSec = convertBeatsToSec(beatsPerPrompt, bpm);
  const clicks = createRange(1, beatsPerPrompt - 1).map((beat) =>
    createClickSound('subdivision', convertBeatsToSec(beat, bpm)),
  );
  let prompt = null;

  function createGuitarSound(frets) {
    const notes = scheduleChord(frets).map((note) =>
      resolveNote({ ...note, durationSec: intervalSec - note.startSec }, instrument),
    );
    return { loadSamples: () => renderSound(notes) };
  }

  return (stepIndex) => {
    if (stepIndex < COUNT_IN_BEAT_COUNT) {
      return {
        startSec: convertBeatsToSec(stepIndex, bpm),
        sounds: [createClickSound(stepIndex === 0 ? 'accent' : 'normal')],
        promptCount: 0,
        remainingBeatCount: COUNT_IN_BEAT_COUNT - stepIndex,
      };
    }
    const promptIndex = Math.floor((stepIndex - COUNT_IN_BEAT_COUNT) / 2);
    const isRevealed = (stepIndex - COUNT_IN_BEAT_COUNT) % 2 === 1;
    const beat = COUNT_IN_BEAT_COUNT + promptIndex * beatsPerPrompt + (isRevealed ? revealBeat : 0);
    if (!isRevealed) prompt = drawPrompt(prompts, prompt, getRandomNumber);
    return {
      startSec: convertBeatsToSec(beat, bpm),
      sounds: isRevealed ? [] : [createGuitarSound(prompt.answers[0]), ...clicks],
      promptCount: promptIndex + 1,
      prompt,
      isRevealed,
    };
  };
}
