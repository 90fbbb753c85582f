import { createAudioTask } from './audioTask';

const UPDATE_INTERVAL_MS = 100;

/** Replaces `AudioOutput.playQueue` when the output fails: it plays nothing, and follows the system clock. */
export function playSilentQueue(samples, onEvent) {
  const task = createAudioTask(onEvent);
  const startMs = performance.now();
  const intervalId = setInterval(
    () => task.emitEvent({ status: 'playing', positionSec: (performance.now() - startMs) / 1000 }),
    UPDATE_INTERVAL_MS,
  );
  task.addCleanup(() => clearInterval(intervalId));
  return { appendChunk() {}, stopPlayback: () => task.finishTask('ended') };
}
