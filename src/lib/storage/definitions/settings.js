import * as v from 'valibot';

import {
  DEFAULT_A4_HZ,
  DEFAULT_FRET_COUNT,
  MAX_A4_HZ,
  MAX_BEATS_PER_MEASURE,
  MAX_FRET_COUNT,
  MAX_METRONOME_BPM,
  MIN_A4_HZ,
  MIN_FRET_COUNT,
  MIN_METRONOME_BPM,
} from '../../../constants/limits';
import { APPEARANCE_OPTIONS, TIMBRE_OPTIONS } from '../../../constants/options';
import { STANDARD_TUNING_NAME, STANDARD_TUNING_PITCHES } from '../../../constants/tunings';
import { defineValues } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ENHARMONIC_SCHEMA,
  NAME_SCHEMA,
  TUNING_PITCHES_SCHEMA,
} from './fields';

export const SETTINGS_STORE_FORMATS = {
  settings: defineValues({
    timbre: v.optional(createOptionSchema(TIMBRE_OPTIONS), 'steel'),
    enharmonicDefault: v.optional(ENHARMONIC_SCHEMA, 'both'),
    leftHanded: v.optional(v.boolean(), false),
    fretCount: v.optional(createIntegerSchema(MIN_FRET_COUNT, MAX_FRET_COUNT), DEFAULT_FRET_COUNT),
    tuningName: v.optional(NAME_SCHEMA, STANDARD_TUNING_NAME),
    tuningPitches: v.optional(TUNING_PITCHES_SCHEMA, STANDARD_TUNING_PITCHES),
    // Kept while a preset is selected, so that returning to Custom restores it.
    customTuningPitches: v.optional(v.nullable(TUNING_PITCHES_SCHEMA), null),
    appearance: v.optional(createOptionSchema(APPEARANCE_OPTIONS), 'dark'),
    a4Hz: v.optional(createIntegerSchema(MIN_A4_HZ, MAX_A4_HZ), DEFAULT_A4_HZ),
    lastBpm: v.optional(createIntegerSchema(MIN_METRONOME_BPM, MAX_METRONOME_BPM), 100),
    lastBeatsPerMeasure: v.optional(createIntegerSchema(1, MAX_BEATS_PER_MEASURE), 4),
  }),
};
