import { SAMPLE_RATE } from '../../constants/audio';
import { STRING_NUMBERS } from '../guitar/strings';

const INT16_MAX = 32767;
const FADE_SAMPLE_COUNT = Math.round(0.02 * SAMPLE_RATE);
// Indexed by the number of strings that sound. Each gain keeps a strum of the bundled samples below full scale.
const GAINS = [1, 1, 0.8, 0.68, 0.6, 0.54, 0.5];

/** Writes the notes of one string into a track. A new note fades out the previous one. */
function renderStringTrack(notes, sampleCount) {
  const track = new Int16Array(sampleCount);
  let previousEndIndex = 0;
  for (const { samples, startIndex } of notes) {
    const tail = track.slice(startIndex, Math.min(previousEndIndex, startIndex + FADE_SAMPLE_COUNT));
    track.fill(0, startIndex + samples.length, previousEndIndex);
    track.set(samples, startIndex);
    for (let index = 0; index < tail.length; index++) {
      const sample = track[startIndex + index] + tail[index] * (1 - index / FADE_SAMPLE_COUNT);
      track[startIndex + index] = Math.max(-INT16_MAX, Math.min(INT16_MAX, sample));
    }
    previousEndIndex = startIndex + samples.length;
  }
  return track;
}

// One pass over all strings: without a JIT, it takes less than half the time of one pass per string.
function sumStringTracks(tracks, sampleCount) {
  const gain = GAINS[tracks.length];
  const maxSample = INT16_MAX;
  const minSample = -INT16_MAX;
  const silence = new Int16Array(sampleCount);
  const [first, second, third = silence, fourth = silence, fifth = silence, sixth = silence] = tracks;
  const output = new Int16Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    let sample =
      (first[index] + second[index] + third[index] + fourth[index] + fifth[index] + sixth[index]) * gain;
    if (sample > maxSample) sample = maxSample;
    else if (sample < minSample) sample = minSample;
    output[index] = sample;
  }
  return output;
}

/**
 * Mixes guitar notes into one clip. Each note starts on the sample nearest to its time.
 * @param {{ string: number, startSec: number, samples: Int16Array }[]} notes At least one. `string` is 1-6,
 *   and `startSec` is non-negative.
 * @returns {Int16Array} Mono PCM at SAMPLE_RATE, as long as the last note rings.
 */
export function mixNotes(notes) {
  const timedNotes = notes
    .map((note) => ({ ...note, startIndex: Math.round(note.startSec * SAMPLE_RATE) }))
    .sort((first, second) => first.startIndex - second.startIndex);
  const sampleCount = Math.max(...timedNotes.map(({ startIndex, samples }) => startIndex + samples.length));
  const tracks = STRING_NUMBERS.map((string) => timedNotes.filter((note) => note.string === string))
    .filter((stringNotes) => stringNotes.length > 0)
    .map((stringNotes) => renderStringTrack(stringNotes, sampleCount));
  return tracks.length === 1 ? tracks[0] : sumStringTracks(tracks, sampleCount);
}

/**
 * Loads the recordings of notes and mixes them.
 * @param {ReturnType<typeof import('./sampleBank').createSampleBank>} sampleBank
 * @param {import('./noteTiming').SoundingNote[]} notes At least one.
 * @returns {Promise<Int16Array>} Mono PCM at SAMPLE_RATE. Rejects when a recording fails to load.
 */
export async function renderNotes(sampleBank, notes) {
  const noteSamples = await Promise.all(notes.map(({ timbre, pitch }) => sampleBank.loadNote(timbre, pitch)));
  return mixNotes(
    notes.map((note, index) => ({
      ...note,
      samples: truncateWithFade(noteSamples[index], note.durationSec),
    })),
  );
}

/**
 * Limits the length of a sound, fading it out so that the cut is inaudible.
 * @param {Int16Array} samples Not modified.
 * @param {number} [maxDurationSec] Non-negative. By default there is no limit.
 * @returns {Int16Array} `samples` itself when it is short enough.
 */
export function truncateWithFade(samples, maxDurationSec = Infinity) {
  const maxSampleCount = Math.round(maxDurationSec * SAMPLE_RATE);
  if (samples.length <= maxSampleCount) return samples;
  const truncated = samples.slice(0, maxSampleCount);
  const fadeSampleCount = Math.min(FADE_SAMPLE_COUNT, maxSampleCount);
  for (let offset = 0; offset < fadeSampleCount; offset++) {
    truncated[maxSampleCount - 1 - offset] *= offset / fadeSampleCount;
  }
  return truncated;
}

/**
 * Mixes the parts of sounds that fall within a range of a timeline.
 * @param {{ startIndex: number, samples: Int16Array }[]} sounds `startIndex` is a position on the timeline.
 * @param {number} rangeStartIndex
 * @param {number} sampleCount Length of the range.
 * @returns {Int16Array}
 */
export function mixSounds(sounds, rangeStartIndex, sampleCount) {
  const output = new Int16Array(sampleCount);
  let writtenEndIndex = 0;
  for (const sound of [...sounds].sort((first, second) => first.startIndex - second.startIndex)) {
    const offset = sound.startIndex - rangeStartIndex;
    const outputIndex = Math.max(0, offset);
    const samples = sound.samples.subarray(outputIndex - offset, Math.max(0, sampleCount - offset));
    // Without a JIT a per-sample loop is far slower than `set`, so only the overlap is summed.
    const overlapCount = Math.max(0, Math.min(samples.length, writtenEndIndex - outputIndex));
    for (let index = 0; index < overlapCount; index++) {
      let sample = output[outputIndex + index] + samples[index];
      if (sample > INT16_MAX) sample = INT16_MAX;
      else if (sample < -INT16_MAX) sample = -INT16_MAX;
      output[outputIndex + index] = sample;
    }
    if (overlapCount < samples.length) {
      output.set(samples.subarray(overlapCount), outputIndex + overlapCount);
      writtenEndIndex = outputIndex + samples.length;
    }
  }
  return output;
}
