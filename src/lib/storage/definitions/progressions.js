import * as v from 'valibot';

import { defineCollection } from '../formats';
import { ID_SCHEMA, NAME_SCHEMA, PITCH_CLASS_SCHEMA, TIMESTAMP_SCHEMA } from './fields';

export const PROGRESSION_STORE_FORMATS = {
  progressions: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      keyRoot: PITCH_CLASS_SCHEMA,
      keyType: v.picklist(['major', 'minor']),
      chordSymbols: v.array(v.string()),
      createdAt: TIMESTAMP_SCHEMA,
    }),
  ),
};
