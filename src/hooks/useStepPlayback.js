import { useState } from 'react';

import { scheduleSteps } from '../lib/audio/noteTiming';
import { usePlayback } from './usePlayback';
import { useStableCallback } from './useStableCallback';

/**
 * Plays a short sequence of notes or chords once, such as a scale, and tracks the sounding step.
 * `playSteps(steps, stepDurationSec)` takes the arguments of `scheduleSteps`. `activeStepIndex` is null when
 * nothing plays.
 */
export function useStepPlayback() {
  const { playNotes, stopPlayback, isSoundUnavailable } = usePlayback();
  const [activeStepIndex, setActiveStepIndex] = useState(null);

  const playSteps = useStableCallback((steps, stepDurationSec) => {
    stopPlayback();
    if (steps.length > 0) setActiveStepIndex(0);
    playNotes(scheduleSteps(steps, stepDurationSec), {
      onEvent({ status, positionSec }) {
        const stepIndex = Math.floor(positionSec / stepDurationSec);
        setActiveStepIndex(status === 'playing' && stepIndex < steps.length ? stepIndex : null);
      },
    });
  });

  return {
    playSteps,
    stopPlayback,
    activeStepIndex,
    isPlaying: activeStepIndex !== null,
    isSoundUnavailable,
  };
}
