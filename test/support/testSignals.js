/** Returns a sine tone as floating-point PCM. */
export function generateSineTone(frequencyHz, durationSec, sampleRate, amplitude = 0.3) {
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  const { sin, PI } = Math;
  return samples.map((_, index) => amplitude * sin((2 * PI * frequencyHz * index) / sampleRate));
}

/** Converts 16-bit PCM, such as a bundled recording, to floating-point PCM. */
export function convertToFloatSamples(samples) {
  return new Float32Array(samples).map((sample) => sample / 32768);
}

/** Returns repeatable white noise from `-amplitude` to `amplitude`. */
export function generateNoise(durationSec, sampleRate, amplitude) {
  let state = 1;
  return new Float32Array(durationSec * sampleRate).map(() => {
    state = (state * 48_271) % 2_147_483_647;
    return amplitude * (state / 2 ** 30 - 1);
  });
}

/** Adds signals sample by sample. The result is as long as the first one. */
export function sumSignals(...signals) {
  return signals.reduce((sum, signal) => sum.map((sample, index) => sample + (signal[index] ?? 0)));
}
