import { isSamePosition, listFretPositions } from '../../lib/guitar/strings';
import { labelShapePositions } from '../../lib/guitar/voicingText';

/** Marks every answer of a prompt. Only a triad has its root ringed. */
export function listAnswerMarkers({ answers, noteNames }, tuningPitches) {
  return answers
    .flatMap((frets) => labelShapePositions(frets, tuningPitches, noteNames, 'both'))
    .map((marker) => ({
      ...marker,
      isRoot: marker.isRoot && noteNames.length > 1,
      description: `answer ${marker.label}`,
    }));
}

/** Marks a Question: the user's taps while it is open, and then the answers with any wrong taps. */
export function listQuestionMarkers(
  { prompt, markedFrets, placedFrets, outcome },
  { mode, tuningPitches, colors },
) {
  if (!outcome) {
    const frets = mode === 'name' ? markedFrets : placedFrets;
    return listFretPositions(frets).map((position) => ({ ...position, label: mode === 'name' ? '?' : '' }));
  }
  const answerMarkers = listAnswerMarkers(prompt, tuningPitches);
  const wrongMarkers = listFretPositions(placedFrets)
    .filter((position) => !answerMarkers.some((marker) => isSamePosition(marker, position)))
    .map((position) => ({ ...position, label: '×', fills: [colors.error], description: 'wrong' }));
  return [...answerMarkers.map((marker) => ({ ...marker, fills: [colors.success] })), ...wrongMarkers];
}
