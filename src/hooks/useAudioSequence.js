import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, useSyncExternalStore } from 'react';

import { PLAYBACK_INTERRUPTED_MESSAGE } from '../constants/messages';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { useWakeLock } from './useWakeLock';

/**
 * Plays an open-ended series of steps, such as drill prompts or a chord loop, timed in the audio itself.
 *
 * Playing stops the metronome and keeps the screen awake. The sequence pauses on an interruption (with a toast),
 * in the background and when its screen loses focus. It stops when the component unmounts. The component renders
 * only when a returned value changes, and the functions have stable identities.
 *
 * @example
 * startSequence((stepIndex) => ({
 *   startSec: convertBeatsToSec(4 * stepIndex, bpm),
 *   sounds: [
 *     { loadSamples: () => renderNotes(sampleBank, notes), maxDurationSec: convertBeatsToSec(4, bpm) },
 *     createClickSound('accent'),
 *     createClickSound('normal', 60 / bpm),
 *   ],
 *   chordIndex: stepIndex % chordCount,
 * }));
 *
 * @returns {object} sequence
 * @property {'stopped' | 'playing' | 'paused'} status
 * @property {import('../lib/audio/sequenceTimeline').SequenceStep | null} step The object that `getStep` returned
 *   for the current audio position. Null when stopped and before the first step.
 * @property {boolean} isSoundUnavailable A sound or the output failed. The steps continue without it.
 * @property {(getStep: import('../lib/audio/sequenceTimeline').GetStep) => void} startSequence Starts at 0 s, and
 *   replaces a running sequence.
 * @property {() => void} pauseSequence
 * @property {() => void} resumeSequence
 * @property {() => void} stopSequence
 * @property {() => number} getElapsedSec Time played, without pauses. It keeps its value until the next start.
 */
export function useAudioSequence() {
  const { createSequencePlayer } = useServices();
  const showToast = useShowToast();
  // Undefined inside a sheet, which renders outside the screen.
  const navigation = useContext(NavigationContext);
  const [player] = useState(() => createSequencePlayer(() => showToast(PLAYBACK_INTERRUPTED_MESSAGE)));
  const { subscribe, getSnapshot, ...controls } = player;
  const state = useSyncExternalStore(subscribe, getSnapshot);

  useWakeLock(state.status === 'playing');
  useEffect(() => navigation?.addListener('blur', player.pauseSequence), [navigation, player]);
  useEffect(() => player.stopSequence, [player]);

  return { ...state, ...controls };
}
