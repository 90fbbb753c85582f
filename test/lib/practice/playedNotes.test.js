import { SAMPLE_RATE } from '../../../src/constants/audio';
import { renderNotes } from '../../../src/lib/audio/mixer';
import { createSampleBank } from '../../../src/lib/audio/sampleBank';
import { createPlayedNoteChecker } from '../../../src/lib/practice/playedNotes';
import { createPitchStream } from '../../../src/lib/tuner/pitchStream';
import { readSampleFileFromDisk } from '../../fakes/sampleFiles';
import { convertToFloatSamples } from '../../support/testSignals';

const READING_INTERVAL_SEC = 0.05;
const sampleBank = createSampleBank(readSampleFileFromDisk);

/** Sends bundled samples through the real detector, and returns every answer that the checker reports. */
async function listAnswers(notes, getExpectedPitches) {
  const checkReading = createPlayedNoteChecker(440);
  const results = [];
  const analyzeSamples = createPitchStream((reading) =>
    results.push(checkReading(reading, getExpectedPitches(results.length * READING_INTERVAL_SEC))),
  );
  const samples = await renderNotes(
    sampleBank,
    notes.map((note) => ({ string: 6, startSec: 0, timbre: 'steel', ...note })),
  );
  analyzeSamples(convertToFloatSamples(samples), SAMPLE_RATE);
  return results.filter(Boolean);
}

/** Expects one pitch until 0.5 s, and another from 1 s. */
const expectInTurn = (firstPitch, secondPitch) => (timeSec) => {
  if (timeSec < 0.5) return [firstPitch];
  return timeSec < 1 ? null : [secondPitch];
};

describe.each(['nylon', 'classical', 'steel'])('a %s note', (timbre) => {
  test.each([40, 51, 62, 76])('at pitch %i is accepted', async (pitch) => {
    expect(await listAnswers([{ timbre, pitch }], () => [pitch])).toEqual([{ pitch, isCorrect: true }]);
  });

  test.each([44, 46])('at pitch %i is rejected for pitch 45', async (pitch) => {
    expect(await listAnswers([{ timbre, pitch }], () => [45])).toEqual([{ pitch, isCorrect: false }]);
  });
});

test.each([55, 57])(
  'a note that still rings does not answer the next prompt, which expects %i',
  async (nextPitch) => {
    expect(await listAnswers([{ pitch: 55 }], expectInTurn(55, nextPitch))).toHaveLength(1);
  },
);

test.each([55, 57, 60, 62])(
  'pitch %i, plucked while pitch 55 rings, answers the next prompt',
  async (pitch) => {
    const notes = [{ pitch: 55 }, { pitch, string: 3, startSec: 1.5 }];

    expect((await listAnswers(notes, expectInTurn(55, pitch))).slice(1)).toMatchObject([{ isCorrect: true }]);
  },
);

test('a ringing note whose level beats is not a new pluck', async () => {
  expect(await listAnswers([{ pitch: 72 }], expectInTurn(72, 72))).toHaveLength(1);
});
