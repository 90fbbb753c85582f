import { formatChordSymbol, parseChordSymbol, spellChordTones } from './chordSymbols';
import { getChromaticDegree, simplifyNoteName, spellDegree } from './degrees';
import { getRelativeMajorTonic } from './keys';
import { formatNoteName, getPitchClass, parseNoteName } from './notes';

/**
 * @typedef {'key' | 'degree'} Spelling "key" writes every accidental as the key does, so the bVII of C is A#.
 *   "degree" writes a root by its degree (Bb), and a chord-tone bass from its chord (D/F#).
 *
 * @typedef {object} Transposition
 * @property {number} semitones Any integer.
 * @property {import('./keys').Key} key The key after the shift.
 * @property {Spelling} [spelling] Defaults to "key".
 */

// Semitones above the tonic of a major key.
const CHROMATIC_INTERVALS = [1, 3, 6, 8, 10];

function spellByDegree(pitch, key) {
  return simplifyNoteName(spellDegree(key.tonicName, getChromaticDegree(pitch - key.tonicPitchClass)));
}

function spellRoot(pitch, degrees, { key, spelling }) {
  if (spelling !== 'degree') return formatNoteName(pitch, key.enharmonic);
  const isChromatic = CHROMATIC_INTERVALS.includes(getPitchClass(pitch - getRelativeMajorTonic(key)));
  const isDiminished = degrees.includes('b3') && degrees.includes('b5');
  // A passing diminished chord is the leading tone of the next degree: C C#dim Dm.
  if (isChromatic && isDiminished) return simplifyNoteName(spellDegree(spellByDegree(pitch + 1, key), '7'));
  return spellByDegree(pitch, key);
}

function spellBass(pitch, chord, { key, spelling }) {
  if (spelling !== 'degree') return formatNoteName(pitch, key.enharmonic);
  const toneName = spellChordTones(chord).find((name) => parseNoteName(name) === getPitchClass(pitch));
  return toneName ? simplifyNoteName(toneName) : spellByDegree(pitch, key);
}

/**
 * Shifts the root and the bass of a chord. It never writes E#, B#, Cb, Fb or a double accidental.
 * @param {import('./chordSymbols').ParsedChord} chord
 * @param {Transposition} transposition
 * @returns {{ rootName: string, suffix: string, bassName: string | null }}
 */
export function transposeChord({ rootPitchClass, bassPitchClass, suffix, degrees }, transposition) {
  const { semitones } = transposition;
  const rootName = spellRoot(rootPitchClass + semitones, degrees, transposition);
  if (bassPitchClass === null) return { rootName, suffix, bassName: null };
  const bassName = spellBass(bassPitchClass + semitones, { rootName, degrees }, transposition);
  return { rootName, suffix, bassName };
}

/**
 * Shifts one chord symbol and keeps its suffix.
 * @param {string} symbol
 * @param {Transposition} transposition
 * @returns {string} `symbol` itself when it is not a chord, or when the shift is a whole number of octaves.
 */
export function transposeChordSymbol(symbol, transposition) {
  const chord = parseChordSymbol(symbol);
  if (!chord || getPitchClass(transposition.semitones) === 0) return symbol;
  return formatChordSymbol(transposeChord(chord, transposition));
}
