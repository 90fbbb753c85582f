import { setAudioModeAsync } from 'expo-audio';

// Every field is explicit because the native defaults differ from the documented ones on iOS.
const PLAYBACK_AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  shouldPlayInBackground: true,
  allowsRecording: false,
};

// iOS can deactivate the session 100 ms after playback stops, even under a running stream.
const CAPTURE_DELAY_MS = 250;

/**
 * Creates the owner of the native audio session. On iOS a microphone stream makes the session record-only, so
 * starting a capture ends every playback, and starting a playback ends the capture.
 */
export function createAudioSession() {
  const playbackTasks = new Set();
  let captureTask = null;
  let playbackModePromise = null;
  // Resolves when the last capture has released its stream. It never rejects.
  let captureEndPromise = Promise.resolve();
  let playbackEndMs = -Infinity;

  /** Resolves when the session is in playback mode. A failure is retried by the next call. */
  async function preparePlayback() {
    playbackModePromise ??= setAudioModeAsync(PLAYBACK_AUDIO_MODE);
    try {
      await playbackModePromise;
    } catch (error) {
      playbackModePromise = null;
      throw error;
    }
  }

  async function runCapture(task, captureAudio) {
    const delayMs = playbackEndMs + CAPTURE_DELAY_MS - performance.now();
    if (delayMs > 0 && !task.isFinished) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (task.isFinished) return;
    try {
      await captureAudio();
    } finally {
      // AudioStream.start() sets the iOS category to .record, even if it fails, and stop() does not restore it.
      playbackModePromise = null;
      await preparePlayback();
    }
  }

  return {
    preparePlayback,

    /** Calls `startPlayer` once the session can play, unless `task` has finished. An error fails the task. */
    schedulePlayback(task, startPlayer) {
      captureTask?.finishTask('ended');
      playbackTasks.add(task);
      task.addCleanup(() => {
        playbackTasks.delete(task);
        playbackEndMs = performance.now();
      });
      captureEndPromise
        .then(preparePlayback)
        .then(() => task.isFinished || startPlayer())
        .catch(() => task.finishTask('failed'));
    },

    /** The counterpart of `schedulePlayback`. `captureAudio` resolves when it has released its stream. */
    scheduleCapture(task, captureAudio) {
      [captureTask, ...playbackTasks].forEach((otherTask) => otherTask?.finishTask('ended'));
      captureTask = task;
      captureEndPromise = captureEndPromise
        .then(() => runCapture(task, captureAudio))
        .catch(() => task.finishTask('failed'));
    },
  };
}
