import { SAMPLE_RATE } from '../../../src/constants/audio';
import { getClickSamples } from '../../../src/lib/audio/clickSounds';
import { renderClickLoop, renderClickTrack } from '../../../src/lib/audio/clickTrack';
import { createRange } from '../../../src/lib/collections';
import { findOnsets, listOnsetTimesMs } from '../../support/audioAnalysis';

const ALL_PATTERNS = createRange(20, 300).map((bpm) => ({ bpm, beatsPerMeasure: 1 + (bpm % 12) }));

test('at every tempo, each click is within 0.25 ms of its exact time', () => {
  const errorsMs = ALL_PATTERNS.map((pattern) =>
    Math.max(
      ...findOnsets(renderClickTrack(pattern)).map(
        ({ startSec }, beat) => 1000 * Math.abs(startSec - (beat * 60) / pattern.bpm),
      ),
    ),
  );

  expect(errorsMs.filter((errorMs) => !(errorMs >= 0 && errorMs <= 0.25))).toEqual([]);
});

test('at every tempo, the loop is whole measures and drifts at most 2 ms an hour', () => {
  const driftsMs = ALL_PATTERNS.map((pattern) => {
    const durationSec = renderClickTrack(pattern).length / SAMPLE_RATE;
    const measureSec = (pattern.beatsPerMeasure * 60) / pattern.bpm;
    const errorSec = Math.abs(durationSec - Math.round(durationSec / measureSec) * measureSec);
    return (1000 * errorSec * 3600) / durationSec;
  });

  expect(Math.max(...driftsMs)).toBeLessThanOrEqual(2);
});

test('renders at the given sample rate', () => {
  expect(renderClickTrack({ bpm: 120, beatsPerMeasure: 4, sampleRate: 44_100 }).length).toBe(2_646_000);
});

test.each([
  [2, [0, 500, 1000, 1500]],
  [3, [0, 333, 667, 1000]],
  [4, [0, 250, 500, 750]],
])('divides a beat into %i clicks', (clicksPerBeat, expectedTimesMs) => {
  expect(listOnsetTimesMs(renderClickTrack({ bpm: 60, beatsPerMeasure: 4, clicksPerBeat }), 4)).toEqual(
    expectedTimesMs,
  );
});

test('a silent beat has no click and no subdivisions', () => {
  const track = renderClickTrack({
    bpm: 60,
    beatsPerMeasure: 2,
    beatAccents: ['accent', 'silent'],
    clicksPerBeat: 2,
  });

  expect(listOnsetTimesMs(track, 4)).toEqual([0, 500, 2000, 2500]);
});

test('sixteenths at 300 BPM stay separate', () => {
  const track = renderClickTrack({ bpm: 300, beatsPerMeasure: 4, clicksPerBeat: 4, clickTimbre: 'beep' });

  expect(findOnsets(track)).toHaveLength(1200);
});

test.each(['wood', 'beep', 'cowbell'])(
  'with the %s sound, each emphasis is at least 1.5 times the next',
  (clickTimbre) => {
    const [accentPeak, normalPeak, subdivisionPeak] = ['accent', 'normal', 'subdivision'].map((emphasis) =>
      Math.max(...getClickSamples(emphasis, clickTimbre)),
    );

    expect(Math.min(accentPeak / normalPeak, normalPeak / subdivisionPeak)).toBeGreaterThan(1.5);
  },
);

test.each([
  ['before beat 1', -0.04, [40, 1040]],
  ['between two beats', 1.75, [250, 1250]],
  ['inside a click, from the end of that click', 1.01, [965, 1965]],
])('a loop starts %s', (description, startSec, expectedTimesMs) => {
  const { samples } = renderClickLoop({ bpm: 60, beatsPerMeasure: 4 }, startSec);

  expect(listOnsetTimesMs(samples, 2)).toEqual(expectedTimesMs);
});

test.each([
  [{ bpm: 0, beatsPerMeasure: 4 }, 'bpm must be between 20 and 300, received 0'],
  [{ bpm: 100, beatsPerMeasure: 13 }, 'beatsPerMeasure must be an integer between 1 and 12, received 13'],
])('rejects %j', (pattern, expectedMessage) => {
  expect(() => renderClickTrack(pattern)).toThrow(expectedMessage);
});
