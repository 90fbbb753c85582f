import { IN_TUNE_CENTS, NEARLY_IN_TUNE_CENTS } from '../../constants/tuner';
import { spellTuning } from '../guitar/tunings';
import { formatCount } from '../text';
import { formatShortNoteName, getOctave, getPitchFrequencyHz } from '../theory/notes';

/** @typedef {{ tuningPitches: number[], enharmonicDefault: string, a4Hz: number }} TunerSettings */

function spellPitch(pitch, { tuningPitches, enharmonicDefault }) {
  const openStringName = spellTuning(tuningPitches, enharmonicDefault)[tuningPitches.indexOf(pitch)];
  return openStringName ?? formatShortNoteName(pitch, enharmonicDefault);
}

/**
 * Names a pitch with its octave. An open string keeps the spelling of its tuning.
 * @param {number} pitch MIDI number.
 * @param {TunerSettings} settings
 * @returns {string} For example "Eb2".
 */
export function formatTunerPitch(pitch, settings) {
  return `${spellPitch(pitch, settings)}${getOctave(pitch)}`;
}

function formatDeviation(cents, targetName) {
  if (cents === 0) return `0 cents from ${targetName}`;
  const distanceCents = Math.abs(cents);
  const distanceText =
    distanceCents < 100
      ? formatCount(distanceCents, 'cent')
      : formatCount(Math.round(distanceCents / 10) / 10, 'semitone');
  return `${distanceText} ${cents > 0 ? 'above' : 'below'} ${targetName}`;
}

function classifyDeviation(cents) {
  if (Math.abs(cents) <= IN_TUNE_CENTS) return { accuracy: 'inTune', instruction: 'In tune' };
  return {
    accuracy: Math.abs(cents) <= NEARLY_IN_TUNE_CENTS ? 'near' : 'far',
    instruction: cents > 0 ? 'Tune down' : 'Tune up',
  };
}

/**
 * Names the sounding note, and says which way to turn the peg and how far.
 * @param {import('./tunerSession').TunerMeasurement} measurement
 * @param {TunerSettings} settings
 * @returns {{ noteName: string, octave: number, accuracy: 'inTune' | 'near' | 'far', instruction: string,
 *   deviationText: string, frequencyText: string }}
 */
export function describeMeasurement({ pitch, targetPitch, cents }, settings) {
  return {
    ...classifyDeviation(cents),
    noteName: spellPitch(Math.round(pitch), settings),
    octave: getOctave(Math.round(pitch)),
    deviationText: formatDeviation(cents, formatTunerPitch(targetPitch, settings)),
    frequencyText: `${getPitchFrequencyHz(pitch, settings.a4Hz).toFixed(1)} Hz`,
  };
}
