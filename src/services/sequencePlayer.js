import { SAMPLE_RATE } from '../constants/audio';
import { createSequenceTimeline } from '../lib/audio/sequenceTimeline';
import { createObservableState } from '../lib/observableState';
import { subscribeToBackground } from './audio/appBackground';
import { createAudioTask } from './audio/audioTask';
import { createPositionExtrapolator } from './audio/positionExtrapolator';
import { playSilentQueue } from './audio/silentQueue';

// Playback waits for the first chunk, so that one is short.
const FIRST_CHUNK_SAMPLE_COUNT = 3 * SAMPLE_RATE;
const CHUNK_SAMPLE_COUNT = 10 * SAMPLE_RATE;
const LOOKAHEAD_SAMPLE_COUNT = 2 * CHUNK_SAMPLE_COUNT;

/**
 * Creates a player of open-ended sequences. `useAudioSequence` documents its state and functions.
 * A pause releases the native queue, and resuming renders a new one from the same position.
 */
export function createSequencePlayer({ audioOutput, audioFocus }, onInterrupt) {
  const { subscribe, getSnapshot, updateState } = createObservableState({
    status: 'stopped',
    step: null,
    isSoundUnavailable: false,
  });
  let timeline = null;
  let positionSec = 0;
  let queueTask = null;

  function applyPosition(newPositionSec) {
    positionSec = Math.max(positionSec, newPositionSec);
    const { step, nextStartSec } = timeline.advancePosition(positionSec);
    if (step?.isEnd) stopSequence();
    else updateState({ step });
    return nextStartSec;
  }

  function handleQueueEnd({ status }) {
    if (status === 'ended') {
      // The queue ran out of chunks because JavaScript was blocked.
      startQueue(audioOutput.playQueue);
    } else if (status === 'failed') {
      startQueue(playSilentQueue);
      updateState({ isSoundUnavailable: true });
    } else if (status === 'interrupted') {
      onInterrupt();
      pauseSequence();
    }
  }

  function startQueue(playQueue) {
    const task = createAudioTask(handleQueueEnd);
    const extrapolator = createPositionExtrapolator(applyPosition);
    const startIndex = Math.round(positionSec * SAMPLE_RATE);
    let endIndex = startIndex;
    let queue = null;
    let isRendering = false;

    function handlePlaybackEvent(event) {
      if (event.status !== 'playing') {
        task.finishTask(event.status);
        return;
      }
      extrapolator.reportPosition(startIndex / SAMPLE_RATE + event.positionSec);
      if (!isRendering) fillQueue();
    }

    async function fillQueue() {
      isRendering = true;
      while (!task.isFinished && endIndex - positionSec * SAMPLE_RATE <= LOOKAHEAD_SAMPLE_COUNT) {
        const sampleCount = queue ? CHUNK_SAMPLE_COUNT : FIRST_CHUNK_SAMPLE_COUNT;
        const { samples, hasMissingSound } = await timeline.renderChunk(endIndex, sampleCount);
        if (task.isFinished) return;
        endIndex += sampleCount;
        if (queue) queue.appendChunk(samples);
        else queue = playQueue(samples, handlePlaybackEvent);
        if (hasMissingSound) updateState({ isSoundUnavailable: true });
      }
      isRendering = false;
    }

    queueTask = task;
    task.addCleanup(audioFocus.acquireFocus(pauseSequence));
    // A playlist has no lock screen controls, without which Android stops background playback.
    task.addCleanup(subscribeToBackground(pauseSequence));
    task.addCleanup(extrapolator.cancelExtrapolation);
    task.addCleanup(() => queue?.stopPlayback());
    fillQueue();
  }

  function releaseQueue() {
    queueTask?.finishTask('released');
  }

  function startSequence(getStep) {
    releaseQueue();
    timeline = createSequenceTimeline(getStep);
    positionSec = 0;
    updateState({ status: 'playing', step: timeline.advancePosition(0).step, isSoundUnavailable: false });
    startQueue(audioOutput.playQueue);
  }

  function pauseSequence() {
    if (getSnapshot().status !== 'playing') return;
    releaseQueue();
    updateState({ status: 'paused' });
  }

  function resumeSequence() {
    if (getSnapshot().status !== 'paused') return;
    updateState({ status: 'playing', isSoundUnavailable: false });
    startQueue(audioOutput.playQueue);
  }

  function stopSequence() {
    releaseQueue();
    timeline = null;
    updateState({ status: 'stopped', step: null });
  }

  return {
    subscribe,
    getSnapshot,
    startSequence,
    pauseSequence,
    resumeSequence,
    stopSequence,
    getElapsedSec: () => positionSec,
  };
}
