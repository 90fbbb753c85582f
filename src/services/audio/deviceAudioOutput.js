import { createAudioPlayer } from 'expo-audio';

import { createClipFiles } from './clipFiles';
import { createInterruptionDetector } from './interruptionDetector';

/**
 * @typedef {object} PlaybackEvent
 * @property {'playing' | 'ended' | 'interrupted' | 'failed'} status Every status but "playing" is final.
 * @property {number} [positionSec] Present while playing.
 *
 * @typedef {object} AudioOutput
 * @property {(samples: Int16Array) => void} prepareClip Does the slow part of `playClip` in advance.
 * @property {(samples: Int16Array, onEvent: (event: PlaybackEvent) => void) => { stopPlayback: () => void }} playClip
 *   Plays mono PCM at SAMPLE_RATE once. Stopping emits "ended".
 */

const PLAYER_OPTIONS = {
  updateInterval: 50,
  // Otherwise iOS deactivates the session 100 ms after this player stops, even under a running stream.
  keepAudioSessionActive: true,
};

/** @returns {AudioOutput} */
export function createDeviceAudioOutput(audioSession) {
  const clipFiles = createClipFiles();

  function playClip(samples, onEvent) {
    const cleanups = [];
    let isFinished = false;

    function finishPlayback(status) {
      if (isFinished) return;
      isFinished = true;
      cleanups.reverse().forEach((runCleanup) => runCleanup());
      onEvent({ status });
    }

    function startPlayer() {
      if (isFinished) return;
      const { uri, releaseFile } = clipFiles.acquireFile(samples);
      cleanups.push(releaseFile);
      const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
      cleanups.push(() => {
        // `remove()` only unregisters the player.
        player.pause();
        player.remove();
        player.release();
      });
      const detector = createInterruptionDetector(() => finishPlayback('interrupted'));
      const subscription = player.addListener('playbackStatusUpdate', (status) => {
        if (status.error) finishPlayback('failed');
        else if (status.didJustFinish) finishPlayback('ended');
        else detector.handleStatus(status);
        if (!isFinished && status.playing) onEvent({ status: 'playing', positionSec: status.currentTime });
      });
      cleanups.push(detector.disposeDetector, () => subscription.remove());
      player.play();
    }

    audioSession
      .preparePlayback()
      .then(startPlayer)
      .catch(() => finishPlayback('failed'));
    return { stopPlayback: () => finishPlayback('ended') };
  }

  return { prepareClip: (samples) => clipFiles.acquireFile(samples).releaseFile(), playClip };
}
