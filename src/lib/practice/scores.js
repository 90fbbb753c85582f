import { getPositionPitch, getStringIndex, listFretPositions } from '../guitar/strings';
import { upsertRecords } from '../storage/records';
import { getNotePromptId } from './prompts';

/**
 * @typedef {import('./prompts').Prompt} Prompt
 *
 * @typedef {object} PromptScore The results for one prompt in one tuning.
 * @property {string} id
 * @property {number} answerCount
 * @property {number} correctCount
 * @property {number} missRate 0-1; a moving average, in which recent answers count most.
 * @property {number} responseSec A moving average of the time per note.
 * @property {string} updatedAt
 *
 * @typedef {object} DrillAnswer
 * @property {Prompt} prompt
 * @property {boolean} isCorrect
 * @property {number} responseSec
 * @property {import('../guitar/strings').Frets} placedFrets The frets that the user tapped, if any.
 */

const NEWEST_ANSWER_WEIGHT = 0.3;
const FLUENT_RESPONSE_SEC = 3;
// A longer time is a distraction, and says nothing more about the note.
const MAX_RESPONSE_SEC = 9;

// A prompt that is always answered quickly has the weight 1, so it never stops appearing.
const MISS_WEIGHT = 6;
const SLOWNESS_WEIGHT = 3;
const UNANSWERED_WEIGHT = 2;
const MIN_UNSTEADY_WEIGHT = 1.5;
const MIN_WEAK_WEIGHT = 2.5;

const MIN_REVIEW_PROMPT_COUNT = 3;
const MAX_REVIEW_PROMPT_COUNT = 10;

const getScoreId = (promptId, tuningPitches) => `${tuningPitches.join('-')}/${promptId}`;

/**
 * Indexes the scores of one tuning.
 * @param {PromptScore[]} scores
 * @param {number[]} tuningPitches
 * @returns {(promptId: string) => PromptScore | undefined}
 */
export function createScoreLookup(scores, tuningPitches) {
  const scoresById = new Map(scores.map((score) => [score.id, score]));
  const idPrefix = getScoreId('', tuningPitches);
  return (promptId) => scoresById.get(idPrefix + promptId);
}

/**
 * Returns how often a prompt is drawn, relative to a mastered one.
 * @param {PromptScore | undefined} score
 * @returns {number} 1-10.
 */
export function getScoreWeight(score) {
  if (!score) return UNANSWERED_WEIGHT;
  const slowness = (score.responseSec - FLUENT_RESPONSE_SEC) / (MAX_RESPONSE_SEC - FLUENT_RESPONSE_SEC);
  return 1 + MISS_WEIGHT * score.missRate + SLOWNESS_WEIGHT * Math.max(0, Math.min(1, slowness));
}

/**
 * Classifies a score for the heat map.
 * @param {PromptScore} score
 * @returns {'strong' | 'unsteady' | 'weak'}
 */
export function rateScore(score) {
  const weight = getScoreWeight(score);
  if (weight >= MIN_WEAK_WEIGHT) return 'weak';
  return weight >= MIN_UNSTEADY_WEIGHT ? 'unsteady' : 'strong';
}

/**
 * Selects the answered prompts that most need practice. Stronger ones fill a list that would be too short.
 * @param {Prompt[]} prompts
 * @param {ReturnType<typeof createScoreLookup>} findScore
 * @returns {string[]} Up to ten prompt ids, weakest first. Empty when every answered prompt is strong.
 */
export function listWeakPromptIds(prompts, findScore) {
  const answeredIds = prompts
    .map(({ id }) => id)
    .filter(findScore)
    .sort((first, second) => getScoreWeight(findScore(second)) - getScoreWeight(findScore(first)));
  const weakCount = answeredIds.filter((id) => rateScore(findScore(id)) !== 'strong').length;
  if (weakCount === 0) return [];
  return answeredIds.slice(
    0,
    Math.max(MIN_REVIEW_PROMPT_COUNT, Math.min(MAX_REVIEW_PROMPT_COUNT, weakCount)),
  );
}

/** Each note that was tapped on a string of a triad also counts for that string and note. */
function listPromptResults({ prompt, isCorrect, placedFrets }, tuningPitches) {
  const positions = listFretPositions(prompt.answers[0]);
  const noteResults = positions
    .filter(({ string }) => positions.length > 1 && placedFrets[getStringIndex(string)] !== null)
    .map((position) => ({
      promptId: getNotePromptId(position.string, getPositionPitch(position, tuningPitches)),
      isCorrect: placedFrets[getStringIndex(position.string)] % 12 === position.fret % 12,
    }));
  return [{ promptId: prompt.id, isCorrect }, ...noteResults];
}

function updateAverage(average, value) {
  const previousAverage = average ?? value;
  return Number((previousAverage + NEWEST_ANSWER_WEIGHT * (value - previousAverage)).toFixed(3));
}

/**
 * Adds one answer to the scores.
 * @param {PromptScore[]} scores
 * @param {DrillAnswer} answer
 * @param {number[]} tuningPitches
 * @param {Date} date
 * @returns {PromptScore[]}
 */
export function recordAnswer(scores, answer, tuningPitches, date) {
  const findScore = createScoreLookup(scores, tuningPitches);
  const responseSec = Math.min(MAX_RESPONSE_SEC, answer.responseSec / answer.prompt.noteNames.length);
  const changedScores = listPromptResults(answer, tuningPitches).map(({ promptId, isCorrect }) => {
    const score = findScore(promptId);
    return {
      id: getScoreId(promptId, tuningPitches),
      answerCount: (score?.answerCount ?? 0) + 1,
      correctCount: (score?.correctCount ?? 0) + Number(isCorrect),
      missRate: updateAverage(score?.missRate, Number(!isCorrect)),
      responseSec: updateAverage(score?.responseSec, responseSec),
      updatedAt: date.toISOString(),
    };
  });
  return upsertRecords(scores, changedScores);
}
