import { act, screen } from '@testing-library/react-native';

import { createReplayMicrophone } from '../fakes/replayMicrophone';
import {
  goBack,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  toggleCheckbox,
} from '../support/appDriver';
import { advanceAudio, changeAppState, playTone } from '../support/audioDriver';
import { listRerenderedLabels } from '../support/renderTracking';

const getMeterLabel = () => screen.getByLabelText(/^Tuner: /).props['aria-label'];
const openGuidedTuner = (settings) =>
  openTool('Tuner', { storedValues: { settings: { tunerMode: 'guided', ...settings } } });

describe('chromatic mode', () => {
  test('says which way to tune a flat note', async () => {
    const services = await openTool('Tuner');

    await playTone(services, 108.5);

    expect(getMeterLabel()).toBe('Tuner: A2, Tune up, 24 cents below A2');
  });

  test('shows "Play a string" 0.6 s after the note ends', async () => {
    const services = await openTool('Tuner');
    await playTone(services, 110);

    await playTone(services, 0, 0.6);

    expect(screen.getByText('Play a string')).toBeOnTheScreen();
  });

  test('measures from the chosen A4', async () => {
    const services = await openTool('Tuner');
    await pressButton('Increase reference A4');
    await pressButton('Increase reference A4');

    await playTone(services, 440);

    expect(getMeterLabel()).toBe('Tuner: A4, Tune up, 8 cents below A4');
  });
});

describe('guided mode', () => {
  test('is remembered after a relaunch', async () => {
    const services = await openTool('Tuner');
    await selectOption('Guided');

    await relaunchApp(services);
    await pressButton('Tuner');

    expect(screen.getByRole('radio', { name: 'Guided' })).toBeChecked();
  });

  test('is in tune only at D on the way down to drop D', async () => {
    const services = await openGuidedTuner();
    await pressButton('Tuning: Standard');
    await selectOption('Drop D');
    const labels = [];

    for (const frequencyHz of [82.41, 77.78, 73.42]) {
      await playTone(services, frequencyHz);
      labels.push(getMeterLabel());
    }

    expect(labels).toEqual([
      'Tuner: E2, Tune down, 2 semitones above D2',
      'Tuner: Eb2, Tune down, 1 semitone above D2',
      'Tuner: D2, In tune, 0 cents from D2',
    ]);
  });

  test('measures from a locked string', async () => {
    const services = await openGuidedTuner();
    await toggleCheckbox('Lock string 4, D3');

    await playTone(services, 110);

    expect(getMeterLabel()).toBe('Tuner: A2, Tune up, 5 semitones below D3');
  });

  test('marks each tuned string', async () => {
    const services = await openGuidedTuner();

    for (const frequencyHz of [82.41, 110, 146.83, 196, 246.94, 329.63])
      await playTone(services, frequencyHz);

    expect(screen.getAllByRole('checkbox', { name: /, tuned$/ })).toHaveLength(6);
  });

  test('clears the marks when A4 changes', async () => {
    const services = await openGuidedTuner();
    await playTone(services, 110);

    await pressButton('Decrease reference A4');

    expect(screen.queryByRole('checkbox', { name: /, tuned$/ })).toBeNull();
  });

  test('pauses the microphone while the reference note plays', async () => {
    const services = await openGuidedTuner();

    await pressButton('Hear E2');
    expect(services.microphone.isCapturing()).toBe(false);
    await advanceAudio(services, 3);

    expect(services.microphone.isCapturing()).toBe(true);
  });

  test('plays the reference note in tune with the chosen A4', async () => {
    const services = await openGuidedTuner({ a4Hz: 432 });
    await toggleCheckbox('Lock string 5, A2');
    await pressButton('Hear A2');
    await advanceAudio(services, 3);

    await act(async () =>
      services.microphone.replayRecording(services.audioOutput.clips[0].samples.subarray(0, 32_000)),
    );

    expect(getMeterLabel()).toMatch(/^Tuner: A2, In tune/);
  });

  test('a reading renders only the meter', async () => {
    const services = await openGuidedTuner();
    await playTone(services, 108);

    const labels = await listRerenderedLabels(() => playTone(services, 108.5));

    expect(labels).toEqual(['Tuner: A2, Tune up, 24 cents below A2']);
  });
});

describe('microphone', () => {
  test('explains before it asks, and listens once allowed', async () => {
    const microphone = createReplayMicrophone({ permission: 'undetermined' });
    await openTool('Tuner', { microphone });
    expect(microphone.permission).toBe('undetermined');

    await pressButton('Continue');

    expect(microphone.isCapturing()).toBe(true);
  });

  test('offers the system settings after a refusal', async () => {
    await openTool('Tuner', {
      microphone: createReplayMicrophone({ permission: 'undetermined', promptAnswer: 'denied' }),
    });

    await pressButton('Continue');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  test('listens on return from granting access in the system settings', async () => {
    const microphone = createReplayMicrophone({ permission: 'denied' });
    await openTool('Tuner', { microphone });
    await changeAppState('background');

    microphone.permission = 'granted';
    await changeAppState('active');

    expect(microphone.isCapturing()).toBe(true);
  });

  test.each([
    ['interruptCapture', 'Listening stopped because the microphone was interrupted.'],
    ['failCapture', "Couldn't use the microphone. Another app may be using it."],
  ])('after %s, shows a toast and restarts on request', async (functionName, expectedToast) => {
    const { microphone } = await openTool('Tuner');

    await act(async () => microphone[functionName]());
    expect(screen.getByRole('alert')).toHaveTextContent(expectedToast);
    await pressButton('Start listening');

    expect(microphone.isCapturing()).toBe(true);
  });

  test('is released in the background and restarts on return', async () => {
    const { microphone } = await openTool('Tuner');

    await changeAppState('background');
    expect(microphone.isCapturing()).toBe(false);
    await changeAppState('active');

    expect(microphone.isCapturing()).toBe(true);
  });

  test('stays off when a reference note ends in the background', async () => {
    const services = await openGuidedTuner();
    await pressButton('Hear E2');
    await changeAppState('background');

    await advanceAudio(services, 3);

    expect(services.microphone.isCapturing()).toBe(false);
  });

  test('is released with the wake lock on leaving the screen', async () => {
    const { microphone, wakeLock } = await openTool('Tuner');
    expect(wakeLock.activeTags.size).toBe(1);

    await goBack();

    expect([microphone.isCapturing(), wakeLock.activeTags.size]).toEqual([false, 0]);
  });

  test('suppresses haptics while it is on', async () => {
    const haptics = { triggerImpact: jest.fn() };
    await openTool('Tuner', { haptics });
    haptics.triggerImpact.mockClear();

    await selectOption('Guided');

    expect(haptics.triggerImpact).not.toHaveBeenCalled();
  });
});
