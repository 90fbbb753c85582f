import { createAnalysisWindow, WINDOW_SAMPLE_COUNT } from './analysisWindow';
import { createPeriodicityAnalyzer, findPeriodPeaks, refinePeriod, subtractPeriodicity } from './periodicity';

/**
 * @typedef {object} PitchReading
 * @property {number | null} frequencyHz Null without a note.
 * @property {number} level RMS of the band-passed signal, 0-1.
 */

const MIN_SAMPLE_RATE = 8000;
const MIN_FREQUENCY_HZ = 36;
const MAX_FREQUENCY_HZ = 2000;
const MAINS_FREQUENCIES_HZ = [50, 60];
const MAINS_TOLERANCE_CENTS = 15;
// -90 dBFS. iOS captures without automatic gain, so an unamplified guitar can be very quiet.
const MIN_LEVEL = 0.00003;

const NEW_NOTE_CLARITY = 0.8;
// Lower, so that a note is followed while it decays into the noise of the room.
const HELD_NOTE_CLARITY = 0.4;
// Hum can have a peak that clear as well, so a note that no window suggests by itself is dropped after 1 s.
const MAX_UNCLEAR_CHUNK_COUNT = 20;
// Every multiple of the period correlates about equally, so the first peak near the highest one is the period.
const FIRST_PEAK_RATIO = 0.95;
// Lower, because the subtraction of a ringing note is approximate.
const RESIDUAL_FIRST_PEAK_RATIO = 0.85;
// The clarity by which a note exceeds its own harmonic while any of its fundamental remains.
const FUNDAMENTAL_MARGIN = 0.003;
const MAX_DOMINANT_HARMONIC = 3;
// The clarity by which the octave below must exceed a held note to count as a new one.
const LOWER_OCTAVE_MARGIN = 0.2;
const SAME_NOTE_CENTS = 60;

const ATTACK_POWER_RATIO = 1.7;
const ATTACK_CHUNK_COUNT = 4;
const NOTE_CHANGE_CHUNK_COUNT = 3;
const NOTE_MEMORY_CHUNK_COUNT = 6;
// The share of its power that a ringing string typically keeps during the attack of the next one.
const RINGING_POWER_RATIO = 0.8;

const getDistanceCents = (first, second) => Math.abs(1200 * Math.log2(first / second));
const isSameNote = (firstLag, secondLag) => getDistanceCents(firstLag, secondLag) < SAME_NOTE_CENTS;

/** Returns the peak of the note that one window suggests, or undefined for noise and mains hum. */
function findCandidatePeak(peaks, sampleRate, firstPeakRatio) {
  const maxLag = sampleRate / MIN_FREQUENCY_HZ;
  const maxClarity = peaks.reduce(
    (max, { lag, clarity }) => (lag <= maxLag && clarity > max ? clarity : max),
    0,
  );
  if (maxClarity < NEW_NOTE_CLARITY) return undefined;
  const peak = peaks.find(({ clarity }) => clarity >= firstPeakRatio * maxClarity);
  const frequencyHz = sampleRate / peak.lag;
  const isHum = MAINS_FREQUENCIES_HZ.some(
    (mainsHz) => getDistanceCents(frequencyHz, mainsHz) <= MAINS_TOLERANCE_CENTS,
  );
  return isHum || frequencyHz > MAX_FREQUENCY_HZ ? undefined : peak;
}

/** Like `findCandidatePeak`, for a string plucked while another rings. Their common period is neither note. */
function findPluckedPeak(candidatePeak, mixture, ringing, sampleRate) {
  const isUnrelatedNote =
    candidatePeak && ringing.clarities[Math.round(candidatePeak.lag)] < HELD_NOTE_CLARITY;
  if (isUnrelatedNote || mixture.power < ringing.power * ATTACK_POWER_RATIO) return candidatePeak;
  const residual = subtractPeriodicity(mixture, { ...ringing, power: ringing.power * RINGING_POWER_RATIO });
  return findCandidatePeak(findPeriodPeaks(residual), sampleRate, RESIDUAL_FIRST_PEAK_RATIO) ?? candidatePeak;
}

/** A decaying note can resemble one of its harmonics or, as other sounds take over, a subharmonic. */
function isDecayArtifact(candidatePeak, heldPeak) {
  const clarityGain = candidatePeak.clarity - heldPeak.clarity;
  if (isSameNote(candidatePeak.lag, 2 * heldPeak.lag)) return clarityGain < LOWER_OCTAVE_MARGIN;
  if (candidatePeak.lag >= heldPeak.lag) return true;
  const harmonicNumber = Math.round(heldPeak.lag / candidatePeak.lag);
  return harmonicNumber <= MAX_DOMINANT_HARMONIC && clarityGain < -FUNDAMENTAL_MARGIN;
}

/**
 * Creates a detector of single notes from 36 to 2000 Hz.
 * @param {number} sampleRate Hertz, 8000 or more.
 * @returns {(samples: Float32Array) => PitchReading} Takes consecutive 50 ms chunks of mono PCM from -1 to 1.
 */
export function createPitchDetector(sampleRate) {
  if (!(sampleRate >= MIN_SAMPLE_RATE)) {
    throw new RangeError(`sampleRate must be at least ${MIN_SAMPLE_RATE}, received ${sampleRate}`);
  }
  const analysisWindow = createAnalysisWindow(sampleRate);
  const analyzePeriodicity = createPeriodicityAnalyzer(WINDOW_SAMPLE_COUNT);
  // The last two windows, oldest first. An attack takes two chunks to fill a window.
  let history = [{ power: 0, hasNote: false }];
  // The window before the current attack, if it held a note.
  let ringing = null;
  let remainingAttackChunkCount = 0;
  // NaN stands for no note: it is not the same note as any lag.
  let heldPeriod = NaN;
  let missedChunkCount = 0;
  let unclearChunkCount = 0;
  let pendingLag = NaN;
  let pendingChunkCount = 0;

  function updateAttack({ power }) {
    const [earlier] = history;
    if (power > earlier.power * ATTACK_POWER_RATIO) {
      if (remainingAttackChunkCount === 0) ringing = earlier.hasNote ? earlier : null;
      remainingAttackChunkCount = ATTACK_CHUNK_COUNT;
    } else if (remainingAttackChunkCount > 0) {
      remainingAttackChunkCount--;
    }
  }

  function selectPeak(periodicity, peaks) {
    const candidatePeak = findCandidatePeak(peaks, analysisWindow.sampleRate, FIRST_PEAK_RATIO);
    unclearChunkCount = candidatePeak || remainingAttackChunkCount > 0 ? 0 : unclearChunkCount + 1;
    if (unclearChunkCount > MAX_UNCLEAR_CHUNK_COUNT) return undefined;
    const heldPeak = peaks.find(
      ({ lag, clarity }) => clarity >= HELD_NOTE_CLARITY && isSameNote(lag, heldPeriod),
    );
    if (remainingAttackChunkCount > 0 && ringing) {
      const pluckedPeak = findPluckedPeak(candidatePeak, periodicity, ringing, analysisWindow.sampleRate);
      // The subtraction identifies the note but shifts its lag, so the measured peak is used.
      return peaks.find(({ lag }) => isSameNote(lag, pluckedPeak?.lag)) ?? heldPeak;
    }
    if (remainingAttackChunkCount > 0 || Number.isNaN(heldPeriod)) return candidatePeak ?? heldPeak;

    // Without an attack, a different note has to persist before it replaces the held one.
    const isNoteChange = candidatePeak && !(heldPeak && isDecayArtifact(candidatePeak, heldPeak));
    const newLag = isNoteChange ? candidatePeak.lag : NaN;
    pendingChunkCount = isSameNote(newLag, pendingLag) ? pendingChunkCount + 1 : 1;
    pendingLag = newLag;
    return pendingChunkCount >= NOTE_CHANGE_CHUNK_COUNT ? candidatePeak : heldPeak;
  }

  return (samples) => {
    analysisWindow.appendChunk(samples);
    const periodicity = analyzePeriodicity(analysisWindow.samples);
    const level = Math.sqrt(periodicity.power);
    const peaks = findPeriodPeaks(periodicity);
    updateAttack(periodicity);
    const peak = level >= MIN_LEVEL ? selectPeak(periodicity, peaks) : undefined;
    history = [...history.slice(-1), { ...periodicity, hasNote: peak !== undefined }];

    missedChunkCount = peak ? 0 : missedChunkCount + 1;
    if (peak) heldPeriod = refinePeriod(peak, peaks);
    else if (missedChunkCount > NOTE_MEMORY_CHUNK_COUNT) heldPeriod = NaN;
    return { frequencyHz: peak ? analysisWindow.sampleRate / heldPeriod : null, level };
  };
}
