export const AUDIO_TOOL_ROUTES = [
  {
    name: 'Tuner',
    options: { title: 'Tuner' },
    getComponent: () => require('../../screens/tuner/TunerScreen').default,
  },
  {
    name: 'Metronome',
    options: { title: 'Metronome' },
    getComponent: () => require('../../screens/metronome/MetronomeScreen').default,
  },
];
