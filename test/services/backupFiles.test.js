import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { DEVICE_BACKUP_FILES } from '../../src/services/backupFiles';
import { fileSystem, resetFileSystem } from '../fakes/expoFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../fakes/expoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

test('leaves the shared file readable after the share sheet closes', async () => {
  await DEVICE_BACKUP_FILES.shareFile('backup.json', '{"app":"fretwren"}');

  const [sharedUri] = shareAsync.mock.lastCall;
  expect(fileSystem.files.get(sharedUri)).toBe('{"app":"fretwren"}');
});

test('keeps only the newest export in the cache', async () => {
  await DEVICE_BACKUP_FILES.shareFile('first.json', '{}');

  await DEVICE_BACKUP_FILES.shareFile('second.json', '{}');

  expect([...fileSystem.files.keys()]).toEqual(['file:///cache/backup/second.json']);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await DEVICE_BACKUP_FILES.pickFile()).toBeNull();
});
