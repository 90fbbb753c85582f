import {
  arrangeDraft,
  createSongDraft,
  editDraftText,
  EMPTY_SONG_DRAFT,
  parseDraftText,
  suggestSongTitle,
} from '../../../src/lib/songs/drafts';
import { parseSheet } from '../../../src/lib/songs/sheetParser';

const LONG_TEXT = 'G       C\nSalt is on the window\n'.repeat(4);
const OPEN_DRAFT = { ...EMPTY_SONG_DRAFT, text: LONG_TEXT, songId: 'song-1', semitones: 2 };

test('an edit keeps the shift and the open song', () => {
  expect(editDraftText(OPEN_DRAFT, `Intro\n${LONG_TEXT}`)).toMatchObject({ songId: 'song-1', semitones: 2 });
});

test('pasting another song over the text resets the shift and closes the open song', () => {
  expect(editDraftText(OPEN_DRAFT, 'Am F\nFog is lifting')).toMatchObject({ songId: null, semitones: 0 });
});

test.each([
  [50_000, true],
  [50_001, false],
])('a text of %i characters is parsed: %s', (length, expected) => {
  expect(parseDraftText('w'.repeat(length)) !== null).toBe(expected);
});

test.each([
  [-1, 'F#'],
  [1, 'Ab'],
])('with the preferred name F#, G shifted by %i sounds in %s', (semitones, expected) => {
  const draft = { ...EMPTY_SONG_DRAFT, semitones, soundingKeyName: 'F#' };

  expect(arrangeDraft(parseSheet('G C D'), draft, 'key').soundingKey.name).toBe(expected);
});

test('an unknown stored key name falls back to the detected key', () => {
  const draft = { ...EMPTY_SONG_DRAFT, originalKeyName: 'H dorian' };

  expect(arrangeDraft(parseSheet('G C D'), draft, 'key').originalKey.name).toBe('G');
});

test.each([
  [null, null],
  [7, null],
  [2, 'D'],
])('a song in G that stores only originalKey %j reopens with the chosen key %j', (originalKey, expected) => {
  const song = { id: 'song-1', originalKey, lastShift: 0, capoFret: 0 };

  expect(createSongDraft(song, 'G C D').originalKeyName).toBe(expected);
});

test.each([
  ['[G]la la\n{title: Harbour Wall}', 'Harbour Wall'],
  ['Title: Harbour Wall\nG D', 'Harbour Wall'],
  ['[Verse]\n[G]Seven [D]lanterns', 'Seven lanterns'],
  ['G D Em C', ''],
])('the suggested title of %j is %j', (text, expected) => {
  expect(suggestSongTitle(parseSheet(text))).toBe(expected);
});
