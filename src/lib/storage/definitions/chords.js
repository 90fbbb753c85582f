import * as v from 'valibot';

import { FINGER_COUNT, MAX_FRET_COUNT } from '../../../constants/limits';
import { STANDARD_TUNING_PITCHES } from '../../../constants/tunings';
import { defineCollection } from '../formats';
import {
  createIntegerSchema,
  createPerStringSchema,
  ID_SCHEMA,
  NAME_SCHEMA,
  PITCH_CLASS_SCHEMA,
  TIMESTAMP_SCHEMA,
  TUNING_PITCHES_SCHEMA,
} from './fields';

export const CHORD_STORE_FORMATS = {
  customChords: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      frets: createPerStringSchema(v.nullable(createIntegerSchema(0, MAX_FRET_COUNT))),
      fingers: createPerStringSchema(v.nullable(createIntegerSchema(1, FINGER_COUNT))),
      notes: v.optional(v.array(PITCH_CLASS_SCHEMA), []),
      comment: v.optional(v.string(), ''),
      tuningPitches: v.optional(TUNING_PITCHES_SCHEMA, STANDARD_TUNING_PITCHES),
      createdAt: TIMESTAMP_SCHEMA,
      updatedAt: TIMESTAMP_SCHEMA,
    }),
  ),
};
