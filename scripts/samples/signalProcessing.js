import { SAMPLE_RATE } from '../../src/constants/audio';

const SINC_HALF_WIDTH = 32;
const ONSET_THRESHOLD = 0.1;
const PRE_ONSET_SEC = 0.002;
const FADE_IN_SEC = 0.001;
const FADE_OUT_SEC = 0.5;
const LEVEL_WINDOW_SEC = 0.3;
// -20 dBFS.
const TARGET_RMS = 0.1;
const MAX_PEAK = 0.9;

const findPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
const calculateSinc = (x) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

/** Removes the silence before the pluck. */
export function trimToOnset(samples, sampleRate) {
  const threshold = ONSET_THRESHOLD * findPeak(samples);
  const onsetIndex = samples.findIndex((sample) => Math.abs(sample) >= threshold);
  return samples.subarray(Math.max(0, onsetIndex - Math.round(PRE_ONSET_SEC * sampleRate)));
}

/** Resamples with a Lanczos kernel. `getStep(outputIndex)` is the number of input samples per output sample. */
export function resampleSignal(samples, getStep, maxSampleCount) {
  const cutoff = 0.95 * Math.min(1, 1 / getStep(0));
  const positions = [0];
  while (positions.length < maxSampleCount && positions.at(-1) < samples.length) {
    positions.push(positions.at(-1) + getStep(positions.length));
  }
  return Float64Array.from(positions, (position) => {
    const lastIndex = Math.min(samples.length - 1, Math.floor(position + SINC_HALF_WIDTH));
    let sum = 0;
    for (
      let sourceIndex = Math.max(0, Math.ceil(position - SINC_HALF_WIDTH));
      sourceIndex <= lastIndex;
      sourceIndex++
    ) {
      const distance = sourceIndex - position;
      sum +=
        samples[sourceIndex] * calculateSinc(cutoff * distance) * calculateSinc(distance / SINC_HALF_WIDTH);
    }
    return sum;
  });
}

/** Applies a second-order Butterworth high-pass filter to samples at SAMPLE_RATE. */
export function applyHighPass(samples, cutoffHz) {
  const warped = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE);
  let bandState = 0;
  let lowState = 0;
  // A state-variable filter with trapezoidal integrators.
  return samples.map((sample) => {
    const high =
      (sample - (Math.SQRT2 + warped) * bandState - lowState) / (1 + warped * (Math.SQRT2 + warped));
    const band = warped * high + bandState;
    bandState = band + warped * high;
    lowState += 2 * warped * band;
    return high;
  });
}

/** Normalizes the level, fades both ends, and converts to `sampleCount` 16-bit samples. */
export function finalizeSignal(samples, sampleCount) {
  const attack = samples.subarray(0, LEVEL_WINDOW_SEC * SAMPLE_RATE);
  const rms = Math.sqrt(attack.reduce((sum, sample) => sum + sample ** 2, 0) / attack.length);
  const gain = 32767 * Math.min(TARGET_RMS / rms, MAX_PEAK / findPeak(samples));
  const output = new Int16Array(sampleCount);
  samples.forEach((sample, index) => {
    const fadeIn = Math.min(1, index / (FADE_IN_SEC * SAMPLE_RATE));
    const fadeOut = Math.min(1, (samples.length - 1 - index) / (FADE_OUT_SEC * SAMPLE_RATE));
    output[index] = Math.round(sample * gain * fadeIn * fadeOut);
  });
  return output;
}
