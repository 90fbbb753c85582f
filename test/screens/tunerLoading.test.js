import { launchApp, pressButton } from '../support/appDriver';

const mockOnPitchyEvaluation = jest.fn();
jest.mock('pitchy', () => {
  mockOnPitchyEvaluation();
  return jest.requireActual('pitchy');
});

test('pitchy is evaluated when the tuner opens, not at start-up', async () => {
  await launchApp();
  expect(mockOnPitchyEvaluation).not.toHaveBeenCalled();

  await pressButton('Tuner');

  expect(mockOnPitchyEvaluation).toHaveBeenCalledTimes(1);
});
