import { SAMPLE_RATE } from '../../constants/audio';
import { mixSounds, truncateWithFade } from './mixer';

/**
 * @typedef {object} SequenceSound
 * @property {() => Int16Array | Promise<Int16Array>} loadSamples Returns mono PCM at SAMPLE_RATE, which is not
 *   modified. It is called once per sound, so a sound that recurs needs a cache (`createAsyncLruCache`).
 * @property {number} [offsetSec] Non-negative time from the start of the step. The default is 0.
 * @property {number} [maxDurationSec] A longer sound fades out and ends at this duration. Without it, the sound
 *   is mixed with the steps that follow.
 *
 * @typedef {object} SequenceStep Any other property is the caller's own data.
 * @property {number} startSec Time from the start of the sequence, later than that of the previous step. Compute
 *   it from a beat count with `convertBeatsToSec`, so that rounding errors do not accumulate.
 * @property {SequenceSound[]} [sounds]
 * @property {boolean} [isEnd] The sequence stops when it reaches this step.
 *
 * @typedef {(stepIndex: number) => SequenceStep} GetStep Called exactly once per index, in ascending order from 0
 *   and up to 30 s before the step starts, so it may keep state.
 */

const convertToSampleCount = (durationSec) => Math.round(durationSec * SAMPLE_RATE);

/**
 * Creates a sliding window over an endless series of steps. It holds only the steps and sounds between the
 * playback position and the end of the last rendered chunk.
 * @param {GetStep} getStep
 */
export function createSequenceTimeline(getStep) {
  const upcomingSteps = [];
  let sounds = [];
  let stepCount = 0;
  let currentStep = null;
  let newestStep = null;

  /** Generates steps until one starts after `sampleIndex`. */
  function generateSteps(sampleIndex) {
    while (!newestStep || (!newestStep.isEnd && convertToSampleCount(newestStep.startSec) <= sampleIndex)) {
      const step = getStep(stepCount++);
      if (newestStep && !(step.startSec > newestStep.startSec)) {
        throw new RangeError(
          `startSec must be greater than ${newestStep.startSec}, received ${step.startSec}`,
        );
      }
      newestStep = step;
      upcomingSteps.push(step);
      for (const { offsetSec = 0, maxDurationSec, loadSamples } of step.sounds ?? []) {
        const startIndex = convertToSampleCount(step.startSec + offsetSec);
        sounds.push({ startIndex, maxDurationSec, loadSamples, samples: null });
      }
    }
  }

  async function loadSound(sound) {
    sound.samples ??= truncateWithFade(await sound.loadSamples(), sound.maxDurationSec);
  }

  return {
    /**
     * Renders a range that starts at or after the playback position. A sound that fails to load is omitted.
     * @param {number} startIndex Samples from the start of the sequence.
     * @param {number} sampleCount
     * @returns {Promise<{ samples: Int16Array, hasMissingSound: boolean }>}
     */
    async renderChunk(startIndex, sampleCount) {
      const endIndex = startIndex + sampleCount;
      generateSteps(endIndex);
      const chunkSounds = sounds.filter((sound) => sound.startIndex < endIndex);
      await Promise.allSettled(chunkSounds.map(loadSound));
      const loadedSounds = chunkSounds.filter(({ samples }) => samples);
      sounds = sounds.filter((sound) => sound.samples || sound.startIndex >= endIndex);
      return {
        samples: mixSounds(loadedSounds, startIndex, sampleCount),
        hasMissingSound: loadedSounds.length < chunkSounds.length,
      };
    },

    /**
     * Moves the playback position forward, and discards what has ended. An earlier position changes nothing.
     * @param {number} positionSec
     * @returns {{ step: SequenceStep | null, nextStartSec: number }} `step` is null before the first step.
     */
    advancePosition(positionSec) {
      const positionIndex = convertToSampleCount(positionSec);
      generateSteps(positionIndex);
      while (upcomingSteps.length > 0 && convertToSampleCount(upcomingSteps[0].startSec) <= positionIndex) {
        currentStep = upcomingSteps.shift();
      }
      sounds = sounds.filter(
        ({ startIndex, samples }) => !samples || startIndex + samples.length > positionIndex,
      );
      return { step: currentStep, nextStartSec: upcomingSteps[0]?.startSec ?? Infinity };
    },
  };
}
