/**
 * Creates the lifecycle of one playback or microphone capture. It finishes once: the cleanups run, newest first,
 * and `onEvent` receives `{ status }` as its last event.
 */
export function createAudioTask(onEvent) {
  const cleanups = [];
  const task = {
    isFinished: false,
    /** Runs `runCleanup` at once if the task has already finished. */
    addCleanup(runCleanup) {
      if (task.isFinished) runCleanup();
      else cleanups.unshift(runCleanup);
    },
    emitEvent(event) {
      if (!task.isFinished) onEvent(event);
    },
    finishTask(status) {
      if (task.isFinished) return;
      task.isFinished = true;
      cleanups.forEach((runCleanup) => runCleanup());
      onEvent({ status });
    },
  };
  return task;
}
