import { useState } from 'react';

import { parseNoteName } from '../lib/theory/notes';
import NoteKeypad from './NoteKeypad';
import PickerButton from './PickerButton';
import Sheet from './Sheet';

/** Selects a key's root in a sheet. `noteNames` is indexed by pitch class, which `onChange` receives. */
export default function KeyPickerButton({ rootName, noteNames, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectRoot(pitchClass) {
    setIsSheetOpen(false);
    onChange(pitchClass);
  }

  return (
    <>
      <PickerButton label="Key" valueText={rootName} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="Key" onClose={() => setIsSheetOpen(false)}>
          <NoteKeypad
            label="Key"
            keyRole="radio"
            noteNames={noteNames}
            selectedPitchClasses={[parseNoteName(rootName)]}
            onPressNote={selectRoot}
          />
        </Sheet>
      )}
    </>
  );
}
