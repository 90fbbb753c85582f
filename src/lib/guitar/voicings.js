import chordVoicings from '../../../assets/data/chordVoicings.json';
import { DEFAULT_FRET_COUNT } from '../../constants/limits';
import { STANDARD_TUNING_PITCHES } from '../../constants/tunings';
import { createLruCache } from '../lruCache';
import { parseChordSymbol } from '../theory/chordSymbols';
import { findChordTemplate } from '../theory/chordTemplates';
import { getPitchClass } from '../theory/notes';
import { getToneConstraints, satisfiesToneConstraints } from './chordTones';
import { getFrettedRange } from './strings';
import { searchVoicings } from './voicingSearch';

const SEARCHED_VOICING_COUNT = 6;

const voicingCache = createLruCache(256);
const voicingsByTemplateId = new Map();
for (const voicing of chordVoicings) {
  if (!voicingsByTemplateId.has(voicing.templateId)) voicingsByTemplateId.set(voicing.templateId, []);
  voicingsByTemplateId.get(voicing.templateId).push(voicing);
}

function findBundledVoicings(chord, { tuningPitches, fretCount }) {
  const template = findChordTemplate(chord);
  // With every string lowered by one interval, the standard shapes sound the chord that is this much lower.
  const tuningOffset = tuningPitches[0] - STANDARD_TUNING_PITCHES[0];
  const hasStandardIntervals = tuningPitches.every(
    (pitch, index) => pitch - STANDARD_TUNING_PITCHES[index] === tuningOffset,
  );
  if (!template || chord.bassName || !hasStandardIntervals) return [];
  const shapeRoot = getPitchClass(chord.rootPitchClass - tuningOffset);
  // A symbol can share a template's pitch classes and require more of them: C9add4 needs the 3rd that C11 omits.
  const constraints = getToneConstraints(chord);
  return voicingsByTemplateId
    .get(template.id)
    .filter(
      ({ root, frets }) =>
        root === shapeRoot &&
        getFrettedRange(frets).endFret <= fretCount &&
        satisfiesToneConstraints(frets, constraints, tuningPitches),
    );
}

/**
 * Returns playable voicings of a chord: bundled ones where they apply, and searched ones otherwise.
 * @param {string} symbol Any text that `parseChordSymbol` accepts.
 * @param {object} [options]
 * @param {number[]} [options.tuningPitches] Six MIDI numbers, low E first.
 * @param {number} [options.fretCount] 12-24.
 * @returns {import('./voicingSearch').Voicing[]} Most familiar first. Empty when `symbol` is not a chord or
 *   has no playable shape. The array is cached, so callers must not modify it.
 */
export function getVoicings(
  symbol,
  { tuningPitches = STANDARD_TUNING_PITCHES, fretCount = DEFAULT_FRET_COUNT } = {},
) {
  return voicingCache.getOrCreate(`${symbol}|${tuningPitches}|${fretCount}`, () => {
    const chord = parseChordSymbol(symbol);
    if (!chord) return [];
    const instrument = { tuningPitches, fretCount };
    const bundledVoicings = findBundledVoicings(chord, instrument);
    return bundledVoicings.length > 0
      ? bundledVoicings
      : searchVoicings(chord, instrument, SEARCHED_VOICING_COUNT);
  });
}
