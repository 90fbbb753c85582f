import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { useAppForeground } from './useAppForeground';
import { useMicrophonePermission } from './useMicrophonePermission';
import { useStableCallback } from './useStableCallback';
import { useWakeLock } from './useWakeLock';

const END_MESSAGES = {
  interrupted: 'Listening stopped because the microphone was interrupted.',
  failed: "Couldn't use the microphone. Another app may be using it.",
};

/**
 * Listens to the guitar while `isEnabled` is true and the screen is in front. Listening stops the metronome, turns
 * haptics off and keeps the screen awake. It pauses in the background, and continues on return. A phone cannot play
 * and listen at once, so disable it while playing a sound.
 *
 * @param {object} options
 * @param {boolean} [options.isEnabled]
 * @param {(reading: import('../lib/tuner/pitchDetector').PitchReading) => void} options.onReading Called 20 times a
 *   second, in pairs, without a render.
 * @param {() => void} [options.onInterrupt] Called on an interruption, a busy microphone or a move to the background.
 * @returns {{ isListening: boolean, blockingReason: 'undetermined' | 'denied' | 'stopped' | null,
 *   requestPermission: () => void, restartListening: () => void }} While there is a `blockingReason`, show
 *   `<MicrophoneMessage listener={listener} />`, which explains it and offers the fix.
 */
export function usePitchListener({ isEnabled = true, onReading, onInterrupt }) {
  const { pitchSource } = useServices();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const { permission, requestPermission } = useMicrophonePermission(isEnabled);
  const [isStopped, setIsStopped] = useState(false);
  // A dependency of the effect below, which therefore starts again on every return to the app.
  const [foregroundCount, setForegroundCount] = useState(0);
  const isListening = isEnabled && isFocused && permission === 'granted' && !isStopped;

  const handleReading = useStableCallback(onReading);
  const handleEnd = useStableCallback((reason) => {
    if (reason !== 'background') setIsStopped(true);
    if (reason in END_MESSAGES) showToast(END_MESSAGES[reason]);
    onInterrupt?.();
  });

  useAppForeground(() => {
    if (!pitchSource.isListening()) setForegroundCount((count) => count + 1);
  });
  useWakeLock(isListening);
  useEffect(() => {
    if (!isListening || AppState.currentState === 'background') return undefined;
    return pitchSource.startListening(handleReading, handleEnd).stopListening;
  }, [isListening, foregroundCount, pitchSource, handleReading, handleEnd]);

  const permissionError = permission === 'granted' ? null : permission;
  return {
    isListening,
    blockingReason: permissionError ?? (isStopped ? 'stopped' : null),
    requestPermission,
    restartListening: () => setIsStopped(false),
  };
}
