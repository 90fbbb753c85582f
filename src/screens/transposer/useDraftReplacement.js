import { useState } from 'react';

import ConfirmDialog from '../../components/ConfirmDialog';
import { useStoredValues } from '../../hooks/useStoredValues';

/** `replaceDraft(nextDraft)` asks first if the draft has unsaved text. The screen must render `confirmDialog`. */
export function useDraftReplacement(onReplaced) {
  const { values: draft, updateValues: updateDraft } = useStoredValues('songDraft');
  const [pendingDraft, setPendingDraft] = useState(null);
  const hasUnsavedText = draft.isTextEdited && draft.text.trim() !== '';

  function applyDraft(nextDraft) {
    setPendingDraft(null);
    updateDraft(nextDraft);
    onReplaced?.();
  }

  const confirmDialog = pendingDraft && (
    <ConfirmDialog
      title="Discard your unsaved text?"
      message="What you typed or pasted in the Transposer hasn't been saved to My Songs."
      confirmTitle="Discard"
      onConfirm={() => applyDraft(pendingDraft)}
      onCancel={() => setPendingDraft(null)}
    />
  );
  return { replaceDraft: hasUnsavedText ? setPendingDraft : applyDraft, confirmDialog };
}
