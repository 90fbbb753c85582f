import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  typeText,
} from '../support/appDriver';
import { enterSong } from '../support/transposerDriver';

const createSong = (title) => ({
  id: title,
  title,
  originalKey: null,
  lastShift: 0,
  capoFret: 0,
  updatedAt: '2026-05-01T10:00:00.000Z',
});
const listSongLabels = () =>
  screen.queryAllByRole('button', { name: /^Open / }).map(({ props }) => props.accessibilityLabel);

async function submitTitle(title) {
  await typeText('Title', title);
  fireEvent(screen.getByLabelText('Title'), 'submitEditing');
  await advanceTime();
}

async function saveNewSong(text, title) {
  const services = await enterSong(text);
  await pressButton('Save song');
  await submitTitle(title);
  return services;
}

async function openMySongs(titles) {
  await openTool('Chord Transposer', { storedValues: { songs: titles.map(createSong) } });
  await pressButton('My Songs');
}

test('the empty list says how to add a song', async () => {
  await openMySongs([]);

  expect(screen.getByText('No saved songs yet — tap + to add')).toBeOnTheScreen();
});

test('a song reopens after a relaunch with its original text, shift and capo', async () => {
  const services = await enterSong('G  D Em C');
  await pressButton('Up a semitone');
  await selectOption('Capo');
  await selectOption('Capo 6');
  await pressButton('Save song');
  await submitTitle('Pier');
  await pressButton('New song');

  await relaunchApp(services);
  await pressButton('Chord Transposer');
  await pressButton('My Songs');
  await pressButton('Open Pier');

  expect(screen.getByLabelText('Song or chords').props.value).toBe('G  D Em C');
  expect(screen.getByText('Sounds in Ab · capo 6 · play D shapes')).toBeOnTheScreen();
});

test('saving a new key updates the open song', async () => {
  await saveNewSong('G D', 'Pier');

  await pressButton('Up a semitone');
  await pressButton('Save song');
  await pressButton('My Songs');

  expect(screen.getByText(/^In /)).toHaveTextContent('In Ab · transposed +1 · no capo');
});

test('edited text can be saved as a new song', async () => {
  await saveNewSong('G D', 'Pier');
  await typeText('Song or chords', 'Am F');

  await pressButton('Save song');
  await pressButton('Save as a new song');
  await submitTitle('Dock');
  await pressButton('My Songs');

  expect(listSongLabels().sort()).toEqual(['Open Dock', 'Open Pier']);
});

test('after a failed save, the text still counts as unsaved', async () => {
  const { keyValueStore } = await enterSong('G D');
  keyValueStore.failures.setItem = () => true;
  await pressButton('Save song');
  await submitTitle('Pier');

  await pressButton('New song');

  expect(screen.getByText('Discard your unsaved text?')).toBeOnTheScreen();
});

test('search ignores case and accents', async () => {
  await openMySongs(['Café Noir', 'Pier']);

  await typeText('Search songs', 'cafe');

  expect(listSongLabels()).toEqual(['Open Café Noir']);
});

test('a song can be renamed', async () => {
  await openMySongs(['Pier']);

  await pressButton('Rename Pier');
  await submitTitle('Dock');

  expect(listSongLabels()).toEqual(['Open Dock']);
});

test.each([
  ['Cancel', ['Open Pier']],
  ['Delete', []],
])('deleting, then %s, leaves %j', async (buttonName, expected) => {
  await openMySongs(['Pier']);

  await pressButton('Delete Pier');
  await pressButton(buttonName);

  expect(listSongLabels()).toEqual(expected);
});

test('a song whose text is unreadable reports it and stays listed', async () => {
  await openMySongs(['Pier']);

  await pressButton('Open Pier');

  expect(screen.getByRole('alert', { name: /^Couldn't open your saved data/ })).toBeOnTheScreen();
  expect(listSongLabels()).toEqual(['Open Pier']);
});
