export const SCENES = {
  home: (app) => app.page.getByRole('heading', { name: 'Fretwren' }).waitFor(),
  settings: (app) => app.pressButton('Settings'),
  'settings-tuning': async (app) => {
    await app.pressButton('Settings');
    await app.pressButton('Tuning: Standard');
  },
  'settings-custom-tuning': async (app) => {
    await SCENES['settings-tuning'](app);
    await app.typeText('Search tunings', 'custom');
    await app.selectOption('Custom');
    await app.pressButton('Decrease string 6 pitch');
  },
  about: async (app) => {
    await app.pressButton('Settings');
    await app.pressButton('About Fretwren');
  },
};
