import { useEffect } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { scheduleChord } from '../lib/audio/noteTiming';

// Mixing blocks JavaScript, so it waits until the user stops changing the chord.
const DEBOUNCE_MS = 250;

/** Renders the audio of the visible shape before Play is pressed. `frets` may be undefined. */
export function usePreparedChord(frets, style) {
  const { notePlayer } = useServices();
  const { timbre, tuningPitches } = useSettings();
  useEffect(() => {
    const notes = frets ? scheduleChord(frets, style) : [];
    if (notes.length === 0) return undefined;
    const timeoutId = setTimeout(
      () => notePlayer.prepareNotes(notes, { timbre, tuningPitches }),
      DEBOUNCE_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [frets, style, notePlayer, timbre, tuningPitches]);
}
