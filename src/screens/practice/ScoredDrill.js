import Button from '../../components/Button';
import MicrophoneMessage from '../../components/MicrophoneMessage';
import NoteKeypad from '../../components/NoteKeypad';
import RootPicker from '../../components/RootPicker';
import ToolLayout from '../../components/ToolLayout';
import { SILENT_DRILL_STATUS } from '../../constants/practice';
import { useSettings } from '../../contexts/SettingsContext';
import { useColors } from '../../hooks/useColors';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatNoteName, PITCH_CLASSES } from '../../lib/theory/notes';
import DrillFretboard from './DrillFretboard';
import DrillLayout from './DrillLayout';
import { listQuestionMarkers } from './markers';
import { useScoredDrill } from './useScoredDrill';
import { useSessionRecord } from './useSessionRecord';

const NAMING_PROMPT = { subject: 'Name this note', text: 'Name this note' };
const INSTRUCTIONS = { find: 'Tap the fretboard', name: 'Pick its name', play: 'Listening' };

function getStatus({ question: { outcome }, counts, isPaused, isSoundUnavailable }, mode) {
  if (outcome) return { text: outcome.message, color: outcome.isCorrect ? 'success' : 'warning' };
  if (isSoundUnavailable) return SILENT_DRILL_STATUS;
  const scoreText = counts.answerCount > 0 && `${counts.correctCount} of ${counts.answerCount} right`;
  return { text: [!isPaused && INSTRUCTIONS[mode], scoreText].filter(Boolean).join(' · ') };
}

/** Returns the shape to scroll to. While an answer is hidden, the scroll position must not reveal it. */
function getFocusedFrets({ markedFrets, placedFrets, outcome }, mode) {
  if (mode === 'find' && outcome?.isCorrect) return placedFrets;
  return mode === 'name' || outcome ? markedFrets : null;
}

function NamingKeypad({ enharmonic, onPressNote }) {
  const { isLandscape } = useWindowLayout();
  const noteNames = PITCH_CLASSES.map((pitchClass) => formatNoteName(pitchClass, enharmonic));
  if (isLandscape) return <RootPicker label="Note" noteNames={noteNames} onChange={onPressNote} isCompact />;
  return (
    <NoteKeypad
      label="Note"
      keyRole="radio"
      noteNames={noteNames}
      selectedPitchClasses={[]}
      onPressNote={onPressNote}
    />
  );
}

/** Find it, Name it and Play it. */
export default function ScoredDrill({ setup, presetId, prompts, onFinish }) {
  const colors = useColors();
  const { tuningPitches } = useSettings();
  const { mode } = setup;
  const drill = useScoredDrill(setup, prompts);
  const { question, listener, isPaused, getTotals } = drill;
  const isMicrophoneBlocked = mode === 'play' && Boolean(listener.blockingReason);
  const stopDrill = () => onFinish(getTotals());
  useSessionRecord({ setup, presetId, isPaused: isPaused || isMicrophoneBlocked, getTotals });

  if (isMicrophoneBlocked) {
    return (
      <ToolLayout
        footer={<Button title="Stop" icon="stop" variant="secondary" isFlexible onPress={stopDrill} />}
      >
        <MicrophoneMessage listener={listener} />
      </ToolLayout>
    );
  }
  return (
    <DrillLayout
      prompt={mode === 'name' && !question.outcome ? NAMING_PROMPT : question.prompt}
      status={getStatus(drill, mode)}
      fretboard={
        <DrillFretboard
          setup={setup}
          markers={isPaused ? [] : listQuestionMarkers(question, { mode, tuningPitches, colors })}
          focusedFrets={getFocusedFrets(question, mode)}
          onPressCell={mode === 'find' ? drill.tapFret : undefined}
        />
      }
      keypad={mode === 'name' && <NamingKeypad enharmonic={setup.enharmonic} onPressNote={drill.nameNote} />}
      action={
        question.outcome
          ? { title: 'Next', onPress: drill.showNextQuestion }
          : { title: 'Show me', variant: 'secondary', onPress: drill.revealAnswer }
      }
      isPaused={isPaused}
      onTogglePause={drill.togglePause}
      onStop={stopDrill}
    />
  );
}
