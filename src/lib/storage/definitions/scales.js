import * as v from 'valibot';

import { SLOT_COLOR_KEYS } from '../../../constants/colors';
import { MAX_COMPARISON_ITEM_COUNT, MAX_FRET_COUNT } from '../../../constants/limits';
import { DEFAULT_ANCHOR_FRET, DOT_LABEL_OPTIONS, POSITION_CONTEXT_OPTIONS } from '../../../constants/scales';
import { defineCollection, defineValues } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ID_SCHEMA,
  NAME_SCHEMA,
  PITCH_CLASS_SCHEMA,
  TIMESTAMP_SCHEMA,
} from './fields';

const COMPARISON_ITEM_SCHEMA = v.looseObject({
  kind: v.picklist(['scale', 'triad', 'chord']),
  refId: ID_SCHEMA,
  root: PITCH_CLASS_SCHEMA,
  color: v.picklist(SLOT_COLOR_KEYS),
});

const ROOTED_SCALE_FIELDS = {
  rootPitchClass: v.optional(PITCH_CLASS_SCHEMA, 0),
  scaleId: v.optional(ID_SCHEMA, 'major'),
};

export const SCALE_STORE_FORMATS = {
  comparisonSets: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      items: v.pipe(v.array(COMPARISON_ITEM_SCHEMA), v.maxLength(MAX_COMPARISON_ITEM_COUNT)),
      highlighted: v.array(PITCH_CLASS_SCHEMA),
      updatedAt: v.optional(TIMESTAMP_SCHEMA),
    }),
  ),
  scaleViewerSetup: defineValues({
    ...ROOTED_SCALE_FIELDS,
    labelField: v.optional(createOptionSchema(DOT_LABEL_OPTIONS), 'noteName'),
  }),
  positionFinderSetup: defineValues({
    ...ROOTED_SCALE_FIELDS,
    labelField: v.optional(createOptionSchema(DOT_LABEL_OPTIONS), 'degree'),
    anchorFret: v.optional(createIntegerSchema(0, MAX_FRET_COUNT), DEFAULT_ANCHOR_FRET),
    context: v.optional(createOptionSchema(POSITION_CONTEXT_OPTIONS), 'key'),
  }),
};
