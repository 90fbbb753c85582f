// The two ways in which the metronome sounds. Each runs until its AudioTask finishes.
import { renderClickLoop } from '../lib/audio/clickTrack';
import { createTempoRamp } from '../lib/metronome/tempoRamp';
import { createAudioFocus } from './audio/audioFocus';
import { createPositionExtrapolator } from './audio/positionExtrapolator';
import { createSequencePlayer } from './sequencePlayer';

// Silence before beat 1. It is shorter than the shortest click interval, so no subdivision precedes that beat.
const LEAD_IN_SEC = 0.04;
// Keeps a position exactly on a beat from rounding down to the previous one.
const BEAT_EPSILON = 1e-6;

/**
 * Plays a steady tempo as a native loop, from `startBeats` into the measure or, if that is null, from beat 1.
 * Returns a function that gives the current phase in the same form.
 */
export function playClickLoop({ audioOutput, task, setup, startBeats, onBeat }) {
  const beatDurationSec = 60 / setup.bpm;
  const { samples, startSec } = renderClickLoop(
    setup,
    startBeats === null ? -LEAD_IN_SEC : startBeats * beatDurationSec,
  );
  let beatCount = -1;
  // The time of beat 1 on the system clock, according to the latest playback event.
  let originMs = null;

  const extrapolator = createPositionExtrapolator((timeSec) => {
    beatCount = Math.max(beatCount, Math.floor(timeSec / beatDurationSec + BEAT_EPSILON));
    if (beatCount >= 0) onBeat({ beatCount, bpm: setup.bpm });
    return (beatCount + 1) * beatDurationSec;
  });

  function handlePlaybackEvent({ status, positionSec }) {
    if (status !== 'playing') {
      task.finishTask(status);
      return;
    }
    originMs = performance.now() - (startSec + positionSec) * 1000;
    extrapolator.reportPosition(startSec + positionSec);
  }

  task.addCleanup(extrapolator.cancelExtrapolation);
  task.addCleanup(
    audioOutput.playLoop(samples, handlePlaybackEvent, `Metronome, ${setup.bpm} BPM`).stopPlayback,
  );
  return () =>
    originMs === null
      ? startBeats
      : ((performance.now() - originMs) / 1000 / beatDurationSec) % setup.beatsPerMeasure;
}

/** Plays a tempo ramp as a sequence. In the background, it finishes `task` with the status "paused". */
export function playTempoRamp({ audioOutput, task, setup, onBeat }) {
  // The metronome already holds the app's audio focus, so the sequence gets one that nothing else uses.
  const player = createSequencePlayer({ audioOutput, audioFocus: createAudioFocus() }, () =>
    task.finishTask('interrupted'),
  );
  task.addCleanup(player.stopSequence);
  player.subscribe(() => {
    const { status, step, isSoundUnavailable } = player.getSnapshot();
    if (status === 'paused') task.finishTask('paused');
    else if (isSoundUnavailable) task.finishTask('failed');
    else if (step) onBeat(step);
  });
  player.startSequence(createTempoRamp(setup));
}
