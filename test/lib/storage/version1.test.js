// Every later release must open these fixtures, so they are never edited.
import { readFileSync } from 'node:fs';

import { createBackupFile } from '../../../src/lib/backup/backupExport';
import { decodeBackup } from '../../../src/lib/backup/backupFormat';
import { restoreBackup } from '../../../src/lib/backup/backupRestore';
import { createStores } from '../../../src/lib/storage/stores';
import { getChordTemplateById } from '../../../src/lib/theory/chordTemplates';
import { getScaleById } from '../../../src/lib/theory/scales';
import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';
import referenceIds from '../../fixtures/version1/referenceIds.json';
import storedEntries from '../../fixtures/version1/storage.json';

const BACKUP_TEXT = readFileSync('test/fixtures/version1/backup.json', 'utf8');
// The two fixtures hold the same data.
const EXPECTED_VALUES = JSON.parse(BACKUP_TEXT).stores;

function createStrictStores(entries) {
  return createStores(createMemoryKeyValueStore(entries), (errorCode) => {
    throw new Error(`Unexpected storage error ${errorCode}`);
  });
}

async function readAllValues(stores) {
  return JSON.parse((await createBackupFile(stores, new Date())).text).stores;
}

test('opens every field of version 1 stored data', async () => {
  expect(await readAllValues(createStrictStores(storedEntries))).toMatchObject(EXPECTED_VALUES);
});

test('restores every field of a version 1 backup', async () => {
  const stores = createStrictStores({});

  await restoreBackup(stores, decodeBackup(BACKUP_TEXT).backup, { replacesSettings: true });

  expect(await readAllValues(stores)).toMatchObject(EXPECTED_VALUES);
});

test('resolves every scale id that a version 1 record can hold', () => {
  expect(referenceIds.scales.filter((id) => !getScaleById(id))).toEqual([]);
});

test('resolves every chord template id that a version 1 record can hold', () => {
  expect(referenceIds.chordTemplates.filter((id) => !getChordTemplateById(id))).toEqual([]);
});
