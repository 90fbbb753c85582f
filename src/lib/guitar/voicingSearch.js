import { STRING_COUNT } from '../../constants/limits';
import { getToneConstraints } from './chordTones';
import { rateFingering, rateFretRange } from './difficulty';
import { assignFingers, getBaseFret } from './fingering';
import { enumerateShapes } from './shapeEnumeration';
import { getFrettedRange } from './strings';

/**
 * @typedef {object} Voicing
 * @property {import('./strings').Frets} frets
 * @property {import('./fingering').Fingers} fingers
 * @property {number} baseFret First fret of the diagram.
 */

const SHAPE_COSTS = {
  mutedBassString: 0.7,
  mutedTrebleString: 1.1,
  mutedInnerString: 2.2,
  fewerThanFourStrings: 1.5,
  openStringInHighPosition: 2.4,
  descendingPitch: 1.5,
  lowRegisterSecond: 1.5,
  missingPreferredTone: 2.5,
  inversion: 4,
};
const FINGERING_WEIGHT = 0.6;
// Added once for each selected voicing in the same position, which spreads the result over the neck.
const REPEATED_POSITION_COST = 2.5;
// Seconds below this pitch (C3) sound indistinct.
const LOW_REGISTER_LIMIT = 48;
// Only the best shapes get a fingering, which is the expensive step.
const MAX_CANDIDATE_COUNT = 48;

function getMutedStringCost(stringIndex, firstIndex, lastIndex) {
  if (stringIndex < firstIndex) return SHAPE_COSTS.mutedBassString;
  return stringIndex > lastIndex ? SHAPE_COSTS.mutedTrebleString : SHAPE_COSTS.mutedInnerString;
}

/**
 * Rates a shape by its sound and its hand position, before it has a fingering.
 * @param {import('./strings').Frets} frets At least one string sounds.
 * @param {import('./chordTones').ToneConstraints} constraints
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @returns {number} Non-negative; lower is better.
 */
export function rateShape(frets, { preferredMask, bassPitchClass }, tuningPitches) {
  const { startFret, endFret } = getFrettedRange(frets);
  let firstIndex = 0;
  while (frets[firstIndex] === null) firstIndex++;
  let lastIndex = STRING_COUNT - 1;
  while (frets[lastIndex] === null) lastIndex--;

  let cost = rateFretRange(startFret, endFret);
  let missingMask = preferredMask;
  let soundingCount = 0;
  let previousPitch = -Infinity;
  let lowestPitch = Infinity;
  for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex++) {
    const fret = frets[stringIndex];
    if (fret === null) {
      cost += getMutedStringCost(stringIndex, firstIndex, lastIndex);
      continue;
    }
    const pitch = tuningPitches[stringIndex] + fret;
    if (fret === 0 && endFret > 4 && stringIndex > firstIndex) cost += SHAPE_COSTS.openStringInHighPosition;
    if (pitch < previousPitch) cost += SHAPE_COSTS.descendingPitch;
    if (pitch - previousPitch <= 2 && previousPitch < LOW_REGISTER_LIMIT)
      cost += SHAPE_COSTS.lowRegisterSecond;
    if (pitch < lowestPitch) lowestPitch = pitch;
    missingMask &= ~(1 << (pitch % 12));
    soundingCount++;
    previousPitch = pitch;
  }
  if (soundingCount < 4) cost += SHAPE_COSTS.fewerThanFourStrings;
  if (missingMask !== 0) cost += SHAPE_COSTS.missingPreferredTone;
  if (lowestPitch % 12 !== bassPitchClass) cost += SHAPE_COSTS.inversion;
  return cost;
}

/**
 * Combines a shape, its fingering and its rating into an input of `selectVoicings`.
 * @param {import('./strings').Frets} frets
 * @param {import('./fingering').Fingers} fingers
 * @param {number} shapeCost A result of `rateShape`.
 * @returns {{ voicing: Voicing, startFret: number, cost: number }}
 */
export function createCandidate(frets, fingers, shapeCost) {
  const voicing = { frets, fingers, baseFret: getBaseFret(frets) };
  const cost = shapeCost + FINGERING_WEIGHT * rateFingering(voicing);
  return { voicing, startFret: getFrettedRange(frets).startFret, cost };
}

/** Two shapes are variants when they differ only in which strings are muted. */
function areShapeVariants(first, second) {
  return first.every((fret, index) => fret === second[index] || fret === null || second[index] === null);
}

/**
 * Appends the best candidates to a list of voicings, preferring new positions and skipping variants.
 * @param {Voicing[]} initialVoicings
 * @param {ReturnType<typeof createCandidate>[]} candidates
 * @param {number} voicingCount Maximum length of the result.
 * @returns {Voicing[]}
 */
export function selectVoicings(initialVoicings, candidates, voicingCount) {
  const voicings = [];
  let remaining = candidates.map((candidate) => ({ ...candidate }));

  function addVoicing(voicing) {
    voicings.push(voicing);
    const { startFret } = getFrettedRange(voicing.frets);
    remaining = remaining.filter((candidate) => !areShapeVariants(candidate.voicing.frets, voicing.frets));
    for (const candidate of remaining) {
      if (Math.abs(candidate.startFret - startFret) <= 1) candidate.cost += REPEATED_POSITION_COST;
    }
  }

  initialVoicings.forEach(addVoicing);
  while (voicings.length < voicingCount && remaining.length > 0) {
    addVoicing(
      remaining.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).voicing,
    );
  }
  return voicings;
}

function findCandidates(constraints, bassMask, instrument) {
  const ratedShapes = enumerateShapes({ ...constraints, bassMask }, instrument)
    .map((frets) => ({ frets, cost: rateShape(frets, constraints, instrument.tuningPitches) }))
    .sort((first, second) => first.cost - second.cost);
  const candidates = [];
  for (const { frets, cost } of ratedShapes) {
    const fingers = assignFingers(frets);
    if (fingers) candidates.push(createCandidate(frets, fingers, cost));
    if (candidates.length === MAX_CANDIDATE_COUNT) break;
  }
  return candidates;
}

/**
 * Searches the neck for valid, playable voicings. Inversions are used only when too few shapes have the
 * root in the bass, and never for a slash chord.
 * @param {import('../theory/chordSymbols').ParsedChord} chord
 * @param {{ tuningPitches: number[], fretCount: number }} instrument
 * @param {number} voicingCount Maximum length of the result.
 * @param {Voicing[]} [initialVoicings] Voicings that start the result.
 * @returns {Voicing[]} Best first; empty when the chord has no playable shape.
 */
export function searchVoicings(chord, instrument, voicingCount, initialVoicings = []) {
  const constraints = getToneConstraints(chord);
  const bassMask = 1 << constraints.bassPitchClass;
  const voicings = selectVoicings(
    initialVoicings,
    findCandidates(constraints, bassMask, instrument),
    voicingCount,
  );
  if (voicings.length >= voicingCount || chord.bassPitchClass !== null) return voicings;
  const inversions = findCandidates(constraints, constraints.allowedMask & ~bassMask, instrument);
  return selectVoicings(voicings, inversions, voicingCount);
}
