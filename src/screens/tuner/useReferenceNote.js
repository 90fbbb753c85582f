import { useState } from 'react';

import { DEFAULT_A4_HZ } from '../../constants/limits';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleNote } from '../../lib/audio/noteTiming';
import { getStringNumber } from '../../lib/guitar/strings';
import { getPitchFrequencyHz } from '../../lib/theory/notes';
import { convertFrequencyToPitch } from '../../lib/tuner/pitchMath';

/** `playString(stringIndex)` plays an open string at the chosen A4. */
export function useReferenceNote() {
  const { tuningPitches, a4Hz } = useSettings();
  const { playNotes, stopPlayback, isSoundUnavailable } = usePlayback();
  const [isPlaying, setIsPlaying] = useState(false);

  function playString(stringIndex) {
    setIsPlaying(true);
    playNotes(scheduleNote({ string: getStringNumber(stringIndex), fret: 0 }), {
      // The recordings are tuned to 440 Hz, so another reference makes each pitch fractional.
      tuningPitches: tuningPitches.map((pitch) =>
        convertFrequencyToPitch(getPitchFrequencyHz(pitch, a4Hz), DEFAULT_A4_HZ),
      ),
      onEvent: ({ status }) => setIsPlaying(status === 'playing'),
    });
  }

  return { playString, stopPlayback, isPlaying, isSoundUnavailable };
}
