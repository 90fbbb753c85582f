// Reads the shapes of @tombatossals/chords-db (MIT, David Rubert) in this app's representation.
import guitar from '@tombatossals/chords-db/lib/guitar.json';

import { parseChordSymbol } from '../../src/lib/theory/chordSymbols';

// In chords-db, "alt" is a major triad with a flat 5th, and "7sg" holds more shapes of the dominant 7th.
const SUFFIX_REPLACEMENTS = { alt: '(b5)', '7sg': '7' };

/** Returns every chords-db shape as `{ chord, frets, fingers }`, defective ones included. */
export function listChordsDbShapes() {
  return Object.values(guitar.chords)
    .flat()
    .flatMap(({ key, suffix, positions }) => {
      const chord = parseChordSymbol(key + (SUFFIX_REPLACEMENTS[suffix] ?? suffix));
      return positions.map(({ frets, fingers, baseFret }) => ({
        chord,
        frets: frets.map((fret) => convertFret(fret, baseFret)),
        fingers: fingers.map((finger) => (finger > 0 ? finger : null)),
      }));
    });
}

function convertFret(relativeFret, baseFret) {
  if (relativeFret < 0) return null;
  return relativeFret === 0 ? 0 : relativeFret + baseFret - 1;
}
