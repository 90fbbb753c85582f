import { createRange } from '../../../src/lib/collections';
import { calculateTapBpm } from '../../../src/lib/metronome/tempo';
import { createTempoRamp } from '../../../src/lib/metronome/tempoRamp';

describe('tap tempo', () => {
  test.each([
    ['has no tempo without a tap', [], null],
    ['has no tempo after one tap', [0], null],
    ['averages the intervals', [0, 450, 1000], 120],
    ['uses only the last four intervals', [0, 1500, 2000, 2500, 3000, 3500], 120],
    ['accepts a gap of exactly 2 s', [0, 2000], 30],
    ['resets after a gap longer than 2 s', [0, 500, 3000, 4000], 60],
    ['has no tempo on the first tap after a reset', [0, 500, 2501], null],
    ['clamps to 300 BPM', [0, 100], 300],
  ])('%s', (description, tapTimesMs, expectedBpm) => {
    expect(calculateTapBpm(tapTimesMs)).toBe(expectedBpm);
  });
});

describe('tempo ramp', () => {
  const listSteps = (setup, stepCount) =>
    createRange(0, stepCount - 1).map(createTempoRamp({ beatsPerMeasure: 1, rampMeasureCount: 1, ...setup }));

  test.each([
    [112, [100, 105, 110, 112, 112]],
    [88, [100, 95, 90, 88, 88]],
    [100, [100, 100, 100, 100, 100]],
  ])('moves from 100 to %i BPM and stays there', (rampTargetBpm, expectedBpms) => {
    expect(listSteps({ bpm: 100, rampTargetBpm, rampStepBpm: 5 }, 5).map(({ bpm }) => bpm)).toEqual(
      expectedBpms,
    );
  });

  test('changes the beat interval only after the given number of measures', () => {
    const steps = listSteps(
      { bpm: 60, rampTargetBpm: 80, rampStepBpm: 20, beatsPerMeasure: 2, rampMeasureCount: 2 },
      7,
    );

    expect(steps.map(({ startSec }) => startSec)).toEqual([0, 1, 2, 3, 4, 4.75, 5.5]);
  });
});
