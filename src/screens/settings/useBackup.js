import { useState } from 'react';

import { BACKUP_ERROR_MESSAGES, MAX_BACKUP_BYTES } from '../../constants/backup';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useShowToast } from '../../contexts/ToastContext';
import { createBackupFile } from '../../lib/backup/backupExport';
import { decodeBackup } from '../../lib/backup/backupFormat';
import { restoreBackup } from '../../lib/backup/backupRestore';
import { formatCount } from '../../lib/text';

/** The export and restore flows. `pickedBackup` is a valid backup that awaits the user's confirmation. */
export function useBackup() {
  const { backupFiles } = useServices();
  const stores = useStores();
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const [pickedBackup, setPickedBackup] = useState(null);

  /** `runTask` resolves to an error code or to nothing. A rejection is reported as `rejectionErrorCode`. */
  async function runBackupTask(rejectionErrorCode, runTask) {
    setIsBusy(true);
    setErrorMessage(null);
    const errorCode = await runTask().catch(() => rejectionErrorCode);
    if (errorCode) setErrorMessage(BACKUP_ERROR_MESSAGES[errorCode]);
    setIsBusy(false);
  }

  const exportBackup = () =>
    runBackupTask('shareFailed', async () => {
      const { errorCode, fileName, text, unreadableSongCount } = await createBackupFile(stores, new Date());
      if (unreadableSongCount > 0)
        setErrorMessage(
          `The backup leaves out ${formatCount(unreadableSongCount, 'song')} that couldn't be opened.`,
        );
      if (!errorCode) await backupFiles.shareFile(fileName, text);
      return errorCode;
    });

  const pickBackup = () =>
    runBackupTask('fileUnreadable', async () => {
      const file = await backupFiles.pickFile();
      if (!file) return null;
      if (file.size > MAX_BACKUP_BYTES) return 'fileTooLarge';
      const { errorCode, backup = null } = decodeBackup(await file.text());
      setPickedBackup(backup);
      return errorCode;
    });

  const confirmRestore = (options) =>
    runBackupTask('storageUnwritable', async () => {
      setPickedBackup(null);
      const { errorCode } = await restoreBackup(stores, pickedBackup, options);
      if (!errorCode) showToast('Backup restored.');
      return errorCode;
    });

  const cancelRestore = () => setPickedBackup(null);

  return { isBusy, errorMessage, pickedBackup, exportBackup, pickBackup, confirmRestore, cancelRestore };
}
