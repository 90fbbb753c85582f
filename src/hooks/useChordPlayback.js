import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { scheduleChord } from '../lib/audio/noteTiming';
import { getVoicings } from '../lib/guitar/voicings';
import { usePlayback } from './usePlayback';
import { useStableCallback } from './useStableCallback';

/** `playChord(symbol)` strums the most familiar voicing of a chord in the current tuning. */
export function useChordPlayback() {
  const { tuningPitches, fretCount } = useSettings();
  const { playNotes, isSoundUnavailable } = usePlayback();
  const showToast = useShowToast();

  const playChord = useStableCallback((symbol) => {
    const [voicing] = getVoicings(symbol, { tuningPitches, fretCount });
    if (voicing) playNotes(scheduleChord(voicing.frets));
    else showToast(`${symbol} has no playable shape in this tuning.`);
  });

  return { playChord, isSoundUnavailable };
}
