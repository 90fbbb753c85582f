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
