import ToolTabs from './ToolTabs';

const TABS = [
  {
    name: 'Library',
    title: 'Library',
    icon: 'library',
    getComponent: () => require('../screens/chordMaster/ChordLookupScreen').default,
  },
  {
    name: 'IdentifyByFret',
    title: 'By Fret',
    icon: 'hand-left',
    getComponent: () => require('../screens/chordMaster/IdentifyByFretScreen').default,
  },
  {
    name: 'IdentifyByNotes',
    title: 'By Notes',
    icon: 'keypad',
    getComponent: () => require('../screens/chordMaster/IdentifyByNotesScreen').default,
  },
  {
    name: 'Triads',
    title: 'Triads',
    icon: 'triangle',
    getComponent: () => require('../screens/chordMaster/TriadsScreen').default,
  },
  {
    name: 'Progressions',
    title: 'Progressions',
    icon: 'musical-notes',
    getComponent: () => require('../screens/progressions/ProgressionsScreen').default,
  },
  {
    name: 'MyChords',
    title: 'My Chords',
    icon: 'bookmark',
    getComponent: () => require('../screens/chordMaster/MyChordsScreen').default,
  },
];

export default function ChordMasterTabs() {
  return <ToolTabs tabs={TABS} />;
}
