import * as v from 'valibot';

import { MAX_DRILL_BPM, MAX_FRET_COUNT, MIN_DRILL_BPM, STRING_COUNT } from '../../../constants/limits';
import { DRILL_KINDS, DRILL_MODE_LABELS } from '../../../constants/practice';
import { STRING_SETS, TRIAD_INVERSIONS, TRIAD_QUALITIES } from '../../../constants/triads';
import { defineCollection, defineValues } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ENHARMONIC_SCHEMA,
  ID_SCHEMA,
  NAME_SCHEMA,
  PITCH_CLASS_SCHEMA,
  TIMESTAMP_SCHEMA,
} from './fields';

const DRILL_KIND_SCHEMA = v.picklist(Object.keys(DRILL_KINDS));
const DRILL_MODE_SCHEMA = v.optional(v.picklist(Object.keys(DRILL_MODE_LABELS)), 'timed');
const FRET_SCHEMA = createIntegerSchema(0, MAX_FRET_COUNT);
const COUNT_SCHEMA = createIntegerSchema(0);

const SETUP_SCHEMAS = {
  strings: v.array(createIntegerSchema(1, STRING_COUNT)),
  // In a triad drill, these are the roots.
  notes: v.array(PITCH_CLASS_SCHEMA),
  enharmonic: ENHARMONIC_SCHEMA,
  qualities: v.array(createOptionSchema(TRIAD_QUALITIES)),
  inversions: v.array(createOptionSchema(TRIAD_INVERSIONS)),
  stringSets: v.array(v.picklist(STRING_SETS)),
  bpm: createIntegerSchema(MIN_DRILL_BPM, MAX_DRILL_BPM),
  beatsPerPrompt: createIntegerSchema(1),
  mode: DRILL_MODE_SCHEMA,
  startFret: v.optional(FRET_SCHEMA, 0),
  endFret: v.optional(FRET_SCHEMA, MAX_FRET_COUNT),
};

/** The fields that a preset shares with a drill's current setup. */
export const SETUP_FIELD_NAMES = Object.keys(SETUP_SCHEMAS);

function defineSetup({ levels }) {
  const defaults = {
    strings: [],
    qualities: [],
    inversions: [],
    stringSets: [],
    bpm: 60,
    beatsPerPrompt: 4,
    mode: 'timed',
    ...levels[0].selection,
  };
  const entries = Object.entries(defaults).map(([name, value]) => [
    name,
    v.optional(SETUP_SCHEMAS[name], value),
  ]);
  return defineValues({
    ...Object.fromEntries(entries),
    // Null follows the default in Settings.
    enharmonic: v.optional(v.nullable(ENHARMONIC_SCHEMA), null),
  });
}

export const PRACTICE_STORE_FORMATS = {
  noteDrillSetup: defineSetup(DRILL_KINDS.note),
  triadDrillSetup: defineSetup(DRILL_KINDS.triad),
  practicePresets: defineCollection(
    v.looseObject({ id: ID_SCHEMA, kind: DRILL_KIND_SCHEMA, name: NAME_SCHEMA, ...SETUP_SCHEMAS }),
  ),
  practiceSessions: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      kind: DRILL_KIND_SCHEMA,
      presetId: v.nullable(ID_SCHEMA),
      startedAt: TIMESTAMP_SCHEMA,
      durationSec: COUNT_SCHEMA,
      promptCount: COUNT_SCHEMA,
      mode: DRILL_MODE_SCHEMA,
      answerCount: v.optional(COUNT_SCHEMA, 0),
      correctCount: v.optional(COUNT_SCHEMA, 0),
    }),
  ),
  // See PromptScore in lib/practice/scores.js.
  practiceScores: defineCollection(
    v.looseObject({
      id: ID_SCHEMA,
      answerCount: createIntegerSchema(1),
      correctCount: COUNT_SCHEMA,
      missRate: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      responseSec: v.pipe(v.number(), v.minValue(0)),
      updatedAt: TIMESTAMP_SCHEMA,
    }),
  ),
};
