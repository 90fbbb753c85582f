import { Autocorrelator } from 'pitchy';

/**
 * @typedef {object} Periodicity
 * @property {Float64Array} clarities The normalized square difference function by lag: 1 where the signal repeats
 *   exactly, about 0 for noise.
 * @property {number} power Mean square of the window.
 *
 * @typedef {{ lag: number, clarity: number }} PeriodPeak A maximum of `clarities`. `lag` is fractional.
 */

// At a longer lag the window overlaps itself too little for a reliable correlation.
const MAX_LAG_RATIO = 0.6;
const MIN_PEAK_CLARITY = 0.3;
// A peak counts as a multiple of a period when it is this close to the predicted lag, and about as clear.
const MAX_MULTIPLE_ERROR_SAMPLES = 1;
const MAX_MULTIPLE_ERROR_PERIODS = 0.1;
const MIN_MULTIPLE_CLARITY_RATIO = 0.8;

/**
 * Creates a function that measures how a window correlates with itself.
 * @param {number} sampleCount Length of every window.
 * @returns {(samples: Float64Array) => Periodicity}
 */
export function createPeriodicityAnalyzer(sampleCount) {
  const autocorrelator = Autocorrelator.forFloat64Array(sampleCount);
  const correlations = new Float64Array(sampleCount);
  return (samples) => {
    autocorrelator.autocorrelate(samples, correlations);
    const lagCount = Math.floor(sampleCount * MAX_LAG_RATIO);
    const clarities = new Float64Array(lagCount);
    let overlapEnergy = 2 * correlations[0];
    for (let lag = 0; lag < lagCount; lag++) {
      clarities[lag] = (2 * correlations[lag]) / overlapEnergy;
      const firstSample = samples[lag];
      const lastSample = samples[sampleCount - 1 - lag];
      overlapEnergy -= firstSample * firstSample + lastSample * lastSample;
    }
    return { clarities, power: correlations[0] / sampleCount };
  };
}

/**
 * Removes one sound from a mixture. The correlations of unrelated sounds add, weighted by their power.
 * @param {Periodicity} mixture
 * @param {Periodicity} component Its `power` is below that of `mixture`.
 * @returns {Periodicity}
 */
export function subtractPeriodicity(mixture, component) {
  const power = mixture.power - component.power;
  const clarities = mixture.clarities.map(
    (clarity, lag) => (clarity * mixture.power - component.clarities[lag] * component.power) / power,
  );
  return { clarities, power };
}

/** Fits a cosine through three points. A parabola is biased when a period spans only a few samples. */
function interpolatePeak(lag, left, center, right) {
  const angularFrequency = Math.acos(Math.max(-0.99, (left + right) / (2 * center)));
  const phase = Math.atan((right - left) / (2 * center * Math.sin(angularFrequency)));
  return { lag: lag + phase / angularFrequency, clarity: Math.min(1, center / Math.cos(phase)) };
}

/**
 * Finds the lags at which a signal resembles itself, apart from the lobe around lag 0.
 * @param {Periodicity} periodicity
 * @returns {PeriodPeak[]} By ascending lag.
 */
export function findPeriodPeaks({ clarities }) {
  const peaks = [];
  const lastLag = clarities.length - 1;
  let lag = 1;
  while (clarities[lag] > 0) lag++;
  for (; lag < lastLag; lag++) {
    const clarity = clarities[lag];
    if (clarity > MIN_PEAK_CLARITY && clarity > clarities[lag - 1] && clarity >= clarities[lag + 1]) {
      peaks.push(interpolatePeak(lag, clarities[lag - 1], clarity, clarities[lag + 1]));
    }
  }
  return peaks;
}

/**
 * Measures a period on its largest multiple, which divides the interpolation error by that multiple.
 * @param {PeriodPeak} periodPeak
 * @param {PeriodPeak[]} peaks By ascending lag.
 * @returns {number} Samples.
 */
export function refinePeriod(periodPeak, peaks) {
  const maxError = Math.min(MAX_MULTIPLE_ERROR_SAMPLES, periodPeak.lag * MAX_MULTIPLE_ERROR_PERIODS);
  const minClarity = periodPeak.clarity * MIN_MULTIPLE_CLARITY_RATIO;
  let period = periodPeak.lag;
  for (const { lag, clarity } of peaks) {
    const multiple = Math.round(lag / period);
    if (multiple > 1 && clarity > minClarity && Math.abs(lag - multiple * period) < maxError)
      period = lag / multiple;
  }
  return period;
}
