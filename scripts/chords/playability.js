import { FINGER_COUNT } from '../../src/constants/limits';
import { findBarres, isSpanPlayable } from '../../src/lib/guitar/fingering';
import { getFrettedRange } from '../../src/lib/guitar/strings';

/** Returns whether a voicing meets the playability rules in docs/music-rules.md. */
export function isVoicingPlayable({ frets, fingers }) {
  const { startFret, endFret } = getFrettedRange(frets);
  const notes = frets.map((fret, stringIndex) => ({ fret, finger: fingers[stringIndex] }));
  const frettedNotes = notes.filter(({ fret }) => fret > 0);

  const hasOneFingerPerNote = notes.every(({ fret, finger }) =>
    fret > 0 ? finger >= 1 && finger <= FINGER_COUNT : finger === null,
  );
  const hasOrderedFingers = frettedNotes.every((note) =>
    frettedNotes.every((other) => other.fret <= note.fret || other.finger > note.finger),
  );
  const hasValidBarres = findBarres({ frets, fingers }).every((barre) =>
    frets.slice(barre.firstStringIndex, barre.lastStringIndex).every((fret) => fret >= barre.fret),
  );
  return isSpanPlayable(startFret, endFret) && hasOneFingerPerNote && hasOrderedFingers && hasValidBarres;
}
