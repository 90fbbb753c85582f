import { formatShortNoteName, parseNoteName } from '../theory/notes';
import { getStringIndex, getStringNumber, listFretPositions } from './strings';

/**
 * Names the note on each string of a shape.
 * @param {import('./strings').Frets} frets
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @param {string[]} chordToneNames Spellings that take precedence over `enharmonic`.
 * @param {import('../theory/notes').Enharmonic} enharmonic
 * @returns {(string | null)[]} Low E first; null for a muted string.
 */
export function spellStringNotes(frets, tuningPitches, chordToneNames, enharmonic) {
  return frets.map((fret, stringIndex) => {
    if (fret === null) return null;
    const pitchClass = (tuningPitches[stringIndex] + fret) % 12;
    return (
      chordToneNames.find((name) => parseNoteName(name) === pitchClass) ??
      formatShortNoteName(pitchClass, enharmonic)
    );
  });
}

/**
 * Describes a voicing for a screen reader, from the low E string up.
 * @param {{ frets: import('./strings').Frets, fingers: import('./fingering').Fingers }} voicing
 * @returns {string} For example "string 6 muted, string 5 fret 3 finger 3, ...".
 */
export function describeVoicing({ frets, fingers }) {
  const describeString = (fret, finger) => {
    if (fret === null) return 'muted';
    if (fret === 0) return 'open';
    return finger ? `fret ${fret} finger ${finger}` : `fret ${fret}`;
  };
  return frets
    .map((fret, index) => `string ${getStringNumber(index)} ${describeString(fret, fingers[index])}`)
    .join(', ');
}

/**
 * Labels the sounding positions of a shape with note names, as markers for the Fretboard.
 * @param {import('./strings').Frets} frets
 * @param {number[]} tuningPitches Six MIDI numbers, low E first.
 * @param {string[]} chordToneNames Root first; may be empty.
 * @param {import('../theory/notes').Enharmonic} enharmonic For notes outside `chordToneNames`.
 * @returns {{ string: number, fret: number, label: string, isRoot: boolean }[]}
 */
export function labelShapePositions(frets, tuningPitches, chordToneNames, enharmonic) {
  const noteNames = spellStringNotes(frets, tuningPitches, chordToneNames, enharmonic);
  return listFretPositions(frets).map((position) => {
    const label = noteNames[getStringIndex(position.string)];
    return { ...position, label, isRoot: label === chordToneNames[0] };
  });
}
