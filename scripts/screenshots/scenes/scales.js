const FOUR_ITEM_COMPARISON = {
  id: 'comparison-1',
  name: 'Blues in A',
  items: [
    { kind: 'scale', refId: 'minor-pentatonic', root: 9, color: 'blue' },
    { kind: 'scale', refId: 'mixolydian', root: 9, color: 'gold' },
    { kind: 'triad', refId: 'maj', root: 9, color: 'teal' },
    { kind: 'chord', refId: '9', root: 2, color: 'red' },
  ],
  highlighted: [1],
};

async function selectScale(app, name) {
  await app.pressButton(/^Scale: /);
  await app.typeText('Search scales', name);
  await app.selectOption(name);
}

async function openTab(app, tabName) {
  await app.pressButton('Scales');
  await app.selectTab(tabName);
}

export const SCENES = {
  'scales-notes': (app) => app.pressButton('Scales'),
  'scales-long': async (app) => {
    await app.pressButton('Scales');
    await selectScale(app, 'Half-Whole Diminished');
    await app.selectOption('Label with degrees');
    await app.pressButton('Play scale');
  },
  'scales-picker': async (app) => {
    await app.pressButton('Scales');
    await app.pressButton('Scale: Major');
  },
  'scales-diatonic': async (app) => {
    await app.pressButton('Scales');
    await selectScale(app, 'Dorian');
    await app.selectOption('Chords');
    await app.toggleCheckbox('Seventh chords');
    await app.pressButton('Play F7, IV7');
  },
  'scales-sharing-empty': (app) => openTab(app, 'Sharing'),
  'scales-sharing-add': async (app) => {
    await openTab(app, 'Sharing');
    await app.pressButton('Add');
    await selectScale(app, 'Hirajoshi');
  },
  'scales-sharing-saved': async (app) => {
    await app.launchApp({ comparisonSets: [FOUR_ITEM_COMPARISON], settings: { fretCount: 24 } });
    await openTab(app, 'Sharing');
    await app.pressButton('Saved comparisons');
  },
  'scales-sharing-four': async (app) => {
    await SCENES['scales-sharing-saved'](app);
    await app.pressButton('Open Blues in A');
    await app.page
      .getByLabel(/^String 1, open/)
      .last()
      .scrollIntoViewIfNeeded();
  },
  'scales-chords': async (app) => {
    await openTab(app, 'Chords');
    await app.typeText('Chord names', 'C Am Xzz');
  },
  'position-mode': async (app) => {
    await app.pressButton('Position Finder');
    await app.selectOption('Mode');
  },
  'position-blues': async (app) => {
    await app.pressButton('Position Finder');
    await selectScale(app, 'Minor Blues');
    await app.pressButton('Play');
  },
  'circle-major': (app) => app.pressButton('Circle of Fifths'),
  'circle-dorian': async (app) => {
    await app.pressButton('Circle of Fifths');
    await app.selectOption('Db');
    await app.selectOption('Dorian');
  },
  'modes-converter': (app) => app.pressButton('Mode Converter'),
};
