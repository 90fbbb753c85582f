import { createRange } from '../collections';
import { buildDiatonicChords } from './diatonicChords';
import { listModes } from './modes';
import { getPitchClass, parseNoteName } from './notes';
import { chooseScaleRootName, findScale, spellScale } from './scales';

/**
 * @typedef {object} CircleSelection
 * @property {number} sectorIndex 0-11, clockwise from C.
 * @property {number} ringIndex 0 (major), 1 (relative minor) or 2 (diminished). That cell's root is the tonic.
 * @property {number} modeIndex Index into MAJOR_SCALE_MODES.
 *
 * @typedef {object} CircleCell
 * @property {number} sectorIndex
 * @property {number} ringIndex
 * @property {string} symbol
 * @property {string | null} numeral Null for a chord outside the selected key.
 * @property {boolean} isTonic
 * @property {boolean} isSelected
 */

export const SECTOR_COUNT = 12;
export const MAJOR_SCALE_MODES = listModes(findScale('major'));

const FIFTH_SEMITONES = 7;
// The rings hold chords I, vi and vii° of a major key, which are the tonics of Ionian, Aeolian and Locrian.
const RING_MODE_INDEXES = [0, 5, 6];
const SIGNATURE_ORDER = {
  sharp: ['F#', 'C#', 'G#', 'D#', 'A#', 'E#', 'B#'],
  flat: ['Bb', 'Eb', 'Ab', 'Db', 'Gb', 'Cb', 'Fb'],
};

function listSectorChords(sectorIndex, enharmonic) {
  const [ionian] = MAJOR_SCALE_MODES;
  const rootName = chooseScaleRootName(getPitchClass(sectorIndex * FIFTH_SEMITONES), ionian, enharmonic);
  const chords = buildDiatonicChords(rootName, ionian);
  return RING_MODE_INDEXES.map((modeIndex) => chords[modeIndex]);
}

/**
 * Lists the chords of the wheel when no key is selected.
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {import('./diatonicChords').DiatonicChord[][]} Indexed by sector, then by ring.
 */
export function listCircleChords(enharmonic) {
  return createRange(0, SECTOR_COUNT - 1).map((sectorIndex) => listSectorChords(sectorIndex, enharmonic));
}

/**
 * Selects a cell. A cell in another ring also selects that ring's mode, so Em selects E minor.
 * @param {CircleSelection} selection
 * @param {{ sectorIndex: number, ringIndex?: number }} cell `sectorIndex` is any integer, and wraps around.
 * @returns {CircleSelection}
 */
export function selectCircleCell(selection, { sectorIndex, ringIndex = selection.ringIndex }) {
  return {
    sectorIndex: ((sectorIndex % SECTOR_COUNT) + SECTOR_COUNT) % SECTOR_COUNT,
    ringIndex,
    modeIndex: ringIndex === selection.ringIndex ? selection.modeIndex : RING_MODE_INDEXES[ringIndex],
  };
}

/**
 * Resolves the selected key, and marks its seven triads on the wheel in that key's spelling.
 * @param {ReturnType<typeof listCircleChords>} circleChords
 * @param {CircleSelection} selection
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {import('./modes').RootedScale & { cells: CircleCell[] }}
 */
export function resolveCircleKey(circleChords, selection, enharmonic) {
  const scale = MAJOR_SCALE_MODES[selection.modeIndex];
  const cellRootName = circleChords[selection.sectorIndex][selection.ringIndex].rootName;
  const rootName =
    selection.modeIndex === RING_MODE_INDEXES[selection.ringIndex]
      ? cellRootName
      : chooseScaleRootName(parseNoteName(cellRootName), scale, enharmonic);
  const keyChords = buildDiatonicChords(rootName, scale);

  const cells = circleChords.flatMap((chords, sectorIndex) =>
    chords.map((chord, ringIndex) => {
      const keyChord = keyChords.find(
        (other) =>
          other.suffix === chord.suffix && parseNoteName(other.rootName) === parseNoteName(chord.rootName),
      );
      const isSelected = sectorIndex === selection.sectorIndex && ringIndex === selection.ringIndex;
      return {
        sectorIndex,
        ringIndex,
        symbol: isSelected ? rootName + chord.suffix : (keyChord ?? chord).symbol,
        numeral: keyChord?.numeral ?? null,
        isTonic: keyChord === keyChords[0],
        isSelected,
      };
    }),
  );
  return { rootName, scale, cells };
}

/**
 * Returns the key signature of a mode of the major scale.
 * @param {import('./modes').RootedScale} mode Its spelling must have no double accidentals.
 * @returns {{ count: number, unit: string, description: string }} For example 2, "sharps" and "2 sharps: F# C#".
 */
export function getKeySignature({ rootName, scale }) {
  const noteNames = spellScale(rootName, scale);
  for (const [accidentalName, order] of Object.entries(SIGNATURE_ORDER)) {
    const alteredNames = order.filter((noteName) => noteNames.includes(noteName));
    const count = alteredNames.length;
    const unit = count === 1 ? accidentalName : `${accidentalName}s`;
    if (count > 0) return { count, unit, description: `${count} ${unit}: ${alteredNames.join(' ')}` };
  }
  return { count: 0, unit: 'sharps or flats', description: 'No sharps or flats' };
}
