import { DRILL_KINDS } from '../constants/practice';

const getSetupScreen = () => require('../screens/practice/DrillSetupScreen').default;

/** The root stack. With `getComponent`, a tool's code and data are evaluated only when it is first opened. */
export const ROUTES = [
  {
    name: 'Home',
    options: { title: 'Home', headerShown: false },
    getComponent: () => require('../screens/home/HomeScreen').default,
  },
  {
    name: 'Settings',
    options: { title: 'Settings' },
    getComponent: () => require('../screens/settings/SettingsScreen').default,
  },
  {
    name: 'About',
    options: { title: 'About' },
    getComponent: () => require('../screens/settings/AboutScreen').default,
  },
  {
    name: 'ChordMaster',
    options: { title: 'Chord Master' },
    getComponent: () => require('./ChordMasterTabs').default,
  },
  // The three progression routes take the params `{ progression }`.
  {
    name: 'ProgressionBuilder',
    // The back button's menu can pop several screens, which bypasses the question about unsaved edits.
    options: { title: 'Progression Builder', headerBackButtonMenuEnabled: false },
    getComponent: () => require('../screens/progressions/ProgressionBuilderScreen').default,
  },
  {
    name: 'ProgressionTriads',
    options: { title: 'Triad Path' },
    getComponent: () => require('../screens/progressions/ProgressionTriadsScreen').default,
  },
  {
    name: 'ProgressionSolo',
    options: { title: 'Solo' },
    getComponent: () => require('../screens/progressions/ProgressionSoloScreen').default,
  },
  {
    name: 'Scales',
    options: { title: 'Scales' },
    getComponent: () => require('./ScalesTabs').default,
  },
  {
    name: 'PositionFinder',
    options: { title: 'Position Finder' },
    getComponent: () => require('../screens/positionFinder/PositionFinderScreen').default,
  },
  {
    name: 'CircleOfFifths',
    options: { title: 'Circle of Fifths' },
    getComponent: () => require('../screens/circleOfFifths/CircleOfFifthsScreen').default,
  },
  {
    name: 'ModeConverter',
    options: { title: 'Mode Converter' },
    getComponent: () => require('../screens/modeConverter/ModeConverterScreen').default,
  },
  {
    name: 'NotePractice',
    options: { title: DRILL_KINDS.note.title },
    initialParams: { kind: 'note' },
    getComponent: getSetupScreen,
  },
  {
    name: 'TriadPractice',
    options: { title: DRILL_KINDS.triad.title },
    initialParams: { kind: 'triad' },
    getComponent: getSetupScreen,
  },
  {
    name: 'Drill',
    options: ({ route }) => ({ title: DRILL_KINDS[route.params.setup.kind].title }),
    getComponent: () => require('../screens/practice/DrillScreen').default,
  },
  {
    name: 'PracticeHistory',
    options: { title: 'History' },
    getComponent: () => require('../screens/practice/HistoryScreen').default,
  },
  {
    name: 'Tuner',
    options: { title: 'Tuner' },
    getComponent: () => require('../screens/tuner/TunerScreen').default,
  },
  {
    name: 'Metronome',
    options: { title: 'Metronome' },
    getComponent: () => require('../screens/metronome/MetronomeScreen').default,
  },
  {
    name: 'Transposer',
    options: { title: 'Transposer' },
    getComponent: () => require('../screens/transposer/TransposerScreen').default,
  },
  {
    name: 'MySongs',
    options: { title: 'My Songs' },
    getComponent: () => require('../screens/transposer/MySongsScreen').default,
  },
  {
    name: 'Stage',
    options: { title: 'Stage view', headerShown: false, autoHideHomeIndicator: true },
    getComponent: () => require('../screens/transposer/StageScreen').default,
  },
];
