import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/**
 * @typedef {object} BackupFiles
 * @property {(fileName: string, text: string) => Promise<void>} shareFile
 * @property {() => Promise<{ size: number, text: () => Promise<string> } | null>} pickFile Null when the user
 *   cancels. `size` is in bytes.
 */

// Storage providers and messaging apps report a JSON file as any of these types.
const PICKER_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/*'];

/** @type {BackupFiles} */
export const DEVICE_BACKUP_FILES = {
  async shareFile(fileName, text) {
    // The receiving app can read the file after `shareAsync` resolves, so only the next export deletes it.
    const directory = new Directory(Paths.cache, 'backup');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.write(text);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
      dialogTitle: 'Save your backup',
    });
  },

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({
      type: PICKER_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    return canceled ? null : new File(assets[0].uri);
  },
};
