export const MAX_BACKUP_BYTES = 20_000_000;

/** User-facing messages by backup error code. */
export const BACKUP_ERROR_MESSAGES = {
  empty: 'That file is empty.',
  truncated: 'That backup is cut short or damaged. Try another copy of it.',
  foreign: "That file isn't a Fretwren backup.",
  newerVersion: 'That backup is from a newer Fretwren. Update the app to restore it.',
  fileTooLarge: 'That file is over 20 MB, the limit for a backup.',
  fileUnreadable: "Couldn't open that file.",
  dataTooLarge:
    'Your saved items are over 20 MB, the limit for a backup. Delete some long songs and try again.',
  storageUnreadable: "Couldn't open the data saved on this phone. Try again.",
  storageUnwritable: "Couldn't save everything from the backup. Free some space and restore it again.",
  shareFailed: "Couldn't open the share sheet. Try again.",
};
