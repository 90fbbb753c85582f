import { createBackupFile } from '../../../src/lib/backup/backupExport';
import { decodeBackup, encodeBackup } from '../../../src/lib/backup/backupFormat';
import { restoreBackup } from '../../../src/lib/backup/backupRestore';
import { createRange } from '../../../src/lib/collections';
import { createStores } from '../../../src/lib/storage/stores';
import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';

const NOW = new Date('2027-03-01T12:00:00.000Z');

const createComparison = (id, name = 'Comparison') => ({ id, name, items: [], highlighted: [] });
const createSong = (chordsText, month = '02') => ({
  id: 'song-1',
  title: 'Harbour',
  originalKey: 7,
  lastShift: 0,
  capoFret: 0,
  updatedAt: `2027-${month}-01T00:00:00.000Z`,
  chordsText,
});

function createDevice() {
  const keyValueStore = createMemoryKeyValueStore();
  const stores = createStores(keyValueStore, () => {});
  const restoreValues = (values, replacesSettings = true) =>
    restoreBackup(stores, decodeBackup(encodeBackup(values, NOW)).backup, { replacesSettings });
  return {
    keyValueStore,
    stores,
    restoreValues,
    getValue: (storeName) => stores[storeName].getSnapshot().value,
  };
}

describe('createBackupFile', () => {
  test('includes the text of each song', async () => {
    const { stores } = createDevice();
    await stores.songs.saveSongs([createSong('G  D\r\nLa “la”')]);

    const { text } = await createBackupFile(stores, NOW);

    expect(JSON.parse(text).stores.songs[0].chordsText).toBe('G  D\r\nLa “la”');
  });

  test('fails instead of exporting an empty list when a store cannot be read', async () => {
    const { stores, keyValueStore } = createDevice();
    keyValueStore.failures.getItem = (key) => key === 'fretwren/customChords';

    expect(await createBackupFile(stores, NOW)).toEqual({ errorCode: 'storageUnreadable' });
  });

  test('counts a song whose text cannot be read', async () => {
    const { stores, keyValueStore } = createDevice();
    await stores.songs.saveSongs([createSong('G')]);
    keyValueStore.entries.delete('fretwren/songs/text/song-1');

    expect(await createBackupFile(stores, NOW)).toMatchObject({ unreadableSongCount: 1 });
  });

  test('refuses data that would be too large to restore', async () => {
    const { stores } = createDevice();
    await stores.songs.saveSongs(
      createRange(1, 401).map((number) => ({ ...createSong('G'.repeat(50_000)), id: `song-${number}` })),
    );

    expect(await createBackupFile(stores, NOW)).toEqual({ errorCode: 'dataTooLarge' });
  });
});

describe('decodeBackup', () => {
  const text = encodeBackup({ comparisonSets: [createComparison('a')] }, NOW);

  test.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['indentation and CRLF line endings', JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
  ])('reads a file with %s', (_, fileText) => {
    expect(decodeBackup(fileText).backup.values.comparisonSets).toHaveLength(1);
  });

  test('reports a file cut at any length as truncated', () => {
    const errorCodes = createRange(1, text.length - 1).map(
      (length) => decodeBackup(text.slice(0, length)).errorCode,
    );

    expect(new Set(errorCodes)).toEqual(new Set(['truncated']));
  });

  test.each([
    [' \n', 'empty'],
    ['G D Em C', 'foreign'],
    ['{title: A ChordPro song}', 'foreign'],
    ['{"version":1,"stores":{}}', 'foreign'],
    ['null', 'foreign'],
    ['// My backup\n{"app":"fretwren","version":1,"stores":{}}', 'truncated'],
    ['{"app":"fretwren","version":2}', 'newerVersion'],
    ['{"app":"fretwren","version":1}', 'truncated'],
    ['{"app":"fretwren","version":1,"stores":{"songs":3}}', 'truncated'],
  ])('rejects %j as %s', (fileText, errorCode) => {
    expect(decodeBackup(fileText)).toEqual({ errorCode });
  });

  test('counts settings with an invalid field as one invalid record', () => {
    expect(decodeBackup(encodeBackup({ settings: { fretCount: 99 } }, NOW)).backup.invalidRecordCount).toBe(
      1,
    );
  });

  test('counts invalid records and keeps the others', () => {
    const values = { comparisonSets: [createComparison('a'), { id: 7 }], songs: [createSong(undefined)] };

    expect(decodeBackup(encodeBackup(values, NOW)).backup).toMatchObject({
      invalidRecordCount: 2,
      values: { comparisonSets: [{ id: 'a' }], songs: [] },
    });
  });
});

describe('restoreBackup', () => {
  test('adds records by id and keeps the local ones', async () => {
    const { restoreValues, getValue } = createDevice();
    await restoreValues({ comparisonSets: [createComparison('a', 'Local'), createComparison('b', 'Local')] });

    await restoreValues({
      comparisonSets: [createComparison('b', 'Backup'), createComparison('c', 'Backup')],
    });

    expect(getValue('comparisonSets').map(({ id, name }) => `${id} ${name}`)).toEqual([
      'a Local',
      'b Local',
      'c Backup',
    ]);
  });

  test.each([
    ['01', 'local'],
    ['03', 'backup'],
  ])('keeps the newer text of a song when the backup is from month %s', async (month, expectedText) => {
    const { restoreValues, stores } = createDevice();
    await stores.songs.saveSongs([createSong('local')]);

    await restoreValues({ songs: [createSong('backup', month)] });

    expect(await stores.songs.loadSongText('song-1')).toBe(expectedText);
  });

  test('repairs a song whose text is lost', async () => {
    const { restoreValues, stores, keyValueStore } = createDevice();
    await stores.songs.saveSongs([createSong('G C')]);
    keyValueStore.entries.delete('fretwren/songs/text/song-1');

    await restoreValues({ songs: [createSong('G C')] });

    expect(await stores.songs.loadSongText('song-1')).toBe('G C');
  });

  test('changes nothing the second time', async () => {
    const { restoreValues, keyValueStore } = createDevice();
    const values = {
      settings: { timbre: 'nylon' },
      songs: [createSong('G')],
      comparisonSets: [createComparison('a')],
    };
    await restoreValues(values);
    const entriesAfterFirstRestore = new Map(keyValueStore.entries);

    await restoreValues(values);

    expect(keyValueStore.entries).toEqual(entriesAfterFirstRestore);
  });

  test.each([
    [true, 'nylon'],
    [false, 'steel'],
  ])('with replacesSettings %s leaves the timbre %s', async (replacesSettings, expectedTimbre) => {
    const { restoreValues, getValue } = createDevice();

    await restoreValues({ settings: { timbre: 'nylon' } }, replacesSettings);

    expect(getValue('settings').timbre).toBe(expectedTimbre);
  });

  test("keeps the phone's unsaved song draft", async () => {
    const { restoreValues, stores, getValue } = createDevice();
    await stores.songDraft.updateValue((draft) => ({ ...draft, text: 'local' }));

    await restoreValues({ songDraft: { text: 'backup' } });

    expect(getValue('songDraft').text).toBe('local');
  });

  test('reports a failed write', async () => {
    const { restoreValues, keyValueStore } = createDevice();
    keyValueStore.failures.setItem = () => true;

    expect(await restoreValues({ songs: [createSong('G')] })).toEqual({ errorCode: 'storageUnwritable' });
  });

  test('stores everything when repeated after a failed write', async () => {
    const { restoreValues, keyValueStore } = createDevice();
    keyValueStore.failures.setItem = () => true;
    await restoreValues({ songs: [createSong('G')] });
    delete keyValueStore.failures.setItem;

    await restoreValues({ songs: [createSong('G')] });

    expect([...keyValueStore.entries.keys()]).toEqual(['fretwren/songs/text/song-1', 'fretwren/songs']);
  });
});
