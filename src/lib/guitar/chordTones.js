import { getOptionalDegrees } from '../theory/chordTemplates';
import { getDegreeSemitones } from '../theory/degrees';
import { createPitchClassMask } from '../theory/notes';
import { listSoundingPitches } from './strings';

/**
 * @typedef {object} ToneConstraints
 * @property {number} allowedMask Pitch classes that a voicing may sound.
 * @property {number} requiredMask Pitch classes that a voicing must sound.
 * @property {number} preferredMask Pitch classes that a good voicing sounds: all but the perfect 5th.
 * @property {number} bassPitchClass The slash bass, or the root.
 */

/**
 * Returns the pitch-class masks that decide whether a shape is a voicing of a chord.
 * @param {import('../theory/chordSymbols').ParsedChord} chord
 * @returns {ToneConstraints}
 */
export function getToneConstraints(chord) {
  const bassPitchClass = chord.bassPitchClass ?? chord.rootPitchClass;
  const createMaskWithout = (excludedDegrees) => {
    const degrees = chord.degrees.filter((degree) => !excludedDegrees.includes(degree));
    const pitches = degrees.map((degree) => chord.rootPitchClass + getDegreeSemitones(degree));
    return createPitchClassMask([...pitches, bassPitchClass]);
  };
  return {
    allowedMask: createMaskWithout([]),
    requiredMask: createMaskWithout(getOptionalDegrees(chord.stackDegrees)),
    preferredMask: createMaskWithout(['5']),
    bassPitchClass,
  };
}

/**
 * Returns whether a shape sounds every required tone and only allowed ones. The bass is not checked.
 * @param {import('./strings').Frets} frets
 * @param {ToneConstraints} constraints
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {boolean}
 */
export function satisfiesToneConstraints(frets, { allowedMask, requiredMask }, tuningPitches) {
  const mask = createPitchClassMask(listSoundingPitches(frets, tuningPitches));
  return (mask & ~allowedMask) === 0 && (requiredMask & ~mask) === 0;
}
