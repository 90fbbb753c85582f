// Drives the manual audio clock and the app's foreground state.
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Shorter than the queued audio, so that a sequence refills its queue before it runs out.
const MAX_CLOCK_STEP_SEC = 5;

afterEach(() => {
  AppState.currentState = 'active';
});

/** Advances the audio clock, and runs the rendering that results. */
export async function advanceAudio({ audioOutput }, durationSec) {
  for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= MAX_CLOCK_STEP_SEC) {
    await act(async () => {
      audioOutput.advanceClock(Math.min(remainingSec, MAX_CLOCK_STEP_SEC));
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}

/** Sends "active", "inactive" or "background" to the current listeners of React Native's AppState mock. */
export async function changeAppState(appState) {
  AppState.currentState = appState;
  const { calls, results } = AppState.addEventListener.mock;
  const isSubscribed = (index) => results[index].value.remove.mock.calls.length === 0;
  await act(async () => {
    [...calls].forEach(([eventName, listener], index) => {
      if (eventName === 'change' && isSubscribed(index)) listener(appState);
    });
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Sends a sine tone to the microphone. A frequency of 0 is silence. */
export async function playTone({ microphone }, frequencyHz, durationSec = 1) {
  await act(async () => microphone.replayTone(frequencyHz, durationSec));
}
