import { createAudioTask } from '../src/services/audio/audioTask';

// Speech processing would suppress a sustained note.
const CONSTRAINTS = { audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false } };
const PROCESSOR_SOURCE = `registerProcessor('capture', class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

const stopTracks = (stream) => stream.getTracks().forEach((track) => track.stop());

async function captureAudio(task) {
  const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
  task.addCleanup(() => stopTracks(stream));
  stream.getAudioTracks()[0].onended = () => task.finishTask('interrupted');
  const context = new AudioContext();
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`);
  const captureNode = new AudioWorkletNode(context, 'capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = ({ data }) =>
    task.emitEvent({ status: 'capturing', samples: data, sampleRate: context.sampleRate });
  context.createMediaStreamSource(stream).connect(captureNode);
  task.addCleanup(() => context.close());
}

/** Implements Microphone with `getUserMedia`. */
export const BROWSER_MICROPHONE = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    try {
      stopTracks(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return 'granted';
    } catch {
      return 'denied';
    }
  },
  startCapture(onEvent) {
    const task = createAudioTask(onEvent);
    captureAudio(task).catch(() => task.finishTask('failed'));
    return { stopCapture: () => task.finishTask('ended') };
  },
};
