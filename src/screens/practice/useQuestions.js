import { useEffect, useRef, useState } from 'react';

import { useSettings } from '../../contexts/SettingsContext';
import { useStores } from '../../contexts/StoresContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { MUTED_FRETS } from '../../lib/guitar/strings';
import { drawPrompt } from '../../lib/practice/prompts';
import { createScoreLookup, getScoreWeight, recordAnswer } from '../../lib/practice/scores';
import { createStopwatch } from '../../lib/practice/stopwatch';

/**
 * @typedef {object} Question
 * @property {number} number Starts at 1.
 * @property {import('../../lib/practice/prompts').Prompt} prompt
 * @property {import('../../lib/guitar/strings').Frets} markedFrets The answer that Name it asks about.
 * @property {import('../../lib/guitar/strings').Frets} placedFrets The user's taps.
 * @property {number} startSec On the drill's stopwatch.
 * @property {{ isCorrect: boolean, message: string } | null} outcome Null until it is answered.
 */

const INITIAL_COUNTS = { answerCount: 0, correctCount: 0, totalResponseSec: 0 };

function createQuestion(prompts, findScore, previousQuestion, startSec) {
  const prompt = drawPrompt(prompts, previousQuestion?.prompt, Math.random, ({ id }) =>
    getScoreWeight(findScore(id)),
  );
  const markedFrets = prompt.answers[Math.floor(Math.random() * prompt.answers.length)];
  const number = (previousQuestion?.number ?? 0) + 1;
  return { number, prompt, markedFrets, placedFrets: MUTED_FRETS, startSec, outcome: null };
}

/** Draws the questions of a self-paced drill, and scores the answers. Time counts only while `isRunning`. */
export function useQuestions(prompts, isRunning) {
  const { tuningPitches } = useSettings();
  const scoreStore = useStores().practiceScores;
  const getScoreLookup = () => createScoreLookup(scoreStore.getSnapshot().value, tuningPitches);
  const [stopwatch] = useState(() => createStopwatch(Date.now));
  const [question, setQuestion] = useState(() => createQuestion(prompts, getScoreLookup(), null, 0));
  const [counts, setCounts] = useState(INITIAL_COUNTS);
  const hasStartedRef = useRef(false);

  useEffect(() => {
    if (!isRunning) return undefined;
    hasStartedRef.current = true;
    stopwatch.startClock();
    return stopwatch.stopClock;
  }, [isRunning, stopwatch]);

  function submitAnswer(outcome, placedFrets = MUTED_FRETS) {
    const { isCorrect } = outcome;
    const responseSec = Math.max(0, stopwatch.getElapsedSec() - question.startSec);
    const answer = { prompt: question.prompt, isCorrect, responseSec, placedFrets };
    const date = new Date();
    scoreStore.updateValue((scores) => recordAnswer(scores, answer, tuningPitches, date));
    setQuestion({ ...question, placedFrets, outcome });
    setCounts({
      answerCount: counts.answerCount + 1,
      correctCount: counts.correctCount + Number(isCorrect),
      totalResponseSec: counts.totalResponseSec + responseSec,
    });
  }

  const showNextQuestion = useStableCallback(() =>
    setQuestion(createQuestion(prompts, getScoreLookup(), question, stopwatch.getElapsedSec())),
  );

  return {
    question,
    counts,
    submitAnswer,
    showNextQuestion,
    placeFrets: (placedFrets) => setQuestion({ ...question, placedFrets }),
    getTotals: () => ({
      ...counts,
      promptCount: hasStartedRef.current ? question.number : 0,
      durationSec: Math.round(stopwatch.getElapsedSec()),
    }),
  };
}
