import { screen } from '@testing-library/react-native';

import { openTool, pressButton } from '../support/appDriver';

jest.mock('../../src/screens/settings/SettingsScreen', () => ({
  __esModule: true,
  default: function FailingScreen() {
    throw new Error('Injected render failure');
  },
}));

test('returns to Home after a screen throws', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await openTool('Settings');

  await pressButton('Back to Home');

  expect(screen.getByRole('button', { name: 'Chord Master' })).toBeOnTheScreen();
});
