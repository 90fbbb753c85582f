import { useEffect, useId } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** Keeps the screen awake while the component is mounted and `isActive` is true. */
export function useWakeLock(isActive = true) {
  const { wakeLock } = useServices();
  const tag = useId();
  useEffect(() => {
    if (!isActive) return undefined;
    wakeLock.acquireLock(tag);
    return () => wakeLock.releaseLock(tag);
  }, [isActive, tag, wakeLock]);
}
