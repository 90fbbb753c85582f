import { useState } from 'react';

import ConfirmDialog from './ConfirmDialog';
import IconButton from './IconButton';

/** A button labelled "Delete <itemName>" that calls `onDelete` after confirmation. */
export default function DeleteButton({ itemName, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={`Delete ${itemName}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete “${itemName}”?`}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
