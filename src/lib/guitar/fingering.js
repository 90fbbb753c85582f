import { FINGER_COUNT } from '../../constants/limits';
import { getFrettedRange } from './strings';

/**
 * @typedef {(number | null)[]} Fingers Six finger numbers (1 is the index finger), low E first. Null for an
 *   open or muted string.
 * @typedef {{ fret: number, stringIndexes: number[] }} FingerGroup The notes that one finger frets.
 */

// FINGER_CHOICES[n] lists every ascending choice of n fingers that includes finger 1.
const FINGER_CHOICES = [
  [[]],
  [[1]],
  [
    [1, 2],
    [1, 3],
    [1, 4],
  ],
  [
    [1, 2, 3],
    [1, 3, 4],
    [1, 2, 4],
  ],
  [[1, 2, 3, 4]],
];
// Maximum distance in frets from finger 1: two between neighbouring fingers, but one between 2 and 3.
const MAX_FRET_OFFSETS = { 1: 0, 2: 2, 3: 3, 4: 5 };

/** Returns one group per fretted note, ordered by fret and then by string. */
function listSingleNoteGroups(frets) {
  const groups = [];
  frets.forEach((fret, stringIndex) => {
    if (fret > 0) groups.push({ fret, stringIndexes: [stringIndex] });
  });
  return groups.sort((first, second) => first.fret - second.fret);
}

/** Merges the notes on the lowest fret, unless the barre would cover an open or muted string. */
function mergeLowestFret(groups, frets) {
  const { fret } = groups[0];
  const stringIndexes = groups.filter((group) => group.fret === fret).map((group) => group.stringIndexes[0]);
  const isBarrePossible = frets.slice(stringIndexes[0], stringIndexes.at(-1)).every((other) => other > 0);
  // A barre also touches the higher strings, so they cannot ring open.
  if (!isBarrePossible || frets.includes(0, stringIndexes[0])) return groups;
  return [{ fret, stringIndexes }, ...groups.slice(stringIndexes.length)];
}

/** Merges the adjacent notes on the highest fret, if no higher string has to sound. */
function mergeHighestFret(groups, frets) {
  const {
    fret,
    stringIndexes: [lastStringIndex],
  } = groups.at(-1);
  if (frets.slice(lastStringIndex + 1).some((other) => other !== null)) return groups;
  const stringIndexes = [lastStringIndex];
  while (frets[stringIndexes[0] - 1] === fret) stringIndexes.unshift(stringIndexes[0] - 1);
  return [...groups.slice(0, -stringIndexes.length), { fret, stringIndexes }];
}

/** Returns the distance from one finger per fret, or Infinity when a stretch exceeds its limit. */
function rateFingerChoice(groups, fingerChoice) {
  let cost = 0;
  for (let index = 1; index < groups.length; index++) {
    const maxDistance = MAX_FRET_OFFSETS[fingerChoice[index]] - MAX_FRET_OFFSETS[fingerChoice[index - 1]];
    if (groups[index].fret - groups[index - 1].fret > Math.min(maxDistance, 2)) return Infinity;
    cost += Math.abs(groups[index].fret - groups[0].fret - (fingerChoice[index] - 1));
  }
  return cost;
}

/**
 * Assigns fingers to a shape, with a barre only where four fingers are not enough.
 * @param {import('./strings').Frets} frets
 * @returns {Fingers | null} Null when no fingering is within the stretch limits.
 */
export function assignFingers(frets) {
  let groups = listSingleNoteGroups(frets);
  const hasUnreachableGroups = () =>
    groups.length > FINGER_COUNT ||
    FINGER_CHOICES[groups.length].every((choice) => rateFingerChoice(groups, choice) === Infinity);
  if (hasUnreachableGroups()) groups = mergeLowestFret(groups, frets);
  if (hasUnreachableGroups()) groups = mergeHighestFret(groups, frets);
  if (hasUnreachableGroups()) return null;

  const bestChoice = FINGER_CHOICES[groups.length].reduce((best, choice) =>
    rateFingerChoice(groups, choice) < rateFingerChoice(groups, best) ? choice : best,
  );
  const fingers = frets.map(() => null);
  groups.forEach(({ stringIndexes }, groupIndex) => {
    for (const stringIndex of stringIndexes) fingers[stringIndex] = bestChoice[groupIndex];
  });
  return fingers;
}

/**
 * Lists the barres of a voicing: each finger that frets several strings on one fret.
 * @param {{ frets: import('./strings').Frets, fingers: Fingers }} voicing
 * @returns {{ finger: number, fret: number, firstStringIndex: number, lastStringIndex: number }[]}
 */
export function findBarres({ frets, fingers }) {
  const barres = [];
  for (let finger = 1; finger <= FINGER_COUNT; finger++) {
    const firstStringIndex = fingers.indexOf(finger);
    const lastStringIndex = fingers.lastIndexOf(finger);
    if (firstStringIndex !== lastStringIndex && frets[firstStringIndex] === frets[lastStringIndex]) {
      barres.push({ finger, fret: frets[firstStringIndex], firstStringIndex, lastStringIndex });
    }
  }
  return barres;
}

/**
 * Returns whether one hand covers a fret range: four frets, or five from fret 5 up.
 * @param {number} startFret Lowest fretted fret.
 * @param {number} endFret Highest fretted fret.
 * @returns {boolean}
 */
export function isSpanPlayable(startFret, endFret) {
  return endFret - startFret < (startFret >= 5 ? 5 : 4);
}

/**
 * Returns the first fret of a chord diagram: 1 when the shape fits below fret 5, otherwise its lowest fret.
 * @param {import('./strings').Frets} frets
 * @returns {number} 1-24.
 */
export function getBaseFret(frets) {
  const { startFret, endFret } = getFrettedRange(frets);
  return endFret <= 4 ? 1 : startFret;
}
