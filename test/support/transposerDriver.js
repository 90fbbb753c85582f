import { screen, within } from '@testing-library/react-native';

import { openTool, pressButton, typeText } from './appDriver';

/** Opens the transposer, enters a text and returns the services. */
export async function enterSong(text, launchOptions) {
  const services = await openTool('Chord Transposer', launchOptions);
  await typeText('Song or chords', text);
  return services;
}

export async function pressRepeatedly(buttonName, pressCount) {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex++) await pressButton(buttonName);
}

export const getResultRow = (text) => within(screen.getByLabelText('Result')).getByText(text);
