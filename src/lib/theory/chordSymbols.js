import { createLruCache } from '../lruCache';
import { normalizeMusicText } from '../text';
import { parseChordSuffix } from './chordSuffixes';
import { getDegreeSemitones, spellDegree } from './degrees';
import { createPitchClassMask, parseNoteName, PITCH_CLASSES } from './notes';

/**
 * @typedef {object} ParsedChord
 * @property {string} symbol The symbol with an upper-case root and bass, and ASCII accidentals.
 * @property {string} rootName
 * @property {number} rootPitchClass 0-11.
 * @property {string} suffix
 * @property {string | null} bassName Null without a slash bass.
 * @property {number | null} bassPitchClass 0-11, or null without a slash bass.
 * @property {number[]} pitchClasses Ascending; includes the bass.
 * @property {import('./degrees').Degree[]} degrees See ChordQuality.
 * @property {import('./degrees').Degree[]} stackDegrees See ChordQuality.
 */

const MAX_SYMBOL_LENGTH = 40;
const NOTE = '([A-Ga-g])([#b]|[ -]?(?:[Ss]harp|[Ff]lat|SHARP|FLAT))?';
const SYMBOL_PATTERN = new RegExp(`^${NOTE}\\s*(.*?)(?:\\s*/\\s*${NOTE})?\\**$`);

const qualityCache = createLruCache(512);

function formatMatchedNote(letter, accidental) {
  if (!accidental) return letter.toUpperCase();
  return letter.toUpperCase() + (/#|sharp/i.test(accidental) ? '#' : 'b');
}

/**
 * Parses a chord symbol as people type it: "F#m7b5", "bbΔ", "D/F♯", "C sharp minor".
 * @param {string} text At most 40 characters after trimming.
 * @returns {ParsedChord | null} Null when `text` is not one chord symbol.
 */
export function parseChordSymbol(text) {
  const normalizedText = normalizeMusicText(text);
  const match = normalizedText.length <= MAX_SYMBOL_LENGTH && SYMBOL_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, rootLetter, rootAccidental, suffix, bassLetter, bassAccidental] = match;
  const quality = qualityCache.getOrCreate(suffix, () => parseChordSuffix(suffix));
  if (!quality) return null;

  const rootName = formatMatchedNote(rootLetter, rootAccidental);
  const rootPitchClass = parseNoteName(rootName);
  const bassName = bassLetter ? formatMatchedNote(bassLetter, bassAccidental) : null;
  const bassPitchClass = bassName ? parseNoteName(bassName) : null;
  const pitches = quality.degrees.map((degree) => rootPitchClass + getDegreeSemitones(degree));
  const mask = createPitchClassMask([...pitches, bassPitchClass ?? rootPitchClass]);
  return {
    symbol: formatChordSymbol({ rootName, suffix, bassName }),
    rootName,
    rootPitchClass,
    suffix,
    bassName,
    bassPitchClass,
    pitchClasses: PITCH_CLASSES.filter((pitchClass) => mask & (1 << pitchClass)),
    degrees: quality.degrees,
    stackDegrees: quality.stackDegrees,
  };
}

/**
 * Joins the parts of a chord symbol.
 * @param {{ rootName: string, suffix: string, bassName?: string | null }} chord
 * @returns {string}
 */
export function formatChordSymbol({ rootName, suffix, bassName }) {
  // Without the space, the root C with the suffix b9 would read as Cb9.
  const symbol = suffix[0] === 'b' || suffix[0] === '#' ? `${rootName} ${suffix}` : rootName + suffix;
  return bassName ? `${symbol}/${bassName}` : symbol;
}

/**
 * Spells the tones of a chord from its root. A slash bass outside the chord comes last.
 * @param {{ rootName: string, degrees: import('./degrees').Degree[], bassName?: string | null }} chord
 * @returns {string[]} Note names in the order of `degrees`.
 */
export function spellChordTones({ rootName, degrees, bassName }) {
  const noteNames = degrees.map((degree) => spellDegree(rootName, degree));
  const hasForeignBass = bassName && !noteNames.map(parseNoteName).includes(parseNoteName(bassName));
  return hasForeignBass ? [...noteNames, bassName] : noteNames;
}
