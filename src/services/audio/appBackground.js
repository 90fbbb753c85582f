import { AppState } from 'react-native';

/** Calls `onBackground` when the app leaves the screen, and returns the function that unsubscribes. */
export function subscribeToBackground(onBackground) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'background') onBackground();
  });
  return () => subscription.remove();
}
