import { createObservableState } from '../lib/observableState';
import { createAudioTask } from './audio/audioTask';
import { playClickLoop, playTempoRamp } from './metronomePlayback';

/**
 * @typedef {object} MetronomeState
 * @property {'stopped' | 'playing' | 'paused'} status Only a tempo ramp pauses, in the background.
 * @property {number | null} bpm The current tempo. Null when stopped.
 * @property {number | null} beatIndex The sounding beat's position in the measure. Null unless a beat sounds.
 * @property {number | null} beatCount Changes with every beat, also in a measure of one beat.
 */

// A change renders and writes a minute of audio, so it waits until the dial or the buttons are idle.
const DEBOUNCE_MS = 200;
const NO_BEAT = { beatIndex: null, beatCount: null };
const STOPPED_STATE = { status: 'stopped', bpm: null, ...NO_BEAT };

/** Creates the app's one metronome, which outlives its screen. `getSnapshot` returns a MetronomeState. */
export function createMetronome({ audioOutput, audioFocus }) {
  const { subscribe, getSnapshot, updateState } = createObservableState(STOPPED_STATE);
  let setup = null;
  let reportError = null;
  let task = null;
  let getPhaseBeats = null;
  let debounceTimeoutId = null;

  function cancelRestart() {
    clearTimeout(debounceTimeoutId);
    debounceTimeoutId = null;
  }

  function handleTaskEnd({ status }) {
    if (status === 'replaced') return;
    updateState(status === 'paused' ? { status, ...NO_BEAT } : STOPPED_STATE);
    if (status === 'interrupted' || status === 'failed') reportError(status);
  }

  function restartPlayback() {
    const startBeats = getPhaseBeats?.() ?? null;
    const playedSetup = { ...setup, bpm: getSnapshot().bpm };
    task?.finishTask('replaced');
    task = createAudioTask(handleTaskEnd);
    task.addCleanup(() => {
      getPhaseBeats = null;
      cancelRestart();
    });

    function onBeat({ beatCount, bpm }) {
      updateState({ beatCount, beatIndex: beatCount % playedSetup.beatsPerMeasure });
      // While a change is pending, the audio still has the previous tempo.
      if (debounceTimeoutId === null) updateState({ bpm });
    }

    if (setup.isRampEnabled) playTempoRamp({ audioOutput, task, setup: playedSetup, onBeat });
    else getPhaseBeats = playClickLoop({ audioOutput, task, setup: playedSetup, startBeats, onBeat });
  }

  function stopMetronome() {
    task?.finishTask('ended');
    updateState(STOPPED_STATE);
  }

  return {
    subscribe,
    getSnapshot,
    stopMetronome,

    /**
     * @param {import('../lib/metronome/tempoRamp').MetronomeSetup} initialSetup
     * @param {(errorCode: 'interrupted' | 'failed') => void} onError Called after a errorCode has stopped it.
     */
    startMetronome(initialSetup, onError) {
      // Stopping twice is harmless, so the focus is kept until another owner takes it.
      audioFocus.acquireFocus(stopMetronome);
      setup = initialSetup;
      reportError = onError;
      updateState({ status: 'playing', bpm: setup.bpm });
      restartPlayback();
    },

    /** Continues a paused ramp from beat 1, at the tempo it had reached. */
    resumeMetronome() {
      if (getSnapshot().status !== 'paused') return;
      updateState({ status: 'playing' });
      restartPlayback();
    },

    /** Applies changed fields of the setup. A steady tempo keeps its beat phase; a ramp keeps its tempo. */
    updateSetup(changes) {
      const { status, bpm } = getSnapshot();
      if (status === 'stopped') return;
      setup = { ...setup, ...changes };
      updateState({ bpm: changes.bpm ?? bpm });
      cancelRestart();
      if (status === 'playing') debounceTimeoutId = setTimeout(restartPlayback, DEBOUNCE_MS);
    },
  };
}
