/** Implements BackupFiles. `sharedFiles` lists the exports, and `pickedFile` is what the picker returns. */
export function createMemoryBackupFiles() {
  const backupFiles = {
    sharedFiles: [],
    pickedFile: null,
    shareFile: async (fileName, text) => void backupFiles.sharedFiles.push({ fileName, text }),
    pickFile: async () => backupFiles.pickedFile,
  };
  return backupFiles;
}
