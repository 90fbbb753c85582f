import { NATURAL_PITCH_CLASSES } from '../../../src/constants/practice';
import { STANDARD_TUNING_PITCHES } from '../../../src/constants/tunings';
import { drawPrompt, listPrompts } from '../../../src/lib/practice/prompts';
import {
  createScoreLookup,
  getScoreWeight,
  listWeakPromptIds,
  rateScore,
  recordAnswer,
} from '../../../src/lib/practice/scores';
import { createRandomGenerator } from '../../support/randomNumbers';

const INSTRUMENT = { tuningPitches: STANDARD_TUNING_PITCHES, fretCount: 12 };
const DATE = new Date('2026-05-01T10:00:00Z');
const listNaturalPrompts = (strings) => listPrompts({ strings, notes: NATURAL_PITCH_CLASSES }, INSTRUMENT);
const LOW_E_PROMPTS = listNaturalPrompts([6]);

const addAnswer = (scores, answer) =>
  recordAnswer(
    scores,
    { prompt: LOW_E_PROMPTS[0], isCorrect: true, responseSec: 1, ...answer },
    STANDARD_TUNING_PITCHES,
    DATE,
  );
const lookUpAnswers = (answers) => createScoreLookup(answers.reduce(addAnswer, []), STANDARD_TUNING_PITCHES);

/** Returns how often each prompt is drawn for a learner who gives `hardAnswer` to the first three. */
function simulateLearner(prompts, hardAnswer) {
  const getRandomNumber = createRandomGenerator(7);
  const counts = prompts.map(() => 0);
  let scores = [];
  let prompt = null;
  for (let drawIndex = 0; drawIndex < 50 * prompts.length; drawIndex++) {
    const findScore = createScoreLookup(scores, STANDARD_TUNING_PITCHES);
    prompt = drawPrompt(prompts, prompt, getRandomNumber, ({ id }) => getScoreWeight(findScore(id)));
    const promptIndex = prompts.indexOf(prompt);
    counts[promptIndex]++;
    scores = addAnswer(scores, { prompt, ...(promptIndex < 3 && hardAnswer) });
  }
  return { hardCounts: counts.slice(0, 3), otherCounts: counts.slice(3) };
}

describe.each([[[6]], [[1, 2, 3, 4, 5, 6]]])('a learner on strings %j who misses three notes', (strings) => {
  const { hardCounts, otherCounts } = simulateLearner(listNaturalPrompts(strings), { isCorrect: false });

  test('gets each of them at least twice as often as any other', () => {
    expect(Math.min(...hardCounts) / Math.max(...otherCounts)).toBeGreaterThanOrEqual(2);
  });

  test('still gets every other note regularly', () => {
    expect(Math.min(...otherCounts)).toBeGreaterThanOrEqual(10);
  });
});

test('slow notes come up more often than quick ones', () => {
  const { hardCounts, otherCounts } = simulateLearner(LOW_E_PROMPTS, { responseSec: 8 });

  expect(Math.min(...hardCounts) / Math.max(...otherCounts)).toBeGreaterThan(1.5);
});

test('a score keeps the accuracy and a moving average of the time', () => {
  const findScore = lookUpAnswers([{ responseSec: 2 }, { responseSec: 4, isCorrect: false }]);

  expect(findScore('6/0')).toMatchObject({
    answerCount: 2,
    correctCount: 1,
    missRate: 0.3,
    responseSec: 2.6,
  });
});

test('another tuning has its own scores', () => {
  expect(createScoreLookup(addAnswer([], {}), [38, 45, 50, 55, 59, 64])('6/0')).toBeUndefined();
});

test('a missed note becomes strong after seven correct answers', () => {
  expect(rateScore(lookUpAnswers([{ isCorrect: false }, ...new Array(7).fill({})])('6/0'))).toBe('strong');
});

test('each tap of a triad counts for its own string and note', () => {
  const [prompt] = listPrompts(
    { kind: 'triad', notes: [0], qualities: ['maj'], inversions: [0], stringSets: ['1-2-3'] },
    INSTRUMENT,
  );

  const findScore = lookUpAnswers([{ prompt, isCorrect: false, placedFrets: [null, null, null, 5, 4, 3] }]);

  expect(['3/0', '2/4', '1/7'].map((id) => findScore(id).correctCount)).toEqual([1, 0, 1]);
});

test('weak spots start with the missed note, then the slow one', () => {
  const findScore = lookUpAnswers([
    {},
    { prompt: LOW_E_PROMPTS[1], responseSec: 6 },
    { prompt: LOW_E_PROMPTS[2], isCorrect: false },
    { prompt: LOW_E_PROMPTS[3] },
  ]);

  expect(listWeakPromptIds(LOW_E_PROMPTS, findScore)).toEqual(['6/4', '6/2', '6/0']);
});

test('quick correct answers leave no weak spots', () => {
  expect(listWeakPromptIds(LOW_E_PROMPTS, lookUpAnswers([{}]))).toEqual([]);
});
