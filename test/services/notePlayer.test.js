import { readSampleFileFromDisk } from '../fakes/sampleFiles';
import { createTestServices } from '../fakes/testServices';

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listStatuses = (audioOutput) => audioOutput.clips.map(({ status }) => status);

async function playOpenStrings(notePlayer, strings) {
  for (const string of strings) {
    notePlayer.playNote(string, 0, 'steel', 0);
    await flushPromises();
  }
}

test('mixes the calls of one tick into one clip', async () => {
  const { notePlayer, audioOutput } = createTestServices();

  notePlayer.playNote(6, 5, 'steel', 0);
  notePlayer.playNote(5, 0, 'steel', 1);
  await flushPromises();

  expect(audioOutput.clips.map(({ samples }) => samples.length)).toEqual([112_000]);
});

test('cancels a clip that is still loading when a newer one is requested', async () => {
  const readSampleFile = async (timbre, pitch) => {
    if (timbre === 'nylon') await new Promise((resolve) => setTimeout(resolve, 100));
    return readSampleFileFromDisk(timbre, pitch);
  };
  const { notePlayer, audioOutput } = createTestServices({ readSampleFile });
  notePlayer.playNote(6, 0, 'nylon', 0);
  await flushPromises();

  notePlayer.playNote(1, 0, 'steel', 0);
  await jest.advanceTimersByTimeAsync(500);

  expect(audioOutput.clips).toHaveLength(1);
});

test('stops only the earlier clip on the same string', async () => {
  const { notePlayer, audioOutput } = createTestServices();

  await playOpenStrings(notePlayer, [6, 5, 5]);

  expect(listStatuses(audioOutput)).toEqual(['playing', 'ended', 'playing']);
});

test('emits "failed" when a sample cannot be read', async () => {
  const { notePlayer } = createTestServices({
    readSampleFile: () => Promise.reject(new Error('Read failed')),
  });
  const listener = jest.fn();

  notePlayer.playNote(6, 0, 'steel', 0).addListener(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[{ status: 'failed' }]]);
});

test('reads a sample again after a failure', async () => {
  const readSampleFile = jest.fn(readSampleFileFromDisk).mockRejectedValueOnce(new Error('Read failed'));
  const { notePlayer, audioOutput } = createTestServices({ readSampleFile });

  await playOpenStrings(notePlayer, [6, 6]);

  expect(listStatuses(audioOutput)).toEqual(['playing']);
});
