import { SAMPLE_RATE } from '../../../src/constants/audio';
import { STANDARD_TUNING_PITCHES } from '../../../src/constants/tunings';
import { createSequenceTimeline } from '../../../src/lib/audio/sequenceTimeline';
import { createRange } from '../../../src/lib/collections';
import { MUTED_FRETS } from '../../../src/lib/guitar/strings';
import { createLoopSteps, createStrumLoader } from '../../../src/lib/progressions/loopSteps';
import { findOnsets } from '../../support/audioAnalysis';

const INSTRUMENT = { timbre: 'steel', tuningPitches: STANDARD_TUNING_PITCHES };

const createChord = (fret, beatCount) => ({ frets: [fret, null, null, null, null, null], beatCount });

/** Every note is a constant signal, so its first sample is its onset. */
function createPulseBank(durationSec) {
  return { loadNote: jest.fn(async () => new Int16Array(durationSec * SAMPLE_RATE).fill(1000)) };
}

function createSteps(plan, sampleBank = createPulseBank(0.1)) {
  return createLoopSteps({ instrument: INSTRUMENT, isLooping: true, ...plan }, createStrumLoader(sampleBank));
}

/** Renders `beatCount` beats, and returns the time of each onset in beats. */
async function renderOnsetBeats(plan, beatCount) {
  const sampleCount = Math.floor(((beatCount * 60) / plan.bpm) * SAMPLE_RATE);
  const { samples } = await createSequenceTimeline(createSteps(plan)).renderChunk(0, sampleCount);
  return findOnsets(samples).map(({ startSec }) => (startSec * plan.bpm) / 60);
}

test.each([
  [40, [0, 1, 2, 3, 4, 5, 6, 7, 8]],
  [97, [0, 1, 3, 4, 6, 7]],
  [240, [0, 1, 3, 4, 6, 7]],
])('starts each strum within 1 ms of its beat at %i BPM', async (bpm, expectedBeats) => {
  const onsetBeats = await renderOnsetBeats({ chords: [createChord(0, 1), createChord(5, 2)], bpm }, 9);

  const errorsMs = expectedBeats.map((beat, index) => (Math.abs(onsetBeats[index] - beat) * 60_000) / bpm);
  expect(Math.max(...errorsMs)).toBeLessThan(1);
});

test('does not drift over an hour', () => {
  const steps = createRange(0, 5820).map(createSteps({ chords: [createChord(0, 1)], bpm: 97 }));

  expect(steps.at(-1).startSec).toBe(3600);
});

test.each([
  ['counts in once', { hasCountIn: true }, 4, [0, 1, 2, 3, 4, 8]],
  ['counts in three beats for a waltz', { hasCountIn: true }, 3, [0, 1, 2, 3, 6, 9]],
  ['clicks on every beat on request', { hasClick: true }, 4, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]],
  ['strums a long chord again', {}, 8, [0, 4, 8]],
  ['plays once without isLooping', { isLooping: false }, 4, [0]],
])('%s', async (_, options, beatCount, expectedBeats) => {
  const onsetBeats = await renderOnsetBeats(
    { chords: [createChord(0, beatCount)], bpm: 120, ...options },
    10,
  );

  expect(onsetBeats.map(Math.round)).toEqual(expectedBeats);
});

test('rests during a chord without a shape', async () => {
  const chords = [createChord(0, 2), { frets: MUTED_FRETS, beatCount: 2 }];

  expect(await renderOnsetBeats({ chords, bpm: 120 }, 8)).toEqual([0, 4]);
});

describe('32 distinct chords of 8 beats at 40 BPM', () => {
  const plan = { chords: createRange(0, 31).map((fret) => createChord(fret, 8)), bpm: 40 };

  function loadThreeLoops(sampleBank) {
    const sounds = createRange(0, 95)
      .map(createSteps(plan, sampleBank))
      .flatMap((step) => step.sounds);
    return Promise.all(sounds.map(({ loadSamples }) => loadSamples()));
  }

  test('mixes each chord once', async () => {
    const sampleBank = createPulseBank(2.5);

    await loadThreeLoops(sampleBank);

    expect(sampleBank.loadNote).toHaveBeenCalledTimes(32);
  });

  test('needs about 5 MB of strums for 19 minutes of audio', async () => {
    const buffers = new Set(await loadThreeLoops(createPulseBank(2.5)));

    expect([...buffers].reduce((byteCount, samples) => byteCount + samples.byteLength, 0)).toBe(5_120_000);
  });
});
