import { CUSTOM_TUNING_NAME, TUNING_PRESETS } from '../../constants/tunings';
import { areArraysEqual } from '../collections';
import { formatNoteName } from '../theory/notes';

// A tuning whose lowest string is one of these notes is conventionally written with flats.
const FLAT_TUNING_ROOTS = ['C', 'Eb', 'F', 'Ab', 'Bb'];

/**
 * Returns the name of the preset with these pitches, or "Custom".
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {string}
 */
export function getTuningName(tuningPitches) {
  return (
    TUNING_PRESETS.find(({ pitches }) => areArraysEqual(pitches, tuningPitches))?.name ?? CUSTOM_TUNING_NAME
  );
}

/**
 * Gives each open string one name. With "both", the whole tuning uses either sharps or flats.
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @param {import('../theory/notes').Enharmonic} [enharmonic]
 * @returns {string[]} Low E first.
 */
export function spellTuning(tuningPitches, enharmonic = 'both') {
  if (enharmonic !== 'both') return tuningPitches.map((pitch) => formatNoteName(pitch, enharmonic));
  const flatNames = spellTuning(tuningPitches, 'flat');
  const hasSharpKeyNote = flatNames.some((name) => ['Gb', 'Db', 'Ab'].includes(name));
  return FLAT_TUNING_ROOTS.includes(flatNames[0]) || !hasSharpKeyNote
    ? flatNames
    : spellTuning(tuningPitches, 'sharp');
}
