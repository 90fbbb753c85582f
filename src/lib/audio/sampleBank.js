import { SAMPLE_PITCHES, SAMPLE_RATE } from '../../constants/audio';
import { createAsyncLruCache } from '../lruCache';
import { decodeWav } from './wav';

// One note is about 160 KB. This count holds every pitch of a 24-fret neck in one timbre.
const MAX_CACHED_NOTE_COUNT = 64;

/**
 * Changes the pitch of a recording by resampling it with linear interpolation.
 * @param {Int16Array} samples
 * @param {number} semitones Positive values raise the pitch and shorten the result.
 * @returns {Int16Array}
 */
export function shiftPitch(samples, semitones) {
  const step = 2 ** (semitones / 12);
  const sampleCount = Math.floor((samples.length - 1) / step);
  const shifted = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const position = index * step;
    const sourceIndex = position | 0;
    const sample = samples[sourceIndex];
    shifted[index] = sample + (samples[sourceIndex + 1] - sample) * (position - sourceIndex);
  }
  return shifted;
}

function findNearestSamplePitch(pitch) {
  return SAMPLE_PITCHES.reduce((nearest, candidate) =>
    Math.abs(candidate - pitch) < Math.abs(nearest - pitch) ? candidate : nearest,
  );
}

/**
 * Creates a cache of guitar notes at any pitch, which reads each recording on first use.
 * @param {(timbre: string, samplePitch: number) => Promise<Uint8Array>} readSampleFile
 * @returns {{ loadNote: (timbre: string, pitch: number) => Promise<Int16Array> }} `pitch` is a MIDI number.
 *   The samples are shared, so callers must not modify them. A failed read is retried by the next call.
 */
export function createSampleBank(readSampleFile) {
  const noteCache = createAsyncLruCache(MAX_CACHED_NOTE_COUNT);

  async function renderNote(timbre, pitch) {
    const samplePitch = findNearestSamplePitch(pitch);
    if (samplePitch === pitch) return decodeWav(await readSampleFile(timbre, pitch), SAMPLE_RATE);
    return shiftPitch(await loadNote(timbre, samplePitch), pitch - samplePitch);
  }

  function loadNote(timbre, pitch) {
    return noteCache.getOrLoad(`${timbre}/${pitch}`, () => renderNote(timbre, pitch));
  }

  return { loadNote };
}
