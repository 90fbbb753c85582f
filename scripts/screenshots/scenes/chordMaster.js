async function openTab(app, tabName) {
  await app.pressButton('Chord Master');
  await app.selectTab(tabName);
}

async function searchChord(app, query) {
  await openTab(app, 'Library');
  await app.typeText('Search chords', query);
}

export const SCENES = {
  'chords-library': (app) => searchChord(app, 'F#m7b5'),
  'chords-library-long': async (app) => {
    await searchChord(app, 'Abmaj9#11');
    await app.pressButton('Next shape');
  },
  'chords-suggestions': (app) => searchChord(app, 'Bbsu'),
  'chords-types': async (app) => {
    await openTab(app, 'Library');
    await app.pressButton('All chord types');
  },
  'chords-empty-fretboard': (app) => openTab(app, 'By Fret'),
  'chords-by-fret': async (app) => {
    await openTab(app, 'By Fret');
    await app.pressFrets([null, 3, 2, 2, 1, 0]);
  },
  'chords-by-notes': async (app) => {
    await openTab(app, 'By Notes');
    for (const noteName of ['C', 'E', 'G', 'A']) await app.toggleCheckbox(`Note ${noteName}`);
  },
  'chords-triads': (app) => openTab(app, 'Triads'),
  'chords-mine-empty': (app) => openTab(app, 'My Chords'),
  'chords-editor': async (app) => {
    await openTab(app, 'My Chords');
    await app.pressButton('Add chord');
    await app.pressFrets([null, 0, 7, 6, 0, 0]);
    await app.pressButton('Save');
  },
  'chords-mine': async (app) => {
    await SCENES['chords-editor'](app);
    await app.typeText('Chord name', 'Shimmer from the second verse');
    await app.pressButton('Save');
  },
  'chords-delete': async (app) => {
    await SCENES['chords-mine'](app);
    await app.pressButton(/^Delete Shimmer/);
  },
};
