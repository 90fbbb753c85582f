import * as fc from 'fast-check';

import { SAMPLE_RATE } from '../../../src/constants/audio';
import { mixSounds } from '../../../src/lib/audio/mixer';
import { createSequenceTimeline } from '../../../src/lib/audio/sequenceTimeline';

const createConstantSound = (durationSec, fields) => ({
  loadSamples: jest.fn(async () => new Int16Array(durationSec * SAMPLE_RATE).fill(1000)),
  ...fields,
});

function createSingleSoundTimeline(sound) {
  return createSequenceTimeline((stepIndex) => ({
    startSec: stepIndex,
    sounds: stepIndex === 0 ? [sound] : [],
  }));
}

test('mixing any range equals the sum of the sounds', () => {
  const soundArbitrary = fc.record({
    startIndex: fc.nat(60),
    samples: fc.int16Array({ min: -999, max: 999, maxLength: 30 }),
  });

  fc.assert(
    fc.property(fc.array(soundArbitrary), fc.nat(40), (sounds, rangeStartIndex) => {
      const expectedSamples = Array.from({ length: 25 }, (_, index) =>
        sounds.reduce(
          (sum, { startIndex, samples }) => sum + (samples[rangeStartIndex + index - startIndex] ?? 0),
          0,
        ),
      );

      expect([...mixSounds(sounds, rangeStartIndex, 25)]).toEqual(expectedSamples);
    }),
  );
});

test('overlapping sounds saturate instead of wrapping', () => {
  const sound = { startIndex: 0, samples: Int16Array.of(30_000, -30_000) };

  expect([...mixSounds([sound, sound], 0, 2)]).toEqual([32_767, -32_767]);
});

test('step 1,000 starts on the sample nearest to its exact time', async () => {
  const sound = createConstantSound(0.01);
  const timeline = createSequenceTimeline((stepIndex) => ({
    startSec: (stepIndex * 60) / 97,
    sounds: [sound],
  }));

  const { samples } = await timeline.renderChunk(19_793_000, 1000);

  expect(samples.indexOf(1000)).toBe(814);
});

test('a sound that crosses a chunk boundary continues, and is loaded once', async () => {
  const sound = createConstantSound(1, { offsetSec: 0.25 });
  const timeline = createSingleSoundTimeline(sound);
  await timeline.renderChunk(0, SAMPLE_RATE);

  const { samples } = await timeline.renderChunk(SAMPLE_RATE, SAMPLE_RATE);

  expect([samples.indexOf(0), sound.loadSamples.mock.calls.length]).toEqual([8000, 1]);
});

test('a sound fades out over the 20 ms before its maximum duration', async () => {
  const timeline = createSingleSoundTimeline(createConstantSound(1, { maxDurationSec: 0.5 }));

  const { samples } = await timeline.renderChunk(0, SAMPLE_RATE);

  expect([15_359, 15_679, 15_999, 16_000].map((index) => samples[index])).toEqual([1000, 500, 0, 0]);
});

test('a sound is discarded once the position has passed its end', async () => {
  const timeline = createSingleSoundTimeline(createConstantSound(0.5));
  await timeline.renderChunk(0, SAMPLE_RATE);

  timeline.advancePosition(0.5);

  expect((await timeline.renderChunk(0, SAMPLE_RATE)).samples.includes(1000)).toBe(false);
});

test('an earlier position does not return to an earlier step', () => {
  const timeline = createSequenceTimeline((stepIndex) => ({ startSec: stepIndex }));
  timeline.advancePosition(2);

  expect(timeline.advancePosition(1.99)).toEqual({ step: { startSec: 2 }, nextStartSec: 3 });
});

test('rejects steps that do not advance', () => {
  const timeline = createSequenceTimeline(() => ({ startSec: 0 }));

  expect(() => timeline.advancePosition(0)).toThrow('startSec must be greater than 0, received 0');
});
