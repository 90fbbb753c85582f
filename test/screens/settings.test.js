import { screen } from '@testing-library/react-native';

import {
  goBack,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  selectTab,
  toggleSwitch,
  typeText,
} from '../support/appDriver';

let services;
beforeEach(async () => {
  services = await openTool('Settings');
});

async function openChordMasterTab(tabName) {
  await goBack();
  await pressButton('Chord Master');
  await selectTab(tabName);
}

async function selectTuning(name) {
  await pressButton(/^Tuning:/);
  await typeText('Search tunings', name);
  await selectOption(name);
}

test('previews a timbre with a six-string strum', async () => {
  await selectOption('Classical');

  expect(services.notePlayer.calls.map(({ timbre }) => timbre)).toEqual(new Array(6).fill('classical'));
});

test('keeps a setting after a relaunch', async () => {
  await selectOption('Flats');

  await relaunchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Flats' })).toBeChecked();
});

test('applies the enharmonic setting to the fretboard', async () => {
  await selectOption('Flats');

  await openChordMasterTab('By Fret');

  expect(screen.getByLabelText('String 6, fret 2, Gb')).toBeOnTheScreen();
});

test('applies the fret count to the fretboard', async () => {
  await pressButton('Increase frets');

  await openChordMasterTab('By Fret');

  expect(screen.getAllByLabelText(/^String 1, fret/)).toHaveLength(23);
});

test('mirrors the fretboard for a left-handed player', async () => {
  await toggleSwitch('Left-handed');

  await openChordMasterTab('By Fret');

  expect(screen.getByLabelText('String 1, fret 22, D')).toHaveStyle({ left: 0 });
});

test('applies the tuning to the Library', async () => {
  await selectTuning('Open C');

  await openChordMasterTab('Library');

  expect(screen.getByText('Shape 1 of 6 · 0 0 0 0 0 0')).toBeOnTheScreen();
});

test('keeps the custom tuning while a preset is selected', async () => {
  await selectTuning('Custom');
  await pressButton('Increase string 1 pitch');

  await selectTuning('DADGAD');
  await selectTuning('Custom');

  expect(screen.getByText('E A D G B F')).toBeOnTheScreen();
});

test('applies the light appearance at once', async () => {
  await selectOption('Light');

  expect(screen.getByText('Left-handed')).toHaveStyle({ color: '#161D29' });
});

test.each(['No data leaves your phone', /^Version \d/, /quartertone/, /chords-db/, 'Inter'])(
  'shows %s on About',
  async (text) => {
    await pressButton('About Fretwren');

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
