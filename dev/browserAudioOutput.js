import { SAMPLE_RATE } from '../src/constants/audio';
import { createAudioTask } from '../src/services/audio/audioTask';

const STATUS_INTERVAL_MS = 50;

/** Implements AudioOutput with Web Audio. */
export function createBrowserAudioOutput() {
  let context = null;

  function startPlayback(firstSamples, onEvent, loop) {
    // Browsers allow an AudioContext to start only after a user gesture.
    context ??= new AudioContext({ sampleRate: SAMPLE_RATE });
    const task = createAudioTask(onEvent);
    const sources = new Set();
    const startTimeSec = context.currentTime;
    let sampleCount = 0;

    function appendChunk(samples) {
      const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
      buffer.copyToChannel(
        new Float32Array(samples).map((sample) => sample / 32768),
        0,
      );
      const source = new AudioBufferSourceNode(context, { buffer, loop });
      source.onended = () => {
        sources.delete(source);
        if (sources.size === 0) task.finishTask('ended');
      };
      source.connect(context.destination);
      source.start(startTimeSec + sampleCount / SAMPLE_RATE);
      sources.add(source);
      sampleCount += samples.length;
    }

    const intervalId = setInterval(
      () => task.emitEvent({ status: 'playing', positionSec: context.currentTime - startTimeSec }),
      STATUS_INTERVAL_MS,
    );
    task.addCleanup(() => {
      clearInterval(intervalId);
      sources.forEach((source) => source.stop());
    });
    appendChunk(firstSamples);
    return { appendChunk, stopPlayback: () => task.finishTask('ended') };
  }

  return {
    // Web Audio plays from memory, so there is no file to prepare.
    prepareClip() {},
    playClip: (samples, onEvent) => startPlayback(samples, onEvent, false),
    playLoop: (samples, onEvent) => startPlayback(samples, onEvent, true),
    playQueue: (samples, onEvent) => startPlayback(samples, onEvent, false),
  };
}
