import { SAMPLE_RATE } from '../../constants/audio';
import { createLruCache } from '../lruCache';

/** @typedef {'accent' | 'normal' | 'subdivision'} ClickEmphasis */

/** Shorter than a sixteenth note at 300 BPM, so consecutive clicks never overlap. */
export const CLICK_DURATION_SEC = 0.035;

// Each partial is [frequency ratio, amplitude]. The amplitudes of one timbre sum to 1.
const CLICK_TIMBRES = {
  wood: {
    frequencyHz: 1250,
    decaySec: 0.007,
    partials: [
      [1, 0.7],
      [2.76, 0.3],
    ],
  },
  beep: { frequencyHz: 880, decaySec: 0.1, partials: [[1, 1]] },
  cowbell: {
    frequencyHz: 560,
    decaySec: 0.025,
    partials: [
      [1, 0.3],
      [1.48, 0.4],
      [3, 0.15],
      [4.44, 0.15],
    ],
  },
};

// An accent is higher as well as louder, because a phone speaker compresses differences in level.
const EMPHASES = {
  accent: { amplitude: 31_000, frequencyRatio: 1.5 },
  normal: { amplitude: 18_000, frequencyRatio: 1 },
  subdivision: { amplitude: 9000, frequencyRatio: 0.8 },
};

const clickCache = createLruCache(Object.keys(CLICK_TIMBRES).length * Object.keys(EMPHASES).length);

function synthesizeClick({ amplitude, frequencyRatio }, { frequencyHz, decaySec, partials }, sampleRate) {
  const sampleCount = Math.floor(CLICK_DURATION_SEC * sampleRate);
  return Int16Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / sampleRate;
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * timeSec;
    const envelope = Math.exp(-timeSec / decaySec) * (1 - (index / sampleCount) ** 2);
    return (
      amplitude * envelope * partials.reduce((sum, [ratio, gain]) => sum + gain * Math.sin(ratio * phase), 0)
    );
  });
}

/**
 * Returns one metronome click.
 * @param {ClickEmphasis} emphasis
 * @param {'wood' | 'beep' | 'cowbell'} [clickTimbre]
 * @param {number} [sampleRate] Hertz.
 * @returns {Int16Array} Mono PCM. The samples are shared, so callers must not modify them.
 */
export function getClickSamples(emphasis, clickTimbre = 'wood', sampleRate = SAMPLE_RATE) {
  return clickCache.getOrCreate(`${emphasis}/${clickTimbre}/${sampleRate}`, () =>
    synthesizeClick(EMPHASES[emphasis], CLICK_TIMBRES[clickTimbre], sampleRate),
  );
}

/**
 * Returns a click for the `sounds` of a sequence step.
 * @param {ClickEmphasis} emphasis
 * @param {number} [offsetSec] Time from the start of the step.
 * @param {'wood' | 'beep' | 'cowbell'} [clickTimbre]
 * @returns {import('./sequenceTimeline').SequenceSound}
 */
export function createClickSound(emphasis, offsetSec = 0, clickTimbre = undefined) {
  return { offsetSec, loadSamples: () => getClickSamples(emphasis, clickTimbre) };
}
