import { SAMPLE_RATE } from '../../src/constants/audio';

const MIN_SILENCE_SAMPLE_COUNT = 0.005 * SAMPLE_RATE;

/** Joins the chunks of a queue. */
export function concatenateChunks(chunks) {
  const samples = new Int16Array(chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples;
}

/** Returns `{ startSec, peak }` for each sound that starts the audio or follows at least 5 ms of silence. */
export function findOnsets(samples) {
  const onsets = [];
  let onset = null;
  let lastSoundIndex = -Infinity;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index];
    if (sample === 0) continue;
    if (index - lastSoundIndex > MIN_SILENCE_SAMPLE_COUNT) {
      onset = { startSec: index / SAMPLE_RATE, peak: 0 };
      onsets.push(onset);
    }
    if (sample > onset.peak) onset.peak = sample;
    lastSoundIndex = index;
  }
  return onsets;
}

/** Returns the times of the first `onsetCount` onsets, in whole milliseconds. */
export function listOnsetTimesMs(samples, onsetCount) {
  return findOnsets(samples)
    .slice(0, onsetCount)
    .map(({ startSec }) => Math.round(startSec * 1000));
}
