import { useEffect, useRef, useState } from 'react';

import { useStableCallback } from '../../hooks/useStableCallback';
import { useProgressionPlayback } from './useProgressionPlayback';

// Restarting renders audio, so it waits until the user stops pressing a stepper.
const RESTART_DEBOUNCE_MS = 250;

/**
 * Loops chords after one count-in. A change while it plays restarts the sounding chord without a count-in.
 * LoopButton and LoopSettings take the result as `loop`.
 */
export function useProgressionLoop(chords, bpm) {
  const { startPlayback, ...playback } = useProgressionPlayback();
  const [hasClick, setHasClick] = useState(false);
  const plan = { chords, bpm, hasClick, isLooping: true };
  const planKey = JSON.stringify(plan);
  const startedPlanKeyRef = useRef(null);
  // Until the restart, the audio can be on a chord that has been removed.
  const chordIndex = playback.chordIndex < chords.length ? playback.chordIndex : null;

  function startLoop(startIndex = null) {
    startedPlanKeyRef.current = planKey;
    startPlayback(startIndex === null ? { ...plan, hasCountIn: true } : { ...plan, startIndex });
  }

  const applyPlanChange = useStableCallback(() => {
    if (planKey === startedPlanKeyRef.current || playback.status === 'stopped') return;
    if (playback.status === 'playing' && chords.length > 0) startLoop(playback.chordIndex);
    else playback.stopPlayback();
  });
  useEffect(() => {
    const timeoutId = setTimeout(applyPlanChange, RESTART_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [planKey, applyPlanChange]);

  return { ...playback, chordIndex, bpm, hasClick, setHasClick, startLoop };
}
