import { useEffect } from 'react';

import { SILENT_DRILL_STATUS } from '../../constants/practice';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useAudioSequence } from '../../hooks/useAudioSequence';
import { renderNotes } from '../../lib/audio/mixer';
import { createTimedSteps } from '../../lib/practice/timedSteps';
import DrillFretboard from './DrillFretboard';
import DrillLayout from './DrillLayout';
import { listAnswerMarkers } from './markers';
import { useSessionRecord } from './useSessionRecord';

/** A drill whose prompts follow the position of its audio. */
export default function TimedDrill({ setup, presetId, prompts, onFinish }) {
  const { sampleBank } = useServices();
  const { timbre, tuningPitches } = useSettings();
  const { status, step, isSoundUnavailable, startSequence, pauseSequence, resumeSequence, getElapsedSec } =
    useAudioSequence();
  const { prompt, isRevealed, promptCount = 0, remainingBeatCount = '' } = step ?? {};
  const isPaused = status === 'paused';
  const getTotals = () => ({ promptCount, durationSec: Math.round(getElapsedSec()) });
  useSessionRecord({ setup, presetId, isPaused, getTotals });

  useEffect(() => {
    startSequence(
      createTimedSteps(setup, {
        prompts,
        instrument: { timbre, tuningPitches },
        renderSound: (notes) => renderNotes(sampleBank, notes),
        getRandomNumber: Math.random,
      }),
    );
  }, [setup, prompts, timbre, tuningPitches, sampleBank, startSequence]);

  const progressText = promptCount === 0 ? 'Get ready' : `Prompt ${promptCount}`;
  return (
    <DrillLayout
      prompt={prompt ?? { subject: String(remainingBeatCount), text: String(remainingBeatCount) }}
      status={isSoundUnavailable ? SILENT_DRILL_STATUS : { text: `${progressText} · ${setup.bpm} BPM` }}
      fretboard={
        <DrillFretboard
          setup={setup}
          markers={isRevealed ? listAnswerMarkers(prompt, tuningPitches) : []}
          focusedFrets={isRevealed ? prompt.answers[0] : null}
        />
      }
      isPaused={isPaused}
      onTogglePause={isPaused ? resumeSequence : pauseSequence}
      onStop={() => onFinish(getTotals())}
    />
  );
}
