import { PitchDetector } from 'pitchy';

import { SAMPLE_PITCHES, SAMPLE_RATE } from '../../../src/constants/audio';
import { STANDARD_TUNING_PITCHES } from '../../../src/constants/tunings';
import { mixNotes, renderNotes } from '../../../src/lib/audio/mixer';
import { resolveNote, scheduleChord } from '../../../src/lib/audio/noteTiming';
import { createSampleBank } from '../../../src/lib/audio/sampleBank';
import { decodeWav, encodeWav } from '../../../src/lib/audio/wav';
import { createRange } from '../../../src/lib/collections';
import { getVoicings } from '../../../src/lib/guitar/voicings';
import { getPitchFrequencyHz } from '../../../src/lib/theory/notes';
import { readSampleFileFromDisk } from '../../fakes/sampleFiles';

const WINDOW_SIZE = 4096;
const sampleBank = createSampleBank(readSampleFileFromDisk);

describe.each(['nylon', 'classical', 'steel'])('the %s timbre', (timbre) => {
  test.each([0.1, 0.6])('renders MIDI 36 to 88 within 5 cents at %f s', async (startSec) => {
    const detector = PitchDetector.forFloat32Array(WINDOW_SIZE);
    // The default threshold selects the second harmonic of the lowest steel notes.
    detector.clarityThreshold = 0.98;
    const startIndex = startSec * SAMPLE_RATE;
    const detunedPitches = [];

    for (const pitch of createRange(36, 88)) {
      const samples = await sampleBank.loadNote(timbre, pitch);
      const [frequencyHz] = detector.findPitch(
        samples.subarray(startIndex, startIndex + WINDOW_SIZE),
        SAMPLE_RATE,
      );
      if (Math.abs(1200 * Math.log2(frequencyHz / getPitchFrequencyHz(pitch))) > 5)
        detunedPitches.push(pitch);
    }

    expect(detunedPitches).toEqual([]);
  });

  test('starts every recording within 5 ms', async () => {
    const recordings = await Promise.all(SAMPLE_PITCHES.map((pitch) => sampleBank.loadNote(timbre, pitch)));

    const onsetIndexes = recordings.map((samples) => samples.findIndex((sample) => Math.abs(sample) > 800));

    expect(Math.max(...onsetIndexes) / SAMPLE_RATE).toBeLessThanOrEqual(0.005);
  });

  test.each(['E', 'Em', 'G', 'F', 'Ab', 'Gm7'])('does not clip a six-string strum of %s', async (symbol) => {
    const notes = scheduleChord(getVoicings(symbol)[0].frets).map((note) =>
      resolveNote(note, { timbre, tuningPitches: STANDARD_TUNING_PITCHES }),
    );

    const samples = await renderNotes(sampleBank, notes);

    expect(samples.filter((sample) => sample > 32000 || sample < -32000)).toHaveLength(0);
  });
});

describe('mixNotes', () => {
  const createConstantNote = (string, startSec, level) => ({
    string,
    startSec,
    samples: new Int16Array(SAMPLE_RATE).fill(level),
  });

  test('starts a note on the sample of its start time', () => {
    const samples = mixNotes([createConstantNote(6, 0, 0), createConstantNote(5, 0.028, 1000)]);

    expect(samples.findIndex((sample) => sample !== 0)).toBe(896);
  });

  test('fades out the previous note on the same string within 20 ms', () => {
    const samples = mixNotes([createConstantNote(1, 0, 1000), createConstantNote(1, 0.5, 0)]);

    expect([samples[16000], samples[16320], samples[16640]]).toEqual([1000, 500, 0]);
  });

  test('saturates instead of wrapping around', () => {
    expect(mixNotes([1, 2, 3].map((string) => createConstantNote(string, 0, 30000)))[0]).toBe(32767);
  });
});

describe('WAV files', () => {
  const samples = Int16Array.of(0, 32767, -32768);

  test('decode to the encoded samples', () => {
    expect(decodeWav(encodeWav(samples, SAMPLE_RATE), SAMPLE_RATE)).toEqual(samples);
  });

  test('are rejected when truncated', () => {
    expect(() => decodeWav(encodeWav(samples, SAMPLE_RATE).slice(0, -2), SAMPLE_RATE)).toThrow(
      'bytes must be a mono 16-bit WAV file',
    );
  });
});
