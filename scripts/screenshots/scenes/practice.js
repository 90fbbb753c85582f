import { STANDARD_TUNING_PITCHES } from '../../../src/constants/tunings';
import { listPrompts } from '../../../src/lib/practice/prompts';
import { recordAnswer } from '../../../src/lib/practice/scores';

const DAY_MS = 86_400_000;
const ONE_NOTE_SETUP = { strings: [3], notes: [10], bpm: 200, beatsPerPrompt: 16 };
const ONE_TRIAD_SETUP = {
  ...ONE_NOTE_SETUP,
  notes: [2],
  qualities: ['min'],
  inversions: [2],
  stringSets: ['2-3-4'],
};

function createHistory() {
  const practiceSessions = [610, 540, 720, 45, 660, 900, 480, 630].map((durationSec, index) => ({
    id: `session-${index}`,
    kind: index % 3 === 2 ? 'triad' : 'note',
    presetId: null,
    startedAt: new Date(Date.now() - Math.floor(1.4 * index) * DAY_MS).toISOString(),
    durationSec,
    promptCount: Math.round(durationSec / 4),
    ...(index % 2 === 0 && { mode: 'find', answerCount: 100, correctCount: 91 - 4 * index }),
  }));
  const tuningPitches = STANDARD_TUNING_PITCHES;
  const prompts = listPrompts(
    { strings: [3, 4, 5, 6], notes: [0, 2, 4, 5, 7, 9, 11] },
    { tuningPitches, fretCount: 12 },
  );
  const practiceScores = prompts.reduce((scores, prompt, index) => {
    const answer = { prompt, isCorrect: index % 5 !== 0, responseSec: index % 4 === 0 ? 5 : 2 };
    return recordAnswer(scores, answer, tuningPitches, new Date());
  }, []);
  return { practiceSessions, practiceScores };
}

async function startDrill(app, toolTitle, mode) {
  await app.launchApp({
    noteDrillSetup: { ...ONE_NOTE_SETUP, mode },
    triadDrillSetup: { ...ONE_TRIAD_SETUP, mode },
  });
  await app.pressButton(toolTitle);
  await app.pressButton('Start');
  if (mode === 'timed') await app.page.getByLabel(/^Fretboard: /).waitFor();
}

async function openHistory(app, storedValues) {
  await app.launchApp(storedValues);
  await app.pressButton('Note Practice');
  await app.pressButton('History');
}

export const SCENES = {
  'practice-note-setup': (app) => app.pressButton('Note Practice'),
  'practice-triad-setup': async (app) => {
    await app.pressButton('Triad Practice');
    await app.toggleCheckbox('Major');
  },
  'practice-levels': async (app) => {
    await app.pressButton('Triad Practice');
    await app.pressButton('Save preset');
    await app.typeText('Name', 'Morning warm-up');
    await app.pressButton('Save');
    await app.pressButton(/^Preset/);
  },
  'practice-note-timed': (app) => startDrill(app, 'Note Practice', 'timed'),
  'practice-triad-timed': (app) => startDrill(app, 'Triad Practice', 'timed'),
  'practice-find': async (app) => {
    await startDrill(app, 'Triad Practice', 'find');
    await app.pressFrets([null, null, 7, 7, 7, null]);
  },
  'practice-name': (app) => startDrill(app, 'Note Practice', 'name'),
  'practice-microphone': (app) => startDrill(app, 'Note Practice', 'play'),
  'practice-summary': async (app) => {
    await app.pressButton('Note Practice');
    await app.selectOption('Find it');
    for (const buttonName of ['Start', 'Show me', 'Stop']) await app.pressButton(buttonName);
  },
  'practice-history-empty': (app) => openHistory(app, {}),
  'practice-history': (app) => openHistory(app, createHistory()),
  'practice-history-sessions': async (app) => {
    await openHistory(app, createHistory());
    await app.pressFret(3, 5);
    await app.page.mouse.wheel(0, 500);
  },
};
