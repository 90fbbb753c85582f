import { STRING_INTERVAL_SEC } from '../../constants/audio';
import { getPositionPitch, listFretPositions } from '../guitar/strings';

/**
 * @typedef {{ string: number, fret: number, startSec: number, durationSec?: number }} TimedNote
 * @typedef {{ string: number, pitch: number, timbre: string, startSec: number, durationSec?: number }} SoundingNote
 *   Without `durationSec`, a note rings until its recording ends.
 */

/**
 * Times the notes of a shape, from the low E string up.
 * @param {import('../guitar/strings').Frets} frets
 * @param {'strum' | 'arpeggio'} [style]
 * @returns {TimedNote[]} The first note starts at 0 s.
 */
export function scheduleChord(frets, style = 'strum') {
  return listFretPositions(frets).map((position, index) => ({
    ...position,
    startSec: index * STRING_INTERVAL_SEC[style],
  }));
}

/**
 * Times one note at 0 s.
 * @param {import('../guitar/strings').FretPosition} position
 * @returns {TimedNote[]}
 */
export function scheduleNote({ string, fret }) {
  return [{ string, fret, startSec: 0 }];
}

/**
 * Joins notes or chords into an evenly spaced sequence.
 * @param {TimedNote[][]} steps Results of `scheduleNote` or `scheduleChord`.
 * @param {number} stepDurationSec Time between the starts of consecutive steps.
 * @returns {TimedNote[]}
 */
export function scheduleSteps(steps, stepDurationSec) {
  return steps.flatMap((notes, stepIndex) =>
    notes.map((note) => ({ ...note, startSec: note.startSec + stepIndex * stepDurationSec })),
  );
}

/**
 * Resolves the pitch and the timbre of a note, for `renderNotes`.
 * @param {TimedNote} note
 * @param {{ timbre: string, tuningPitches: number[] }} instrument
 * @returns {SoundingNote}
 */
export function resolveNote(note, { timbre, tuningPitches }) {
  const { string, startSec, durationSec } = note;
  return { string, pitch: getPositionPitch(note, tuningPitches), timbre, startSec, durationSec };
}
