import { MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';

/** Five taps give four intervals. */
export const MAX_TAP_COUNT = 5;
const MAX_TAP_GAP_MS = 2000;

/**
 * Returns the tempo of the last four intervals between taps. A gap longer than 2 s discards the earlier taps.
 * @param {number[]} tapTimesMs Ascending.
 * @returns {number | null} An integer from 20 to 300, or null before the second tap.
 */
export function calculateTapBpm(tapTimesMs) {
  const timesMs = tapTimesMs.slice(-MAX_TAP_COUNT);
  const lastIndex = timesMs.length - 1;
  let firstIndex = lastIndex;
  while (firstIndex > 0 && timesMs[firstIndex] - timesMs[firstIndex - 1] <= MAX_TAP_GAP_MS) firstIndex--;
  if (firstIndex === lastIndex) return null;
  const meanIntervalMs = (timesMs[lastIndex] - timesMs[firstIndex]) / (lastIndex - firstIndex);
  return Math.max(MIN_METRONOME_BPM, Math.min(MAX_METRONOME_BPM, Math.round(60_000 / meanIntervalMs)));
}
