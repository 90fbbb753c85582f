import * as v from 'valibot';

import { MAX_DRILL_BPM, MIN_DRILL_BPM, STRING_COUNT } from '../../../constants/limits';
import { STRING_SETS, TRIAD_INVERSIONS, TRIAD_QUALITIES } from '../../../constants/triads';
import { defineCollection } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ENHARMONIC_SCHEMA,
  ID_SCHEMA,
  NAME_SCHEMA,
  PITCH_CLASS_SCHEMA,
  TIMESTAMP_SCHEMA,
} from './fields';

const DRILL_KIND_SCHEMA = v.picklist(['note', 'triad']);

export const PRACTICE_STORE_FORMATS = {
  practicePresets: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      kind: DRILL_KIND_SCHEMA,
      name: NAME_SCHEMA,
      strings: v.array(createIntegerSchema(1, STRING_COUNT)),
      notes: v.array(PITCH_CLASS_SCHEMA),
      enharmonic: ENHARMONIC_SCHEMA,
      qualities: v.array(createOptionSchema(TRIAD_QUALITIES)),
      inversions: v.array(createOptionSchema(TRIAD_INVERSIONS)),
      stringSets: v.array(v.picklist(STRING_SETS)),
      bpm: createIntegerSchema(MIN_DRILL_BPM, MAX_DRILL_BPM),
      beatsPerPrompt: createIntegerSchema(1),
    }),
  ),
  practiceSessions: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      kind: DRILL_KIND_SCHEMA,
      presetId: v.nullable(ID_SCHEMA),
      startedAt: TIMESTAMP_SCHEMA,
      durationSec: createIntegerSchema(0),
      promptCount: createIntegerSchema(0),
    }),
  ),
};
