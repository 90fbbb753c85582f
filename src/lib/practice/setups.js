import { DRILL_KINDS, MAX_BEATS_PER_PROMPT } from '../../constants/practice';
import { SETUP_FIELD_NAMES } from '../storage/definitions/practice';
import { getDrillRange, listPrompts } from './prompts';

/** @typedef {import('./prompts').DrillSetup} DrillSetup */

// The user's word for one element of each list that a drill needs.
const REQUIRED_SELECTIONS = {
  note: { strings: 'string', notes: 'note' },
  triad: { notes: 'root', qualities: 'quality', inversions: 'inversion', stringSets: 'string set' },
};

/**
 * Copies the fields that a preset and a setup share.
 * @param {DrillSetup} source
 * @returns {object}
 */
export function pickSetupFields(source) {
  return Object.fromEntries(SETUP_FIELD_NAMES.map((name) => [name, source[name]]));
}

/**
 * Completes the stored setup of a drill, and replaces values that the drill does not support.
 * @param {'note' | 'triad'} kind
 * @param {object} storedValues
 * @param {import('../theory/notes').Enharmonic} enharmonicDefault
 * @returns {DrillSetup}
 */
export function resolveSetup(kind, storedValues, enharmonicDefault) {
  const { mode, enharmonic, beatsPerPrompt } = storedValues;
  return {
    ...storedValues,
    kind,
    mode: mode in DRILL_KINDS[kind].modeDescriptions ? mode : 'timed',
    enharmonic: enharmonic ?? enharmonicDefault,
    beatsPerPrompt: Math.min(beatsPerPrompt, MAX_BEATS_PER_PROMPT),
  };
}

/**
 * Returns whether a setup has every value in `fields`. Arrays are compared as sets.
 * @param {DrillSetup} setup
 * @param {object} fields
 * @returns {boolean}
 */
export function matchesFields(setup, fields) {
  const serializeValue = (value) => String(Array.isArray(value) ? [...value].sort() : value);
  return Object.entries(fields).every(
    ([name, value]) => serializeValue(setup[name]) === serializeValue(value),
  );
}

/**
 * Finds the built-in level with the selection of a setup, at any tempo and in any mode.
 * @param {DrillSetup} setup
 * @returns {{ id: string, number: number, name: string, selection: object } | undefined} `number` starts at 1.
 */
export function findLevel(setup) {
  return DRILL_KINDS[setup.kind].levels.find(({ selection }) => matchesFields(setup, selection));
}

/**
 * Says why a drill cannot start.
 * @param {DrillSetup} setup
 * @param {import('./prompts').Instrument} instrument
 * @returns {string | null} A message for the user, or null when the drill can start.
 */
export function describeSetupError(setup, instrument) {
  if (listPrompts(setup, instrument).length > 0) return null;
  const emptySelection = Object.entries(REQUIRED_SELECTIONS[setup.kind]).find(
    ([name]) => setup[name].length === 0,
  );
  if (emptySelection) return `Pick at least one ${emptySelection[1]}.`;
  const { startFret, endFret } = getDrillRange(setup, instrument.fretCount);
  return `None of these ${setup.kind}s fits frets ${startFret}–${endFret} in your tuning. Widen the range or pick others.`;
}
