import { createAudioSession } from '../../src/services/audio/audioSession';
import { createDeviceAudioOutput } from '../../src/services/audio/deviceAudioOutput';
import { createDeviceMicrophone } from '../../src/services/audio/deviceMicrophone';
import { listLiveObjects, nativeAudio, resetNativeAudio } from '../fakes/expoAudio';
import { fileSystem, resetFileSystem } from '../fakes/expoFileSystem';
import { createTestServices } from '../fakes/testServices';
import { changeAppState } from '../support/audioDriver';
import { generateSineTone } from '../support/testSignals';

jest.mock('expo-audio', () => require('../fakes/expoAudio'));
jest.mock('expo-file-system', () => require('../fakes/expoFileSystem'));

const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let services;

beforeEach(() => {
  resetNativeAudio();
  resetFileSystem();
  jest.clearAllTimers();
  const audioSession = createAudioSession();
  services = createTestServices({
    audioOutput: createDeviceAudioOutput(audioSession),
    microphone: createDeviceMicrophone(audioSession),
  });
});

async function startListening(elapsedMs = 20) {
  const onReading = jest.fn();
  const onEnd = jest.fn();
  const { stopListening } = services.pitchSource.startListening(onReading, onEnd);
  await advanceTimers(elapsedMs);
  return { onReading, onEnd, stopListening, stream: nativeAudio.objects.at(-1) };
}

async function playClip() {
  services.audioOutput.playClip(new Int16Array(100), jest.fn());
  await advanceTimers(20);
  return nativeAudio.objects.at(-1);
}

test('the permission is undetermined until it is requested', async () => {
  nativeAudio.permission = 'undetermined';
  const { getPermission, requestPermission } = services.microphone;

  expect([await getPermission(), await requestPermission()]).toEqual(['undetermined', 'granted']);
});

test('asks for mono floating-point audio at 48 kHz', async () => {
  const { stream } = await startListening();

  expect(stream.options).toEqual({ sampleRate: 48_000, channels: 1, encoding: 'float32' });
});

test('a 100 ms buffer gives two readings', async () => {
  const { stream, onReading } = await startListening();

  stream.emitBuffer(generateSineTone(440, 0.1, 48_000));

  expect(onReading).toHaveBeenCalledTimes(2);
});

test('counts samples across buffers of uneven length', async () => {
  const { stream, onReading } = await startListening();
  const tone = generateSineTone(440, 1, 48_000);

  for (let offset = 0; offset < tone.length; offset += 4801)
    stream.emitBuffer(tone.subarray(offset, offset + 4801));

  expect(onReading).toHaveBeenNthCalledWith(
    20,
    expect.objectContaining({ frequencyHz: expect.closeTo(440, 1) }),
  );
});

test.each([44_100, 22_050, 16_000, 8000])(
  'uses the sample rate of each buffer: %i Hz',
  async (sampleRate) => {
    const { stream, onReading } = await startListening();
    stream.emitBuffer(generateSineTone(440, 0.1, 48_000));

    stream.emitBuffer(generateSineTone(110, 0.5, sampleRate), { sampleRate });

    expect(onReading.mock.lastCall[0].frequencyHz).toBeCloseTo(110, 1);
  },
);

test('reads the first channel of a stereo hardware buffer', async () => {
  const { stream, onReading } = await startListening();

  stream.emitBuffer([...generateSineTone(110, 0.5, 48_000), ...generateSineTone(300, 0.5, 48_000)], {
    channels: 2,
  });

  expect(onReading.mock.lastCall[0].frequencyHz).toBeCloseTo(110, 1);
});

test('treats 1 s without buffers as an interruption', async () => {
  const { stream, onEnd } = await startListening(900);
  stream.emitBuffer([0]);
  await advanceTimers(999);
  expect(onEnd).not.toHaveBeenCalled();

  await advanceTimers(1);

  expect([onEnd.mock.calls, stream.isStreaming]).toEqual([[['interrupted']], false]);
});

test('releases the stream in the background', async () => {
  const { onEnd } = await startListening();

  await changeAppState('background');

  expect([onEnd.mock.calls, listLiveObjects().length]).toEqual([[['background']], 0]);
});

test('reports a busy microphone as a failure', async () => {
  nativeAudio.isMicrophoneBusy = true;

  const { onEnd } = await startListening();

  expect([onEnd.mock.calls, listLiveObjects().length]).toEqual([[['failed']], 0]);
});

test('restores the playback category after a failed start', async () => {
  nativeAudio.isMicrophoneBusy = true;

  await startListening();

  expect(nativeAudio.category).toBe('playback');
});

test.each([
  ['running', 300],
  ['still starting', 255],
])('playback is audible after stopping a stream that was %s', async (description, elapsedMs) => {
  await playClip();
  (await startListening(elapsedMs)).stopListening();

  const player = await playClip();

  expect(player.isAudible).toBe(true);
});

test('playback ends a running stream', async () => {
  const { stream } = await startListening();

  const player = await playClip();

  expect([stream.isStreaming, player.isAudible]).toEqual([false, true]);
});

test('a stream ends playback and starts 250 ms later', async () => {
  await playClip();

  await startListening(249);
  expect(listLiveObjects()).toHaveLength(0);
  await advanceTimers(21);

  expect(listLiveObjects().map(({ isStreaming }) => isStreaming)).toEqual([true]);
});

test('100 quick starts and stops leave no stream, listener, timer or file', async () => {
  for (let index = 0; index < 100; index++) (await startListening((index % 4) * 15)).stopListening();
  await advanceTimers(20);

  expect([listLiveObjects().length, jest.getTimerCount(), fileSystem.files.size]).toEqual([0, 0, 0]);
});
