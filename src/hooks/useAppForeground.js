import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Calls `onForeground` each time the user returns to the app. */
export function useAppForeground(onForeground) {
  const handleForeground = useStableCallback(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
    });
    return () => subscription.remove();
  }, [handleForeground]);
}
