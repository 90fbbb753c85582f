// Generated saved items for benchmarks and whole-app tests.
import { createRange } from '../src/lib/collections';

const TIMESTAMP = '2027-01-01T10:00:00.000Z';
const DAY_MS = 86_400_000;
const SIX_LINE_VERSE = `[Verse]
G                D/F#         Em
Seven lanterns on the harbour wall
C           Am7         D7
Nobody wound the station clock

`;

/** Returns a value for each store: what a regular user has when `multiplier` is 1. Songs have no text. */
export function createSampleValues(multiplier) {
  const createRecords = (usualCount, createFields) =>
    createRange(1, usualCount * multiplier).map((number) => ({
      id: `record-${number}`,
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      ...createFields(number),
    }));
  const chordSymbols = createRange(1, Math.min(multiplier, 8)).flatMap(() => ['C', 'Am7', 'Dm7', 'G7']);

  return {
    customChords: createRecords(10, (number) => ({
      name: `Chord ${number}`,
      frets: [null, 0, 7, 6, 0, 0],
      fingers: [null, null, 2, 1, null, null],
    })),
    progressions: createRecords(10, (number) => ({
      name: `Progression ${number}`,
      keyRoot: 0,
      keyType: 'major',
      chordSymbols,
    })),
    songs: createRecords(100, (number) => ({
      title: `Song ${number}`,
      originalKey: 7,
      lastShift: 0,
      capoFret: 0,
    })),
    songDraft: { text: SIX_LINE_VERSE.repeat(10 * multiplier) },
    comparisonSets: createRecords(5, (number) => ({
      name: `Comparison ${number}`,
      items: [
        { kind: 'scale', refId: 'major', root: 0, color: 'blue' },
        { kind: 'scale', refId: 'minor-pentatonic', root: 9, color: 'gold' },
        { kind: 'triad', refId: 'maj', root: 0, color: 'teal' },
        { kind: 'chord', refId: '7', root: 7, color: 'red' },
      ],
      highlighted: [],
    })),
    practiceSessions: createRecords(100, (number) => ({
      kind: 'note',
      presetId: null,
      startedAt: new Date(Date.now() - number * DAY_MS).toISOString(),
      durationSec: 600,
      promptCount: 150,
    })),
  };
}
