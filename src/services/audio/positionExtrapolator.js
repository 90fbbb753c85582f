// Longer than the time between two playback events, and short enough that visuals stop when the audio stalls.
const MAX_EXTRAPOLATION_MS = 150;

/**
 * Makes a visual change on time although playback events arrive only every 100 ms.
 * @param {(positionSec: number) => number} applyPosition Returns the position of the next change.
 */
export function createPositionExtrapolator(applyPosition) {
  let timeoutId = null;

  function extrapolatePosition(positionSec, remainingMs) {
    clearTimeout(timeoutId);
    const nextChangeSec = applyPosition(positionSec);
    const delayMs = (nextChangeSec - positionSec) * 1000;
    if (delayMs > remainingMs) return;
    timeoutId = setTimeout(
      () => extrapolatePosition(nextChangeSec, remainingMs - delayMs),
      Math.ceil(delayMs),
    );
  }

  return {
    reportPosition: (positionSec) => extrapolatePosition(positionSec, MAX_EXTRAPOLATION_MS),
    cancelExtrapolation: () => clearTimeout(timeoutId),
  };
}
