export const SCALE_ROUTES = [
  {
    name: 'Scales',
    options: { title: 'Scales' },
    getComponent: () => require('../ScalesTabs').default,
  },
  {
    name: 'PositionFinder',
    options: { title: 'Position Finder' },
    getComponent: () => require('../../screens/positionFinder/PositionFinderScreen').default,
  },
  {
    name: 'CircleOfFifths',
    options: { title: 'Circle of Fifths' },
    getComponent: () => require('../../screens/circleOfFifths/CircleOfFifthsScreen').default,
  },
  {
    name: 'ModeConverter',
    options: { title: 'Mode Converter' },
    getComponent: () => require('../../screens/modeConverter/ModeConverterScreen').default,
  },
];
