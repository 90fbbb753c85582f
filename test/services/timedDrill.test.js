import { SAMPLE_RATE } from '../../src/constants/audio';
import { STANDARD_TUNING_PITCHES } from '../../src/constants/tunings';
import { listPrompts } from '../../src/lib/practice/prompts';
import { createTimedSteps } from '../../src/lib/practice/timedSteps';
import { createTestServices } from '../fakes/testServices';

// 180/97 s is not a whole number of samples, so an accumulated rounding error would show.
const SETUP = { strings: [6], notes: [0, 7], bpm: 97, beatsPerPrompt: 3 };
// Four count-in beats and 999 prompts: 3001 * 60 / 97.
const PROMPT_1000_START_SEC = 1856.28866;
// Louder than any click, so that it identifies the first sample of a prompt.
const IMPULSE_SAMPLE = 32_000;

/** Plays a drill on the manual clock. `onChunk(samples, startSec, queuedSec)` sees each chunk, which is then freed. */
async function playDrill(durationSec, onChunk = () => {}) {
  const { audioOutput, createSequencePlayer } = createTestServices();
  const instrument = { timbre: 'steel', tuningPitches: STANDARD_TUNING_PITCHES, fretCount: 22 };
  const player = createSequencePlayer(jest.fn());
  player.startSequence(
    createTimedSteps(SETUP, {
      prompts: listPrompts(SETUP, instrument),
      instrument,
      renderSound: async () => Int16Array.of(IMPULSE_SAMPLE),
      getRandomNumber: () => 0,
    }),
  );
  await jest.advanceTimersByTimeAsync(0);
  const [queue] = audioOutput.queues;
  let chunkStartSec = 0;
  for (let remainingSec = durationSec; remainingSec > 0; remainingSec -= 5) {
    audioOutput.advanceClock(Math.min(5, remainingSec));
    await jest.advanceTimersByTimeAsync(0);
    for (const samples of queue.chunks.splice(0)) {
      onChunk(samples, chunkStartSec, queue.durationSec - queue.positionSec);
      chunkStartSec += samples.length / SAMPLE_RATE;
    }
  }
  return { audioOutput, getPromptCount: () => player.getSnapshot().step.promptCount };
}

test('prompt 1,000 appears within 1 ms of its exact time', async () => {
  const { audioOutput, getPromptCount } = await playDrill(PROMPT_1000_START_SEC - 0.0005);
  expect(getPromptCount()).toBe(999);

  audioOutput.advanceClock(0.001);

  expect(getPromptCount()).toBe(1000);
});

test('prompt 1,000 sounds within 0.05 ms of its exact time', async () => {
  const onsetTimesSec = [];

  await playDrill(PROMPT_1000_START_SEC, (samples, startSec) => {
    for (
      let index = samples.indexOf(IMPULSE_SAMPLE);
      index !== -1;
      index = samples.indexOf(IMPULSE_SAMPLE, index + 1)
    ) {
      onsetTimesSec.push(startSec + index / SAMPLE_RATE);
    }
  });

  expect(onsetTimesSec[999]).toBeCloseTo(PROMPT_1000_START_SEC, 4);
});

test('at most 30 s of audio is queued at any time in an hour', async () => {
  const queuedDurationsSec = [];

  const { getPromptCount } = await playDrill(3600, (samples, startSec, queuedSec) =>
    queuedDurationsSec.push(queuedSec),
  );

  expect(getPromptCount()).toBe(1939);
  expect(Math.max(...queuedDurationsSec)).toBeLessThanOrEqual(30);
});
