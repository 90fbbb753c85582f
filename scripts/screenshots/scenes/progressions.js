async function openProgressions(app) {
  await app.pressButton('Chord Master');
  await app.selectTab('Progressions');
}

async function openView(app, buttonName) {
  await openProgressions(app);
  await app.pressButton(buttonName);
}

async function addChords(app, text) {
  await app.typeText('Chords to add', text);
  await app.pressButton('Add typed chords');
}

export const SCENES = {
  'progressions-list': async (app) => {
    await openProgressions(app);
    await app.pressButton('Play Four-chord pop');
  },
  'progressions-saved-empty': async (app) => {
    await openProgressions(app);
    await app.selectOption('Saved');
  },
  'progressions-saved': async (app) => {
    await openProgressions(app);
    await app.selectOption('Blues');
    await app.pressButton('Save');
    await app.typeText('Name', 'Slow blues for the second set on Thursday night');
    await app.pressButton('Save');
  },
  'progressions-builder-empty': (app) => openView(app, 'Build a progression'),
  'progressions-builder': async (app) => {
    await openView(app, 'Edit');
    await addChords(app, 'Bbmaj7 F#m7b5/A');
    await app.pressButton('Loop');
  },
  'progressions-builder-full': async (app) => {
    await openView(app, 'Build a progression');
    await addChords(app, 'C Am Dm7 G7 '.repeat(8));
    await addChords(app, 'F');
  },
  'progressions-discard': async (app) => {
    await openView(app, 'Edit');
    await addChords(app, 'Xzz');
    await app.goBack();
  },
  'progressions-triads': (app) => openView(app, 'Open in Triads'),
  'progressions-solo': (app) => openView(app, 'Open in Solo'),
  'progressions-solo-position': async (app) => {
    await openView(app, 'Open in Solo');
    await app.toggleCheckbox('One position');
    await app.pressButton('Loop');
  },
};
