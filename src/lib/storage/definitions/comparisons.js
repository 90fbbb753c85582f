import * as v from 'valibot';

import { SLOT_COLOR_KEYS } from '../../../constants/colors';
import { MAX_COMPARISON_ITEM_COUNT } from '../../../constants/limits';
import { defineCollection } from '../formats';
import { ID_SCHEMA, NAME_SCHEMA, PITCH_CLASS_SCHEMA, TIMESTAMP_SCHEMA } from './fields';

const COMPARISON_ITEM_SCHEMA = v.looseObject({
  kind: v.picklist(['scale', 'triad', 'chord']),
  refId: ID_SCHEMA,
  root: PITCH_CLASS_SCHEMA,
  color: v.picklist(SLOT_COLOR_KEYS),
});

export const COMPARISON_STORE_FORMATS = {
  comparisonSets: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      name: NAME_SCHEMA,
      items: v.pipe(v.array(COMPARISON_ITEM_SCHEMA), v.maxLength(MAX_COMPARISON_ITEM_COUNT)),
      highlighted: v.array(PITCH_CLASS_SCHEMA),
      updatedAt: v.optional(TIMESTAMP_SCHEMA),
    }),
  ),
};
