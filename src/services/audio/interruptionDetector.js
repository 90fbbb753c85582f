import { AppState } from 'react-native';

const START_TIMEOUT_MS = 2000;
const PAUSE_TIMEOUT_MS = 300;

/**
 * Infers an interruption from status events, because expo-audio has no event for it. Create it when calling
 * `play()`, and dispose of it before any requested pause.
 */
export function createInterruptionDetector(onInterrupt) {
  let hasStarted = false;
  // No progress after `play()` means that the session was denied.
  let timeoutId = setTimeout(onInterrupt, START_TIMEOUT_MS);

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function handleStatus({ playing, isBuffering, currentTime }) {
    hasStarted ||= playing && currentTime > 0;
    if (!hasStarted) return;
    if (playing || isBuffering) cancelTimeout();
    // Android stops JavaScript timers in the background.
    else if (AppState.currentState === 'background') onInterrupt();
    else timeoutId ??= setTimeout(onInterrupt, PAUSE_TIMEOUT_MS);
  }

  return { handleStatus, disposeDetector: cancelTimeout };
}
