import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import Section from '../../components/Section';
import RestoreSheet from './RestoreSheet';
import { useBackup } from './useBackup';

export default function BackupSection() {
  const { isBusy, errorMessage, pickedBackup, exportBackup, pickBackup, confirmRestore, cancelRestore } =
    useBackup();
  return (
    <Section title="Backup">
      <AppText variant="caption" color="secondary">
        Your songs, chords and practice are only on this phone. Keep a backup somewhere safe.
      </AppText>
      {errorMessage && <InlineMessage>{errorMessage}</InlineMessage>}
      <InlineGroup>
        <Button
          title="Back up"
          label="Back up to a file"
          icon="share-outline"
          variant="secondary"
          isFlexible
          isDisabled={isBusy}
          onPress={exportBackup}
        />
        <Button
          title="Restore"
          label="Restore from a file"
          icon="download-outline"
          variant="secondary"
          isFlexible
          isDisabled={isBusy}
          onPress={pickBackup}
        />
      </InlineGroup>
      {pickedBackup && (
        <RestoreSheet backup={pickedBackup} onConfirm={confirmRestore} onClose={cancelRestore} />
      )}
    </Section>
  );
}
