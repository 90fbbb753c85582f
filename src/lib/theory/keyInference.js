import { getDegreeSemitones } from './degrees';
import { createKey, getRelativeMajorTonic, parseKeyName } from './keys';
import { createPitchClassMask, PITCH_CLASSES } from './notes';

// Semitones above the tonic of a major key.
const SCALE_INTERVALS = [0, 2, 4, 5, 7, 9, 11];
const RELATIVE_MINOR_TONIC_INTERVALS = [9, 0, 4];
const RELATIVE_MINOR_DOMINANT_INTERVALS = [4, 8, 11];

const TRIAD_DEGREES = ['1', 'b3', '3', 'b5', '5', '#5'];
const CANDIDATE_KEYS = ['major', 'minor'].flatMap((keyType) =>
  PITCH_CLASSES.map((pitchClass) => createKey(pitchClass, keyType)),
);

function createIntervalMask(rootPitchClass, intervals) {
  return createPitchClassMask(intervals.map((interval) => rootPitchClass + interval));
}

/** Counts the chords by the mask of their triad. Sevenths are ignored, or a blues would fit no key. */
function countTriads(chords) {
  const masksBySymbol = new Map();
  const countsByMask = new Map();
  for (const { symbol, rootPitchClass, degrees } of chords) {
    if (!masksBySymbol.has(symbol)) {
      const intervals = degrees.filter((degree) => TRIAD_DEGREES.includes(degree)).map(getDegreeSemitones);
      masksBySymbol.set(symbol, createIntervalMask(rootPitchClass, intervals));
    }
    const mask = masksBySymbol.get(symbol);
    countsByMask.set(mask, (countsByMask.get(mask) ?? 0) + 1);
  }
  return countsByMask;
}

/** A minor key's major dominant counts as diatonic when the minor tonic chord is present too. */
function countDiatonicChords(countsByMask, majorTonic) {
  const scaleMask = createIntervalMask(majorTonic, SCALE_INTERVALS);
  const hasMinorTonic = countsByMask.has(createIntervalMask(majorTonic, RELATIVE_MINOR_TONIC_INTERVALS));
  const dominantMask = createIntervalMask(majorTonic, RELATIVE_MINOR_DOMINANT_INTERVALS);
  let diatonicCount = 0;
  countsByMask.forEach((count, mask) => {
    if ((mask & ~scaleMask) === 0 || (hasMinorTonic && mask === dominantMask)) diatonicCount += count;
  });
  return diatonicCount;
}

function isTonicChord({ rootPitchClass, degrees }, { tonicPitchClass, keyType }) {
  if (rootPitchClass !== tonicPitchClass) return false;
  const isDominant = degrees.includes('3') && degrees.includes('b7');
  return !isDominant && !degrees.includes(keyType === 'major' ? 'b3' : '3');
}

/** Applies each predicate in order, skipping one that no remaining key satisfies. */
function breakTie(keys, predicates) {
  return predicates.reduce(
    (remainingKeys, predicate) =>
      remainingKeys.some(predicate) ? remainingKeys.filter(predicate) : remainingKeys,
    keys,
  )[0];
}

/** Names the tonic as the chords do, so that a song written in F# is not reported as Gb. */
function matchTonicSpelling(key, chords) {
  const chord = chords.find(({ rootPitchClass }) => rootPitchClass === key.tonicPitchClass);
  return chord ? parseKeyName(`${chord.rootName} ${key.keyType}`) : key;
}

/**
 * Infers the key in which the most chords are diatonic. A tie goes to the first chord, then to the last.
 * @param {import('./chordSymbols').ParsedChord[]} chords In playing order, with repetitions.
 * @param {import('./keys').Key[]} [statedKeys] Keys that the source names. One of them is the result if it
 *   fits as well as any key, or if the first chord is its tonic.
 * @returns {import('./keys').Key | null} Null when `chords` is empty.
 */
export function inferKey(chords, statedKeys = []) {
  if (chords.length === 0) return null;
  const countsByMask = countTriads(chords);
  const diatonicCounts = PITCH_CLASSES.map((majorTonic) => countDiatonicChords(countsByMask, majorTonic));
  const maxDiatonicCount = Math.max(...diatonicCounts);
  const hasBestFit = (key) => diatonicCounts[getRelativeMajorTonic(key)] === maxDiatonicCount;
  const startsOnTonic = (key) => isTonicChord(chords[0], key);

  const statedKey = statedKeys.find(startsOnTonic) ?? statedKeys.find(hasBestFit);
  const inferredKey = breakTie(CANDIDATE_KEYS.filter(hasBestFit), [
    startsOnTonic,
    (key) => isTonicChord(chords.at(-1), key),
    (key) => chords.some((chord) => isTonicChord(chord, key)),
    (key) => chords[0].rootPitchClass === key.tonicPitchClass,
  ]);
  return matchTonicSpelling(statedKey ?? inferredKey, chords);
}
