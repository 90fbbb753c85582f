import { SAMPLE_RATE } from '../src/constants/audio';

const STATUS_INTERVAL_MS = 50;

/** Implements AudioOutput with Web Audio. */
export function createBrowserAudioOutput() {
  let context = null;

  function playClip(samples, onEvent) {
    // Browsers allow an AudioContext to start only after a user gesture.
    context ??= new AudioContext();
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.copyToChannel(
      Float32Array.from(samples, (sample) => sample / 32768),
      0,
    );
    const source = new AudioBufferSourceNode(context, { buffer });
    const startTime = context.currentTime;
    const intervalId = setInterval(
      () => onEvent({ status: 'playing', positionSec: context.currentTime - startTime }),
      STATUS_INTERVAL_MS,
    );
    source.onended = () => {
      clearInterval(intervalId);
      onEvent({ status: 'ended' });
    };
    source.connect(context.destination);
    source.start();
    return { stopPlayback: () => source.stop() };
  }

  // Web Audio plays from memory, so there is no file to prepare.
  return { prepareClip() {}, playClip };
}
