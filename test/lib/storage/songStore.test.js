import { createRange } from '../../../src/lib/collections';
import { createStores } from '../../../src/lib/storage/stores';
import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';

const LIST_KEY = 'fretwren/songs';
const TEXT_KEY = 'fretwren/songs/text/song-1';
const RECORD = {
  id: 'song-1',
  title: 'Harbour Wall',
  originalKey: 7,
  lastShift: 0,
  capoFret: 0,
  updatedAt: '2026-05-01T10:00:00.000Z',
};
const SONG = { ...RECORD, chordsText: '\uFEFFG\u00A0 D\r\nla la ' };

let keyValueStore;
let errorCodes;
let store;

const createStore = () => createStores(keyValueStore, (errorCode) => errorCodes.push(errorCode)).songs;

beforeEach(() => {
  keyValueStore = createMemoryKeyValueStore();
  errorCodes = [];
  store = createStore();
});

describe('saveSongs', () => {
  test('stores the text unchanged', async () => {
    await store.saveSongs([SONG]);

    expect(await createStore().loadSongText('song-1')).toBe('\uFEFFG\u00A0 D\r\nla la ');
  });

  test('keeps the stored text of a song without chordsText', async () => {
    await store.saveSongs([SONG]);

    await store.saveSongs([{ ...RECORD, title: 'Renamed' }]);

    expect(await createStore().loadSongText('song-1')).toBe(SONG.chordsText);
  });

  test('stores the later of two concurrent texts', async () => {
    await Promise.all([store.saveSongs([SONG]), store.saveSongs([{ ...SONG, chordsText: 'Am' }])]);

    expect(await createStore().loadSongText('song-1')).toBe('Am');
  });

  test('writes nothing while the list is unreadable', async () => {
    keyValueStore.failures.getItem = () => true;

    await store.saveSongs([SONG]);

    expect(keyValueStore.entries.size).toBe(0);
  });
});

describe('after the write of a text fails', () => {
  beforeEach(async () => {
    keyValueStore.failures.setItem = (key) => key === TEXT_KEY;
    await store.saveSongs([SONG]);
  });

  test('the failure is reported', () => {
    expect(errorCodes).toEqual(['writeFailed']);
  });

  test('the stored list does not name the song', () => {
    expect(keyValueStore.entries.has(LIST_KEY)).toBe(false);
  });

  test('the text is still readable from memory', async () => {
    expect(await store.loadSongText('song-1')).toBe(SONG.chordsText);
  });

  test('the next save writes it', async () => {
    delete keyValueStore.failures.setItem;

    await store.saveSongs([{ ...SONG, id: 'song-2' }]);

    expect(await createStore().loadSongText('song-1')).toBe(SONG.chordsText);
  });

  test('deleting the song succeeds', async () => {
    expect(await store.deleteSong('song-1')).toBe(true);
  });
});

describe('loadSongText', () => {
  test.each([
    ['missing', () => keyValueStore.entries.delete(TEXT_KEY)],
    ['corrupt', () => keyValueStore.entries.set(TEXT_KEY, '{"vers')],
    ['from a newer version', () => keyValueStore.entries.set(TEXT_KEY, '{"version":2,"chordsText":"G"}')],
    ['unreadable', () => Object.assign(keyValueStore.failures, { getItem: () => true })],
  ])('reports a text that is %s, and returns null', async (title, damageText) => {
    await store.saveSongs([SONG]);
    damageText();

    expect(await store.loadSongText('song-1')).toBeNull();
    expect(errorCodes).toEqual(['readFailed']);
  });
});

describe('deleteSong', () => {
  beforeEach(() => store.saveSongs([SONG]));

  test('removes the record and the text', async () => {
    await store.deleteSong('song-1');

    expect([...keyValueStore.entries]).toEqual([[LIST_KEY, '{"version":1,"items":[]}']]);
  });

  test('keeps the text while the stored list still names it', async () => {
    keyValueStore.failures.setItem = () => true;

    await store.deleteSong('song-1');

    expect(keyValueStore.entries.has(TEXT_KEY)).toBe(true);
  });

  test('reports a text that cannot be removed', async () => {
    keyValueStore.failures.removeItem = () => true;

    await store.deleteSong('song-1');

    expect(errorCodes).toEqual(['writeFailed']);
  });
});

describe('1,000 songs of 3 KB', () => {
  beforeEach(() =>
    store.saveSongs(
      createRange(1, 1000).map((index) => ({
        ...RECORD,
        id: `song-${index}`,
        chordsText: 'G  D\nla la la\n'.repeat(220),
      })),
    ),
  );

  test("fit Android's default limits of 2 MB a value and 6 MB in total", () => {
    const byteCounts = [...keyValueStore.entries.values()].map((text) => Buffer.byteLength(text));

    expect(Math.max(...byteCounts)).toBeLessThan(200_000);
    expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(4_000_000);
  });

  test('are listed without a read of any text', async () => {
    const relaunchedStore = createStore();
    keyValueStore.calls.length = 0;

    await relaunchedStore.loadValue();

    expect(relaunchedStore.getSnapshot().value).toHaveLength(1000);
    expect(keyValueStore.calls).toEqual([{ methodName: 'getItem', key: LIST_KEY }]);
  });
});
