import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  goBack,
  openTool,
  pressButton,
  relaunchApp,
  selectOption,
  toggleSwitch,
} from '../support/appDriver';
import { concatenateChunks, findOnsets, listOnsetTimesMs } from '../support/audioAnalysis';
import { advanceAudio, changeAppState } from '../support/audioDriver';
import { listRerenderedLabels } from '../support/renderTracking';

const RAMP_SETUP = { isRampEnabled: true, rampTargetBpm: 100, rampStepBpm: 20, rampMeasureCount: 1 };

const getDial = () => screen.getByLabelText(/^Tempo dial/);
const getSoundingBeat = () => screen.getByRole('button', { name: /^Beat/, selected: true });
const listStatuses = (playbacks) => playbacks.map(({ status }) => status);

async function startMetronome(metronomeSetup = {}) {
  const services = await openTool('Metronome', {
    storedValues: { settings: { lastBpm: 60 }, metronomeSetup },
  });
  await pressButton('Start');
  return services;
}

describe('steady tempo', () => {
  test('the dots follow the audio position, not the timers', async () => {
    const services = await startMetronome();

    await advanceAudio(services, 6.5);
    await advanceTime(1000);

    expect(getSoundingBeat()).toHaveAccessibleName('Beat 3, normal');
  });

  test('a beat renders only the dots', async () => {
    const services = await startMetronome();

    const labels = await listRerenderedLabels(() => advanceAudio(services, 1.5));

    expect(labels).toEqual(['Beat 1, accented', 'Beat 2, normal', 'Beat 3, normal', 'Beat 4, normal']);
  });

  test('quick tempo changes replace the loop once', async () => {
    const { audioOutput } = await startMetronome();

    for (let pressIndex = 0; pressIndex < 3; pressIndex++) await pressButton('Increase tempo');
    await advanceTime(200);

    expect(audioOutput.loops.map(({ title, status }) => [title, status])).toEqual([
      ['Metronome, 60 BPM', 'ended'],
      ['Metronome, 63 BPM', 'playing'],
    ]);
  });

  test('a tempo change continues from the current beat phase', async () => {
    const services = await startMetronome();
    await advanceAudio(services, 2.34);

    await pressButton('Increase tempo');
    await advanceTime(200);

    // 2.5 beats have passed, so beat 1 is 1.5 beats away at 61 BPM.
    const nextAccent = findOnsets(services.audioOutput.loops[1].samples).find(({ peak }) => peak > 20_000);
    expect(nextAccent.startSec).toBeCloseTo(1.475, 2);
  });

  test('stopping cancels a pending change', async () => {
    const { audioOutput } = await startMetronome();
    await pressButton('Increase tempo');

    await pressButton('Stop');
    await advanceTime(200);

    expect(listStatuses(audioOutput.loops)).toEqual(['ended']);
  });

  test('two taps on a dot silence its beat', async () => {
    const { audioOutput } = await startMetronome();

    await pressButton('Beat 2, normal');
    await pressButton('Beat 2, accented');
    await advanceTime(200);

    expect(listOnsetTimesMs(audioOutput.loops[1].samples, 3)).toEqual([40, 2040, 3040]);
  });

  test('keeps playing in the background', async () => {
    const { audioOutput } = await startMetronome();

    await changeAppState('background');

    expect(listStatuses(audioOutput.loops)).toEqual(['playing']);
  });
});

describe('setup', () => {
  test('is remembered after a relaunch', async () => {
    const services = await openTool('Metronome');
    for (const name of ['Decrease tempo', 'Increase beats per measure', 'Beat 5, normal'])
      await pressButton(name);
    for (const name of ['Triplets', 'Cowbell']) await selectOption(name);

    await relaunchApp(services);
    await pressButton('Metronome');

    expect(getDial()).toHaveAccessibleName('Tempo dial, 99 BPM');
    expect(screen.getByRole('button', { name: 'Beat 5, accented' })).toBeOnTheScreen();
    for (const name of ['Triplets', 'Cowbell']) expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  test.each([
    [20, 'Decrease tempo'],
    [300, 'Increase tempo'],
  ])('at %i BPM, "%s" is disabled', async (lastBpm, name) => {
    await openTool('Metronome', { storedValues: { settings: { lastBpm } } });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('tap tempo measures from when the finger lands', async () => {
    await openTool('Metronome');

    for (const holdMs of [50, 300]) {
      fireEvent(screen.getByRole('button', { name: 'Tap tempo' }), 'pressIn');
      await advanceTime(holdMs);
      await pressButton('Tap tempo');
      await advanceTime(750 - holdMs);
    }

    expect(getDial()).toHaveAccessibleName('Tempo dial, 80 BPM');
  });

  test('tap tempo gives a haptic', async () => {
    const haptics = { triggerImpact: jest.fn() };
    await openTool('Metronome', { haptics });
    haptics.triggerImpact.mockClear();

    await pressButton('Tap tempo');

    expect(haptics.triggerImpact).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['a steady tempo', {}],
  ['a tempo ramp', RAMP_SETUP],
])('%s', (description, metronomeSetup) => {
  const listPlaybackStatuses = ({ loops, queues }) => listStatuses([...loops, ...queues]);

  test('keeps playing on another screen while a chord plays', async () => {
    const { audioOutput } = await startMetronome(metronomeSetup);

    await goBack();
    await pressButton('Chord Master');
    await pressButton('Strum');

    expect(listPlaybackStatuses(audioOutput)).toEqual(['playing']);
  });

  test('keeps the screen awake until its control on another screen stops it', async () => {
    const { audioOutput, wakeLock } = await startMetronome(metronomeSetup);
    await goBack();
    expect(wakeLock.activeTags.size).toBe(1);

    await pressButton('Stop metronome');

    expect([listPlaybackStatuses(audioOutput), wakeLock.activeTags.size]).toEqual([['ended'], 0]);
  });

  test('its control opens the metronome, and is hidden there', async () => {
    await startMetronome(metronomeSetup);
    await goBack();

    await pressButton('Open metronome, playing at 60 BPM');

    expect(getDial()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Stop metronome' })).toBeNull();
  });

  test('is stopped by the tuner', async () => {
    const { audioOutput } = await startMetronome(metronomeSetup);

    await goBack();
    await pressButton('Tuner');

    expect(listPlaybackStatuses(audioOutput)).toEqual(['ended']);
  });

  test('is stopped by a sequence', async () => {
    const { createSequencePlayer } = await startMetronome(metronomeSetup);

    await act(async () =>
      createSequencePlayer(jest.fn()).startSequence((stepIndex) => ({ startSec: stepIndex })),
    );

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test.each([
    ['interruptPlayback', 'Playback stopped because the sound was interrupted.'],
    ['failPlayback', 'Sound unavailable. Start the metronome again to retry.'],
  ])('stops with a toast after %s', async (functionName, expectedToast) => {
    const { audioOutput } = await startMetronome(metronomeSetup);

    await act(async () => audioOutput[functionName]());

    expect(screen.getByRole('alert')).toHaveTextContent(expectedToast);
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('speed trainer', () => {
  test('plays the ramp that its sheet describes', async () => {
    const { audioOutput } = await openTool('Metronome', {
      storedValues: { settings: { lastBpm: 70, lastBeatsPerMeasure: 1 } },
    });
    await pressButton('Speed trainer: Off');
    await toggleSwitch('Tempo ramp');

    for (const name of [
      'Decrease start tempo by 10',
      'Decrease tempo step',
      'Decrease measures per step',
      'Close Speed trainer',
      'Start',
    ])
      await pressButton(name);

    expect(listOnsetTimesMs(concatenateChunks(audioOutput.queues[0].chunks), 6)).toEqual([
      0, 1000, 2000, 3000, 3938, 4875,
    ]);
  });

  test('the dial shows the tempo that the ramp has reached', async () => {
    const services = await startMetronome(RAMP_SETUP);

    await advanceAudio(services, 4);

    expect(getDial()).toHaveAccessibleName('Tempo dial, 80 BPM');
  });

  test('stopping returns to the start tempo', async () => {
    const services = await startMetronome(RAMP_SETUP);
    await advanceAudio(services, 4);

    await pressButton('Stop');

    expect(getDial()).toHaveAccessibleName('Tempo dial, 60 BPM');
  });

  test('pauses in the background, and resumes at the tempo it had reached', async () => {
    const services = await startMetronome(RAMP_SETUP);
    await advanceAudio(services, 5);

    await changeAppState('background');
    await changeAppState('active');
    await pressButton('Resume');

    expect(listOnsetTimesMs(services.audioOutput.queues[1].chunks[0], 2)).toEqual([0, 750]);
  });
});
