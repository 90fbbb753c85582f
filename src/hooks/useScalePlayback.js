import { useEffect } from 'react';

import { SCALE_STEP_DURATION_SEC } from '../constants/scales';
import { useSettings } from '../contexts/SettingsContext';
import { getPositionPitch } from '../lib/guitar/strings';
import { getPitchClass } from '../lib/theory/notes';
import { useStepPlayback } from './useStepPlayback';

/**
 * Plays the positions of `run` in order, and stops when they change.
 * `activePosition` and `activePitchClass` are null when nothing plays. `buttonProps` are for a PlayButton.
 */
export function useScalePlayback(run) {
  const { tuningPitches } = useSettings();
  const { playSteps, stopPlayback, activeStepIndex, isPlaying, isSoundUnavailable } = useStepPlayback();
  const runKey = run.map(({ string, fret }) => `${string}/${fret}`).join();
  useEffect(() => stopPlayback, [runKey, stopPlayback]);

  function playRun() {
    // Only the last note rings on; the others would clash with the notes that follow on other strings.
    const steps = run.map(({ string, fret }, index) => [
      {
        string,
        fret,
        startSec: 0,
        durationSec: index < run.length - 1 ? SCALE_STEP_DURATION_SEC : undefined,
      },
    ]);
    playSteps(steps, SCALE_STEP_DURATION_SEC);
  }

  const activePosition = run[activeStepIndex] ?? null;
  return {
    activePosition,
    activePitchClass: activePosition && getPitchClass(getPositionPitch(activePosition, tuningPitches)),
    buttonProps: { isPlaying, isSoundUnavailable, onPlay: playRun, onStop: stopPlayback },
  };
}
