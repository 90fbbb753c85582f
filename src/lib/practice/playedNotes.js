import { convertFrequencyToPitch } from '../tuner/pitchMath';

// Readings arrive every 50 ms.
const STABLE_READING_COUNT = 4;
const ATTACK_READING_COUNT = 12;
// The rise in level, over two readings, that marks a plucked string.
const ATTACK_LEVEL_RATIO = 1.5;
// A fading string also swells as it beats, but stays far below the level at which it was plucked.
const MIN_ATTACK_TO_PEAK_RATIO = 0.25;
const PEAK_DECAY_PER_READING = 0.97;

/** Returns whether a stable pitch is the correct answer, or null when it is not an answer. */
function classifyPitch(pitch, expectedPitches, ringingPitch, isPlucked) {
  const isExpected = expectedPitches.includes(pitch);
  if (!isPlucked) {
    // A slide to the right note has no attack. Neither has a ringing note that decays into its octave.
    const isSlide = ringingPitch === null || (pitch - ringingPitch) % 12 !== 0;
    return isExpected && isSlide ? true : null;
  }
  if (isExpected) return true;
  if (pitch === ringingPitch) return null;
  // Over a ringing string the detector can be an octave off, which must not count against the user.
  return ringingPitch !== null && expectedPitches.some((expected) => Math.abs(expected - pitch) === 12);
}

/**
 * Creates a function that decides from consecutive pitch readings whether the user has answered.
 * A note that was already ringing counts only when it is correct and is plucked again.
 * @param {number} a4Hz
 * @returns {(reading: import('../tuner/pitchDetector').PitchReading, expectedPitches: number[] | null) =>
 *   { pitch: number, isCorrect: boolean } | null} Pitches are MIDI numbers. Pass every reading, with null for
 *   `expectedPitches` between prompts.
 */
export function createPlayedNoteChecker(a4Hz) {
  let recentLevels = [0, 0];
  let peakLevel = 0;
  let readingsSinceAttack = Infinity;
  let currentPitch = null;
  let stableCount = 0;
  let ringingPitch = null;

  return ({ frequencyHz, level }, expectedPitches) => {
    const pitch = frequencyHz === null ? null : Math.round(convertFrequencyToPitch(frequencyHz, a4Hz));
    const isAttack =
      level > recentLevels[0] * ATTACK_LEVEL_RATIO && level > peakLevel * MIN_ATTACK_TO_PEAK_RATIO;
    peakLevel = Math.max(level, peakLevel * PEAK_DECAY_PER_READING);
    recentLevels = [recentLevels[1], level];
    readingsSinceAttack = isAttack ? 0 : readingsSinceAttack + 1;
    stableCount = pitch === currentPitch && !isAttack ? stableCount + 1 : 1;
    currentPitch = pitch;

    if (expectedPitches === null) {
      readingsSinceAttack = Infinity;
      ringingPitch = pitch ?? ringingPitch;
      return null;
    }
    if (pitch === null && stableCount >= ATTACK_READING_COUNT) ringingPitch = null;
    if (pitch === null || stableCount < STABLE_READING_COUNT) return null;

    const isCorrect = classifyPitch(
      pitch,
      expectedPitches,
      ringingPitch,
      readingsSinceAttack < ATTACK_READING_COUNT,
    );
    if (isCorrect === null) return null;
    ringingPitch = pitch;
    readingsSinceAttack = Infinity;
    return { pitch, isCorrect };
  };
}
