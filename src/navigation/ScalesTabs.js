import ToolTabs from './ToolTabs';

const TABS = [
  {
    name: 'ScaleViewer',
    title: 'Scales',
    icon: 'analytics',
    getComponent: () => require('../screens/scales/ScaleViewerScreen').default,
  },
  {
    name: 'ScaleSharing',
    title: 'Sharing',
    icon: 'pie-chart',
    getComponent: () => require('../screens/scales/ScaleSharingScreen').default,
  },
  {
    name: 'ChordTones',
    title: 'Chords',
    icon: 'grid',
    getComponent: () => require('../screens/scales/ChordTonesScreen').default,
  },
];

export default function ScalesTabs() {
  return <ToolTabs tabs={TABS} />;
}
