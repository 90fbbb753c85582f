import { parseChordSymbol } from '../theory/chordSymbols';
import { findChordTemplate } from '../theory/chordTemplates';
import { transposeChordSymbol } from '../theory/chordTransposition';
import { getChromaticDegree, getNoteDegree } from '../theory/degrees';
import { buildDiatonicChords } from '../theory/diatonicChords';
import { parseKeyName } from '../theory/keys';
import { getPitchClass, parseNoteName } from '../theory/notes';
import { formatNumeral } from '../theory/numerals';
import { chooseScaleRootName, findScale } from '../theory/scales';

/**
 * @typedef {import('./progressions').ProgressionKey} ProgressionKey
 * @typedef {import('../theory/modes').RootedScale & { keyType: string, title: string }} SpelledKey
 */

// A minor key also takes chords from harmonic minor, above all its major V.
const KEY_SCALES = { major: [findScale('major')], minor: [findScale('minor'), findScale('harmonic minor')] };
const DOMINANT_INDEX = 4;
const PASSING_DIMINISHED_DEGREES = ['#1', '#2', '#5', '#6'];

/**
 * Names the tonic and the scale of a key.
 * @param {ProgressionKey} key
 * @param {import('../theory/notes').Enharmonic} enharmonic
 * @returns {SpelledKey} `title` is like "F# minor".
 */
export function spellKey({ keyRoot, keyType }, enharmonic) {
  const [scale] = KEY_SCALES[keyType];
  const rootName = chooseScaleRootName(keyRoot, scale, enharmonic);
  return { rootName, scale, keyType, title: `${rootName} ${keyType}` };
}

/**
 * Lists the diatonic chords of a key. A minor key has both v and V.
 * @param {SpelledKey} key
 * @param {3 | 4} noteCount
 * @returns {import('../theory/diatonicChords').DiatonicChord[]}
 */
export function listKeyChords({ rootName, keyType }, noteCount) {
  const [chords, harmonicChords] = KEY_SCALES[keyType].map((scale) =>
    buildDiatonicChords(rootName, scale, { noteCount }),
  );
  if (harmonicChords) chords.splice(DOMINANT_INDEX + 1, 0, harmonicChords[DOMINANT_INDEX]);
  return chords;
}

/** The degree ignores spelling, so A# in C is bVII, except that C#dim is #i°. */
function getRootDegree({ rootName, rootPitchClass, degrees }, tonicName) {
  const spelledDegree = getNoteDegree(tonicName, rootName);
  const isPassingDiminished = degrees.includes('b5') && PASSING_DIMINISHED_DEGREES.includes(spelledDegree);
  return isPassingDiminished ? spelledDegree : getChromaticDegree(rootPitchClass - parseNoteName(tonicName));
}

/**
 * Returns the function of a chord in a key.
 * @param {string} symbol A restored record can hold text that is not a chord. Its numeral is "?".
 * @param {SpelledKey} key
 * @returns {{ numeral: string, isOutsideKey: boolean }}
 */
export function analyzeChord(symbol, { rootName, keyType }) {
  const chord = parseChordSymbol(symbol);
  if (!chord) return { numeral: '?', isOutsideKey: false };
  const suffix = findChordTemplate(chord)?.symbol ?? chord.suffix;
  const intervals = chord.pitchClasses.map((pitchClass) =>
    getPitchClass(pitchClass - parseNoteName(rootName)),
  );
  return {
    numeral: formatNumeral(getRootDegree(chord, rootName), { suffix, degrees: chord.degrees }),
    isOutsideKey: !KEY_SCALES[keyType].some((scale) =>
      intervals.every((semitones) => scale.intervals.includes(semitones)),
    ),
  };
}

/**
 * Moves a progression to another tonic, and transposes every chord.
 * @param {import('./progressions').Progression} progression
 * @param {number} keyRoot 0-11.
 * @param {import('../theory/notes').Enharmonic} enharmonic
 * @returns {import('./progressions').Progression}
 */
export function transposeProgression(progression, keyRoot, enharmonic) {
  const { title } = spellKey({ keyRoot, keyType: progression.keyType }, enharmonic);
  const transposition = {
    semitones: keyRoot - progression.keyRoot,
    key: parseKeyName(title),
    spelling: 'degree',
  };
  const chords = progression.chords.map((chord) => ({
    ...chord,
    symbol: transposeChordSymbol(chord.symbol, transposition),
  }));
  return { ...progression, keyRoot, chords };
}
