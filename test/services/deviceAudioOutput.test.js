import { AppState } from 'react-native';

import { SAMPLE_RATE } from '../../src/constants/audio';
import { decodeWav } from '../../src/lib/audio/wav';
import { createAudioSession } from '../../src/services/audio/audioSession';
import { createDeviceAudioOutput } from '../../src/services/audio/deviceAudioOutput';
import { beginPhoneCall, listLiveObjects, nativeAudio, resetNativeAudio } from '../fakes/expoAudio';
import { fileSystem, resetFileSystem } from '../fakes/expoFileSystem';
import { createTestServices } from '../fakes/testServices';

jest.mock('expo-audio', () => require('../fakes/expoAudio'));
jest.mock('expo-file-system', () => require('../fakes/expoFileSystem'));

const PLAY_FUNCTION_NAMES = ['playClip', 'playLoop', 'playQueue'];

const createSilence = (durationSec) => new Int16Array(durationSec * SAMPLE_RATE);
const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

let audioOutput;

beforeEach(() => {
  resetNativeAudio();
  resetFileSystem();
  jest.clearAllTimers();
  AppState.currentState = 'active';
  audioOutput = createDeviceAudioOutput(createAudioSession());
});

async function startPlayback(functionName, samples = createSilence(3)) {
  const events = [];
  const playback = audioOutput[functionName](samples, (event) => events.push(event), 'Metronome');
  await advanceTimers();
  return { ...playback, events, player: nativeAudio.objects.at(-1), getStatus: () => events.at(-1)?.status };
}

describe.each(PLAY_FUNCTION_NAMES)('%s', (functionName) => {
  async function startAudiblePlayback() {
    const playback = await startPlayback(functionName);
    playback.player.emitStatus({ currentTime: 0.1 });
    return playback;
  }

  test('sets the complete audio mode before playing', async () => {
    await startPlayback(functionName);

    expect(nativeAudio.mode).toEqual({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      shouldPlayInBackground: true,
      allowsRecording: false,
    });
  });

  test('reports the position from status events', async () => {
    const { events } = await startAudiblePlayback();

    expect(events).toEqual([{ status: 'playing', positionSec: 0.1 }]);
  });

  test('treats an unrequested pause of 300 ms as an interruption', async () => {
    const { getStatus } = await startAudiblePlayback();

    beginPhoneCall();
    await advanceTimers(300);

    expect(getStatus()).toBe('interrupted');
  });

  test('does not resume by itself after a call', async () => {
    const { player } = await startAudiblePlayback();
    const endPhoneCall = beginPhoneCall();
    await advanceTimers(300);

    endPhoneCall();

    expect(player.isAudible).toBe(false);
  });

  test('reports an interruption without a timer in the background', async () => {
    const { getStatus } = await startAudiblePlayback();
    AppState.currentState = 'background';

    beginPhoneCall();

    expect(getStatus()).toBe('interrupted');
  });

  test('ignores a pause shorter than 300 ms', async () => {
    const { player, getStatus } = await startAudiblePlayback();

    player.emitStatus({ playing: false });
    await advanceTimers(299);
    player.emitStatus({ playing: true, currentTime: 0.2 });
    await advanceTimers(5000);

    expect(getStatus()).toBe('playing');
  });

  test('ignores a pause for buffering', async () => {
    const { player, getStatus } = await startAudiblePlayback();

    player.emitStatus({ playing: false, isBuffering: true });
    await advanceTimers(1000);

    expect(getStatus()).toBe('playing');
  });

  test('treats no progress 2 s after play() as a denied session', async () => {
    const { getStatus } = await startPlayback(functionName);

    await advanceTimers(2000);

    expect(getStatus()).toBe('interrupted');
  });

  test('fails on a native error', async () => {
    const { player, getStatus } = await startAudiblePlayback();

    player.emitStatus({ error: 'Cannot decode' });

    expect(getStatus()).toBe('failed');
  });

  test('fails when the file cannot be written', async () => {
    fileSystem.isFull = true;

    const { events } = await startPlayback(functionName);

    expect(events).toEqual([{ status: 'failed' }]);
  });

  test('releases the player when play() throws', async () => {
    (await startPlayback(functionName)).stopPlayback();
    nativeAudio.isSessionDenied = true;

    const { getStatus } = await startPlayback(functionName);

    expect([getStatus(), listLiveObjects().length]).toEqual(['failed', 0]);
  });

  test('sets the audio mode again after a failure', async () => {
    nativeAudio.isSessionDenied = true;
    await startPlayback(functionName);
    nativeAudio.isSessionDenied = false;

    const { player } = await startPlayback(functionName);

    expect(player.isAudible).toBe(true);
  });

  test('keeps the session active after it stops', async () => {
    (await startPlayback(functionName)).stopPlayback();

    await advanceTimers(1000);

    expect(nativeAudio.isSessionActive).toBe(true);
  });
});

test.each([
  ['playClip', 1],
  ['playLoop', 0],
  ['playQueue', 0],
])(
  '100 quick starts and stops of %s leave no player, listener or timer, and %i cached files',
  async (functionName, expectedFileCount) => {
    const samples = createSilence(1);

    for (let index = 0; index < 100; index++) {
      const { stopPlayback } = audioOutput[functionName](samples, jest.fn());
      if (index % 2 === 0) await advanceTimers();
      stopPlayback();
    }
    await advanceTimers();

    expect([listLiveObjects().length, jest.getTimerCount(), fileSystem.files.size]).toEqual([
      0,
      0,
      expectedFileCount,
    ]);
  },
);

test('six ringing strings and the metronome use four players', async () => {
  const { notePlayer, metronome } = createTestServices({ audioOutput });

  metronome.startMetronome({ bpm: 100, beatsPerMeasure: 4 }, jest.fn());
  for (const string of [1, 2, 3, 4, 5, 6]) {
    notePlayer.playNote(string, 0, 'steel');
    await advanceTimers();
  }

  expect(listLiveObjects().map(({ loop }) => loop)).toEqual([true, false, false, false]);
});

describe('clips', () => {
  test('a finished clip ends and releases its player', async () => {
    const { player, events } = await startPlayback('playClip');

    player.emitStatus({ playing: false, didJustFinish: true });

    expect([events, listLiveObjects().length]).toEqual([[{ status: 'ended' }], 0]);
  });

  test('a short clip is written as a WAV file of 1 s', async () => {
    const { player } = await startPlayback('playClip', createSilence(0.1));

    expect(decodeWav(fileSystem.files.get(player.uri), 32_000)).toHaveLength(32_000);
  });

  test('a prepared clip is not written again', async () => {
    const samples = createSilence(1);
    audioOutput.prepareClip(samples);

    await startPlayback('playClip', samples);

    expect(fileSystem.files.size).toBe(1);
  });

  test('the cache keeps eight idle files and the playing one', async () => {
    const { player } = await startPlayback('playClip');

    for (let index = 0; index < 20; index++) audioOutput.prepareClip(createSilence(1));

    expect([fileSystem.files.size, fileSystem.files.has(player.uri)]).toEqual([9, true]);
  });

  test('a clip is written again after the system clears the cache', async () => {
    const samples = createSilence(1);
    audioOutput.prepareClip(samples);
    resetFileSystem();

    const { player } = await startPlayback('playClip', samples);

    expect(fileSystem.files.has(player.uri)).toBe(true);
  });

  test('files from an earlier launch are deleted', () => {
    for (let index = 0; index < 3; index++) audioOutput.prepareClip(createSilence(1));

    createDeviceAudioOutput(createAudioSession()).prepareClip(createSilence(1));

    expect(fileSystem.files.size).toBe(1);
  });
});

describe('loops', () => {
  test('a loop is a looping player with lock screen controls', async () => {
    const { player } = await startPlayback('playLoop');

    expect([player.loop, player.lockScreenMetadata]).toEqual([true, { title: 'Metronome' }]);
  });

  test('the position keeps growing across repetitions', async () => {
    const { player, events } = await startPlayback('playLoop');

    [2.75, 0.25].forEach((currentTime) => player.emitStatus({ currentTime }));

    expect(events.map(({ positionSec }) => positionSec)).toEqual([2.75, 3.25]);
  });
});

describe('queues', () => {
  async function playToEndOfFirstChunk() {
    const queue = await startPlayback('playQueue');
    queue.appendChunk(createSilence(10));
    [1, 2, 2.75].forEach((currentTime) => queue.player.emitStatus({ currentTime }));
    return queue;
  }

  test('chunks appended before and after the start play in order', async () => {
    const { appendChunk } = audioOutput.playQueue(createSilence(1), jest.fn());

    appendChunk(createSilence(2));
    await advanceTimers();
    appendChunk(createSilence(3));

    const getSampleCount = (uri) => decodeWav(fileSystem.files.get(uri), SAMPLE_RATE).length;
    expect(nativeAudio.objects[0].uris.map(getSampleCount)).toEqual([32_000, 64_000, 96_000]);
  });

  test('the position includes the chunks already played', async () => {
    const { player, events } = await playToEndOfFirstChunk();

    player.emitStatus({ currentIndex: 1, currentTime: 0.25 });

    expect(events.at(-1).positionSec).toBe(3.25);
  });

  test.each([
    ['NaN', NaN],
    ['the time of the previous chunk', 2.9],
  ])('a status with %s as its time is ignored', async (description, currentTime) => {
    const { player, events } = await playToEndOfFirstChunk();

    player.emitStatus({ currentIndex: 1, currentTime });

    expect(events.at(-1).positionSec).toBe(2.75);
  });

  test('a track change deletes only the played file', async () => {
    const { player } = await playToEndOfFirstChunk();

    player.advanceToTrack(1);

    expect([...fileSystem.files.keys()]).toEqual([player.uris[1]]);
  });

  test('a sequence keeps at most three files over an hour', async () => {
    const sequencePlayer = createTestServices({ audioOutput }).createSequencePlayer(jest.fn());
    sequencePlayer.startSequence((stepIndex) => ({ startSec: stepIndex }));
    await advanceTimers();
    const [playlist] = nativeAudio.objects;
    const fileCounts = [];

    for (let currentIndex = 1; currentIndex <= 361; currentIndex++) {
      playlist.advanceToTrack(currentIndex);
      playlist.emitStatus({ currentIndex, currentTime: 0.5 });
      await advanceTimers();
      fileCounts.push(fileSystem.files.size);
    }

    expect([sequencePlayer.getElapsedSec(), Math.max(...fileCounts)]).toEqual([3603.5, 3]);
  });
});
