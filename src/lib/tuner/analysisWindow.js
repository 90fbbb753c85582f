// Hermes has no JIT, so analysis at the microphone's own rate would take longer than the audio lasts.
const TARGET_SAMPLE_RATE = 6000;
// The band excludes rumble and most mains hum. A lower note is found from the spacing of its harmonics.
const HIGH_PASS_HZ = 150;
const LOW_PASS_HZ = 1200;

export const WINDOW_SAMPLE_COUNT = 512;

/** Returns a second-order Butterworth filter that processes consecutive blocks in place. */
function createButterworthFilter(type, cutoffHz, sampleRate) {
  const warped = Math.tan((Math.PI * cutoffHz) / sampleRate);
  const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const outerGain = type === 'lowPass' ? scale * warped ** 2 : scale;
  const centerGain = type === 'lowPass' ? 2 * outerGain : -2 * outerGain;
  const firstFeedback = 2 * (warped ** 2 - 1) * scale;
  const secondFeedback = (1 - Math.SQRT2 * warped + warped ** 2) * scale;
  let firstState = 0;
  let secondState = 0;
  return (samples) => {
    for (let index = 0, sampleCount = samples.length; index < sampleCount; index++) {
      const input = samples[index];
      const scaledInput = outerGain * input;
      const output = scaledInput + firstState;
      firstState = centerGain * input - firstFeedback * output + secondState;
      secondState = scaledInput - secondFeedback * output;
      samples[index] = output;
    }
  };
}

/**
 * Creates a window on the most recent input, decimated and band-passed.
 * @param {number} inputSampleRate Hertz, 8000 or more.
 * @returns {{ samples: Float64Array, sampleRate: number, appendChunk: (chunk: Float32Array) => void }}
 *   `appendChunk` updates `samples` in place.
 */
export function createAnalysisWindow(inputSampleRate) {
  const decimationFactor = Math.floor(inputSampleRate / TARGET_SAMPLE_RATE);
  const sampleRate = inputSampleRate / decimationFactor;
  const applyHighPass = createButterworthFilter('highPass', HIGH_PASS_HZ, sampleRate);
  const applyLowPass = createButterworthFilter('lowPass', LOW_PASS_HZ, sampleRate);
  const samples = new Float64Array(WINDOW_SAMPLE_COUNT);
  // The incomplete group at the end of the previous chunk.
  let carriedSum = 0;
  let carriedCount = 0;

  /** Averages each group of `groupSize` samples. */
  function decimateChunk(chunk, groupSize) {
    const outputCount = Math.floor((carriedCount + chunk.length) / groupSize);
    const output = new Float64Array(outputCount);
    let sum = carriedSum;
    let groupEndIndex = -carriedCount;
    let index = 0;
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      groupEndIndex += groupSize;
      for (; index < groupEndIndex; index++) sum += chunk[index];
      output[outputIndex] = sum / groupSize;
      sum = 0;
    }
    for (; index < chunk.length; index++) sum += chunk[index];
    carriedSum = sum;
    carriedCount = chunk.length - groupEndIndex;
    return output;
  }

  function appendChunk(chunk) {
    const decimated = decimateChunk(chunk, decimationFactor);
    applyHighPass(decimated);
    applyLowPass(decimated);
    const newSamples = decimated.subarray(-WINDOW_SAMPLE_COUNT);
    samples.copyWithin(0, newSamples.length);
    samples.set(newSamples, WINDOW_SAMPLE_COUNT - newSamples.length);
  }

  return { samples, sampleRate, appendChunk };
}
