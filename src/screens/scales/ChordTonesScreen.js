import { useState } from 'react';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import ToolLayout from '../../components/ToolLayout';
import { MAX_COMPARISON_ITEM_COUNT } from '../../constants/limits';
import { useChordPlayback } from '../../hooks/useChordPlayback';
import { useOpenChord } from '../../hooks/useOpenChord';
import { parseChordComparison } from '../../lib/theory/comparisons';
import ComparisonFretboard from './ComparisonFretboard';
import ComparisonLegend from './ComparisonLegend';
import ComparisonSummary from './ComparisonSummary';

const EMPTY_GUIDANCE = `Type up to ${MAX_COMPARISON_ITEM_COUNT} chord names to see their notes all over the neck.`;

/** The Chords tab of Scales. */
export default function ChordTonesScreen() {
  const [text, setText] = useState('');
  const { playChord } = useChordPlayback();
  const openChord = useOpenChord();
  const { noteSets, errorMessage } = parseChordComparison(text);
  const isEmpty = noteSets.length === 0;

  const renderOpenButton = (index) => (
    <IconButton
      icon="library-outline"
      label={`Open ${noteSets[index].name} in Chord Master`}
      onPress={() => openChord(noteSets[index].name)}
    />
  );

  return (
    <ToolLayout
      header={
        <SearchField
          label="Chord names"
          placeholder="Chord names: C Am F G7"
          returnKeyType="done"
          value={text}
          onChangeText={setText}
          errorMessage={errorMessage}
        />
      }
      summary={isEmpty ? EMPTY_GUIDANCE : <ComparisonSummary noteSets={noteSets} />}
      fretboard={<ComparisonFretboard noteSets={noteSets} />}
    >
      {isEmpty ? (
        <AppText color="secondary" isCentered>
          {EMPTY_GUIDANCE}
        </AppText>
      ) : (
        <ComparisonLegend
          noteSets={noteSets}
          actionName="Play"
          onPress={(index) => playChord(noteSets[index].name)}
          renderButton={renderOpenButton}
        />
      )}
    </ToolLayout>
  );
}
