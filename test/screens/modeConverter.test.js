import { screen } from '@testing-library/react-native';

import { openTool, pressButton, selectOption } from '../support/appDriver';

test('names the notes that change in the parallel mode', async () => {
  await openTool('Mode Converter');

  await selectOption('To Dorian');

  expect(screen.getByText('Same root: E to Eb, B to Bb')).toBeOnTheScreen();
});

test('stops one result when the other is played', async () => {
  const { audioOutput } = await openTool('Mode Converter');

  await pressButton('Play A minor');
  await pressButton('Play C minor');

  expect(audioOutput.clips.map(({ status }) => status)).toEqual(['ended', 'playing']);
});

test('opens a result in Scales with the same spelling', async () => {
  await openTool('Mode Converter');
  await selectOption('Key F#');
  await selectOption('To Locrian');

  await pressButton('Open E# Locrian in Scales');

  expect(screen.getByText('Mode 7 of F# Major')).toBeOnTheScreen();
});
