import * as v from 'valibot';

import { defineCollection } from '../formats';
import { createIntegerSchema, ID_SCHEMA, NAME_SCHEMA, PITCH_CLASS_SCHEMA, TIMESTAMP_SCHEMA } from './fields';

export const SONG_STORE_FORMATS = {
  // `chordsText` is stored under its own key: see songStore.js.
  songs: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      title: NAME_SCHEMA,
      originalKey: v.nullable(PITCH_CLASS_SCHEMA),
      lastShift: createIntegerSchema(-12, 12),
      capoFret: createIntegerSchema(0, 12),
      updatedAt: TIMESTAMP_SCHEMA,
    }),
  ),
};
