import { SOUND_UNAVAILABLE_MESSAGE } from './messages';
import { STRING_SETS } from './triads';

export const MAX_BEATS_PER_PROMPT = 16;

export const NATURAL_PITCH_CLASSES = [0, 2, 4, 5, 7, 9, 11];
const ALL_PITCH_CLASSES = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const ALL_STRINGS = [1, 2, 3, 4, 5, 6];

export const DRILL_MODE_LABELS = Object.freeze({
  timed: 'Timed',
  find: 'Find it',
  name: 'Name it',
  play: 'Play it',
});

function defineNoteLevel(name, strings, notes = NATURAL_PITCH_CLASSES) {
  return { name, selection: { strings, notes, startFret: 0, endFret: 12 } };
}

// Up to fret 15, every triad has a shape on every string set in standard tuning.
function defineTriadLevel(name, qualities, inversions, stringSets, notes = NATURAL_PITCH_CLASSES) {
  return { name, selection: { qualities, inversions, stringSets, notes, startFret: 0, endFret: 15 } };
}

function numberLevels(kind, levels) {
  return levels.map((level, index) => ({ ...level, id: `${kind}-level-${index + 1}`, number: index + 1 }));
}

/** What differs between the two drills, by the `kind` of a preset. */
export const DRILL_KINDS = Object.freeze({
  note: {
    title: 'Note Practice',
    setupStoreName: 'noteDrillSetup',
    modeDescriptions: {
      timed: 'Find each note on your guitar before it is shown.',
      find: 'Tap the fret for each note, at your own pace.',
      name: 'Name the marked note, at your own pace.',
      play: 'Play each note on your guitar. The microphone checks it.',
    },
    levels: numberLevels('note', [
      ...[6, 5, 4, 3, 2, 1].map((string) => defineNoteLevel(`String ${string}`, [string])),
      ...[6, 4, 2].map((string) =>
        defineNoteLevel(`Strings ${string} and ${string - 1}`, [string - 1, string]),
      ),
      defineNoteLevel('All strings', ALL_STRINGS),
      defineNoteLevel('All strings, sharps and flats', ALL_STRINGS, ALL_PITCH_CLASSES),
    ]),
  },
  triad: {
    title: 'Triad Practice',
    setupStoreName: 'triadDrillSetup',
    modeDescriptions: {
      timed: 'Find each triad on your guitar before it is shown.',
      find: 'Tap the three frets of each triad, at your own pace.',
    },
    levels: numberLevels('triad', [
      defineTriadLevel('Major, root position', ['maj'], [0], STRING_SETS.slice(0, 1)),
      defineTriadLevel('Add 1st inversions', ['maj'], [0, 1], STRING_SETS.slice(0, 1)),
      defineTriadLevel('Add 2nd inversions', ['maj'], [0, 1, 2], STRING_SETS.slice(0, 1)),
      defineTriadLevel('Add minor triads', ['maj', 'min'], [0, 1, 2], STRING_SETS.slice(0, 1)),
      defineTriadLevel('Add strings 2-3-4', ['maj', 'min'], [0, 1, 2], STRING_SETS.slice(0, 2)),
      defineTriadLevel('Add strings 3-4-5', ['maj', 'min'], [0, 1, 2], STRING_SETS.slice(0, 3)),
      defineTriadLevel('All string sets', ['maj', 'min'], [0, 1, 2], STRING_SETS),
      defineTriadLevel('Add aug and dim', ['maj', 'min', 'aug', 'dim'], [0, 1, 2], STRING_SETS),
      defineTriadLevel(
        'All twelve roots',
        ['maj', 'min', 'aug', 'dim'],
        [0, 1, 2],
        STRING_SETS,
        ALL_PITCH_CLASSES,
      ),
    ]),
  },
});

export const SILENT_DRILL_STATUS = Object.freeze({
  text: `${SOUND_UNAVAILABLE_MESSAGE}. The drill runs silently.`,
  color: 'warning',
});
