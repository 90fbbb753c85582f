import { createStores } from '../../../src/lib/storage/stores';
import { createMemoryKeyValueStore } from '../../fakes/memoryKeyValueStore';

const KEY = 'fretwren/comparisonSets';

const createRecord = (id) => ({ id, name: `Set ${id}`, items: [], highlighted: [] });
const encodeItems = (items, version = 1) => JSON.stringify({ version, items });
const STORED_TEXT = encodeItems([createRecord('old')]);

function createFixture(initialEntries = { [KEY]: STORED_TEXT }) {
  const keyValueStore = createMemoryKeyValueStore(initialEntries);
  const errorCodes = [];
  const stores = createStores(keyValueStore, (errorCode) => errorCodes.push(errorCode));
  const store = stores.comparisonSets;
  return {
    ...keyValueStore,
    keyValueStore,
    stores,
    store,
    errorCodes,
    addRecord: (id) => store.updateValue((records) => [...records, createRecord(id)]),
    listMemoryIds: () => store.getSnapshot().value.map(({ id }) => id),
    listStoredIds: () => JSON.parse(keyValueStore.entries.get(KEY)).items.map(({ id }) => id),
  };
}

describe('a failed write', () => {
  async function createFailedWrite() {
    const fixture = createFixture();
    fixture.failures.setItem = () => true;
    await fixture.addRecord('new');
    return fixture;
  }

  test('is reported', async () => {
    expect((await createFailedWrite()).errorCodes).toEqual(['writeFailed']);
  });

  test('keeps the value in memory', async () => {
    expect((await createFailedWrite()).listMemoryIds()).toEqual(['old', 'new']);
  });

  test('leaves the stored value unchanged', async () => {
    expect((await createFailedWrite()).entries.get(KEY)).toBe(STORED_TEXT);
  });

  test('is included in the next successful write', async () => {
    const { failures, addRecord, listStoredIds } = await createFailedWrite();
    delete failures.setItem;

    await addRecord('later');

    expect(listStoredIds()).toEqual(['old', 'new', 'later']);
  });
});

describe('a failed read', () => {
  async function createFailedRead() {
    const fixture = createFixture();
    fixture.failures.getItem = () => true;
    await fixture.store.loadValue();
    return fixture;
  }

  test('is reported', async () => {
    expect((await createFailedRead()).errorCodes).toEqual(['readFailed']);
  });

  test('gives an empty list', async () => {
    expect((await createFailedRead()).store.getSnapshot()).toEqual({ value: [], isLoaded: true });
  });

  test('prevents an update from overwriting the stored value', async () => {
    const { addRecord, entries } = await createFailedRead();

    await addRecord('new');

    expect(entries.get(KEY)).toBe(STORED_TEXT);
  });

  test('is retried before a write, which merges the earlier updates', async () => {
    const { addRecord, failures, listStoredIds } = await createFailedRead();
    await addRecord('new');
    delete failures.getItem;

    await addRecord('later');

    expect(listStoredIds()).toEqual(['old', 'new', 'later']);
  });
});

describe.each(['{"version":1,"items":[{"id"', 'null', '[]', '{"version":1,"items":7}'])(
  'the corrupt value %s',
  (text) => {
    test('is reported', async () => {
      const { store, errorCodes } = createFixture({ [KEY]: text });

      await store.loadValue();

      expect(errorCodes).toEqual(['damaged']);
    });

    test('is copied to an unused recovery key before it is replaced', async () => {
      const { addRecord, entries } = createFixture({ [KEY]: text, [`${KEY}/recovery/1`]: 'earlier copy' });

      await addRecord('new');

      expect(Object.fromEntries(entries)).toEqual({
        [KEY]: encodeItems([createRecord('new')]),
        [`${KEY}/recovery/1`]: 'earlier copy',
        [`${KEY}/recovery/2`]: text,
      });
    });

    test('is not replaced when the recovery copy fails', async () => {
      const { addRecord, entries, failures } = createFixture({ [KEY]: text });
      failures.setItem = (key) => key.includes('recovery');

      await addRecord('new');

      expect(entries.get(KEY)).toBe(text);
    });
  },
);

describe('one invalid record', () => {
  const text = encodeItems([createRecord('first'), { id: 'invalid' }, createRecord('last')]);

  test('does not discard the others', async () => {
    const { store, listMemoryIds } = createFixture({ [KEY]: text });

    await store.loadValue();

    expect(listMemoryIds()).toEqual(['first', 'last']);
  });

  test('stays in the recovery copy', async () => {
    const { addRecord, entries } = createFixture({ [KEY]: text });

    await addRecord('new');

    expect(entries.get(`${KEY}/recovery/1`)).toBe(text);
  });
});

describe('a newer version', () => {
  const text = encodeItems([createRecord('old')], 2);

  test('is reported', async () => {
    const { store, errorCodes } = createFixture({ [KEY]: text });

    await store.loadValue();

    expect(errorCodes).toEqual(['newerVersion']);
  });

  test('is never overwritten', async () => {
    const { addRecord, entries } = createFixture({ [KEY]: text });

    await addRecord('new');

    expect(entries.get(KEY)).toBe(text);
  });
});

describe('rapid writes', () => {
  test('are combined into one write', async () => {
    const { addRecord, calls } = createFixture();

    await Promise.all(['a', 'b', 'c'].map(addRecord));

    expect(calls.filter(({ methodName }) => methodName === 'setItem')).toHaveLength(1);
  });

  test('store the last value when an earlier write is slow', async () => {
    const { keyValueStore, addRecord, listStoredIds, setItem } = createFixture();
    let secondWrite;
    keyValueStore.setItem = async (key, text) => {
      keyValueStore.setItem = setItem;
      secondWrite = addRecord('second');
      await new Promise((resolve) => setImmediate(resolve));
      await setItem(key, text);
    };

    await addRecord('first');
    await secondWrite;

    expect(listStoredIds()).toEqual(['old', 'first', 'second']);
  });
});

test('a value above 1.9 MB is refused', async () => {
  const { addRecord, entries, errorCodes } = createFixture();

  await addRecord('♭'.repeat(320_000));

  expect({ errorCodes, storedText: entries.get(KEY) }).toEqual({
    errorCodes: ['tooLarge'],
    storedText: STORED_TEXT,
  });
});

test('unknown fields of a record survive a write', async () => {
  const { addRecord, entries } = createFixture({
    [KEY]: encodeItems([{ ...createRecord('old'), rating: 5 }]),
  });

  await addRecord('new');

  expect(JSON.parse(entries.get(KEY)).items[0].rating).toBe(5);
});

test('one invalid setting does not reset the others', async () => {
  const { stores } = createFixture({
    'fretwren/settings': '{"version":1,"values":{"fretCount":99,"timbre":"nylon"}}',
  });

  await stores.settings.loadValue();

  expect(stores.settings.getSnapshot().value).toMatchObject({ fretCount: 22, timbre: 'nylon' });
});
