import * as v from 'valibot';

import { MAX_CAPO_FRET, MAX_SHIFT_SEMITONES, SCROLL_SPEED, STAGE_FONT_SIZE } from '../../../constants/songs';
import { defineCollection, defineValues } from '../formats';
import { createIntegerSchema, ID_SCHEMA, NAME_SCHEMA, PITCH_CLASS_SCHEMA, TIMESTAMP_SCHEMA } from './fields';

const SHIFT_SCHEMA = createIntegerSchema(-MAX_SHIFT_SEMITONES, MAX_SHIFT_SEMITONES);
const CAPO_FRET_SCHEMA = createIntegerSchema(0, MAX_CAPO_FRET);
const OPTIONAL_KEY_NAME_SCHEMA = v.optional(v.nullable(NAME_SCHEMA), null);

const createLevelSchema = ({ min, max, initial }) => v.optional(createIntegerSchema(min, max), initial);

export const SONG_STORE_FORMATS = {
  // `chordsText` is stored under its own key: see songStore.js.
  songs: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      title: NAME_SCHEMA,
      originalKey: v.nullable(PITCH_CLASS_SCHEMA),
      lastShift: SHIFT_SCHEMA,
      capoFret: CAPO_FRET_SCHEMA,
      updatedAt: TIMESTAMP_SCHEMA,
      // `originalKey` has neither a key type nor a spelling.
      originalKeyName: OPTIONAL_KEY_NAME_SCHEMA,
      soundingKeyName: OPTIONAL_KEY_NAME_SCHEMA,
    }),
  ),
  // See SongDraft in lib/songs/drafts.js.
  songDraft: defineValues({
    text: v.optional(v.string(), ''),
    songId: v.optional(v.nullable(ID_SCHEMA), null),
    isTextEdited: v.optional(v.boolean(), false),
    semitones: v.optional(SHIFT_SCHEMA, 0),
    capoFret: v.optional(v.nullable(CAPO_FRET_SCHEMA), null),
    originalKeyName: OPTIONAL_KEY_NAME_SCHEMA,
    soundingKeyName: OPTIONAL_KEY_NAME_SCHEMA,
  }),
  songDisplay: defineValues({
    spelling: v.optional(v.picklist(['key', 'degree']), 'key'),
    stageFontSize: createLevelSchema(STAGE_FONT_SIZE),
    scrollSpeed: createLevelSchema(SCROLL_SPEED),
  }),
};
