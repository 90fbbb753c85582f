import { AudioModule, getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import { createAudioTask } from './audioTask';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} PermissionStatus
 *
 * @typedef {object} CaptureEvent
 * @property {'capturing' | 'ended' | 'interrupted' | 'failed'} status Every status but "capturing" is final.
 * @property {Float32Array} [samples] While capturing: the next mono samples, of any length.
 * @property {number} [sampleRate] While capturing: hertz.
 *
 * @typedef {object} Microphone
 * @property {() => Promise<PermissionStatus>} getPermission
 * @property {() => Promise<PermissionStatus>} requestPermission Shows the system prompt if the system allows it.
 * @property {(onEvent: (event: CaptureEvent) => void) => { stopCapture: () => void }} startCapture
 */

const STREAM_OPTIONS = { sampleRate: 48_000, channels: 1, encoding: 'float32' };
// `isStreaming` stays true through an interruption, so the only sign of one is that buffers stop arriving.
const STALL_TIMEOUT_MS = 1000;

/** A buffer has several channels only when iOS falls back to the hardware format, which is not interleaved. */
function readFirstChannel({ data, channels }) {
  return new Float32Array(data, 0, Math.floor(data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels));
}

const createStream = ({ AudioStream }) => new AudioStream(STREAM_OPTIONS);

async function captureAudio(task) {
  const stream = createStream(AudioModule);
  let timeoutId = null;

  function restartStallTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => task.finishTask('interrupted'), STALL_TIMEOUT_MS);
  }

  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    restartStallTimeout();
    task.emitEvent({ status: 'capturing', samples: readFirstChannel(buffer), sampleRate: buffer.sampleRate });
  });
  try {
    // `stop()` does nothing until `start()` has resolved.
    await stream.start();
    restartStallTimeout();
    await new Promise((resolve) => task.addCleanup(resolve));
  } finally {
    clearTimeout(timeoutId);
    subscription.remove();
    stream.stop();
    stream.release();
  }
}

/** @returns {Microphone} */
export function createDeviceMicrophone(audioSession) {
  return {
    getPermission: async () => (await getRecordingPermissionsAsync()).status,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).status,
    startCapture(onEvent) {
      const task = createAudioTask(onEvent);
      audioSession.scheduleCapture(task, () => captureAudio(task));
      return { stopCapture: () => task.finishTask('ended') };
    },
  };
}
