// The screenshot script's fake microphone repeats a recording of the open A string.
async function openListeningTuner(app, settings, expectedText) {
  await app.page.context().grantPermissions(['microphone']);
  await app.launchApp({ settings });
  await app.pressButton('Tuner');
  await app.page.getByText(expectedText, { exact: true }).waitFor();
}

async function startMetronome(app) {
  await app.pressButton('Metronome');
  await app.pressButton('Start');
}

export const SCENES = {
  'tuner-permission': (app) => app.pressButton('Tuner'),
  'tuner-denied': async (app) => {
    await app.page.context().grantPermissions([]);
    await app.launchApp({ settings: { tunerMode: 'guided' } });
    await app.pressButton('Tuner');
  },
  'tuner-chromatic': (app) => openListeningTuner(app, { a4Hz: 443 }, 'Tune up'),
  'tuner-guided': (app) => openListeningTuner(app, { tunerMode: 'guided' }, 'In tune'),
  'tuner-locked': async (app) => {
    const settings = {
      tunerMode: 'guided',
      tuningName: 'Half step down',
      tuningPitches: [39, 44, 49, 54, 58, 63],
    };
    await openListeningTuner(app, settings, 'Tune down');
    await app.toggleCheckbox('Lock string 5, Ab2');
  },
  'tuner-reference-note': async (app) => {
    await SCENES['tuner-guided'](app);
    await app.pressButton('Hear A2');
  },
  'metronome-playing': startMetronome,
  'metronome-twelve-beats': async (app) => {
    await app.launchApp({ settings: { lastBeatsPerMeasure: 12, lastBpm: 208 } });
    await startMetronome(app);
    for (const label of ['Beat 7, normal', 'Beat 4, normal', 'Beat 4, accented'])
      await app.pressButton(label);
  },
  'metronome-speed-trainer': async (app) => {
    await app.pressButton('Metronome');
    await app.pressButton('Speed trainer: Off');
    await app.toggleSwitch('Tempo ramp');
  },
  'metronome-bar': async (app) => {
    await startMetronome(app);
    await app.goBack();
    await app.pressButton('Chord Master');
  },
};
