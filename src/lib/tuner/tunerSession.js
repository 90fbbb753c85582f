import { IN_TUNE_CENTS, NEARLY_IN_TUNE_CENTS } from '../../constants/tuner';
import { toggleItem } from '../collections';
import { createObservableState } from '../observableState';
import { convertFrequencyToPitch } from './pitchMath';
import { createPitchSmoother } from './pitchSmoother';

/**
 * @typedef {object} TunerMeasurement
 * @property {number} pitch The smoothed pitch, as a fractional MIDI number.
 * @property {number} targetPitch The string's pitch in guided mode, otherwise the nearest note.
 * @property {number} cents Whole cents from the target; positive is sharp.
 *
 * @typedef {object} TunerState
 * @property {TunerMeasurement | null} measurement Null without a note.
 * @property {number | null} stringIndex The string that was measured last, in guided mode.
 * @property {number[]} tunedStringIndexes
 */

// 0.5 s, so that a string that only passes through its target is not marked as tuned.
const STABLE_READING_COUNT = 10;
// A note further from the target may come from another string, so it does not clear the mark.
const MAX_DRIFT_CENTS = 150;

function findNearestStringIndex(pitch, tuningPitches) {
  const distances = tuningPitches.map((openPitch) => Math.abs(openPitch - pitch));
  return distances.indexOf(Math.min(...distances));
}

/** Returns whether a deviation is evidence against a string's current mark. */
function contradictsMark(cents, isMarkedTuned) {
  const distanceCents = Math.abs(cents);
  return isMarkedTuned
    ? distanceCents > NEARLY_IN_TUNE_CENTS && distanceCents < MAX_DRIFT_CENTS
    : distanceCents <= IN_TUNE_CENTS;
}

/**
 * Creates the observable TunerState for one mode, tuning and reference pitch.
 * @param {{ isGuided: boolean, tuningPitches: number[], a4Hz: number }} options
 * @returns {{ subscribe: Function, getSnapshot: () => TunerState, clearMeasurement: () => void,
 *   addReading: (frequencyHz: number | null, lockedStringIndex?: number | null) => void }} Takes 20 readings a second.
 */
export function createTunerSession({ isGuided, tuningPitches, a4Hz }) {
  const { subscribe, getSnapshot, updateState } = createObservableState({
    measurement: null,
    stringIndex: null,
    tunedStringIndexes: [],
  });
  let smoothPitch = createPitchSmoother();
  let contradictionCount = 0;

  function updateString(stringIndex, cents) {
    const { stringIndex: previousStringIndex, tunedStringIndexes } = getSnapshot();
    const isContradiction = contradictsMark(cents, tunedStringIndexes.includes(stringIndex));
    contradictionCount = isContradiction && stringIndex === previousStringIndex ? contradictionCount + 1 : 0;
    updateState({ stringIndex });
    if (contradictionCount < STABLE_READING_COUNT) return;
    contradictionCount = 0;
    updateState({ tunedStringIndexes: toggleItem(tunedStringIndexes, stringIndex) });
  }

  function addReading(frequencyHz, lockedStringIndex = null) {
    const pitch = smoothPitch(frequencyHz === null ? null : convertFrequencyToPitch(frequencyHz, a4Hz));
    if (pitch === null) {
      contradictionCount = 0;
      updateState({ measurement: null });
    } else if (frequencyHz !== null) {
      const stringIndex = lockedStringIndex ?? findNearestStringIndex(pitch, tuningPitches);
      const targetPitch = isGuided ? tuningPitches[stringIndex] : Math.round(pitch);
      const cents = Math.round(100 * pitch) - 100 * targetPitch;
      updateState({ measurement: { pitch, targetPitch, cents } });
      if (isGuided) updateString(stringIndex, cents);
    }
  }

  function clearMeasurement() {
    smoothPitch = createPitchSmoother();
    addReading(null);
  }

  return { subscribe, getSnapshot, addReading, clearMeasurement };
}
