import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  goBack,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  selectTab,
  toggleCheckbox,
  typeText,
} from '../support/appDriver';
import { advanceAudio, changeAppState } from '../support/audioDriver';
import { submitName } from '../support/scalesDriver';

async function addChords(text) {
  await typeText('Chords to add', text);
  await pressButton('Add typed chords');
}

async function openBuilder(text) {
  const services = await openTool('Chord Master', { tabName: 'Progressions' });
  await pressButton('Build a progression');
  if (text) await addChords(text);
  return services;
}

const listChordLabels = () =>
  screen.queryAllByLabelText(/^Chord \d+: /).map(({ props }) => props.accessibilityLabel.split(': ')[1]);
const listSymbols = () => listChordLabels().map((label) => label.split(',')[0]);

describe('editing', () => {
  test("adds the key's triads and sevenths", async () => {
    await openBuilder();

    await pressButton('Add Dm, ii');
    await toggleCheckbox('Seventh chords');
    await pressButton('Add G7, V7');

    expect(listSymbols()).toEqual(['Dm', 'G7']);
  });

  test('marks and allows a chord outside the key', async () => {
    await openBuilder('b♭');

    expect(listChordLabels()).toEqual(['Bb, bVII, 4 beats, outside the key']);
  });

  test.each([
    ['Move F earlier', ['F', 'C', 'G']],
    ['Move F later', ['C', 'G', 'F']],
    ['Duplicate F', ['C', 'F', 'F', 'G']],
    ['Remove F', ['C', 'G']],
  ])('%s gives %j', async (buttonName, symbols) => {
    await openBuilder('C F G');
    await pressButton(/^Chord 2: /);

    await pressButton(buttonName);

    expect(listSymbols()).toEqual(symbols);
  });

  test('transposes every chord with the key', async () => {
    await openBuilder('C G/B Am7');

    await pressButton('Key: C');
    await selectOption('Key Eb');

    expect(listSymbols()).toEqual(['Eb', 'Bb/D', 'Cm7']);
  });

  test('rejects text with an unrecognized chord, and changes nothing', async () => {
    await openBuilder('C');

    await addChords('F Xzz');

    expect(screen.getByRole('alert')).toHaveTextContent(/“Xzz” isn't a chord name/);
    expect(listSymbols()).toEqual(['C']);
  });

  test.each(['Add F, IV', 'Duplicate C'])('rejects a 33rd chord from "%s"', async (buttonName) => {
    await openBuilder('C '.repeat(32));

    await pressButton(buttonName);

    expect(screen.getByRole('alert')).toHaveTextContent('A progression can have up to 32 chords.');
    expect(listSymbols()).toHaveLength(32);
  });

  test.each(['Loop', 'Save progression'])('disables %s without chords', async (name) => {
    await openBuilder();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('saving', () => {
  async function saveProgression(name) {
    await pressButton('Save progression');
    await submitName(name);
  }

  test('keeps chords, beats and tempo after a relaunch', async () => {
    const services = await openBuilder('Am F');
    await pressButton('Decrease beats');
    await pressButton('Increase tempo by 10');
    await saveProgression('Bridge');

    await relaunchApp(services);
    await pressButton('Chord Master');
    await selectTab('Progressions');
    await selectOption('Saved');
    await pressButton('Edit');

    expect(listChordLabels()).toEqual(['Am, vi, 4 beats', 'F, IV, 3 beats']);
    expect(screen.getByText('110')).toBeOnTheScreen();
  });

  test('updates the same record on a second save', async () => {
    await openBuilder('Am');
    await saveProgression('Bridge');

    await addChords('F');
    await saveProgression('Bridge');
    await goBack();

    expect(screen.getByLabelText('Play Bridge')).toHaveProp('accessibilityHint', 'Am, F');
  });

  test('keeps unsaved edits when going back is cancelled', async () => {
    await openBuilder('Am F');

    await goBack();
    await pressButton('Cancel');

    expect(listSymbols()).toEqual(['Am', 'F']);
  });

  test('goes back after the user discards the edits', async () => {
    await openBuilder('Am F');

    await goBack();
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Build a progression' })).toBeOnTheScreen();
  });
});

describe('loop', () => {
  /** At 100 BPM, the count-in and each of the two chords last 2.4 s. */
  async function loopTwoChords(durationSec) {
    const services = await openBuilder('Am F');
    await pressButton('Loop');
    await advanceAudio(services, durationSec);
    return services;
  }

  const getSoundingChord = () => screen.getByLabelText(/, playing$/);

  test('shows the count-in', async () => {
    await loopTwoChords(1.3);

    expect(screen.getByText('Count-in 3')).toBeOnTheScreen();
  });

  test('returns to the first chord after the last', async () => {
    await loopTwoChords(7.3);

    expect(getSoundingChord()).toHaveAccessibleName(/^Chord 1: Am/);
  });

  test('continues from the sounding chord at a new tempo', async () => {
    const { audioOutput } = await loopTwoChords(4.9);

    await pressButton('Increase tempo');
    await advanceTime(300);

    expect(audioOutput.queues.map(({ status }) => status)).toEqual(['ended', 'playing']);
    expect(getSoundingChord()).toHaveAccessibleName(/^Chord 2: F/);
  });

  test('stops when the last chord is removed', async () => {
    const { audioOutput } = await loopTwoChords(4.9);

    await pressButton('Remove F');
    await pressButton('Remove Am');
    await advanceTime(300);

    expect(audioOutput.queues.map(({ status }) => status)).toEqual(['ended']);
  });

  test('keeps the screen awake', async () => {
    const { wakeLock } = await loopTwoChords(1);

    expect(wakeLock.activeTags.size).toBe(1);
  });

  test('pauses in the background', async () => {
    await loopTwoChords(3);

    await changeAppState('background');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});
