const createButtonStep = (name) => ({ role: 'button', name });
const createTabStep = (name) => ({ role: 'tab', name });
const createOptionStep = (name) => ({ role: 'radio', name });

const CHORD_MASTER = createButtonStep('Chord Master');
const MY_CHORDS = [CHORD_MASTER, createTabStep('My Chords')];
const PROGRESSIONS = [CHORD_MASTER, createTabStep('Progressions')];
const SAVED_PROGRESSIONS = [...PROGRESSIONS, createOptionStep('Saved')];
const SCALES = createButtonStep('Scales');
const SHARING = [SCALES, createTabStep('Sharing')];
const NOTE_PRACTICE = createButtonStep('Note Practice');
const TRANSPOSER = createButtonStep('Chord Transposer');

/** The controls to press, from Home, to reach each screen and large sheet. They need `createSampleValues`. */
export const SCREEN_PATHS = {
  Home: [],
  Settings: [createButtonStep('Settings')],
  About: [createButtonStep('Settings'), createButtonStep('About Fretwren')],
  Library: [CHORD_MASTER],
  'By Fret': [CHORD_MASTER, createTabStep('By Fret')],
  'By Notes': [CHORD_MASTER, createTabStep('By Notes')],
  Triads: [CHORD_MASTER, createTabStep('Triads')],
  'My Chords': MY_CHORDS,
  'Chord editor': [...MY_CHORDS, createButtonStep('Add chord')],
  Progressions: PROGRESSIONS,
  'Progression Builder': [...SAVED_PROGRESSIONS, createButtonStep('Edit')],
  'Triad Path': [...SAVED_PROGRESSIONS, createButtonStep('Open in Triads')],
  Solo: [...SAVED_PROGRESSIONS, createButtonStep('Open in Solo')],
  Scales: [SCALES],
  'Scale picker': [SCALES, createButtonStep('Scale: Major')],
  Sharing: SHARING,
  'Comparison item': [...SHARING, createButtonStep('Add')],
  'Saved comparisons': [...SHARING, createButtonStep('Saved comparisons')],
  'Chords tab': [SCALES, createTabStep('Chords')],
  'Position Finder': [createButtonStep('Position Finder')],
  'Circle of Fifths': [createButtonStep('Circle of Fifths')],
  'Mode Converter': [createButtonStep('Mode Converter')],
  'Note Practice': [NOTE_PRACTICE],
  'Triad Practice': [createButtonStep('Triad Practice')],
  'Timed drill': [NOTE_PRACTICE, createButtonStep('Start')],
  'Find it': [NOTE_PRACTICE, createOptionStep('Find it'), createButtonStep('Start')],
  'Name it': [NOTE_PRACTICE, createOptionStep('Name it'), createButtonStep('Start')],
  History: [NOTE_PRACTICE, createButtonStep('History')],
  Tuner: [createButtonStep('Tuner')],
  'Guided tuner': [createButtonStep('Tuner'), createOptionStep('Guided')],
  Metronome: [createButtonStep('Metronome')],
  'Speed trainer': [createButtonStep('Metronome'), createButtonStep('Speed trainer: Off')],
  Transposer: [TRANSPOSER],
  Capo: [TRANSPOSER, createOptionStep('Capo')],
  'My Songs': [TRANSPOSER, createButtonStep('My Songs')],
  Stage: [TRANSPOSER, createButtonStep('Stage view')],
};
