import { createKey, getRelativeMajorTonic, parseKeyName, transposeKey } from '../theory/keys';
import { getPitchClass } from '../theory/notes';
import { rewriteChord, rewriteLine } from './chordRewriting';
import { parseSheet } from './sheetParser';

/**
 * @typedef {object} ArrangedLine
 * @property {import('./sheetParser').SheetLine['kind']} kind
 * @property {import('./chordRewriting').LineSegment[]} segments
 * @property {boolean} isOutdated True for a capo or key statement that the arrangement contradicts.
 *
 * @typedef {object} Arrangement
 * @property {string} text
 * @property {string[]} flaggedTokens
 * @property {ArrangedLine[]} lines
 * @property {number} capoFret 0-12.
 * @property {import('../theory/keys').Key} soundingKey
 * @property {import('../theory/chordTransposition').Transposition} transposition From the written chords to
 *   the shapes to play. Its `key` is the key of those shapes.
 */

function createChordRewriter(transposition) {
  if (getPitchClass(transposition.semitones) === 0) return ({ text }) => text;
  const rewrittenTexts = new Map();
  return (token) => {
    if (!rewrittenTexts.has(token.text)) rewrittenTexts.set(token.text, rewriteChord(token, transposition));
    return rewrittenTexts.get(token.text);
  };
}

/**
 * Rewrites a sheet as the shapes that sound in a key with a capo.
 * @param {import('./sheetParser').ParsedSheet} sheet
 * @param {object} options
 * @param {number} options.semitones The shift of the sounding pitch.
 * @param {import('../theory/keys').Key} options.soundingKey After that shift.
 * @param {number} options.capoFret 0-12. It replaces the capo that the sheet states.
 * @param {import('../theory/chordTransposition').Spelling} [options.spelling]
 * @returns {Arrangement}
 */
export function arrangeSheet(sheet, { semitones, soundingKey, capoFret, spelling }) {
  const transposition = {
    semitones: semitones + sheet.capoFret - capoFret,
    key: transposeKey(soundingKey, -capoFret),
    spelling,
  };
  const getChordText = createChordRewriter(transposition);
  const isChanged = getPitchClass(semitones) !== 0 || capoFret !== sheet.capoFret;
  const isContradicted = ({ statedCapoFret, statedKey }) =>
    (statedCapoFret ?? capoFret) !== capoFret ||
    (Boolean(statedKey) && getRelativeMajorTonic(statedKey) !== getRelativeMajorTonic(soundingKey));

  let text = '';
  const lines = sheet.lines.map((line) => {
    const segments = rewriteLine(line, getChordText);
    text += segments.map((segment) => segment.text).join('') + line.ending;
    return { kind: line.kind, segments, isOutdated: isChanged && isContradicted(line) };
  });
  return { text, flaggedTokens: sheet.flaggedTokens, lines, capoFret, soundingKey, transposition };
}

function parseKeyOption(optionName, keyName) {
  const key = parseKeyName(keyName);
  if (!key) throw new RangeError(`${optionName} must name a major or minor key, received "${keyName}"`);
  return key;
}

function getShiftToKey(sourceKey, targetKey, isSourceInferred) {
  // Inference cannot tell a key from its relative, so an inferred key moves to the target's key signature.
  const semitones = isSourceInferred
    ? getRelativeMajorTonic(targetKey) - getRelativeMajorTonic(sourceKey)
    : targetKey.tonicPitchClass - sourceKey.tonicPitchClass;
  const keepsTargetKey = isSourceInferred || sourceKey.keyType === targetKey.keyType;
  return { semitones, soundingKey: keepsTargetKey ? targetKey : transposeKey(sourceKey, semitones) };
}

/**
 * Transposes the chords of a sheet. All other text is unchanged, and no text throws.
 * @param {string} text A chord list, bar lines, chords above lyrics or ChordPro.
 * @param {object} [options]
 * @param {number} [options.semitones] Any integer. Ignored when `toKey` is given.
 * @param {string} [options.fromKey] The key that the sheet sounds in, such as "F#" or "Dm". Inferred by default.
 * @param {string} [options.toKey] The key that the result sounds in.
 * @param {number} [options.capoFret] 0-12. Defaults to the capo that the text states, or 0.
 * @param {import('../theory/chordTransposition').Spelling} [options.spelling]
 * @returns {Arrangement}
 */
export function transposeSheet(text, { semitones = 0, fromKey, toKey, capoFret, spelling } = {}) {
  const sheet = parseSheet(text);
  const sourceKey = fromKey ? parseKeyOption('fromKey', fromKey) : (sheet.soundingKey ?? createKey(0));
  const shift = toKey
    ? getShiftToKey(sourceKey, parseKeyOption('toKey', toKey), !fromKey)
    : { semitones, soundingKey: transposeKey(sourceKey, semitones) };
  return arrangeSheet(sheet, { ...shift, capoFret: capoFret ?? sheet.capoFret, spelling });
}
