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

// The input gives its height to the result while it has no focus.
const INPUT_HEIGHTS = { regular: { blurred: 66, focused: 104 }, tall: { blurred: 88, focused: 200 } };

export default function SongInput({ text, onChangeText }) {
  const { textTransfer } = useServices();
  const showToast = useShowToast();
  const { isTall } = useWindowLayout();
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const heights = isTall ? INPUT_HEIGHTS.tall : INPUT_HEIGHTS.regular;

  async function pasteText() {
    // iOS also reports a denied paste as an empty clipboard.
    const clipboardText = await textTransfer.readClipboardText().catch(() => '');
    if (clipboardText === '') showToast('Nothing to paste. Copy a song first, and allow pasting if asked.');
    else onChangeText(clipboardText);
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
      value={text}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      inputStyle={[TEXT_VARIANTS.chordSheet, { height: isFocused ? heights.focused : heights.blurred }]}
      trailing={text === '' ? pasteButton : doneButton}
    />
  );
}

const styles = StyleSheet.create({
  pasteButton: { marginHorizontal: SPACE.sm },
});
