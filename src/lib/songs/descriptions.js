import { transposeChordSymbol } from '../theory/chordTransposition';
import { getPitchClass } from '../theory/notes';

/** @typedef {import('./transposition').Arrangement} Arrangement */

const MAX_LISTED_TOKEN_COUNT = 5;
const MAX_LISTED_TOKEN_LENGTH = 24;

/**
 * Formats a shift with its sign.
 * @param {number} semitones
 * @returns {string} For example "+2" or "−3".
 */
export function formatShift(semitones) {
  return semitones < 0 ? `−${-semitones}` : `+${semitones}`;
}

/**
 * Formats a capo position for use inside a sentence.
 * @param {number} capoFret 0-12.
 * @returns {string} For example "capo 5" or "no capo".
 */
function formatCapo(capoFret) {
  return capoFret === 0 ? 'no capo' : `capo ${capoFret}`;
}

/**
 * States what a key and a capo mean together.
 * @param {Arrangement} arrangement
 * @returns {string} For example "Sounds in F · capo 5 · play C shapes".
 */
export function describeArrangement({ soundingKey, capoFret, transposition }) {
  const summary = `Sounds in ${soundingKey.name} · ${formatCapo(capoFret)}`;
  return capoFret === 0 ? summary : `${summary} · play ${transposition.key.name} shapes`;
}

/**
 * Describes a saved song without its text.
 * @param {{ soundingKeyName: string | null, lastShift: number, capoFret: number }} song
 * @returns {string} For example "In A · transposed +2 · no capo".
 */
export function describeSong({ soundingKeyName, lastShift, capoFret }) {
  const shiftText = lastShift === 0 ? 'original key' : `transposed ${formatShift(lastShift)}`;
  return [soundingKeyName && `In ${soundingKeyName}`, shiftText, formatCapo(capoFret)]
    .filter(Boolean)
    .join(' · ');
}

/**
 * Lists what the user should know about the parts of a result that were not transposed.
 * @param {Arrangement} arrangement
 * @returns {string[]} Messages for the user.
 */
export function listArrangementWarnings({ flaggedTokens, lines, transposition }) {
  const warnings = [];
  const tokens = [...new Set(flaggedTokens)];
  if (tokens.length > 0) {
    const listedTokens = tokens
      .slice(0, MAX_LISTED_TOKEN_COUNT)
      .map((token) => token.slice(0, MAX_LISTED_TOKEN_LENGTH));
    const remainder =
      tokens.length > listedTokens.length ? ` and ${tokens.length - listedTokens.length} more` : '';
    warnings.push(`Not recognised, so kept as written: ${listedTokens.join(', ')}${remainder}`);
  }
  if (getPitchClass(transposition.semitones) !== 0 && lines.some(({ kind }) => kind === 'tablature')) {
    warnings.push('The tab still shows the original frets.');
  }
  return warnings;
}

/**
 * Lists the distinct chords to play.
 * @param {import('./sheetParser').ParsedSheet} sheet
 * @param {Arrangement} arrangement
 * @returns {string[]} Symbols, in order of first occurrence.
 */
export function listArrangedChords({ chords }, { transposition }) {
  const writtenSymbols = [...new Set(chords.map(({ symbol }) => symbol))];
  return [...new Set(writtenSymbols.map((symbol) => transposeChordSymbol(symbol, transposition)))];
}

/**
 * Returns the text to copy or share. It starts with the key and capo where the sheet alone would mislead.
 * @param {import('./sheetParser').ParsedSheet} sheet
 * @param {Arrangement} arrangement
 * @returns {string}
 */
export function formatSharedText(sheet, arrangement) {
  const needsSummary =
    arrangement.capoFret !== sheet.capoFret || arrangement.lines.some(({ isOutdated }) => isOutdated);
  return needsSummary ? `${describeArrangement(arrangement)}\n\n${arrangement.text}` : arrangement.text;
}
