import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';
import { useAppForeground } from './useAppForeground';

async function getInitialPermission(microphone) {
  const permission = await microphone.getPermission();
  // Android reports an expired "Only this time" grant as denied. After a lasting denial, no prompt appears.
  return permission === 'denied' ? microphone.requestPermission() : permission;
}

/**
 * Tracks the microphone permission from the first render with `isEnabled`, and checks it again on return from the
 * system settings. `permission` is null until it is known.
 */
export function useMicrophonePermission(isEnabled) {
  const { microphone } = useServices();
  const [permission, setPermission] = useState(null);
  const isKnown = permission !== null;

  const applyPermission = useCallback(
    (promise) => promise.then(setPermission, () => setPermission('denied')),
    [],
  );

  useEffect(() => {
    if (isEnabled && !isKnown) applyPermission(getInitialPermission(microphone));
  }, [isEnabled, isKnown, microphone, applyPermission]);
  useAppForeground(() => {
    if (isKnown) applyPermission(microphone.getPermission());
  });

  return { permission, requestPermission: () => applyPermission(microphone.requestPermission()) };
}
