import { FINGER_COUNT, MAX_CHORD_NAME_LENGTH } from '../../constants/limits';
import { areArraysEqual, replaceItem } from '../collections';
import { validateName } from '../text';
import { listDistinctPitchClasses } from '../theory/notes';
import { assignFingers } from './fingering';
import { getStringIndex, listSoundingPitches, MUTED_FRETS, toggleFret } from './strings';

/**
 * @typedef {object} ChordDraft A CustomChord that is being edited. A new one has no `id` or `createdAt`.
 * @property {string} name
 * @property {import('./strings').Frets} frets
 * @property {import('./fingering').Fingers} fingers
 * @property {string} comment
 * @property {number[]} tuningPitches
 */

const MAX_COMMENT_LENGTH = 500;

const suggestFingers = (frets) => assignFingers(frets) ?? frets.map(() => null);

/**
 * Creates the draft of a new chord, with suggested fingers.
 * @param {{ tuningPitches: number[], name?: string, frets?: import('./strings').Frets }} fields
 * @returns {ChordDraft}
 */
export function createChordDraft({ tuningPitches, name = '', frets = MUTED_FRETS }) {
  return { name, frets, fingers: suggestFingers(frets), comment: '', tuningPitches };
}

/**
 * Sets or mutes one string. The fingers are suggested again unless the user has changed them.
 * @param {ChordDraft} draft
 * @param {import('./strings').FretPosition} position
 * @returns {ChordDraft}
 */
export function toggleDraftFret(draft, position) {
  const frets = toggleFret(draft.frets, position);
  const hasCustomFingers = !areArraysEqual(draft.fingers, suggestFingers(draft.frets));
  const fingers = hasCustomFingers
    ? replaceItem(draft.fingers, getStringIndex(position.string), null)
    : suggestFingers(frets);
  return { ...draft, frets, fingers };
}

/**
 * Advances the finger on one string: 1, 2, 3, 4, none.
 * @param {ChordDraft} draft
 * @param {number} stringIndex 0 (low E) to 5.
 * @returns {ChordDraft}
 */
export function cycleDraftFinger(draft, stringIndex) {
  const finger = draft.fingers[stringIndex] ?? 0;
  return {
    ...draft,
    fingers: replaceItem(draft.fingers, stringIndex, finger === FINGER_COUNT ? null : finger + 1),
  };
}

/**
 * Validates a draft.
 * @param {ChordDraft} draft
 * @returns {{ name: string | null, frets: string | null, comment: string | null }} A message for the user
 *   for each invalid field, otherwise null.
 */
export function findDraftErrors({ name, frets, comment }) {
  return {
    name: validateName(name, MAX_CHORD_NAME_LENGTH).errorMessage,
    frets: frets.every((fret) => fret === null) ? 'Tap at least one fret or open string.' : null,
    comment: comment.length > MAX_COMMENT_LENGTH ? `Use ${MAX_COMMENT_LENGTH} characters or fewer.` : null,
  };
}

/**
 * Converts a valid draft to a CustomChord.
 * @param {ChordDraft} draft
 * @param {Date} now
 * @returns {object} Has an `id` only if the draft has one.
 */
export function buildCustomChord(draft, now) {
  return {
    ...draft,
    name: validateName(draft.name, MAX_CHORD_NAME_LENGTH).name,
    comment: draft.comment.trim(),
    notes: listDistinctPitchClasses(listSoundingPitches(draft.frets, draft.tuningPitches)),
    createdAt: draft.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  };
}
