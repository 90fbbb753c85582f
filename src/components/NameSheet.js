import { useState } from 'react';

import { MAX_TITLE_LENGTH } from '../constants/limits';
import { validateName } from '../lib/text';
import Button from './Button';
import Sheet from './Sheet';
import TextField from './TextField';

function NameForm({ fieldLabel, initialName, onSubmit }) {
  const [text, setText] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { name, errorMessage } = validateName(text, MAX_TITLE_LENGTH);

  function submitName() {
    setHasSubmitted(true);
    if (!errorMessage) onSubmit(name);
  }

  return (
    <>
      <TextField
        label={fieldLabel}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        errorMessage={hasSubmitted && errorMessage}
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <Button title="Save" onPress={submitName} />
    </>
  );
}

/** Asks for the name of an item to save or rename. It closes, and calls `onSave(name)`, for a valid name. */
export default function NameSheet({ title, fieldLabel = 'Name', initialName = '', onSave, onClose }) {
  function saveName(name) {
    onClose();
    onSave(name);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <NameForm fieldLabel={fieldLabel} initialName={initialName} onSubmit={saveName} />
    </Sheet>
  );
}
