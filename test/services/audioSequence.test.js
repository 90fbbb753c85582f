import { act, renderHook } from '@testing-library/react-native';

import { ServicesContext } from '../../src/contexts/ServicesContext';
import { ToastProvider, useVisibleToast } from '../../src/contexts/ToastContext';
import { useAudioSequence } from '../../src/hooks/useAudioSequence';
import { createClickSound } from '../../src/lib/audio/clickSounds';
import { createTestServices } from '../fakes/testServices';
import { concatenateChunks, findOnsets } from '../support/audioAnalysis';
import { advanceAudio, changeAppState } from '../support/audioDriver';

const getClickStep = (stepIndex) => ({
  startSec: 2 * stepIndex,
  sounds: [createClickSound('normal')],
  stepIndex,
});

async function runAction(performAction, durationMs = 0) {
  await act(async () => {
    performAction();
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

async function renderPlayingSequence(getStep = getClickStep) {
  const services = createTestServices();
  const onRender = jest.fn();
  const TestProviders = ({ children }) => (
    <ServicesContext value={services}>
      <ToastProvider>{children}</ToastProvider>
    </ServicesContext>
  );
  const { result, unmount } = renderHook(
    () => {
      onRender();
      return { ...useAudioSequence(), toast: useVisibleToast() };
    },
    { wrapper: TestProviders },
  );
  await runAction(() => result.current.startSequence(getStep));
  return { services, queues: services.audioOutput.queues, result, unmount, onRender };
}

test('reports the step at the audio position', async () => {
  const { services, result } = await renderPlayingSequence();

  await advanceAudio(services, 61);

  expect(result.current.step.stepIndex).toBe(30);
});

test('does not render between steps', async () => {
  const { services, onRender } = await renderPlayingSequence();
  onRender.mockClear();

  await advanceAudio(services, 1.5);

  expect(onRender).not.toHaveBeenCalled();
});

test('extrapolates to a step that starts before the next playback event', async () => {
  const { services, result } = await renderPlayingSequence();

  await runAction(() => services.audioOutput.advanceClock(1.94), 61);

  expect(result.current.step.stepIndex).toBe(1);
});

test('stays on the step while the audio stalls', async () => {
  const { services, result } = await renderPlayingSequence();

  await runAction(() => services.audioOutput.advanceClock(1), 5000);

  expect(result.current.step.stepIndex).toBe(0);
});

test('keeps two chunks queued after the current one', async () => {
  const { services, queues } = await renderPlayingSequence();

  await advanceAudio(services, 100);

  expect(queues.map(({ durationSec }) => durationSec)).toEqual([123]);
});

test('resumes the audio at the paused position', async () => {
  const { services, queues, result } = await renderPlayingSequence();
  await advanceAudio(services, 2.5);

  await runAction(result.current.pauseSequence);
  await runAction(result.current.resumeSequence);

  expect(findOnsets(concatenateChunks(queues[1].chunks))[0].startSec).toBeCloseTo(1.5, 3);
});

test('excludes pauses from the elapsed time', async () => {
  const { services, result } = await renderPlayingSequence();
  await advanceAudio(services, 2.5);
  await runAction(result.current.pauseSequence, 60_000);
  await runAction(result.current.resumeSequence);
  await advanceAudio(services, 1);

  await runAction(result.current.stopSequence);

  expect(result.current.getElapsedSec()).toBe(3.5);
});

test('pauses with a toast on an interruption', async () => {
  const { services, result } = await renderPlayingSequence();

  await runAction(services.audioOutput.interruptPlayback);

  expect(result.current).toMatchObject({
    status: 'paused',
    toast: { message: 'Playback stopped because the sound was interrupted.' },
  });
});

test('pauses in the background', async () => {
  const { result, queues } = await renderPlayingSequence();

  await changeAppState('background');

  expect([result.current.status, queues[0].status]).toEqual(['paused', 'ended']);
});

test('continues on the system clock when the output fails', async () => {
  const { services, result } = await renderPlayingSequence();

  await runAction(services.audioOutput.failPlayback, 4000);

  expect(result.current).toMatchObject({
    status: 'playing',
    isSoundUnavailable: true,
    step: { stepIndex: 2 },
  });
});

test('continues when a sound fails to load', async () => {
  const sounds = [{ loadSamples: () => Promise.reject(new Error('Injected load failure')) }];
  const { services, result } = await renderPlayingSequence((stepIndex) => ({
    ...getClickStep(stepIndex),
    sounds,
  }));

  await advanceAudio(services, 4);

  expect(result.current).toMatchObject({
    status: 'playing',
    isSoundUnavailable: true,
    step: { stepIndex: 2 },
  });
});

test('starts a new queue after an underrun', async () => {
  const { services, queues } = await renderPlayingSequence();

  await runAction(() => services.audioOutput.advanceClock(30));

  expect(queues.map(({ status }) => status)).toEqual(['ended', 'playing']);
});

test('stops at an end step', async () => {
  const { services, result } = await renderPlayingSequence((stepIndex) => ({
    startSec: stepIndex,
    isEnd: stepIndex === 2,
  }));

  await advanceAudio(services, 2);

  expect(result.current).toMatchObject({ status: 'stopped', step: null });
});

test('keeps the screen awake only while playing', async () => {
  const { services, result } = await renderPlayingSequence();
  expect(services.wakeLock.activeTags.size).toBe(1);

  await runAction(result.current.pauseSequence);

  expect(services.wakeLock.activeTags.size).toBe(0);
});

test('stops the audio when the component unmounts', async () => {
  const { queues, unmount } = await renderPlayingSequence();

  unmount();

  expect(queues.map(({ status }) => status)).toEqual(['ended']);
});
