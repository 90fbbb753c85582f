import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useCollection } from '../../hooks/useCollection';
import { useStableCallback } from '../../hooks/useStableCallback';

/**
 * Stores a running drill as a PracticeSession when the component unmounts, and on each pause, because the system
 * can end an app in the background. `getTotals` returns `{ durationSec, promptCount, answerCount?, correctCount? }`.
 */
export function useSessionRecord({ setup: { kind, mode }, presetId, isPaused, getTotals }) {
  const { createId } = useServices();
  const { saveRecord } = useCollection('practiceSessions');
  const [identity] = useState(() => ({ id: createId(), startedAt: new Date().toISOString() }));

  const saveSession = useStableCallback(() => {
    const { durationSec, promptCount, answerCount = 0, correctCount = 0 } = getTotals();
    if (promptCount === 0) return;
    saveRecord({ ...identity, kind, mode, presetId, durationSec, promptCount, answerCount, correctCount });
  });

  useEffect(() => {
    if (isPaused) saveSession();
  }, [isPaused, saveSession]);
  useEffect(() => saveSession, [saveSession]);
}
