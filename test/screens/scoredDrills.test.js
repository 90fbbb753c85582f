import { act, screen } from '@testing-library/react-native';

import { createReplayMicrophone } from '../fakes/replayMicrophone';
import {
  advanceTime,
  pressButton,
  pressFret,
  pressFrets,
  relaunchApp,
  selectOption,
} from '../support/appDriver';
import { changeAppState } from '../support/audioDriver';
import { getPromptText, readStoredSessions, startDrill } from '../support/drillDriver';

/** The only prompt is G on string 6: fret 3 or 15. */
const startNoteDrill = (mode, launchOptions) =>
  startDrill('Note Practice', { mode, notes: [7], endFret: 15 }, launchOptions);

describe('Find it', () => {
  test.each([
    [6, 3, 'Correct'],
    [6, 15, 'Correct'],
    [6, 5, 'Not quite. That was A on string 6.'],
    [1, 3, 'Not quite. That was G on string 1.'],
    [6, 16, 'Stay within frets 0–15.'],
  ])('string %i, fret %i gives "%s"', async (string, fret, expected) => {
    await startNoteDrill('find');

    await pressFret(string, fret);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the next prompt follows a correct answer', async () => {
    await startNoteDrill('find');
    await pressFret(6, 3);

    await advanceTime(1000);

    expect(screen.getByText('Tap the fretboard · 1 of 1 right')).toBeOnTheScreen();
  });

  test('time in the background does not count toward an answer', async () => {
    await startNoteDrill('find');
    await advanceTime(2000);
    await changeAppState('background');
    await advanceTime(60_000);
    await pressButton('Resume');

    await pressFret(6, 3);
    await pressButton('Stop');

    expect(screen.getByLabelText('Average answer: 2.0 s')).toBeOnTheScreen();
  });

  test('two idle minutes pause the drill', async () => {
    await startNoteDrill('find');

    await advanceTime(120_000);

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test.each([
    [[null, null, null, 5, 5, 3], 'Correct'],
    [[null, null, null, 0, 1, 0], "Not quite. It's C E G, low to high."],
  ])('for C major in root position, %j gives "%s"', async (frets, expected) => {
    await startDrill('Triad Practice', { mode: 'find', notes: [0] });

    await pressFrets(frets);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test.each([
  ['G', 'Correct'],
  ['A', 'Not quite. You chose A.'],
])('in Name it, %s gives "%s"', async (noteName, expected) => {
  await startNoteDrill('name');

  await selectOption(`Note ${noteName}`);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('Play it', () => {
  test.each([
    [43, 'Correct'],
    [55, 'Correct'],
    [44, 'Not quite. You played G#/Ab.'],
    [67, 'Not quite. Right note, wrong octave.'],
  ])('a recording of pitch %i gives "%s"', async (pitch, expected) => {
    const { microphone, sampleBank } = await startNoteDrill('play');

    await act(async () => microphone.replayRecording(await sampleBank.loadNote('steel', pitch)));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the app stays silent when it shows an answer', async () => {
    const { audioOutput } = await startNoteDrill('play');

    await pressButton('Show me');

    expect(audioOutput.clips).toEqual([]);
  });

  test('a pause releases the microphone', async () => {
    const { microphone } = await startNoteDrill('play');

    await pressButton('Pause');

    expect(microphone.isCapturing()).toBe(false);
  });

  describe('with a denied microphone', () => {
    const startDeniedDrill = () =>
      startNoteDrill('play', { microphone: createReplayMicrophone({ permission: 'denied' }) });

    test('the drill offers the system settings', async () => {
      await startDeniedDrill();

      expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    });

    test('no session is stored', async () => {
      const services = await startDeniedDrill();

      await pressButton('Stop');

      expect(readStoredSessions(services)).toEqual([]);
    });
  });
});

describe('History, after a miss and a relaunch', () => {
  beforeEach(async () => {
    const services = await startNoteDrill('name');
    await advanceTime(5000);
    await selectOption('Note A');
    await pressButton('Stop');
    await relaunchApp(services);
    await pressButton('Triad Practice');
    await pressButton('History');
  });

  test('lists the session', () => {
    expect(screen.getByText(/1 prompt · 0% right$/)).toBeOnTheScreen();
  });

  test("charts the day's time", () => {
    expect(screen.getByLabelText(/^Minutes a day: .*, 5 s$/)).toBeOnTheScreen();
  });

  test('marks the note as weak', () => {
    expect(screen.getByLabelText('String 6, fret 3, G, Weak')).toBeOnTheScreen();
  });

  test("shows a note's accuracy and time", async () => {
    await pressFret(6, 3);

    expect(screen.getByText('G on string 6: 0% right in 1 answer, 5.0 s each.')).toBeOnTheScreen();
  });

  test('drills the weak spots', async () => {
    await pressButton('Practice my weak spots');

    expect(getPromptText()).toBe('G on string 6');
  });

  test('is cleared after a confirmation', async () => {
    await pressButton('Clear history');
    await pressButton('Clear');

    expect(screen.getByText('No practice yet')).toBeOnTheScreen();
  });
});
