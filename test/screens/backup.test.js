import { screen } from '@testing-library/react-native';

import { goBack, openTool, pressButton, selectTab } from '../support/appDriver';

const CUSTOM_CHORD = {
  id: 'chord-1',
  name: 'Shimmer',
  frets: [null, 0, 7, 6, 0, 0],
  fingers: [null, null, 2, 1, null, null],
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
};

const createFile = (text) => ({ size: text.length, text: async () => text });

async function exportFromAnotherPhone() {
  const { backupFiles } = await openTool('Settings', {
    storedValues: { customChords: [CUSTOM_CHORD], settings: { timbre: 'nylon' } },
  });
  await pressButton('Back up to a file');
  screen.unmount();
  return createFile(backupFiles.sharedFiles[0].text);
}

async function pickFile(file, storedValues) {
  const services = await openTool('Settings', { storedValues });
  services.backupFiles.pickedFile = file;
  await pressButton('Restore from a file');
  return services;
}

test('shows what a backup holds before changing anything', async () => {
  const { keyValueStore } = await pickFile(await exportFromAnotherPhone());

  expect(screen.getByText('1 chord')).toBeOnTheScreen();
  expect(keyValueStore.entries.size).toBe(0);
});

test('restores a chord on a new phone', async () => {
  await pickFile(await exportFromAnotherPhone());

  await pressButton('Restore now');
  await goBack();
  await pressButton('Chord Master');
  await selectTab('My Chords');

  expect(screen.getByRole('heading', { name: 'Shimmer' })).toBeOnTheScreen();
});

test.each([
  ['replaces default settings', {}, 'Nylon'],
  ['keeps changed settings', { settings: { timbre: 'classical' } }, 'Classical'],
])('%s by default', async (_, storedValues, expectedTimbre) => {
  await pickFile(await exportFromAnotherPhone(), storedValues);

  await pressButton('Restore now');

  expect(screen.getByRole('radio', { name: expectedTimbre })).toBeChecked();
});

test.each([
  ['truncated', createFile('{"app":"fretwren","ver'), /cut short/],
  ['foreign', createFile('{"songs":[]}'), /isn't a Fretwren backup/],
  ['newer', createFile('{"app":"fretwren","version":2}'), /newer Fretwren/],
  ['oversized', { size: 20_000_001 }, /over 20 MB/],
  [
    'unreadable',
    { size: 1, text: () => Promise.reject(new Error('Read failed')) },
    /Couldn't open that file/,
  ],
])('names the cause and stores nothing for a file that is %s', async (_, file, expectedPattern) => {
  const { keyValueStore } = await pickFile(file);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedPattern);
  expect(keyValueStore.entries.size).toBe(0);
});

test('shows no error when the picker is cancelled', async () => {
  await pickFile(null);

  expect(screen.queryByRole('alert')).toBeNull();
});
