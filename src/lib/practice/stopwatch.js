/**
 * Creates a stopwatch, which is initially stopped.
 * @param {() => number} getTimeMs
 * @returns {{ startClock: () => void, stopClock: () => void, getElapsedSec: () => number }}
 */
export function createStopwatch(getTimeMs) {
  let accumulatedMs = 0;
  let startTimeMs = null;
  // The system clock can be set back.
  const getElapsedMs = () =>
    accumulatedMs + (startTimeMs === null ? 0 : Math.max(0, getTimeMs() - startTimeMs));
  return {
    startClock() {
      startTimeMs ??= getTimeMs();
    },
    stopClock() {
      accumulatedMs = getElapsedMs();
      startTimeMs = null;
    },
    getElapsedSec: () => getElapsedMs() / 1000,
  };
}
