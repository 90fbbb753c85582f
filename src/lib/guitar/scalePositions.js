import { getPitchClass, parseNoteName } from '../theory/notes';
import { getPositionPitch, getStringIndex, STRING_NUMBERS } from './strings';

/** @typedef {{ startFret: number, endFret: number }} FretRange Both are inclusive. */

// Four frets skip scale notes in most positions.
const WINDOW_FRET_COUNT = 5;
// A phone's speaker reproduces little of the octave that starts on string 6.
const OCTAVE_RUN_LOWEST_STRING = 5;

/**
 * Returns the five frets that start one below the anchor, shifted to fit the neck.
 * @param {number} anchorFret 0 to `fretCount`.
 * @param {number} fretCount 12-24.
 * @returns {FretRange}
 */
export function getPositionWindow(anchorFret, fretCount) {
  const startFret = Math.max(0, Math.min(anchorFret - 1, fretCount - WINDOW_FRET_COUNT + 1));
  return { startFret, endFret: startFret + WINDOW_FRET_COUNT - 1 };
}

/**
 * Finds every position of some tones in a fret range.
 * @template {{ pitchClass: number }} Tone
 * @param {Tone[]} tones Of two tones with the same pitch class, the later one is used.
 * @param {FretRange} range
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {{ string: number, fret: number, tone: Tone }[]} By string from 1 to 6, then by fret.
 */
export function findTonePositions(tones, { startFret, endFret }, tuningPitches) {
  const tonesByPitchClass = [];
  for (const tone of tones) tonesByPitchClass[tone.pitchClass] = tone;
  const positions = [];
  for (const string of STRING_NUMBERS) {
    const openPitch = tuningPitches[getStringIndex(string)];
    for (let fret = startFret; fret <= endFret; fret++) {
      const tone = tonesByPitchClass[(openPitch + fret) % 12];
      if (tone) positions.push({ string, fret, tone });
    }
  }
  return positions;
}

/**
 * Finds the first scale note on string 6 at or above the anchor, which names the mode of a position.
 * @param {{ pitchClass: number }[]} tones
 * @param {number} anchorFret 0-24.
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {number} Index into `tones`.
 */
export function findAnchorToneIndex(tones, anchorFret, tuningPitches) {
  const anchorPitch = getPositionPitch({ string: 6, fret: anchorFret }, tuningPitches);
  const distances = tones.map(({ pitchClass }) => getPitchClass(pitchClass - anchorPitch));
  return distances.indexOf(Math.min(...distances));
}

/**
 * Orders the notes of a position as it is practiced: from the lowest root up to the highest note, down to the
 * lowest note, and back to the root. A pitch that is on two strings is played on the thinner one.
 * @param {import('./strings').FretPosition[]} positions In the order of `findTonePositions`.
 * @param {number} rootPitchClass 0-11. Without such a position, the run starts on the lowest note.
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {import('./strings').FretPosition[]}
 */
export function buildPositionRun(positions, rootPitchClass, tuningPitches) {
  const getPitch = (position) => getPositionPitch(position, tuningPitches);
  const pitches = [...new Set(positions.map(getPitch))].sort((first, second) => first - second);
  const ascending = pitches.map((pitch) => positions.find((position) => getPitch(position) === pitch));
  const rootIndex = Math.max(0, pitches.map(getPitchClass).indexOf(rootPitchClass));
  return [
    ...ascending.slice(rootIndex),
    ...ascending.slice(0, -1).reverse(),
    ...ascending.slice(1, rootIndex + 1),
  ];
}

function findLowestFretPosition(pitch, tuningPitches) {
  return STRING_NUMBERS.map((string) => ({ string, fret: pitch - tuningPitches[getStringIndex(string)] }))
    .filter(({ fret }) => fret >= 0)
    .reduce((lowest, position) => (position.fret < lowest.fret ? position : lowest));
}

/**
 * Returns one octave of a scale, up and down, near the nut.
 * @param {import('../theory/modes').RootedScale} rootedScale
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {import('./strings').FretPosition[]}
 */
export function buildOctaveRun({ rootName, scale }, tuningPitches) {
  const lowestPitch = tuningPitches[getStringIndex(OCTAVE_RUN_LOWEST_STRING)];
  const rootPitch = lowestPitch + getPitchClass(parseNoteName(rootName) - lowestPitch);
  return [...scale.intervals, 12, ...[...scale.intervals].reverse()].map((semitones) =>
    findLowestFretPosition(rootPitch + semitones, tuningPitches),
  );
}
