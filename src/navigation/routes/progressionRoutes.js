// Each of these routes takes the params `{ progression }`.
export const PROGRESSION_ROUTES = [
  {
    name: 'ProgressionBuilder',
    // The back button's menu can pop several screens, which bypasses the question about unsaved edits.
    options: { title: 'Progression Builder', headerBackButtonMenuEnabled: false },
    getComponent: () => require('../../screens/progressions/ProgressionBuilderScreen').default,
  },
  {
    name: 'ProgressionTriads',
    options: { title: 'Triad Path' },
    getComponent: () => require('../../screens/progressions/ProgressionTriadsScreen').default,
  },
  {
    name: 'ProgressionSolo',
    options: { title: 'Solo' },
    getComponent: () => require('../../screens/progressions/ProgressionSoloScreen').default,
  },
];
