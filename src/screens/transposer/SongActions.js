import { useNavigation } from '@react-navigation/native';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { formatSharedText } from '../../lib/songs/descriptions';

/** The transposer's footer buttons, which are disabled without an arrangement. */
export default function SongActions({ sheet, arrangement, onSave }) {
  const { textTransfer } = useServices();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const isDisabled = arrangement === null;

  function copyResult() {
    textTransfer.copyText(formatSharedText(sheet, arrangement)).then(
      () => showToast('Copied.'),
      () => showToast("Couldn't copy the song. Try again."),
    );
  }

  function shareResult() {
    textTransfer
      .shareText(formatSharedText(sheet, arrangement))
      .catch(() => showToast("Couldn't share the song. Try Copy instead."));
  }

  return (
    <>
      <IconButton icon="copy-outline" label="Copy" isTinted isDisabled={isDisabled} onPress={copyResult} />
      <IconButton icon="share-outline" label="Share" isTinted isDisabled={isDisabled} onPress={shareResult} />
      <Button
        title="Save"
        label="Save song"
        variant="secondary"
        isFlexible
        isDisabled={isDisabled}
        onPress={onSave}
      />
      <Button
        title="Stage"
        label="Stage view"
        icon="expand-outline"
        isFlexible
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('Stage')}
      />
    </>
  );
}
