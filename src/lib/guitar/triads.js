import { DEFAULT_FRET_COUNT } from '../../constants/limits';
import { STANDARD_TUNING_PITCHES } from '../../constants/tunings';
import { getDegreeSemitones } from '../theory/degrees';
import { getPitchClass } from '../theory/notes';
import { getFrettedRange, getStringIndex, MUTED_FRETS } from './strings';

// Largest distance between two fretted notes. Standard tuning needs 3; other tunings can need 4.
const MAX_FRET_DISTANCE = 4;

/**
 * Finds every close-voiced shape of a three-note chord on three adjacent strings.
 * @param {number} rootPitchClass 0-11.
 * @param {import('../theory/degrees').Degree[]} degrees Three ascending degrees within one octave, or two for
 *   a power chord, whose bass is doubled.
 * @param {object} options
 * @param {string} options.stringSet One of STRING_SETS, such as "1-2-3".
 * @param {number[]} [options.tuningPitches] Six MIDI numbers, low E first.
 * @param {number} [options.fretCount] 12-24.
 * @returns {{ frets: import('./strings').Frets, inversion: number }[]} Lowest position first. `inversion` is
 *   0 (root position), 1 or 2. A tuning can make an inversion unreachable, so the result can be empty.
 */
export function findTriadShapes(
  rootPitchClass,
  degrees,
  { stringSet, tuningPitches = STANDARD_TUNING_PITCHES, fretCount = DEFAULT_FRET_COUNT },
) {
  const pitchClasses = degrees.map((degree) => getPitchClass(rootPitchClass + getDegreeSemitones(degree)));
  const bassStringIndex = getStringIndex(Math.max(...stringSet.split('-').map(Number)));
  const shapes = [];
  for (let bassFret = 0; bassFret <= fretCount; bassFret++) {
    const bassPitch = tuningPitches[bassStringIndex] + bassFret;
    const inversion = pitchClasses.indexOf(bassPitch % 12);
    if (inversion === -1) continue;

    const frets = [...MUTED_FRETS];
    let pitch = bassPitch;
    for (let voiceIndex = 0; voiceIndex < 3; voiceIndex++) {
      pitch += getPitchClass(pitchClasses[(inversion + voiceIndex) % pitchClasses.length] - pitch);
      frets[bassStringIndex + voiceIndex] = pitch - tuningPitches[bassStringIndex + voiceIndex];
    }
    const { startFret, endFret } = getFrettedRange(frets);
    if (startFret >= 0 && endFret <= fretCount && endFret - startFret <= MAX_FRET_DISTANCE) {
      shapes.push({ frets, inversion });
    }
  }
  return shapes;
}
