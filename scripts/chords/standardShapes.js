// The shapes that chord books teach first (model-labelled). They decide the order, which chords-db does not.
import { STANDARD_TUNING_PITCHES } from '../../src/constants/tunings';
import { getFrettedRange, listSoundingPitches } from '../../src/lib/guitar/strings';
import { parseChordSymbol } from '../../src/lib/theory/chordSymbols';
import { getPitchClass } from '../../src/lib/theory/notes';

// prettier-ignore
const OPEN_SHAPES = {
  C: 'x32010', D: 'xx0232', G: '320003', Dm: 'xx0231', D5: 'xx023x',
  C7: 'x32310', D7: 'xx0212', G7: '320001', B7: 'x21202', Dm7: 'xx0211',
  Cmaj7: 'x32000', Dmaj7: 'xx0222', Emaj7: '021100', Fmaj7: 'xx3210', Gmaj7: '320002',
  Csus2: 'x30013', Dsus2: 'xx0230', Fsus2: 'xx3011', Gsus2: '300033',
  Csus4: 'x33011', Dsus4: 'xx0233', Gsus4: '330013', D7sus4: 'xx0213',
  C6: 'x32210', D6: 'xx0202', E6: '022120', G6: '320000', Am6: 'x02212', Dm6: 'xx0201', Em6: '022020',
  Aadd9: 'x02420', Cadd9: 'x32030', Dadd9: 'x54230', Eadd9: '022102', Fadd9: 'xx3213', Gadd9: '320203',
  Amadd9: 'x02410', Emadd9: '022002', E9: '020102', Em9: '020002',
  Ddim: 'xx0131', Ddim7: 'xx0101', Ebdim7: 'xx1212', Edim7: 'xx2323', Adim7: 'x01212',
  Dm7b5: 'xx0111', DmMaj7: 'xx0221',
  Aaug: 'x03221', Caug: 'x32110', Daug: 'xx0332', Eaug: '032110', Gaug: '321003',
};

// Movable shapes by chord suffix, each written at its lowest position with the root in the bass.
// prettier-ignore
const MOVABLE_SHAPES = {
  '': ['022100', 'x02220'], m: ['022000', 'x02210'], 5: ['022xxx', 'x022xx', 'xx023x'],
  dim: ['x0121x', 'xx0131'], aug: ['x2100x', 'xx2110'],
  7: ['020100', 'x02020'], maj7: ['0x110x', 'x02120'], m7: ['020000', 'x02010'],
  m7b5: ['1x110x', 'x0101x'], dim7: ['1x010x', 'x1202x'], mMaj7: ['021000', 'x02110'],
  sus2: ['x02200'], sus4: ['022200', 'x02230'], '7sus4': ['020200', 'x02030'], '9sus4': ['x00000', '2x210x'],
  6: ['1x021x', 'x02222'], m6: ['1x011x', 'x2x132'], '6/9': ['x10011'], add9: ['xx2102', 'x32030'],
  9: ['020102', 'x10111'], maj9: ['x1021x'], m9: ['020002', 'x2022x'],
  11: ['x00000', '2x210x'], m11: ['2x220x', 'x20220'], 13: ['0x012x', 'x0x022'], maj13: ['0x112x'],
  '7b5': ['1x120x', 'x0102x'], '7#5': ['0x011x', 'x0x021'], '7b9': ['x1010x'], '7#9': ['x1012x'],
};

const parseFrets = (text) => [...text].map((character) => (character === 'x' ? null : Number(character)));

function moveShape(frets, rootPitchClass) {
  const [bassPitch] = listSoundingPitches(frets, STANDARD_TUNING_PITCHES);
  const fretOffset = getPitchClass(rootPitchClass - bassPitch);
  return frets.map((fret) => (fret === null ? null : fret + fretOffset));
}

/** Returns the standard shapes of a parsed chord: its open shape, then movable ones from the nut up. */
export function listStandardShapes({ rootPitchClass, suffix }) {
  const openShapes = Object.entries(OPEN_SHAPES)
    .filter(([symbol]) => {
      const chord = parseChordSymbol(symbol);
      return chord.rootPitchClass === rootPitchClass && chord.suffix === suffix;
    })
    .map(([, text]) => parseFrets(text));
  const movableShapes = (MOVABLE_SHAPES[suffix] ?? [])
    .map((text) => moveShape(parseFrets(text), rootPitchClass))
    .sort((first, second) => getFrettedRange(first).endFret - getFrettedRange(second).endFret);
  return [...openShapes, ...movableShapes];
}
