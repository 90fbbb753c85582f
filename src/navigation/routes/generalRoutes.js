export const GENERAL_ROUTES = [
  {
    name: 'Home',
    options: { title: 'Home', headerShown: false },
    getComponent: () => require('../../screens/home/HomeScreen').default,
  },
  {
    name: 'Settings',
    options: { title: 'Settings' },
    getComponent: () => require('../../screens/settings/SettingsScreen').default,
  },
  {
    name: 'About',
    options: { title: 'About' },
    getComponent: () => require('../../screens/settings/AboutScreen').default,
  },
  {
    name: 'ChordMaster',
    options: { title: 'Chord Master' },
    getComponent: () => require('../ChordMasterTabs').default,
  },
];
