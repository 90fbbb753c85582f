import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Fretboard from '../../components/fretboard/Fretboard';
import NoteMarker from '../../components/fretboard/NoteMarker';
import InlineGroup from '../../components/InlineGroup';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useColors } from '../../hooks/useColors';
import { getPositionPitch, STRING_NUMBERS } from '../../lib/guitar/strings';
import { formatAccuracy } from '../../lib/practice/history';
import { getNotePromptId, listPrompts } from '../../lib/practice/prompts';
import { createScoreLookup, listWeakPromptIds, rateScore } from '../../lib/practice/scores';
import { formatCount } from '../../lib/text';
import { PITCH_CLASSES } from '../../lib/theory/notes';
import { listAnswerMarkers } from './markers';

// Scores are kept by string and note, so the neck above fret 12 would repeat the same markers.
const FRET_COUNT = 12;
const ALL_NOTES_SETUP = {
  kind: 'note',
  mode: 'find',
  strings: STRING_NUMBERS,
  notes: PITCH_CLASSES,
  startFret: 0,
  endFret: FRET_COUNT,
};
// Each rating has its own outline, so color is not the only cue.
const RATING_APPEARANCES = {
  strong: { description: 'Solid', color: 'success' },
  unsteady: { description: 'Shaky', color: 'warning', isRoot: true },
  weak: { description: 'Weak', color: 'error', isHighlighted: true },
};
const LEGEND_ICON_SIZE = 24;

function Legend() {
  const colors = useColors();
  return (
    <InlineGroup style={styles.legend}>
      {Object.values(RATING_APPEARANCES).map(({ description, color, ...outline }) => (
        <InlineGroup key={description}>
          <Svg width={LEGEND_ICON_SIZE} height={LEGEND_ICON_SIZE} viewBox="-21 -21 42 42" aria-hidden>
            <NoteMarker x={0} y={0} fills={[colors[color]]} {...outline} />
          </Svg>
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        </InlineGroup>
      ))}
    </InlineGroup>
  );
}

function describeScore(prompt, score) {
  if (!score) return `${prompt.text}: no answers yet.`;
  const accuracy = `${formatAccuracy(score)} right in ${formatCount(score.answerCount, 'answer')}`;
  return `${prompt.text}: ${accuracy}, ${score.responseSec.toFixed(1)} s each.`;
}

/** How well each note on each string is known in the current tuning. */
export default function NoteHeatMap({ scores }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { tuningPitches, enharmonicDefault } = useSettings();
  const [selectedId, setSelectedId] = useState(null);
  const setup = { ...ALL_NOTES_SETUP, enharmonic: enharmonicDefault };
  const prompts = listPrompts(setup, { tuningPitches, fretCount: FRET_COUNT });
  const findScore = createScoreLookup(scores, tuningPitches);
  const promptIds = listWeakPromptIds(prompts, findScore);
  const selectedPrompt = prompts.find(({ id }) => id === selectedId);
  const markers = prompts
    .filter(({ id }) => findScore(id))
    .flatMap((prompt) => {
      const { color, ...appearance } = RATING_APPEARANCES[rateScore(findScore(prompt.id))];
      return listAnswerMarkers(prompt, tuningPitches).map((marker) => ({
        ...marker,
        ...appearance,
        fills: [colors[color]],
      }));
    });

  if (markers.length === 0) {
    return (
      <AppText color="secondary">
        Try Find it, Name it or Play it in this tuning, and your strong and weak notes will show here.
      </AppText>
    );
  }
  return (
    <>
      <View style={styles.fretboard}>
        <Fretboard
          markers={markers}
          fretCount={FRET_COUNT}
          description="Heat map"
          onPressCell={(position) =>
            setSelectedId(getNotePromptId(position.string, getPositionPitch(position, tuningPitches)))
          }
        />
      </View>
      <AppText variant="caption" color="secondary" isCentered aria-live="polite">
        {selectedPrompt
          ? describeScore(selectedPrompt, findScore(selectedId))
          : 'Tap a note to see its accuracy and speed.'}
      </AppText>
      <Legend />
      <Button
        title={promptIds.length > 0 ? 'Practice my weak spots' : 'No weak spots so far'}
        isDisabled={promptIds.length === 0}
        onPress={() => navigation.navigate('Drill', { setup, presetId: null, promptIds })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fretboard: { marginHorizontal: -SPACE.md },
  legend: { justifyContent: 'center', gap: SPACE.lg },
});
