const SONG_TEXT = `Harbour Wall
Capo 2

[Intro] | G | D/F# | Em | C | x2

[Verse 1]
G                D/F#              Em             C
Seven lanterns on the harbour wall are swinging in the rain
G               D            Cadd9    Xzz
Nobody wound the station clock again

[Chorus]
[C]Hold the [G]string a little [D]tight[Em]er, paper [C]kites a[D]bove the [G]pier

e|-----3-----3---|-----2-----2---|-----0-----0---|
B|---0---0-----0-|---3---3-----3-|---0---0-----0-|
G|-0-------0-----|-2-------2-----|-0-------0-----|
`;

const SONGS = [
  'Harbour Wall',
  'Plums Are Dropping on the Shed (slow version for the encore)',
  'Ferry Dock',
].map((title, index) => ({
  id: `song-${index}`,
  title,
  originalKey: 7,
  lastShift: -index,
  capoFret: 2 * index,
  soundingKeyName: ['G', 'F#', 'F'][index],
  updatedAt: '2026-05-01T10:00:00.000Z',
}));

async function enterSong(app, text) {
  await app.pressButton('Chord Transposer');
  await app.typeText('Song or chords', text);
  await app.selectOption('Transpose');
}

async function enterSongAndPress(app, buttonName) {
  await enterSong(app, SONG_TEXT);
  await app.pressButton(buttonName);
}

export const SCENES = {
  'transposer-empty': (app) => app.pressButton('Chord Transposer'),
  'transposer-list': async (app) => {
    await enterSong(app, 'G D Em C');
    await app.pressButton('Up a semitone');
    await app.pressButton('Up a semitone');
  },
  'transposer-capo': async (app) => {
    await enterSongAndPress(app, 'Up a semitone');
    await app.selectOption('Capo');
    await app.selectOption('Capo 1');
  },
  'transposer-too-long': async (app) => {
    await app.launchApp({ songDraft: { text: SONG_TEXT.repeat(120) } });
    await app.pressButton('Chord Transposer');
  },
  'transposer-keys': (app) => enterSongAndPress(app, 'From key: A'),
  'transposer-shapes': (app) => enterSongAndPress(app, 'Show chord shapes'),
  'transposer-spelling': (app) => enterSongAndPress(app, 'Sharps and flats'),
  'transposer-save': (app) => enterSongAndPress(app, 'Save song'),
  'transposer-stage': (app) => enterSongAndPress(app, 'Stage view'),
  'transposer-songs-empty': (app) => enterSongAndPress(app, 'My Songs'),
  'transposer-songs': async (app) => {
    await app.launchApp({ songs: SONGS });
    await enterSongAndPress(app, 'My Songs');
  },
};
