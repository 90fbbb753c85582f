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

/** Returns a function that reduces consecutive chunks to the mean of each group of `groupSize` samples. */
function createDecimator(groupSize) {
  // From 44.1 kHz up, reading every other sample halves the work and aliases only ultrasound into the band.
  const stride = groupSize >= 7 ? 2 : 1;
  const termCount = Math.ceil(groupSize / stride);
  let remainder = new Float32Array(0);
  return (chunk) => {
    const input = new Float32Array(remainder.length + chunk.length);
    input.set(remainder);
    input.set(chunk, remainder.length);
    const outputCount = Math.floor(input.length / groupSize);
    const output = new Float64Array(outputCount);
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
      const endIndex = (outputIndex + 1) * groupSize;
      let sum = 0;
      for (let index = endIndex - groupSize; index < endIndex; index += stride) sum += input[index];
      // One NaN would otherwise stay in the filter state.
      output[outputIndex] = sum / termCount || 0;
    }
    remainder = input.subarray(outputCount * groupSize);
    return output;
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
  const decimateChunk = createDecimator(decimationFactor);
  const applyHighPass = createButterworthFilter('highPass', HIGH_PASS_HZ, sampleRate);
  const applyLowPass = createButterworthFilter('lowPass', LOW_PASS_HZ, sampleRate);
  const samples = new Float64Array(WINDOW_SAMPLE_COUNT);

  function appendChunk(chunk) {
    const decimated = decimateChunk(chunk);
    applyHighPass(decimated);
    applyLowPass(decimated);
    const newSamples = decimated.subarray(-WINDOW_SAMPLE_COUNT);
    samples.copyWithin(0, newSamples.length);
    samples.set(newSamples, WINDOW_SAMPLE_COUNT - newSamples.length);
  }

  return { samples, sampleRate, appendChunk };
}
