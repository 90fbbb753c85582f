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
import {
  BEAT_ACCENT_OPTIONS,
  CLICK_TIMBRE_OPTIONS,
  DEFAULT_BEAT_ACCENTS,
  MAX_RAMP_MEASURE_COUNT,
  MAX_RAMP_STEP_BPM,
  SUBDIVISION_OPTIONS,
} from '../../../constants/metronome';
import { APPEARANCE_OPTIONS, TIMBRE_OPTIONS } from '../../../constants/options';
import { TUNER_MODE_OPTIONS } from '../../../constants/tuner';
import { STANDARD_TUNING_NAME, STANDARD_TUNING_PITCHES } from '../../../constants/tunings';
import { defineValues } from '../formats';
import {
  createIntegerSchema,
  createOptionSchema,
  ENHARMONIC_SCHEMA,
  NAME_SCHEMA,
  TUNING_PITCHES_SCHEMA,
} from './fields';

const BPM_SCHEMA = createIntegerSchema(MIN_METRONOME_BPM, MAX_METRONOME_BPM);
// One element per beat of the longest measure, so that shortening the measure loses no accent.
const BEAT_ACCENTS_SCHEMA = v.pipe(
  v.array(createOptionSchema(BEAT_ACCENT_OPTIONS)),
  v.length(MAX_BEATS_PER_MEASURE),
);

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
    lastBpm: v.optional(BPM_SCHEMA, 100),
    lastBeatsPerMeasure: v.optional(createIntegerSchema(1, MAX_BEATS_PER_MEASURE), 4),
    tunerMode: v.optional(createOptionSchema(TUNER_MODE_OPTIONS), 'chromatic'),
  }),
  metronomeSetup: defineValues({
    beatAccents: v.optional(BEAT_ACCENTS_SCHEMA, DEFAULT_BEAT_ACCENTS),
    clicksPerBeat: v.optional(createOptionSchema(SUBDIVISION_OPTIONS), 1),
    clickTimbre: v.optional(createOptionSchema(CLICK_TIMBRE_OPTIONS), 'wood'),
    isRampEnabled: v.optional(v.boolean(), false),
    rampTargetBpm: v.optional(BPM_SCHEMA, 140),
    rampStepBpm: v.optional(createIntegerSchema(1, MAX_RAMP_STEP_BPM), 5),
    rampMeasureCount: v.optional(createIntegerSchema(1, MAX_RAMP_MEASURE_COUNT), 4),
  }),
};
