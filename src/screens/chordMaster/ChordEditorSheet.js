import { useState } from 'react';

import ConfirmDialog from '../../components/ConfirmDialog';
import Sheet from '../../components/Sheet';
import { useShowToast } from '../../contexts/ToastContext';
import { useCollection } from '../../hooks/useCollection';
import { buildCustomChord } from '../../lib/guitar/customChords';
import ChordEditorForm from './ChordEditorForm';

/** Creates a custom chord, or edits one when `initialDraft` has an id. */
export default function ChordEditorSheet({ initialDraft, onClose }) {
  const { saveRecord } = useCollection('customChords');
  const showToast = useShowToast();
  const [isEdited, setIsEdited] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveChord(draft) {
    onClose();
    if (await saveRecord(buildCustomChord(draft, new Date()))) showToast('Saved to My Chords.');
  }

  return (
    <>
      <Sheet
        title={initialDraft.id ? 'Edit chord' : 'New chord'}
        isFullHeight
        hasUnsavedInput={isEdited}
        onClose={isEdited ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <ChordEditorForm initialDraft={initialDraft} onEdit={() => setIsEdited(true)} onSave={saveChord} />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard your changes?"
          message="This chord hasn't been saved."
          confirmTitle="Discard"
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
