// Field schemas that several stored entities share.
import * as v from 'valibot';

import { MAX_OPEN_PITCH, MIN_OPEN_PITCH, STRING_COUNT } from '../../../constants/limits';
import { ENHARMONIC_OPTIONS } from '../../../constants/options';

/**
 * @param {number} min Inclusive.
 * @param {number} [max] Inclusive.
 * @returns {import('valibot').GenericSchema} Accepts an integer in the range.
 */
export function createIntegerSchema(min, max = Number.MAX_SAFE_INTEGER) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/**
 * @param {{ value: string | number }[]} options
 * @returns {import('valibot').GenericSchema} Accepts the value of any option.
 */
export function createOptionSchema(options) {
  return v.picklist(options.map(({ value }) => value));
}

/**
 * @param {import('valibot').GenericSchema} elementSchema
 * @returns {import('valibot').GenericSchema} Accepts an array with one element per guitar string.
 */
export function createPerStringSchema(elementSchema) {
  return v.pipe(v.array(elementSchema), v.length(STRING_COUNT));
}

export const ID_SCHEMA = v.pipe(v.string(), v.nonEmpty());
export const NAME_SCHEMA = v.pipe(v.string(), v.nonEmpty());
export const TIMESTAMP_SCHEMA = v.pipe(v.string(), v.isoTimestamp());
export const PITCH_CLASS_SCHEMA = createIntegerSchema(0, 11);
export const ENHARMONIC_SCHEMA = createOptionSchema(ENHARMONIC_OPTIONS);
export const TUNING_PITCHES_SCHEMA = createPerStringSchema(
  createIntegerSchema(MIN_OPEN_PITCH, MAX_OPEN_PITCH),
);
