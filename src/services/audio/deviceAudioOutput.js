import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';

import { SAMPLE_RATE } from '../../constants/audio';
import { createAudioTask } from './audioTask';
import { createClipFiles } from './clipFiles';
import { createInterruptionDetector } from './interruptionDetector';

/**
 * @typedef {object} PlaybackEvent
 * @property {'playing' | 'ended' | 'interrupted' | 'failed'} status Every status but "playing" is final.
 * @property {number} [positionSec] While playing: the time played so far, over all repetitions or chunks.
 *
 * @typedef {(event: PlaybackEvent) => void} PlaybackListener
 * @typedef {{ stopPlayback: () => void }} Playback Stopping emits "ended".
 *
 * @typedef {object} AudioOutput Plays mono PCM at SAMPLE_RATE.
 * @property {(samples: Int16Array) => void} prepareClip Does the slow part of `playClip` in advance.
 * @property {(samples: Int16Array, onEvent: PlaybackListener) => Playback} playClip Plays once.
 * @property {(samples: Int16Array, onEvent: PlaybackListener, title: string) => Playback} playLoop Repeats without
 *   a gap, also in the background. The lock screen shows `title`.
 * @property {(samples: Int16Array, onEvent: PlaybackListener) => Playback & { appendChunk: Function }} playQueue
 *   Plays `samples`, then each chunk passed to `appendChunk`, and ends if it runs out. A chunk lasts at least 1 s.
 */

const PLAYER_OPTIONS = {
  updateInterval: 50,
  // Otherwise iOS deactivates the session 100 ms after this player stops, even under a running stream.
  keepAudioSessionActive: true,
};
// Loops and queues run for a long time, and their listeners extrapolate between events.
const LONG_UPDATE_INTERVAL_MS = 100;
// A smaller difference between two reported positions is normal progress or jitter.
const MIN_POSITION_JUMP_SEC = 1;

/** Starts a native player or playlist, and translates its status events until `task` finishes. */
function startNativePlayback(task, playable, statusEventName, getPositionSec) {
  const detector = createInterruptionDetector(() => task.finishTask('interrupted'));
  task.addCleanup(detector.disposeDetector);
  const subscription = playable.addListener(statusEventName, (status) => {
    if (status.error) task.finishTask('failed');
    else if (status.didJustFinish) task.finishTask('ended');
    else detector.handleStatus(status);
    // An iOS playlist reports NaN between two items.
    const positionSec = status.playing && Number.isFinite(status.currentTime) ? getPositionSec(status) : null;
    if (positionSec !== null) task.emitEvent({ status: 'playing', positionSec });
  });
  task.addCleanup(() => subscription.remove());
  playable.play();
}

function createPlayer(task, { uri, releaseFile }, options) {
  task.addCleanup(releaseFile);
  const player = createAudioPlayer({ uri }, { ...PLAYER_OPTIONS, ...options });
  task.addCleanup(() => {
    // `remove()` only unregisters the player. `release()` also clears the lock screen controls.
    player.pause();
    player.remove();
    player.release();
  });
  return player;
}

function createPlaylist(task, sources) {
  const playlist = createAudioPlaylist({ sources, updateInterval: LONG_UPDATE_INTERVAL_MS, loop: 'none' });
  task.addCleanup(() => {
    // `destroy()` only unregisters the playlist.
    playlist.pause();
    playlist.destroy();
    playlist.release();
  });
  return playlist;
}

/** @returns {AudioOutput} */
export function createDeviceAudioOutput(audioSession) {
  const clipFiles = createClipFiles();

  function playClip(samples, onEvent) {
    const task = createAudioTask(onEvent);
    audioSession.schedulePlayback(task, () => {
      const player = createPlayer(task, clipFiles.acquireFile(samples));
      startNativePlayback(task, player, 'playbackStatusUpdate', ({ currentTime }) => currentTime);
    });
    return { stopPlayback: () => task.finishTask('ended') };
  }

  function playLoop(samples, onEvent, title) {
    const task = createAudioTask(onEvent);
    let repetitionCount = 0;
    let previousTimeSec = 0;

    function getPositionSec({ currentTime }) {
      if (previousTimeSec - currentTime > MIN_POSITION_JUMP_SEC) repetitionCount++;
      previousTimeSec = currentTime;
      return (repetitionCount * samples.length) / SAMPLE_RATE + currentTime;
    }

    audioSession.schedulePlayback(task, () => {
      const file = clipFiles.createTemporaryFile(samples);
      const player = createPlayer(task, file, { updateInterval: LONG_UPDATE_INTERVAL_MS });
      // A looping playlist would seek on iOS, which leaves a gap.
      player.loop = true;
      // Otherwise Android stops the player after about three minutes in the background.
      player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
      startNativePlayback(task, player, 'playbackStatusUpdate', getPositionSec);
    });
    return { stopPlayback: () => task.finishTask('ended') };
  }

  function playQueue(firstSamples, onEvent) {
    const task = createAudioTask(onEvent);
    // Both are indexed like the playlist, which only grows: on iOS, removing a played item restarts the current one.
    const files = new Map();
    const chunkStartIndexes = [];
    let sampleCount = 0;
    let playlist = null;
    let previousPositionSec = 0;

    function getPositionSec({ currentIndex, currentTime }) {
      const positionSec = chunkStartIndexes[currentIndex] / SAMPLE_RATE + currentTime;
      // iOS reads the two fields at different moments, so a new index can come with the previous item's time.
      const isJump = positionSec - previousPositionSec > MIN_POSITION_JUMP_SEC;
      previousPositionSec = positionSec;
      return isJump ? null : positionSec;
    }

    function releaseFilesBefore(endIndex) {
      for (const [chunkIndex, { releaseFile }] of files) {
        if (chunkIndex >= endIndex) return;
        files.delete(chunkIndex);
        releaseFile();
      }
    }

    function appendChunk(samples) {
      if (task.isFinished) return;
      try {
        const file = clipFiles.createTemporaryFile(samples);
        files.set(chunkStartIndexes.length, file);
        chunkStartIndexes.push(sampleCount);
        sampleCount += samples.length;
        playlist?.add({ uri: file.uri });
      } catch {
        // Deferred, so that no event precedes the return of `playQueue`.
        Promise.resolve().then(() => task.finishTask('failed'));
      }
    }

    task.addCleanup(() => releaseFilesBefore(Infinity));
    appendChunk(firstSamples);
    audioSession.schedulePlayback(task, () => {
      playlist = createPlaylist(
        task,
        [...files.values()].map(({ uri }) => ({ uri })),
      );
      const subscription = playlist.addListener('trackChanged', ({ currentIndex }) =>
        releaseFilesBefore(currentIndex),
      );
      task.addCleanup(() => subscription.remove());
      startNativePlayback(task, playlist, 'playlistStatusUpdate', getPositionSec);
    });
    return { appendChunk, stopPlayback: () => task.finishTask('ended') };
  }

  return {
    prepareClip: (samples) => clipFiles.acquireFile(samples).releaseFile(),
    playClip,
    playLoop,
    playQueue,
  };
}
