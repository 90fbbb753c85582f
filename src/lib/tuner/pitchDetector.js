import { createAnalysisWindow, WINDOW_SAMPLE_COUNT } from './analysisWindow';
import { createPeakFinder, refinePeriod } from './periodPeaks';

/**
 * @typedef {object} PitchReading
 * @property {number | null} frequencyHz Null without a note.
 * @property {number} level RMS of the band-passed signal, 0-1.
 */

const MIN_SAMPLE_RATE = 8000;
const MIN_FREQUENCY_HZ = 36;
const MAX_FREQUENCY_HZ = 2000;
// -90 dBFS. iOS captures without automatic gain, so an unamplified guitar can be very quiet.
const MIN_LEVEL = 0.00003;
const NEW_NOTE_CLARITY = 0.8;
// Lower, so that a note is followed while it decays into the noise of the room.
const HELD_NOTE_CLARITY = 0.5;
// Every multiple of the period correlates about equally, so the first peak near the highest one is the period.
const FIRST_PEAK_RATIO = 0.95;
const SAME_NOTE_CENTS = 60;
const MAINS_FREQUENCIES_HZ = [50, 60];
const MAINS_TOLERANCE_CENTS = 15;
const ATTACK_LEVEL_RATIO = 1.4;
const ATTACK_CHUNK_COUNT = 4;
const NOTE_CHANGE_CHUNK_COUNT = 3;
const NOTE_MEMORY_CHUNK_COUNT = 6;

const getDistanceCents = (first, second) => Math.abs(1200 * Math.log2(first / second));

function findPeriodPeak(peaks, maxLag) {
  const candidates = peaks.filter(({ lag }) => lag <= maxLag);
  const maxClarity = Math.max(...candidates.map(({ clarity }) => clarity));
  if (maxClarity < NEW_NOTE_CLARITY) return null;
  return candidates.find(({ clarity }) => clarity >= FIRST_PEAK_RATIO * maxClarity);
}

function findHeldPeak(peaks, heldPeriod) {
  return peaks.find(
    ({ lag, clarity }) => clarity >= HELD_NOTE_CLARITY && getDistanceCents(lag, heldPeriod) < SAME_NOTE_CENTS,
  );
}

function isNoteFrequency(frequencyHz) {
  return (
    frequencyHz <= MAX_FREQUENCY_HZ &&
    MAINS_FREQUENCIES_HZ.every((mainsHz) => getDistanceCents(frequencyHz, mainsHz) > MAINS_TOLERANCE_CENTS)
  );
}

export function createPitchDetector(sampleRate) {
  if (!(sampleRate >= MIN_SAMPLE_RATE)) {
    throw new RangeError(`sampleRate must be at least ${MIN_SAMPLE_RATE}, received ${sampleRate}`);
  }
  const analysisWindow = createAnalysisWindow(sampleRate);
  const findPeaks = createPeakFinder(WINDOW_SAMPLE_COUNT);
  let heldPeriod = null;
  let previousLevel = 0;
  let chunksSinceAttack = Infinity;
  let chunksSinceReading = 0;
  let otherLag = null;
  let otherChunkCount = 0;

  function selectPeak(peaks) {
    let periodPeak = findPeriodPeak(peaks, analysisWindow.sampleRate / MIN_FREQUENCY_HZ);
    if (periodPeak && !isNoteFrequency(analysisWindow.sampleRate / periodPeak.lag)) periodPeak = null;
    if (heldPeriod === null) return periodPeak;
    const heldPeak = findHeldPeak(peaks, heldPeriod);
    if (!periodPeak || periodPeak === heldPeak) {
      otherChunkCount = 0;
      return heldPeak;
    }
    otherChunkCount = getDistanceCents(periodPeak.lag, otherLag) < SAME_NOTE_CENTS ? otherChunkCount + 1 : 1;
    otherLag = periodPeak.lag;
    if (chunksSinceAttack < ATTACK_CHUNK_COUNT) return periodPeak;
    if (heldPeak && periodPeak.lag > heldPeak.lag) return heldPeak;
    return otherChunkCount >= NOTE_CHANGE_CHUNK_COUNT ? periodPeak : heldPeak;
  }

  return (samples) => {
    analysisWindow.appendChunk(samples);
    const { peaks, level } = findPeaks(analysisWindow.samples);
    chunksSinceAttack = level > ATTACK_LEVEL_RATIO * previousLevel ? 0 : chunksSinceAttack + 1;
    previousLevel = level;
    const peak = level >= MIN_LEVEL ? selectPeak(peaks) : null;
    if (!peak) {
      if (++chunksSinceReading > NOTE_MEMORY_CHUNK_COUNT) heldPeriod = null;
      return { frequencyHz: null, level };
    }
    chunksSinceReading = 0;
    heldPeriod = refinePeriod(peak, peaks);
    return { frequencyHz: analysisWindow.sampleRate / heldPeriod, level };
  };
}
