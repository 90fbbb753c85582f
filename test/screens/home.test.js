import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/appDriver';

function mockForbiddenModule(moduleName) {
  throw new Error(`${moduleName} must not be evaluated before a tool is opened`);
}

jest.mock('../../assets/data/chordTemplates.json', () => mockForbiddenModule('chordTemplates.json'));
jest.mock('../../assets/data/chordVoicings.json', () => mockForbiddenModule('chordVoicings.json'));
jest.mock('../../assets/data/progressionTemplates.json', () =>
  mockForbiddenModule('progressionTemplates.json'),
);
jest.mock('../../assets/data/scales.json', () => mockForbiddenModule('scales.json'));
jest.mock('pitchy', () => mockForbiddenModule('pitchy'));
jest.mock('@tonaljs/note', () => mockForbiddenModule('@tonaljs/note'));

test.each(['Chord Theory', 'Practice', 'Practical'])(
  'shows the group %s without evaluating chord, scale or progression data',
  async (name) => {
    await launchApp();

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('shows Settings and ten tools', async () => {
  await launchApp();

  expect(screen.getAllByRole('button')).toHaveLength(11);
});

test('reads no sample', async () => {
  const readSampleFile = jest.fn();

  await launchApp({ readSampleFile });

  expect(readSampleFile).not.toHaveBeenCalled();
});

test('reads only the settings from storage', async () => {
  const { keyValueStore } = await launchApp();

  expect(keyValueStore.calls).toEqual([{ methodName: 'getItem', key: 'fretwren/settings' }]);
});
