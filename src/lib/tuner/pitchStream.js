import { createPitchDetector } from './pitchDetector';

const CHUNK_DURATION_SEC = 0.05;

/**
 * Creates a function that splits microphone buffers of any length into 50 ms chunks and detects their pitch.
 * @param {(reading: import('./pitchDetector').PitchReading) => void} onReading Called once per chunk.
 * @returns {(samples: Float32Array, sampleRate: number) => void} A new `sampleRate` restarts the detector.
 */
export function createPitchStream(onReading) {
  let chunkSampleRate = null;
  let detectPitch = null;
  let chunk = null;
  let filledCount = 0;

  return (samples, sampleRate) => {
    if (sampleRate !== chunkSampleRate) {
      detectPitch = createPitchDetector(sampleRate);
      chunkSampleRate = sampleRate;
      chunk = new Float32Array(Math.floor(sampleRate * CHUNK_DURATION_SEC));
      filledCount = 0;
    }
    let offset = 0;
    while (offset < samples.length) {
      const part = samples.subarray(offset, offset + chunk.length - filledCount);
      chunk.set(part, filledCount);
      offset += part.length;
      filledCount = (filledCount + part.length) % chunk.length;
      if (filledCount === 0) onReading(detectPitch(chunk));
    }
  };
}
