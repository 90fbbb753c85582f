import { STRING_COUNT } from '../../constants/limits';
import { createRange } from '../collections';
import { isSpanPlayable } from './fingering';
import { MUTED_FRETS } from './strings';

// Shapes above this fret repeat lower ones an octave up.
const MAX_SEARCH_FRET = 15;

function countSetBits(mask) {
  let count = 0;
  for (let remainder = mask; remainder !== 0; remainder &= remainder - 1) count++;
  return count;
}

/** Accepts at most one muted inner string, which the finger on an adjacent fretted string can mute. */
function hasPlayableMuting(frets, minStringCount) {
  let soundingCount = 0;
  let innerMuteCount = 0;
  let previousIndex = -1;
  for (let stringIndex = 0; stringIndex < STRING_COUNT; stringIndex++) {
    if (frets[stringIndex] === null) continue;
    if (previousIndex >= 0 && stringIndex - previousIndex > 1) {
      if (frets[previousIndex] === 0 && frets[stringIndex] === 0) return false;
      innerMuteCount += stringIndex - previousIndex - 1;
    }
    soundingCount++;
    previousIndex = stringIndex;
  }
  return innerMuteCount <= 1 && soundingCount >= minStringCount;
}

/**
 * Lists every shape that sounds a chord within one hand span. A shape may still have no fingering.
 * @param {{ allowedMask: number, requiredMask: number, bassMask: number }} masks Pitch-class masks.
 *   `bassMask` holds the pitch classes that may be lowest.
 * @param {{ tuningPitches: number[], fretCount: number }} instrument
 * @returns {import('./strings').Frets[]}
 */
export function enumerateShapes({ allowedMask, requiredMask, bassMask }, { tuningPitches, fretCount }) {
  const neckFrets = createRange(0, Math.min(fretCount, MAX_SEARCH_FRET));
  const chordToneFrets = tuningPitches.map((openPitch) =>
    neckFrets.filter((fret) => allowedMask & (1 << ((openPitch + fret) % 12))),
  );
  const minStringCount = Math.min(3, countSetBits(allowedMask));
  const frets = [...MUTED_FRETS];
  const shapes = [];

  // Depth-first search. `startFret` is Infinity and `endFret` is 0 until a string is fretted.
  function visitString(fretOptions, stringIndex, missingMask, startFret, endFret) {
    if (missingMask !== 0 && countSetBits(missingMask) > STRING_COUNT - stringIndex) return;
    if (stringIndex === STRING_COUNT) {
      if (hasPlayableMuting(frets, minStringCount)) shapes.push(frets.slice());
      return;
    }
    const options = fretOptions[stringIndex];
    for (let optionIndex = 0; optionIndex < options.length; optionIndex++) {
      const fret = options[optionIndex];
      const nextStartFret = fret && fret < startFret ? fret : startFret;
      const nextEndFret = fret && fret > endFret ? fret : endFret;
      if (fret && !isSpanPlayable(nextStartFret, nextEndFret)) continue;
      const noteMask = fret === null ? 0 : 1 << ((tuningPitches[stringIndex] + fret) % 12);
      frets[stringIndex] = fret;
      visitString(fretOptions, stringIndex + 1, missingMask & ~noteMask, nextStartFret, nextEndFret);
    }
  }

  /** Fixes the bass note, and keeps the reachable frets above its pitch on the other strings. */
  function listFretOptions(bassStringIndex, bassFret) {
    const bassPitch = tuningPitches[bassStringIndex] + bassFret;
    const isReachable = (fret) =>
      fret === 0 || bassFret === 0 || isSpanPlayable(Math.min(fret, bassFret), Math.max(fret, bassFret));
    return chordToneFrets.map((stringFrets, stringIndex) => {
      if (stringIndex === bassStringIndex) return [bassFret];
      // Of two strings in unison, the lower-indexed one is the bass, so each shape is listed once.
      const minFret = bassPitch - tuningPitches[stringIndex] + (stringIndex < bassStringIndex ? 1 : 0);
      return [...stringFrets.filter((fret) => fret >= minFret && isReachable(fret)), null];
    });
  }

  chordToneFrets.forEach((stringFrets, stringIndex) => {
    for (const fret of stringFrets) {
      const isBassNote = bassMask & (1 << ((tuningPitches[stringIndex] + fret) % 12));
      if (isBassNote) visitString(listFretOptions(stringIndex, fret), 0, requiredMask, Infinity, 0);
    }
  });
  return shapes;
}
