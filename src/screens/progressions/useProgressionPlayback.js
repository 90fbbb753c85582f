import { useEffect, useState } from 'react';

import { SOUND_UNAVAILABLE_MESSAGE } from '../../constants/messages';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useAudioSequence } from '../../hooks/useAudioSequence';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MUTED_FRETS } from '../../lib/guitar/strings';
import { getVoicings } from '../../lib/guitar/voicings';
import { createLoopSteps, createStrumLoader } from '../../lib/progressions/loopSteps';

/**
 * Plays chords on the shared audio sequence. `startPlayback` takes a LoopPlan without `instrument`, in which a
 * chord that has a `symbol` and no `frets` gets its most familiar voicing.
 * `chordIndex` and `countInBeat` are null when they do not apply.
 */
export function useProgressionPlayback() {
  const { sampleBank } = useServices();
  const { timbre, tuningPitches, fretCount } = useSettings();
  const { status, step, isSoundUnavailable, startSequence, resumeSequence, stopSequence } =
    useAudioSequence();
  const [loadStrum] = useState(() => createStrumLoader(sampleBank));
  const showToast = useShowToast();

  // The chords keep advancing without sound, and the play button then reads "Stop".
  useEffect(() => {
    if (isSoundUnavailable) showToast(SOUND_UNAVAILABLE_MESSAGE);
  }, [isSoundUnavailable, showToast]);

  const startPlayback = useStableCallback((plan) => {
    const chords = plan.chords.map(({ symbol, frets, beatCount }) => ({
      frets: frets ?? getVoicings(symbol, { tuningPitches, fretCount })[0]?.frets ?? MUTED_FRETS,
      beatCount,
    }));
    startSequence(createLoopSteps({ ...plan, chords, instrument: { timbre, tuningPitches } }, loadStrum));
  });

  return {
    status,
    chordIndex: step?.chordIndex ?? null,
    countInBeat: step?.countInBeat ?? null,
    isSoundUnavailable,
    startPlayback,
    resumePlayback: resumeSequence,
    stopPlayback: stopSequence,
  };
}
