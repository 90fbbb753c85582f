import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import InlineMessage from '../../components/InlineMessage';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import { useSettings } from '../../contexts/SettingsContext';
import { hasDefaultValues } from '../../lib/backup/backupRestore';
import { formatCount } from '../../lib/text';

const NOUNS_BY_STORE_NAME = {
  songs: 'song',
  customChords: 'chord',
  progressions: 'progression',
  comparisonSets: 'scale comparison',
  practicePresets: 'practice preset',
  practiceSessions: 'practice session',
};

/** Shows what a backup holds, and asks before restoring it. */
export default function RestoreSheet({ backup, onConfirm, onClose }) {
  const settings = useSettings();
  const [replacesSettings, setReplacesSettings] = useState(() => hasDefaultValues('settings', settings));
  const countTexts = Object.entries(NOUNS_BY_STORE_NAME)
    .filter(([storeName]) => backup.values[storeName]?.length > 0)
    .map(([storeName, noun]) => formatCount(backup.values[storeName].length, noun));
  const dateText = backup.exportedAt?.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

  return (
    <Sheet title="Restore backup" onClose={onClose}>
      <Card>
        <AppText variant="cardTitle">{dateText ? `Backup from ${dateText}` : 'This backup'}</AppText>
        <AppText color="secondary">{countTexts.join(', ') || 'No saved items'}</AppText>
      </Card>
      {backup.invalidRecordCount > 0 && (
        <InlineMessage severity="warning">
          {formatCount(backup.invalidRecordCount, 'damaged item')} will be skipped.
        </InlineMessage>
      )}
      <InlineMessage severity="info">
        Nothing on this phone is deleted. Where both have the same item, the newer one is kept.
      </InlineMessage>
      {backup.values.settings && (
        <SwitchRow
          title="Use the backup's settings"
          description="Tuning, sound, note names and appearance"
          value={replacesSettings}
          onChange={setReplacesSettings}
        />
      )}
      <Button title="Restore now" onPress={() => onConfirm({ replacesSettings })} />
    </Sheet>
  );
}
