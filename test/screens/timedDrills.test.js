import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  goBack,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  toggleCheckbox,
  typeText,
} from '../support/appDriver';
import { advanceAudio, changeAppState } from '../support/audioDriver';
import { getPromptText, readStoredSessions, startDrill } from '../support/drillDriver';

// At the default 60 BPM.
const COUNT_IN_SEC = 4;

describe('setup', () => {
  test('an empty selection disables Start and says why', async () => {
    await openTool('Note Practice');

    await toggleCheckbox('String 6');

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByRole('alert', { name: 'Pick at least one string.' })).toBeOnTheScreen();
  });

  test('the seconds per prompt follow the tempo and the beats', async () => {
    await openTool('Note Practice', { storedValues: { noteDrillSetup: { bpm: 90 } } });

    await pressButton('Increase beats per prompt');

    expect(screen.getByText('A new prompt every 3.33 s')).toBeOnTheScreen();
  });

  test('the enharmonic format starts from the setting', async () => {
    await openTool('Note Practice', { storedValues: { settings: { enharmonicDefault: 'flat' } } });

    expect(screen.getByRole('radio', { name: 'Flats' })).toBeChecked();
  });

  test('a level sets the selection', async () => {
    await openTool('Triad Practice');

    await pressButton(/^Level:/);
    await selectOption('4. Add minor triads');

    expect(screen.getByRole('checkbox', { name: 'Minor' })).toBeChecked();
  });

  test('a preset restores its setup after a relaunch', async () => {
    const services = await openTool('Note Practice');
    await toggleCheckbox('String 1');
    await pressButton('Save preset');
    await typeText('Name', 'Outer strings');
    await pressButton('Save');
    await toggleCheckbox('String 1');

    await relaunchApp(services);
    await pressButton('Note Practice');
    await pressButton(/^Level:/);
    await pressButton('Open Outer strings');

    expect(screen.getByRole('checkbox', { name: 'String 1' })).toBeChecked();
  });
});

describe('a running drill', () => {
  test.each([
    [4, 1],
    [1, 0.5],
  ])('with %i beats per prompt, reveals the answer after %d s', async (beatsPerPrompt, revealSec) => {
    const services = await startDrill('Note Practice', { notes: [7], beatsPerPrompt });

    await advanceAudio(services, COUNT_IN_SEC + revealSec - 0.125);
    expect(screen.queryByLabelText('Fretboard: string 6 fret 3')).toBeNull();

    await advanceAudio(services, 0.125);
    expect(screen.getByLabelText('Fretboard: string 6 fret 3')).toBeOnTheScreen();
  });

  test('keeps the screen awake', async () => {
    const { wakeLock } = await startDrill('Note Practice');

    expect(wakeLock.activeTags.size).toBe(1);
  });

  test.each([
    ['an interruption', ({ audioOutput }) => act(async () => audioOutput.interruptPlayback())],
    ['a move to the background', () => changeAppState('background')],
  ])('pauses on %s', async (title, disturbDrill) => {
    await disturbDrill(await startDrill('Note Practice'));

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('runs silently when the sound fails, and says so', async () => {
    const { audioOutput } = await startDrill('Note Practice', { notes: [7] });

    await act(async () => audioOutput.failPlayback());
    await advanceTime(5000);

    expect(getPromptText()).toBe('G on string 6');
    expect(screen.getByText('Sound unavailable. The drill runs silently.')).toBeOnTheScreen();
  });
});

describe('the session', () => {
  test('has a summary whose duration excludes pauses', async () => {
    const services = await startDrill('Note Practice');
    await advanceAudio(services, 6);
    await pressButton('Pause');
    await advanceTime(30_000);
    await pressButton('Resume');
    await advanceAudio(services, 7);

    await pressButton('Stop');

    expect(screen.getByLabelText('Prompts shown: 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration: 13 s')).toBeOnTheScreen();
  });

  test.each([
    ['Stop', () => pressButton('Stop')],
    ['the back button', goBack],
    ['a move to the background', () => changeAppState('background')],
  ])('is stored once on %s', async (title, leaveDrill) => {
    const services = await startDrill('Triad Practice');
    await advanceAudio(services, 9);

    await leaveDrill();

    expect(readStoredSessions(services)).toMatchObject([
      { kind: 'triad', presetId: 'triad-level-1', durationSec: 9, promptCount: 2 },
    ]);
  });

  test('is not stored when the user stops during the count-in', async () => {
    const services = await startDrill('Note Practice');

    await pressButton('Stop');

    expect(readStoredSessions(services)).toEqual([]);
  });

  test('is followed by the next level', async () => {
    const services = await startDrill('Note Practice');
    await advanceAudio(services, COUNT_IN_SEC);
    await pressButton('Stop');

    await pressButton('Start next level');
    await advanceAudio(services, COUNT_IN_SEC);

    expect(getPromptText()).toMatch(/on string 5$/);
  });
});
