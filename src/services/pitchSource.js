import { subscribeToBackground } from './audio/appBackground';
import { createAudioTask } from './audio/audioTask';

/** Creates the PitchSource, which turns microphone audio into 20 `{ frequencyHz, level }` readings a second. */
export function createPitchSource({ microphone, audioFocus }) {
  let isListening = false;

  /**
   * @param {(reading: import('../lib/tuner/pitchDetector').PitchReading) => void} onReading
   * @param {(reason: 'interrupted' | 'failed' | 'background' | 'ended') => void} onEnd Called when listening ends
   *   without `stopListening`. "ended" means that another part of the app took over the audio.
   * @returns {{ stopListening: () => void }}
   */
  function startListening(onReading, onEnd) {
    // Required on first use, so that pitchy is not evaluated at start-up.
    const { createPitchStream } = require('../lib/tuner/pitchStream');
    const task = createAudioTask(({ status, reading }) => {
      if (reading) onReading(reading);
      else if (status !== 'stopped') onEnd(status);
    });
    const analyzeSamples = createPitchStream((reading) => task.emitEvent({ reading }));

    task.addCleanup(audioFocus.acquireFocus(() => task.finishTask('ended')));
    task.addCleanup(subscribeToBackground(() => task.finishTask('background')));
    const { stopCapture } = microphone.startCapture(({ status, samples, sampleRate }) => {
      if (status === 'capturing') analyzeSamples(samples, sampleRate);
      else task.finishTask(status);
    });
    isListening = true;
    task.addCleanup(() => {
      isListening = false;
      stopCapture();
    });
    return { stopListening: () => task.finishTask('stopped') };
  }

  return { startListening, isListening: () => isListening };
}
