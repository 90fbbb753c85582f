import { SAMPLE_RATE } from '../../src/constants/audio';
import { createRange } from '../../src/lib/collections';
import { getPitchFrequencyHz } from '../../src/lib/theory/notes';

const WINDOW_SIZE = 3200;
const HOP_SIZE = 1600;
// A lag of several periods measures a high note more precisely.
const MIN_LAG = 100;
// About 50 cents.
const LAG_SEARCH_RATIO = 0.03;

/** Returns the deviation of the 100 ms at `startIndex` from MIDI number `pitch`, in cents. */
function measureDeviationCents(samples, startIndex, pitch) {
  const period = SAMPLE_RATE / getPitchFrequencyHz(pitch);
  const expectedLag = period * Math.ceil(MIN_LAG / period);
  const sumSquaredDifferences = (lag) => {
    let sum = 0;
    for (let index = startIndex; index < startIndex + WINDOW_SIZE; index++)
      sum += (samples[index] - samples[index + lag]) ** 2;
    return sum;
  };
  const lags = createRange(
    Math.floor(expectedLag * (1 - LAG_SEARCH_RATIO)),
    Math.ceil(expectedLag * (1 + LAG_SEARCH_RATIO)),
  );
  const differences = lags.map(sumSquaredDifferences);
  const bestLag = lags[differences.indexOf(Math.min(...differences))];
  const [before, minimum, after] = [bestLag - 1, bestLag, bestLag + 1].map(sumSquaredDifferences);
  const interpolatedLag = bestLag + (before - after) / (2 * (before - 2 * minimum + after));
  return 1200 * Math.log2(expectedLag / interpolatedLag);
}

/**
 * Measures how a note drifts as it decays. Returns a function that maps a sample index to the deviation from
 * MIDI number `pitch` in cents, median-filtered and linearly interpolated.
 */
export function fitDeviationCurve(samples, pitch) {
  const lastWindowIndex = Math.floor((samples.length - 2 * WINDOW_SIZE) / HOP_SIZE);
  const measuredCents = createRange(0, lastWindowIndex).map((index) =>
    measureDeviationCents(samples, index * HOP_SIZE, pitch),
  );
  const filteredCents = measuredCents.map((_, index) => {
    const firstIndex = Math.max(0, Math.min(index - 1, lastWindowIndex - 2));
    return measuredCents.slice(firstIndex, firstIndex + 3).sort((first, second) => first - second)[1];
  });
  return (sampleIndex) => {
    const position = Math.max(0, Math.min(lastWindowIndex, (sampleIndex - WINDOW_SIZE / 2) / HOP_SIZE));
    const [before, after] = [filteredCents[Math.floor(position)], filteredCents[Math.ceil(position)]];
    return before + (after - before) * (position % 1);
  };
}
