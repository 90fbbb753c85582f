import { parseSheet } from '../../../src/lib/songs/sheetParser';
import { transposeSheet } from '../../../src/lib/songs/transposition';

const SECOND_LINE = '\nthe second line';

/** Shifts a line up two semitones as part of a sheet, where the rule for one-line input does not apply. */
const shiftLine = (line) =>
  transposeSheet(line + SECOND_LINE, { fromKey: 'G', semitones: 2 }).text.slice(0, -SECOND_LINE.length);

const CHORD_LINE_CASES = {
  labels: [
    ['Intro: G D', 'Intro: A E'],
    ['Intro G', 'Intro A'],
    ['[Intro] G D', '[Intro] A E'],
    ['INTRO:|G|D|', 'INTRO:|A|E|'],
    ['Verse 1: A', 'Verse 1: B'],
    ['Part B: G D', 'Part B: A E'],
    ['A: G D', 'A: A E'],
    ['Pre-chorus (x2) - G', 'Pre-chorus (x2) - A'],
    ['G C D: x2', 'A D E: x2'],
    ['Capo 2: G C D', 'Capo 2: A D E'],
  ],
  separators: [
    ['G/ C// D///', 'A/ D// E///'],
    ['G / / / | C / / /', 'A / / / | D / / /'],
    ['| C - - - | % |', '| D - - - | % |'],
    ['||: G | D :||', '||: A | E :||'],
    ['G – D—C', 'A – E—D'],
    ['G---D->C → G', 'A---E->D → A'],
    ['G... D… C.', 'A... E… D.'],
    ['“G”;"D"', '“A”;"E"'],
    ['C /B Am', 'D /C# Bm'],
  ],
  markers: [
    ['G(hold) C(x2) Dx2', 'A(hold) D(x2) Ex2'],
    ['G N/C NC D.C. al Fine', 'A N/C NC D.C. al Fine'],
    ['4/4 1. G 2. D', '4/4 1. A 2. E'],
    ["G'  D’ C''|G", "A'  E’ D''|A"],
    ['G repeat 2 times', 'A repeat 2 times'],
    ['G (let it ring out) C (A cappella)', 'A (let it ring out) D (A cappella)'],
  ],
  brackets: [
    ['(G)', '(A)'],
    ['C (G D)', 'D (A E)'],
    ['[G] [D] C', '[A] [E] D'],
    ['[G]A [D]B', '[A]A [E]B'],
    ['[G D]la [ C ]la [N.C.]la [*A]la', '[A E]la [ D ]la [N.C.]la [*A]la'],
    ['(G)Seven lanterns (D)on the wall', '(A)Seven lanterns (E)on the wall'],
  ],
  symbols: [
    ['C7(b9,#11) C6/9 (Am(maj7))', 'D7(b9,#11) D6/9 (Bm(maj7))'],
    ['A-7-5 D7', 'B-7-5 E7'],
    ['C7 (b9) Bm7 b5 G sus4', 'D7 (b9) C#m7 b5 A sus4'],
    ['C sharp minor, B flat', 'D# minor, C'],
    ['Bbb5 G', 'C(b5) A'],
    ['G d em c', 'A e f#m d'],
    ['D A D G A D', 'E B E A B E'],
    ['A Am', 'B Bm'],
    ['C Go', 'D Ao'],
  ],
  'pasted characters': [
    ['\uFEFFG D', '\uFEFFA E'],
    ['G\u00A0D\u2009C', 'A\u00A0E\u2009D'],
    ['G\u200BD F\u200B#m', 'A\u200BE G#m'],
    ['Ｇ\u3000Ｄ／Ｆ＃', 'A\u3000E／G#'],
    ['Gº G⁷ Am7♭5', 'Aº A⁷ Bm7♭5'],
  ],
};

const UNCHANGED_LINES = {
  lyrics: [
    'A break',
    'A stop',
    'Am I',
    'a',
    'Go, go, go!',
    'Do do do',
    'Go\u200B go',
    'Go get em',
    'E a vida',
    'A-ha',
    'B-b-baby',
    'D-A-N-C-E',
    'A minor thing',
    '(C) 2019 Ferry Songs',
    '(a) one (b) two',
    '[Do]la [Re]la',
  ],
  headings: ['Verse A', '[Part B]', 'Bridge', 'Chorus x2'],
  metadata: ['Title: C', 'Key of Bb', 'Capo 3 (G)', 'Capo 3 - play in G', '{comment: G D}', '# G D'],
  tunings: [
    'Tuning E A D G B E',
    'E A D G B E',
    'e B G D A E',
    'Eb-Ab-Db-Gb-Bb-Eb',
    'Standard tuning (E A D G B E)',
    'Drop D: D A D G B E',
    'Tuning:\nD A D G A D',
    'Drop D',
  ],
  'strumming patterns': ['Strumming: D D D D', 'D D DU D'],
  fingerings: ['G 320003', 'C: x-3-2-0-1-0', 'G = 3 2 0 0 0 3'],
  tablature: ['E--3--5--', 'G--------', 'B:-1-3-', 'A|--2b3--| x2', 'e|—0—3—|', 'e| 0 2 3 |', 'D |0-2-|'],
};

describe.each(Object.entries(CHORD_LINE_CASES))('%s', (groupName, cases) => {
  test.each(cases)('%j becomes %j', (line, expected) => {
    expect(shiftLine(line)).toBe(expected);
  });

  test('none is flagged', () => {
    expect(cases.flatMap(([line]) => parseSheet(line + SECOND_LINE).flaggedTokens)).toEqual([]);
  });
});

describe.each(Object.entries(UNCHANGED_LINES))('%s', (groupName, lines) => {
  test.each(lines)('%j is unchanged', (line) => {
    expect(shiftLine(line)).toBe(line);
  });
});

test.each(['\r', '\r\n', '\v', '\f', '\u2028'])('%j ends a line', (ending) => {
  expect(transposeSheet(`G C${ending}A bicycle`, { semitones: 2 }).text).toBe(`A D${ending}A bicycle`);
});

test.each([
  ['G Xzz', ['Xzz']],
  ['G Xzz\n', ['Xzz']],
  ['G Xzz\nla la', []],
  ['|G|Xzz|C|', ['Xzz']],
  ['C-G-Xzz-F', ['Xzz']],
  ['G, Xzz, C', ['Xzz']],
  ['G C/H D ???', ['C/H', '???']],
  ['G (or Em) C', ['(or Em)']],
  ['[G]la [Xzz]la', []],
])('the flagged tokens of %j are %j', (text, expected) => {
  expect(parseSheet(text).flaggedTokens).toEqual(expected);
});

test.each([
  ['C-G--Am', ['C', 'G', 'Am']],
  ['C- F-7', ['C-', 'F-7']],
  ['C /B Am', ['C', 'Am']],
  ['G///C///', ['G', 'C']],
])('the chords of %j are %j', (text, expected) => {
  expect(parseSheet(text).chords.map(({ symbol }) => symbol)).toEqual(expected);
});

test.each([
  ['Capo 2', 2],
  ['Capo on 2nd fret', 2],
  ['Capo:\u00A03rd fret', 3],
  ['CAPO – IV', 4],
  ['capo on the fifth fret', 5],
  ['6th fret capo', 6],
  ['{capo: 7}', 7],
  ['Harbour Wall (capo10)', 10],
  ['Key: G  Capo 1', 1],
  ['Capo: none', 0],
  ['Da capo 2x', 0],
  ['the capo I lost', 0],
  ['Sounds in G · no capo\nCapo 2', 0],
])('%j states capo %i', (line, expected) => {
  expect(parseSheet(`${line}\nG C D`).capoFret).toBe(expected);
});

test.each([
  ['Key: D\nD C G D', 'D'],
  ['{key: Em}\nG D Em C', 'Em'],
  ['Key: E\nCapo 2\nD C G D', 'E'],
  ['Key: D\nCapo 2\nD C G D', 'E'],
])('%j sounds in %s', (text, expected) => {
  expect(parseSheet(text).soundingKey.name).toBe(expected);
});
