import * as v from 'valibot';

import {
  DEFAULT_LOOP_BPM,
  KEY_TYPE_OPTIONS,
  MAX_CHORD_BEAT_COUNT,
  MAX_LOOP_BPM,
  MIN_CHORD_BEAT_COUNT,
  MIN_LOOP_BPM,
} from '../../../constants/progressions';
import { defineCollection } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ID_SCHEMA,
  NAME_SCHEMA,
  PITCH_CLASS_SCHEMA,
  TIMESTAMP_SCHEMA,
} from './fields';

export const PROGRESSION_STORE_FORMATS = {
  progressions: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      keyRoot: PITCH_CLASS_SCHEMA,
      keyType: createOptionSchema(KEY_TYPE_OPTIONS),
      chordSymbols: v.array(v.string()),
      // In the order of `chordSymbols`. A chord without an element has the default beat count.
      beatCounts: v.optional(v.array(createIntegerSchema(MIN_CHORD_BEAT_COUNT, MAX_CHORD_BEAT_COUNT)), []),
      bpm: v.optional(createIntegerSchema(MIN_LOOP_BPM, MAX_LOOP_BPM), DEFAULT_LOOP_BPM),
      createdAt: TIMESTAMP_SCHEMA,
      updatedAt: v.optional(TIMESTAMP_SCHEMA),
    }),
  ),
};
