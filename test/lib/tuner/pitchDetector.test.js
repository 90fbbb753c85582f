import { SAMPLE_PITCHES, SAMPLE_RATE } from '../../../src/constants/audio';
import { createSampleBank } from '../../../src/lib/audio/sampleBank';
import { createRange } from '../../../src/lib/collections';
import { getPitchFrequencyHz } from '../../../src/lib/theory/notes';
import { createPitchDetector } from '../../../src/lib/tuner/pitchDetector';
import { convertFrequencyToPitch } from '../../../src/lib/tuner/pitchMath';
import { createPitchStream } from '../../../src/lib/tuner/pitchStream';
import { readSampleFileFromDisk } from '../../fakes/sampleFiles';
import {
  convertToFloatSamples,
  generateNoise,
  generateSineTone,
  sumSignals,
} from '../../support/testSignals';

const sampleBank = createSampleBank(readSampleFileFromDisk);
const loadRecording = async (timbre, pitch) =>
  convertToFloatSamples(await sampleBank.loadNote(timbre, pitch));

const generateNote = (pitch, durationSec, amplitude) =>
  generateSineTone(getPitchFrequencyHz(pitch), durationSec, SAMPLE_RATE, amplitude);

function generateHum(mainsHz, durationSec, amplitude) {
  return sumSignals(
    ...createRange(1, 5).map((harmonic) =>
      generateSineTone(harmonic * mainsHz, durationSec, SAMPLE_RATE, amplitude / harmonic),
    ),
  );
}

/** Returns a fractional MIDI number or null for each 50 ms of consecutive signals. */
function detectPitches(signals, sampleRate = SAMPLE_RATE) {
  const pitches = [];
  const analyzeSamples = createPitchStream(({ frequencyHz }) =>
    pitches.push(frequencyHz && convertFrequencyToPitch(frequencyHz, 440)),
  );
  signals.forEach((signal) => analyzeSamples(signal, sampleRate));
  return pitches;
}

const listDistinctNotes = (pitches) => [...new Set(pitches.map((pitch) => pitch && Math.round(pitch)))];

test.each([48_000, 44_100, 22_050, 16_000, 8000])(
  'reads detuned sine tones from MIDI 36 to 88 within 0.5 cent at %i Hz',
  (sampleRate) => {
    const pitches = createRange(36, 88).flatMap((pitch) => [pitch - 0.37, pitch + 0.11]);

    const errorsCents = pitches.flatMap((pitch) =>
      detectPitches([generateSineTone(getPitchFrequencyHz(pitch), 0.3, sampleRate)], sampleRate)
        .slice(2)
        .map((detectedPitch) => 100 * Math.abs(detectedPitch - pitch)),
    );

    expect(Math.max(...errorsCents)).toBeLessThan(0.5);
  },
);

test.each(['nylon', 'classical', 'steel'])('names every bundled %s recording', async (timbre) => {
  const recordings = await Promise.all(SAMPLE_PITCHES.map((pitch) => loadRecording(timbre, pitch)));

  const notes = recordings.flatMap((recording) => listDistinctNotes(detectPitches([recording]).slice(2, 16)));

  expect(notes).toEqual(SAMPLE_PITCHES);
});

test.each([40, 45, 50, 55, 59, 64])('names open string %i through noise and hum', async (pitch) => {
  const signal = sumSignals(
    generateNoise(1, SAMPLE_RATE, 0.03),
    generateHum(50, 1, 0.005),
    await loadRecording('steel', pitch),
  );

  expect(listDistinctNotes(detectPitches([signal]).slice(2))).toEqual([pitch]);
});

test.each([
  ['silence', () => new Float32Array(3 * SAMPLE_RATE)],
  ['a constant offset', () => new Float32Array(3 * SAMPLE_RATE).fill(0.5)],
  ['noise', () => generateNoise(3, SAMPLE_RATE, 0.1)],
  ['50 Hz hum', () => generateHum(50, 3, 0.02)],
  ['60 Hz hum', () => generateHum(60, 3, 0.02)],
])('reads no note in %s', (description, generateSignal) => {
  expect(listDistinctNotes(detectPitches([generateSignal()]))).toEqual([null]);
});

test('names a low E that has no fundamental', () => {
  const harmonics = [2, 3, 4].map((harmonic) => generateSineTone(82.41 * harmonic, 0.5, SAMPLE_RATE, 0.1));

  expect(detectPitches([sumSignals(...harmonics)]).at(-1)).toBeCloseTo(40, 2);
});

test('keeps the octave while the fundamental decays faster than the second harmonic', () => {
  const fundamental = generateNote(57, 1).map((sample, index) => sample * 0.05 ** (index / SAMPLE_RATE));

  const pitches = detectPitches([sumSignals(fundamental, generateNote(69, 1, 0.2))]);

  expect(listDistinctNotes(pitches.slice(2))).toEqual([57]);
});

test('names a high E plucked over a ringing B, not their common subharmonic', () => {
  const ringingNote = generateNote(59, 2, 0.1);
  const mixture = sumSignals(ringingNote.subarray(SAMPLE_RATE), generateNote(64, 1, 0.25));

  const pitches = detectPitches([ringingNote.subarray(0, SAMPLE_RATE), mixture]);

  expect(listDistinctNotes(pitches.slice(22))).toEqual([64]);
});

test.each([
  [64, 65],
  [57, 69],
  [69, 57],
  [64, 40],
])('follows a change from MIDI %i to %i without an attack within 250 ms', (firstPitch, secondPitch) => {
  const pitches = detectPitches([generateNote(firstPitch, 0.5), generateNote(secondPitch, 0.25)]);

  expect(pitches.at(-1)).toBeCloseTo(secondPitch, 1);
});

test('follows a change to a quieter note an octave below', async () => {
  const lowNote = sumSignals(generateNote(45, 1, 0.1), generateNote(57, 1, 0.15));

  expect(detectPitches([generateNote(57, 0.5), lowNote]).at(-1)).toBeCloseTo(45, 1);
});

test('reads no note 150 ms after a tone ends', () => {
  expect(detectPitches([generateNote(45, 0.5), generateNote(45, 0.15, 0)]).at(-1)).toBeNull();
});

test('drops a note that ends near a harmonic of the hum', () => {
  const hum = sumSignals(
    generateSineTone(120, 2, SAMPLE_RATE, 0.01),
    generateSineTone(240, 2, SAMPLE_RATE, 0.01),
    generateSineTone(180, 2, SAMPLE_RATE, 0.005),
  );

  expect(detectPitches([sumSignals(hum, generateNote(46, 0.5))]).at(-1)).toBeNull();
});

test('recovers from a chunk of NaN', () => {
  expect(detectPitches([new Float32Array(1600).fill(NaN), generateNote(69, 0.3)]).at(-1)).toBeCloseTo(69, 2);
});

test('reports the RMS level', () => {
  const { level } = createPitchDetector(SAMPLE_RATE)(generateNote(69, 0.1, 0.5));

  expect(level).toBeCloseTo(0.35, 2);
});

test('rejects an unusable sample rate', () => {
  expect(() => createPitchDetector(0)).toThrow('sampleRate must be at least 8000, received 0');
});
