const MEDIAN_READING_COUNT = 3;
// The weight of a reading grows with its distance, so the result is steady on a held note yet follows the peg.
const MIN_READING_WEIGHT = 0.2;
const WEIGHT_PER_SEMITONE = 3;
// 0.4 s, which bridges the attack of a repeated pluck.
const MAX_MISSED_READING_COUNT = 8;

/**
 * Creates a filter that steadies pitch readings for display. It ignores a single outlier, and bridges short gaps.
 * @returns {(pitch: number | null) => number | null} Maps fractional MIDI numbers, 20 a second; null is no note.
 */
export function createPitchSmoother() {
  let recentPitches = [];
  let smoothedPitch = null;
  let missedCount = 0;

  return (pitch) => {
    missedCount = pitch === null ? missedCount + 1 : 0;
    if (missedCount > MAX_MISSED_READING_COUNT) {
      recentPitches = [];
      smoothedPitch = null;
    }
    if (pitch === null) return smoothedPitch;

    recentPitches = [...recentPitches, pitch].slice(-MEDIAN_READING_COUNT);
    if (recentPitches.length < MEDIAN_READING_COUNT) return smoothedPitch;
    const [, medianPitch] = [...recentPitches].sort((first, second) => first - second);
    smoothedPitch ??= medianPitch;
    const difference = medianPitch - smoothedPitch;
    smoothedPitch +=
      difference * Math.min(1, MIN_READING_WEIGHT + WEIGHT_PER_SEMITONE * Math.abs(difference));
    return smoothedPitch;
  };
}
