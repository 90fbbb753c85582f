import { Autocorrelator } from 'pitchy';

/**
 * @typedef {object} PeriodPeak A lag at which the signal resembles itself.
 * @property {number} lag In samples; fractional.
 * @property {number} clarity Normalized correlation; 1 for an exact repetition.
 */

// At a longer lag the window overlaps itself too little for a reliable correlation.
const MAX_LAG_RATIO = 0.6;
const MIN_PEAK_CLARITY = 0.3;
// A multiple of a period lies within this fraction of the period from its predicted lag.
const MULTIPLE_TOLERANCE = 0.1;

/** Fits a cosine through three points. A parabola is biased when a period spans only a few samples. */
function interpolatePeak(lag, left, center, right) {
  const angularFrequency = Math.acos(Math.max(-0.99, (left + right) / (2 * center)));
  const phase = Math.atan((right - left) / (2 * center * Math.sin(angularFrequency)));
  return { lag: lag + phase / angularFrequency, clarity: center / Math.cos(phase) };
}

/**
 * Creates a function that finds the peaks of the normalized square difference function of a window.
 * @param {number} sampleCount Length of every window.
 * @returns {(samples: Float64Array) => { peaks: PeriodPeak[], level: number }} Peaks by ascending lag, and the RMS.
 */
export function createPeakFinder(sampleCount) {
  const autocorrelator = Autocorrelator.forFloat64Array(sampleCount);
  const correlations = new Float64Array(sampleCount);
  const maxLag = Math.floor(sampleCount * MAX_LAG_RATIO);
  return (samples) => {
    autocorrelator.autocorrelate(samples, correlations);
    const peaks = [];
    let overlapEnergy = 2 * correlations[0];
    let hasCrossedZero = false;
    let left = 1;
    let center = 1;
    for (let lag = 1; lag <= maxLag; lag++) {
      const firstSample = samples[lag - 1];
      const lastSample = samples[sampleCount - lag];
      overlapEnergy -= firstSample * firstSample + lastSample * lastSample;
      const right = (2 * correlations[lag]) / overlapEnergy;
      if (center > MIN_PEAK_CLARITY && center > left && center >= right && hasCrossedZero) {
        peaks.push(interpolatePeak(lag - 1, left, center, right));
      }
      hasCrossedZero ||= right < 0;
      left = center;
      center = right;
    }
    return { peaks, level: Math.sqrt(correlations[0] / sampleCount) };
  };
}

/**
 * Measures a period on its largest multiple, which divides the interpolation error by that multiple.
 * @param {PeriodPeak} periodPeak
 * @param {PeriodPeak[]} peaks By ascending lag.
 * @returns {number} Samples.
 */
export function refinePeriod(periodPeak, peaks) {
  let period = periodPeak.lag;
  for (const { lag, clarity } of peaks) {
    const multiple = Math.round(lag / period);
    const isMultiple =
      multiple > 1 && Math.abs(lag - multiple * period) < Math.min(1, period * MULTIPLE_TOLERANCE);
    if (isMultiple && clarity > 0.8 * periodPeak.clarity) period = lag / multiple;
  }
  return period;
}
