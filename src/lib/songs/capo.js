import { createRange } from '../collections';
import { rateVoicingDifficulty } from '../guitar/difficulty';
import { getVoicings } from '../guitar/voicings';
import { formatChordSymbol } from '../theory/chordSymbols';
import { formatNoteName } from '../theory/notes';
import { parseSheet } from './sheetParser';

/** @typedef {{ capoFret: number, difficulty: number }} CapoRating `difficulty` is a mean rating of voicings. */

const MAX_SUGGESTED_FRET = 7;
// Bounds the voicing searches. A song's rarer chords barely change the mean.
const MAX_RATED_CHORD_COUNT = 16;
const UNPLAYABLE_DIFFICULTY = 10;
// Between shapes of similar difficulty, a lower capo keeps more of the bass.
const COST_PER_CAPO_FRET = 0.05;

/** Ignores a slash bass: a player can omit it, and it would need a voicing search at every fret. */
function listWeightedChords(chords) {
  const entriesBySymbol = new Map();
  for (const { rootPitchClass, suffix } of chords) {
    const symbol = `${rootPitchClass} ${suffix}`;
    entriesBySymbol.set(symbol, {
      rootPitchClass,
      suffix,
      count: (entriesBySymbol.get(symbol)?.count ?? 0) + 1,
    });
  }
  return (
    [...entriesBySymbol.values()]
      .sort((first, second) => second.count - first.count)
      .slice(0, MAX_RATED_CHORD_COUNT)
      // The square root keeps a hard chord significant even when it occurs once.
      .map((entry) => ({ ...entry, weight: Math.sqrt(entry.count) }))
  );
}

function rateShiftedChord({ rootPitchClass, suffix }, semitones, instrument) {
  const rootName = formatNoteName(rootPitchClass + semitones, 'sharp');
  const [voicing] = getVoicings(formatChordSymbol({ rootName, suffix }), instrument);
  return voicing ? rateVoicingDifficulty(voicing) : UNPLAYABLE_DIFFICULTY;
}

/**
 * Ranks the capo frets 0-7 for a parsed sheet by the difficulty of the resulting voicings.
 * @param {import('./sheetParser').ParsedSheet} sheet
 * @param {{ semitones?: number, tuningPitches?: number[], fretCount?: number }} [options] `semitones` shifts
 *   the sounding key first.
 * @returns {CapoRating[]} Easiest first. Empty without chords.
 */
export function rankSheetCapoFrets(sheet, { semitones = 0, ...instrument } = {}) {
  const chords = listWeightedChords(sheet.chords);
  if (chords.length === 0) return [];
  const totalWeight = chords.reduce((sum, { weight }) => sum + weight, 0);
  return createRange(0, MAX_SUGGESTED_FRET)
    .map((capoFret) => {
      const shapeShift = semitones + sheet.capoFret - capoFret;
      const weightedSum = chords.reduce(
        (sum, chord) => sum + chord.weight * rateShiftedChord(chord, shapeShift, instrument),
        0,
      );
      return { capoFret, difficulty: weightedSum / totalWeight + COST_PER_CAPO_FRET * capoFret };
    })
    .sort((first, second) => first.difficulty - second.difficulty);
}

/**
 * Ranks the capo frets 0-7 for the text of a sheet.
 * @param {string} text
 * @param {Parameters<typeof rankSheetCapoFrets>[1]} [options]
 * @returns {CapoRating[]} Easiest first. Empty without chords.
 */
export function rankCapoFrets(text, options) {
  return rankSheetCapoFrets(parseSheet(text), options);
}
