import { SAMPLE_RATE } from '../../src/constants/audio';
import { createAudioTask } from '../../src/services/audio/audioTask';
import { convertToFloatSamples, generateSineTone } from '../support/testSignals';

const TONE_SAMPLE_RATE = 48_000;

/**
 * A Microphone that delivers the audio a test replays, synchronously and in 100 ms buffers. Audio replayed while
 * nothing captures is lost. `permission` can be assigned; `promptAnswer` is the user's answer to the system prompt.
 */
export function createReplayMicrophone({ permission = 'granted', promptAnswer = 'granted' } = {}) {
  let task = null;

  function replaySamples(samples, sampleRate) {
    const bufferLength = sampleRate / 10;
    for (let offset = 0; offset < samples.length; offset += bufferLength) {
      task?.emitEvent({
        status: 'capturing',
        samples: samples.subarray(offset, offset + bufferLength),
        sampleRate,
      });
    }
  }

  const microphone = {
    permission,
    getPermission: async () => microphone.permission,
    async requestPermission() {
      if (microphone.permission === 'undetermined') microphone.permission = promptAnswer;
      return microphone.permission;
    },
    startCapture(onEvent) {
      task = createAudioTask(onEvent);
      const { finishTask } = task;
      return { stopCapture: () => finishTask('ended') };
    },
    isCapturing: () => task?.isFinished === false,
    replayTone: (frequencyHz, durationSec) =>
      replaySamples(generateSineTone(frequencyHz, durationSec, TONE_SAMPLE_RATE), TONE_SAMPLE_RATE),
    replaySilence: (durationSec) => microphone.replayTone(0, durationSec),
    /** `samples` is an Int16Array at SAMPLE_RATE, such as the result of `sampleBank.loadNote`. */
    replayRecording: (samples) => replaySamples(convertToFloatSamples(samples), SAMPLE_RATE),
    interruptCapture: () => task.finishTask('interrupted'),
    failCapture: () => task.finishTask('failed'),
  };
  return microphone;
}
