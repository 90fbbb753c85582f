import { DRILL_KINDS } from '../../constants/practice';

const getSetupScreen = () => require('../../screens/practice/DrillSetupScreen').default;

export const PRACTICE_ROUTES = [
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
    getComponent: () => require('../../screens/practice/DrillScreen').default,
  },
  {
    name: 'PracticeHistory',
    options: { title: 'History' },
    getComponent: () => require('../../screens/practice/HistoryScreen').default,
  },
];
