import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { usePitchListener } from '../../hooks/usePitchListener';
import { usePlayback } from '../../hooks/usePlayback';
import { useWakeLock } from '../../hooks/useWakeLock';
import { scheduleChord, scheduleNote } from '../../lib/audio/noteTiming';
import { listFretPositions, listSoundingPitches, toggleFret } from '../../lib/guitar/strings';
import {
  gradeNamedNote,
  gradePlacedFrets,
  gradePlayedNote,
  SKIPPED_OUTCOME,
} from '../../lib/practice/grading';
import { createPlayedNoteChecker } from '../../lib/practice/playedNotes';
import { getDrillRange } from '../../lib/practice/prompts';
import { useQuestions } from './useQuestions';

const CORRECT_FEEDBACK_MS = 900;
const MISS_FEEDBACK_MS = 3000;
// Without this timeout, a phone that is put down would stay awake and count the time as practice.
const IDLE_TIMEOUT_MS = 120_000;

/** Connects the questions of a self-paced drill to taps, the microphone, sound and pausing. */
export function useScoredDrill(setup, prompts) {
  const { audioFocus } = useServices();
  const { tuningPitches, fretCount, a4Hz } = useSettings();
  const showToast = useShowToast();
  const { playNotes, isSoundUnavailable } = usePlayback();
  const [isPaused, setIsPaused] = useState(false);
  const [checkReading] = useState(() => createPlayedNoteChecker(a4Hz));
  const usesMicrophone = setup.mode === 'play';
  const listener = usePitchListener({
    isEnabled: usesMicrophone && !isPaused,
    onReading: (reading) => handleReading(reading),
  });
  const isRunning = usesMicrophone ? listener.isListening : !isPaused;
  const { question, counts, submitAnswer, showNextQuestion, placeFrets, getTotals } = useQuestions(
    prompts,
    isRunning,
  );
  const { prompt, outcome } = question;
  const acceptsAnswer = isRunning && !outcome;
  const gradingOptions = { tuningPitches, enharmonic: setup.enharmonic };

  useWakeLock(isRunning);
  useEffect(() => {
    // Stops the metronome. The microphone does that itself.
    if (!usesMicrophone) audioFocus.revokeFocus();
  }, [audioFocus, usesMicrophone]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isRunning && appState !== 'active') setIsPaused(true);
    });
    return () => subscription.remove();
  }, [isRunning]);
  useEffect(() => {
    if (!isRunning) return undefined;
    // After a miss the user presses Next, unless both hands are on the guitar.
    const advances = question.outcome && (question.outcome.isCorrect || usesMicrophone);
    const timeoutId = advances
      ? setTimeout(showNextQuestion, question.outcome.isCorrect ? CORRECT_FEEDBACK_MS : MISS_FEEDBACK_MS)
      : setTimeout(() => setIsPaused(true), IDLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isRunning, question, usesMicrophone, showNextQuestion]);

  function playSound(notes) {
    if (!usesMicrophone && !isSoundUnavailable) playNotes(notes);
  }

  function handleReading(reading) {
    const expectedPitches = prompt.answers.flatMap((frets) => listSoundingPitches(frets, tuningPitches));
    const playedNote = checkReading(reading, acceptsAnswer ? expectedPitches : null);
    if (playedNote) submitAnswer(gradePlayedNote(prompt, playedNote, gradingOptions));
  }

  function tapFret(position) {
    if (!acceptsAnswer) return;
    const { startFret, endFret } = getDrillRange(setup, fretCount);
    if (position.fret < startFret || position.fret > endFret) {
      showToast(`Stay within frets ${startFret}–${endFret}.`);
      return;
    }
    const frets = toggleFret(question.placedFrets, position);
    const isComplete = listFretPositions(frets).length === prompt.noteNames.length;
    playSound(isComplete ? scheduleChord(frets) : scheduleNote(position));
    if (isComplete) submitAnswer(gradePlacedFrets(prompt, frets, gradingOptions), frets);
    else placeFrets(frets);
  }

  function nameNote(pitchClass) {
    if (!acceptsAnswer) return;
    playSound(scheduleChord(question.markedFrets));
    submitAnswer(gradeNamedNote(prompt, pitchClass, gradingOptions));
  }

  function revealAnswer() {
    playSound(scheduleChord(question.markedFrets));
    submitAnswer(SKIPPED_OUTCOME);
  }

  return {
    question,
    counts,
    listener,
    isPaused,
    isSoundUnavailable,
    togglePause: () => setIsPaused(!isPaused),
    tapFret,
    nameNote,
    revealAnswer,
    showNextQuestion,
    getTotals,
  };
}
