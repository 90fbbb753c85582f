import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 65;

const ShowToastContext = createContext(null);
const VisibleToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);

  const showToast = useCallback((message) => {
    // A new object restarts the timeout when the same message is shown again.
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
    </ShowToastContext>
  );
}

/** Returns `showToast(message)`, whose identity is stable. */
export function useShowToast() {
  return useContext(ShowToastContext);
}

export function useVisibleToast() {
  return useContext(VisibleToastContext);
}
