import { rankCapoFrets } from '../../../src/lib/songs/capo';

const listFrets = (text, options) => rankCapoFrets(text, options).map(({ capoFret }) => capoFret);

test('F C Dm Bb offers frets 3 and 5 first', () => {
  expect(listFrets('F C Dm Bb').slice(0, 2)).toEqual([3, 5]);
});

test.each([
  ['G C D Em', 0],
  ['Ab Db Eb Fm', 1],
  ['Bb Eb/G F Gm', 3],
  ['B E F# G#m', 4],
  ['Capo 2\nG C D Em', 2],
])('the easiest fret for %j is %i', (text, expected) => {
  expect(listFrets(text)[0]).toBe(expected);
});

test('a transposition applies before the ranking', () => {
  expect(listFrets('G C D Em', { semitones: 3 })[0]).toBe(3);
});

test('ranks the frets 0 to 7', () => {
  expect(listFrets('C').sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('a tuning a half step down moves the easiest fret up by one', () => {
  expect(listFrets('G C D Em', { tuningPitches: [39, 44, 49, 54, 58, 63] })[0]).toBe(1);
});

test('text without chords has no ranking', () => {
  expect(rankCapoFrets('only words here')).toEqual([]);
});
