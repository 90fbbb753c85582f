/** The tiles on Home. `route` is a route name of the root stack, and `icon` is an Ionicons name. */
export const TOOL_GROUPS = [
  {
    title: 'Chord Theory',
    tools: [
      {
        route: 'ChordMaster',
        title: 'Chord Master',
        subtitle: 'Shapes, names, triads and the Progression Builder',
        icon: 'grid-outline',
      },
      {
        route: 'Scales',
        title: 'Scales',
        subtitle: 'Every key, plus Scale Sharing',
        icon: 'analytics-outline',
      },
      {
        route: 'PositionFinder',
        title: 'Position Finder',
        subtitle: 'Play a scale without shifting',
        icon: 'locate-outline',
      },
      {
        route: 'CircleOfFifths',
        title: 'Circle of Fifths',
        subtitle: 'Keys and their chords',
        icon: 'disc-outline',
      },
      {
        route: 'ModeConverter',
        title: 'Mode Converter',
        subtitle: 'Relative and parallel modes',
        icon: 'git-compare-outline',
      },
    ],
  },
  {
    title: 'Practice',
    tools: [
      {
        route: 'NotePractice',
        title: 'Note Practice',
        subtitle: 'Learn every note on the neck',
        icon: 'musical-note-outline',
      },
      {
        route: 'TriadPractice',
        title: 'Triad Practice',
        subtitle: 'Drill shapes and inversions',
        icon: 'triangle-outline',
      },
    ],
  },
  {
    title: 'Practical',
    tools: [
      {
        route: 'Tuner',
        title: 'Tuner',
        subtitle: 'Chromatic, or string by string',
        icon: 'speedometer-outline',
      },
      {
        route: 'Metronome',
        title: 'Metronome',
        subtitle: 'Tap tempo and speed trainer',
        icon: 'timer-outline',
      },
      {
        route: 'Transposer',
        title: 'Chord Transposer',
        subtitle: 'Change key, find a capo',
        icon: 'swap-vertical-outline',
      },
    ],
  },
];
