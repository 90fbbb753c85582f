import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';

import { PLAYBACK_INTERRUPTED_MESSAGE, SOUND_UNAVAILABLE_MESSAGE } from '../constants/messages';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { useStableCallback } from './useStableCallback';

/**
 * Plays guitar notes in the chosen timbre, and stops them when the user leaves the screen.
 * `playNotes(timedNotes, { timbre, tuningPitches, onEvent })` takes the first two from Settings by default.
 */
export function usePlayback() {
  const { notePlayer } = useServices();
  const settings = useSettings();
  const showToast = useShowToast();
  // Undefined inside a sheet, which renders outside the screen.
  const navigation = useContext(NavigationContext);
  const clipRef = useRef(null);
  const [isSoundUnavailable, setIsSoundUnavailable] = useState(false);

  const playNotes = useStableCallback((notes, options) => {
    const { timbre, tuningPitches, onEvent } = { ...settings, ...options };
    const [clip] = notes.map(({ string, fret, startSec, durationSec }) =>
      notePlayer.playNote(string, fret, timbre, startSec, tuningPitches, durationSec),
    );
    clipRef.current = clip;
    clip?.addListener((event) => {
      if (event.status === 'failed') showToast(`${SOUND_UNAVAILABLE_MESSAGE}. Tap again to retry.`);
      if (event.status === 'interrupted') showToast(PLAYBACK_INTERRUPTED_MESSAGE);
      setIsSoundUnavailable(event.status === 'failed');
      onEvent?.(event);
    });
  });

  const stopPlayback = useCallback(() => clipRef.current?.stopPlayback(), []);
  useEffect(() => navigation?.addListener('blur', stopPlayback), [navigation, stopPlayback]);
  useEffect(() => stopPlayback, [stopPlayback]);

  return { playNotes, stopPlayback, isSoundUnavailable };
}
