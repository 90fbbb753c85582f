import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import TextField, { VERBATIM_INPUT_PROPS } from '../../components/TextField';
import { SPACE } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { editDraftText, isSongReplaced } from '../../lib/songs/drafts';

// The input gives its height to the result while it has no focus.
const INPUT_HEIGHTS = { regular: { blurred: 66, focused: 104 }, tall: { blurred: 88, focused: 200 } };

export default function SongInput({ draft, updateDraft }) {
  const { textTransfer } = useServices();
  const showToast = useShowToast();
  const { isTall } = useWindowLayout();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  // The last replacement of a whole song, as `{ previousDraft, text }`.
  const [replacement, setReplacement] = useState(null);
  const heights = isTall ? INPUT_HEIGHTS.tall : INPUT_HEIGHTS.regular;

  function changeText(text) {
    if (isSongReplaced(draft.text, text)) setReplacement({ previousDraft: draft, text });
    updateDraft(editDraftText(draft, text));
  }

  function undoReplacement() {
    updateDraft(replacement.previousDraft);
    setReplacement(null);
  }

  async function pasteText() {
    // iOS also reports a denied paste as an empty clipboard.
    const clipboardText = await textTransfer.readClipboardText().catch(() => '');
    if (clipboardText === '') showToast('Nothing to paste. Copy a song first, and allow pasting if asked.');
    else changeText(clipboardText);
  }

  const pasteButton = (
    <Button
      title="Paste"
      icon="clipboard-outline"
      variant="secondary"
      onPress={pasteText}
      style={styles.pasteButton}
    />
  );
  const undoButton = replacement?.text === draft.text && (
    <IconButton icon="arrow-undo-outline" label="Bring back the previous song" onPress={undoReplacement} />
  );
  const doneButton = isFocused && (
    <IconButton icon="checkmark-circle" label="Done editing" onPress={() => inputRef.current.blur()} />
  );
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      ref={inputRef}
      label="Song or chords"
      isLabelVisible={isTall}
      placeholder="Song or chords"
      multiline
      smartInsertDelete={false}
      textAlignVertical="top"
      value={draft.text}
      onChangeText={changeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      inputStyle={[TEXT_VARIANTS.chordSheet, { height: isFocused ? heights.focused : heights.blurred }]}
      trailing={
        <>
          {undoButton}
          {draft.text.trim() === '' ? pasteButton : doneButton}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  pasteButton: { marginHorizontal: SPACE.sm },
});
