import { screen } from '@testing-library/react-native';

import { openTool, pressButton, pressFret, relaunchApp, selectOption } from '../support/appDriver';
import { getMarker, selectScale } from '../support/scalesDriver';

/** Returns the labels of C, D and F in the position at fret 5. */
const listLabels = () => [getMarker(3, 5), getMarker(3, 7), getMarker(2, 6)].map(({ label }) => label);

test('counts degrees from D in the mode context of D Dorian', async () => {
  await openTool('Position Finder');

  await selectOption('D Dorian');

  expect(listLabels()).toEqual(['b7', '1', 'b3']);
});

test('counts degrees from C in the key context of D Dorian', async () => {
  await openTool('Position Finder');
  await selectOption('D Dorian');

  await selectOption('Key');

  expect(listLabels()).toEqual(['1', '2', '4']);
});

test('titles fret 5 of C major as A Aeolian in the mode context', async () => {
  await openTool('Position Finder');

  await selectOption('Mode');

  expect(screen.getByRole('heading', { name: 'A Aeolian' })).toBeOnTheScreen();
});

test('moves the window to a tapped fret at the end of a 12-fret neck', async () => {
  await openTool('Position Finder', { storedValues: { settings: { fretCount: 12 } } });

  await pressFret(1, 12);

  expect(screen.getByText('Frets 8–12')).toBeOnTheScreen();
});

test('disables the toggle and says why for a scale without modes', async () => {
  await openTool('Position Finder');

  await selectScale('Minor Blues');

  expect(screen.getByRole('radio', { name: 'Mode' })).toBeDisabled();
  expect(screen.getByText(/Minor Blues has no standard set of modes/)).toBeOnTheScreen();
});

test('plays only frets inside the window', async () => {
  const { notePlayer } = await openTool('Position Finder');

  await pressButton('Play');

  expect(new Set(notePlayer.calls.map(({ fret }) => fret))).toEqual(new Set([4, 5, 6, 7, 8]));
});

test('counts degrees from the root of a newly selected mode', async () => {
  await openTool('Position Finder');

  await selectScale('Dorian');

  expect(screen.getByRole('heading', { name: 'C Dorian' })).toBeOnTheScreen();
});

test('remembers the key, the anchor and the context after a relaunch', async () => {
  const services = await openTool('Position Finder');
  await selectOption('Key G');
  await pressFret(1, 10);
  await selectOption('Mode');

  await relaunchApp(services);
  await pressButton('Position Finder');

  expect(screen.getByRole('heading', { name: 'D Mixolydian' })).toBeOnTheScreen();
});

test('limits a stored anchor to the current fret count', async () => {
  await openTool('Position Finder', {
    storedValues: { settings: { fretCount: 12 }, positionFinderSetup: { anchorFret: 20 } },
  });

  expect(screen.getByText('Fret 12')).toBeOnTheScreen();
});
