import { SLOT_COLOR_KEYS } from '../../constants/colors';
import { MAX_COMPARISON_ITEM_COUNT } from '../../constants/limits';
import { TRIAD_QUALITIES } from '../../constants/triads';
import { describeInvalidTokens, parseChordList } from './chordLists';
import { parseChordSuffix } from './chordSuffixes';
import { spellChordTones } from './chordSymbols';
import { findChordTemplate, getChordTemplateById } from './chordTemplates';
import { chooseRootName } from './degrees';
import { formatScaleTitle } from './modes';
import { parseNoteName } from './notes';
import { chooseScaleRootName, getScaleById, spellScale } from './scales';

/**
 * @typedef {object} ComparisonItem
 * @property {'scale' | 'triad' | 'chord'} kind
 * @property {string} refId A scale id, a triad quality or a chord template id.
 * @property {number} root Pitch class, 0-11.
 * @property {string} color A key in SLOT_COLOR_KEYS, which also identifies the item's slot.
 *
 * @typedef {object} NoteSet
 * @property {string} name
 * @property {string} color
 * @property {string[]} noteNames Root first.
 *
 * @typedef {object} ComparedNote
 * @property {number} pitchClass
 * @property {string} noteName As the first of `noteSets` spells it.
 * @property {NoteSet[]} noteSets The sets that contain the note.
 * @property {NoteSet[]} rootedSets The sets whose root is the note.
 * @property {boolean} isCommon True when there are several sets, and all of them contain the note.
 */

function spellScaleItem({ refId, root }, enharmonic) {
  const scale = getScaleById(refId);
  if (!scale) return null;
  const rootName = chooseScaleRootName(root, scale, enharmonic);
  return { name: formatScaleTitle({ rootName, scale }), noteNames: spellScale(rootName, scale) };
}

function spellChordItem({ kind, refId, root }, enharmonic) {
  const suffix =
    kind === 'triad'
      ? TRIAD_QUALITIES.find(({ value }) => value === refId)?.suffix
      : getChordTemplateById(refId)?.symbol;
  if (suffix === undefined) return null;
  const { degrees } = parseChordSuffix(suffix);
  const rootName = chooseRootName(root, degrees, enharmonic);
  const name =
    kind === 'triad'
      ? `${rootName} ${findChordTemplate({ stackDegrees: degrees }).name.toLowerCase()} triad`
      : `${rootName}${suffix} chord`;
  return { name, noteNames: spellChordTones({ rootName, degrees }) };
}

/**
 * Names and spells an item.
 * @param {ComparisonItem} item
 * @param {import('./notes').Enharmonic} enharmonic
 * @returns {NoteSet} Without notes when `item.refId` is unknown, as it can be in a restored backup.
 */
export function resolveComparisonItem(item, enharmonic) {
  const spelling =
    item.kind === 'scale' ? spellScaleItem(item, enharmonic) : spellChordItem(item, enharmonic);
  return { color: item.color, ...(spelling ?? { name: `Unknown ${item.kind}`, noteNames: [] }) };
}

/**
 * Reads typed chord names as note sets. A repeated chord counts once, and errors leave the valid chords.
 * @param {string} text
 * @returns {{ noteSets: NoteSet[], errorMessage: string | null }} At most four sets. The message is for the user.
 */
export function parseChordComparison(text) {
  const { chords, invalidTokens } = parseChordList(text);
  const distinctChords = [...new Map(chords.map((chord) => [chord.symbol, chord])).values()];
  const limitMessage =
    distinctChords.length > MAX_COMPARISON_ITEM_COUNT
      ? `Only the first ${MAX_COMPARISON_ITEM_COUNT} chords are shown. Remove one to see another.`
      : null;
  return {
    noteSets: distinctChords.slice(0, MAX_COMPARISON_ITEM_COUNT).map((chord, index) => ({
      name: chord.symbol,
      color: SLOT_COLOR_KEYS[index],
      noteNames: spellChordTones(chord),
    })),
    errorMessage: describeInvalidTokens(invalidTokens) ?? limitMessage,
  };
}

/**
 * Returns the color of the first free slot.
 * @param {ComparisonItem[]} items
 * @returns {string | null} Null when all four slots are used.
 */
export function findFreeSlotColor(items) {
  if (items.length >= MAX_COMPARISON_ITEM_COUNT) return null;
  return SLOT_COLOR_KEYS.find((color) => items.every((item) => item.color !== color));
}

/**
 * Puts an item into the slot of its color, replacing any item there.
 * @param {ComparisonItem[]} items
 * @param {ComparisonItem} item
 * @returns {ComparisonItem[]} In slot order.
 */
export function setSlotItem(items, item) {
  return SLOT_COLOR_KEYS.flatMap((color) =>
    color === item.color ? [item] : items.filter((other) => other.color === color),
  );
}

/**
 * Finds the sets that contain each note. A set without notes is ignored.
 * @param {NoteSet[]} noteSets
 * @returns {ComparedNote[]} In order of first occurrence.
 */
export function compareNoteSets(noteSets) {
  const setCount = noteSets.filter(({ noteNames }) => noteNames.length > 0).length;
  const notesByPitchClass = new Map();
  for (const noteSet of noteSets) {
    noteSet.noteNames.forEach((noteName, toneIndex) => {
      const pitchClass = parseNoteName(noteName);
      const note = notesByPitchClass.get(pitchClass) ?? {
        pitchClass,
        noteName,
        noteSets: [],
        rootedSets: [],
      };
      // Two degrees of one chord can have the same pitch class, as b3 and #9 do.
      if (!note.noteSets.includes(noteSet)) note.noteSets.push(noteSet);
      if (toneIndex === 0) note.rootedSets.push(noteSet);
      note.isCommon = setCount > 1 && note.noteSets.length === setCount;
      notesByPitchClass.set(pitchClass, note);
    });
  }
  return [...notesByPitchClass.values()];
}

/**
 * Lists the notes that are common to all sets, as a sentence for the user.
 * @param {NoteSet[]} noteSets
 * @returns {string}
 */
export function describeCommonNotes(noteSets) {
  const noteNames = compareNoteSets(noteSets)
    .filter(({ isCommon }) => isCommon)
    .map(({ noteName }) => noteName);
  return noteNames.length > 0 ? `Shared by all: ${noteNames.join(' ')}` : 'No note is shared by all';
}
