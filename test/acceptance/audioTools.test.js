import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createReplayMicrophone } from '../fakes/replayMicrophone';
import { advanceTime, openTool, pressButton } from '../support/appDriver';
import { findOnsets } from '../support/audioAnalysis';
import { playTone } from '../support/audioDriver';

test('check 9: a denied microphone shows an explanation and a button to the system settings', async () => {
  await openTool('Tuner', { microphone: createReplayMicrophone({ permission: 'denied' }) });

  await pressButton('Open settings');

  expect(screen.getByText(/needs the microphone to hear your guitar/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('check 9: a 440 Hz tone reads as A, within 5 cents', async () => {
  const services = await openTool('Tuner');

  await playTone(services, 440);

  for (const text of ['A', 'In tune', '0 cents from A4', '440.0 Hz'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('check 10: four taps 0.5 s apart give 120 BPM', async () => {
  await openTool('Metronome');

  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    await pressButton('Tap tempo');
    await advanceTime(500);
  }

  expect(screen.getByLabelText('Tempo dial, 120 BPM')).toBeOnTheScreen();
});

test('check 10: three beats per measure accent every third click', async () => {
  const { audioOutput } = await openTool('Metronome');

  await pressButton('Decrease beats per measure');
  await pressButton('Start');

  const pattern = findOnsets(audioOutput.loops[0].samples).map(({ peak }) => (peak > 20_000 ? '>' : '.'));
  expect(pattern.join('')).toBe('>..'.repeat(34));
});
