import { findBarres } from './fingering';
import { getFrettedRange } from './strings';

// Indexed by the distance between the lowest and the highest fretted fret.
const SPAN_COSTS = [0, 0, 0.4, 1.6, 4];
const FINGER_COST = 0.5;
const POSITION_COST_PER_FRET = 0.15;
const BARRE_COST = 1;
const BARRE_COST_PER_STRING = 0.25;

/**
 * Rates the stretch and the position of a shape: the part of its difficulty that needs no fingering.
 * @param {number} startFret Lowest fretted fret, or 0.
 * @param {number} endFret Highest fretted fret, at most 4 above `startFret`.
 * @returns {number} Non-negative; lower is easier.
 */
export function rateFretRange(startFret, endFret) {
  return SPAN_COSTS[endFret - startFret] + POSITION_COST_PER_FRET * startFret;
}

/**
 * Rates the finger count and the barres of a voicing.
 * @param {{ frets: import('./strings').Frets, fingers: import('./fingering').Fingers }} voicing
 * @returns {number} Non-negative; lower is easier.
 */
export function rateFingering(voicing) {
  const fingerCount = new Set(voicing.fingers.filter(Boolean)).size;
  return findBarres(voicing).reduce(
    (cost, barre) =>
      cost + BARRE_COST + BARRE_COST_PER_STRING * (barre.lastStringIndex - barre.firstStringIndex),
    FINGER_COST * fingerCount,
  );
}

/**
 * Rates how hard a playable voicing is to fret.
 * @param {{ frets: import('./strings').Frets, fingers: import('./fingering').Fingers }} voicing
 * @returns {number} About 1.3 for Em, 2 for C and 5 for a full barre chord.
 */
export function rateVoicingDifficulty(voicing) {
  const { startFret, endFret } = getFrettedRange(voicing.frets);
  return rateFretRange(startFret, endFret) + rateFingering(voicing);
}
