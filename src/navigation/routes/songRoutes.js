export const SONG_ROUTES = [
  {
    name: 'Transposer',
    options: { title: 'Transposer' },
    getComponent: () => require('../../screens/transposer/TransposerScreen').default,
  },
  {
    name: 'MySongs',
    options: { title: 'My Songs' },
    getComponent: () => require('../../screens/transposer/MySongsScreen').default,
  },
  {
    name: 'Stage',
    options: { title: 'Stage view', headerShown: false, autoHideHomeIndicator: true },
    getComponent: () => require('../../screens/transposer/StageScreen').default,
  },
];
