import { screen } from '@testing-library/react-native';

import { readSampleFileFromDisk } from '../fakes/sampleFiles';
import {
  goBack,
  openTool,
  pressButton,
  pressFrets,
  relaunchApp,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '../support/appDriver';

const getTopResult = () => screen.getAllByRole('button', { name: /in Library$/ })[0];

async function createCustomChord(name) {
  const services = await openTool('Chord Master', { tabName: 'My Chords' });
  await pressButton('Add chord');
  await pressFrets([null, 0, 7, 6, 0, 0]);
  await typeText('Chord name', name);
  await pressButton('Save');
  return services;
}

async function reopenMyChords(services) {
  await relaunchApp(services);
  await pressButton('Chord Master');
  await selectTab('My Chords');
}

test('check 1: x-3-2-0-1-0 is identified as C', async () => {
  await openTool('Chord Master', { tabName: 'By Fret' });

  await pressFrets([null, 3, 2, 0, 1, 0]);

  expect(getTopResult()).toHaveAccessibleName('Open C in Library');
});

test('check 2: C, E, G and B list Cmaj7 first', async () => {
  await openTool('Chord Master', { tabName: 'By Notes' });

  for (const noteName of ['C', 'E', 'G', 'B']) await toggleCheckbox(`Note ${noteName}`);

  expect(getTopResult()).toHaveAccessibleName('Open Cmaj7 in Library');
});

test('check 11: a custom chord is still listed after a relaunch', async () => {
  const services = await createCustomChord('Shimmer');

  await reopenMyChords(services);

  expect(screen.getByRole('heading', { name: 'Shimmer' })).toBeOnTheScreen();
});

test('check 11: a custom chord is gone after a confirmed deletion', async () => {
  const services = await createCustomChord('Shimmer');

  await pressButton('Delete Shimmer');
  await pressButton('Delete');
  await reopenMyChords(services);

  expect(screen.getByText('No saved chords yet')).toBeOnTheScreen();
});

test('check 12: a chord plays nylon samples after the timbre is changed to nylon', async () => {
  const readSampleFile = jest.fn(readSampleFileFromDisk);
  const { audioOutput } = await openTool('Settings', { readSampleFile });
  await selectOption('Nylon');
  await goBack();
  readSampleFile.mockClear();

  await pressButton('Chord Master');
  await typeText('Search chords', 'E');
  await pressButton('Strum');

  expect(new Set(readSampleFile.mock.calls.map(([timbre]) => timbre))).toEqual(new Set(['nylon']));
  expect(audioOutput.clips.at(-1).status).toBe('playing');
});
