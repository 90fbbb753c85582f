import { SAMPLE_RATE } from '../../src/constants/audio';

/**
 * An AudioOutput whose clock moves only when a test calls `advanceClock`. `clips`, `loops` and `queues` list
 * everything played. Each entry has `status`, `positionSec` and `durationSec`; a queue has `chunks`, and the others
 * have `samples`.
 */
export function createManualAudioOutput() {
  const clips = [];
  const loops = [];
  const queues = [];
  const listActivePlaybacks = () =>
    [...clips, ...loops, ...queues].filter(({ status }) => status === 'playing');

  function finishPlayback(playback, status) {
    if (playback.status !== 'playing') return;
    playback.status = status;
    playback.onEvent({ status });
  }

  function startPlayback(playbacks, fields) {
    const playback = { ...fields, status: 'playing', positionSec: 0 };
    playbacks.push(playback);
    return { stopPlayback: () => finishPlayback(playback, 'ended') };
  }

  return {
    clips,
    loops,
    queues,
    prepareClip() {},
    playClip: (samples, onEvent) =>
      startPlayback(clips, { samples, onEvent, durationSec: samples.length / SAMPLE_RATE }),
    playLoop: (samples, onEvent, title) =>
      startPlayback(loops, { samples, onEvent, title, durationSec: Infinity }),
    playQueue(firstSamples, onEvent) {
      const controls = startPlayback(queues, { chunks: [], onEvent, durationSec: 0 });
      const queue = queues.at(-1);
      function appendChunk(samples) {
        queue.chunks.push(samples);
        queue.durationSec += samples.length / SAMPLE_RATE;
      }
      appendChunk(firstSamples);
      return { ...controls, appendChunk };
    },
    advanceClock(durationSec) {
      for (const playback of listActivePlaybacks()) {
        playback.positionSec += durationSec;
        if (playback.positionSec >= playback.durationSec) finishPlayback(playback, 'ended');
        else playback.onEvent({ status: 'playing', positionSec: playback.positionSec });
      }
    },
    interruptPlayback() {
      listActivePlaybacks().forEach((playback) => finishPlayback(playback, 'interrupted'));
    },
    failPlayback() {
      listActivePlaybacks().forEach((playback) => finishPlayback(playback, 'failed'));
    },
  };
}
