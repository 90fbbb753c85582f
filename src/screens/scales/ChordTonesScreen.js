import { useState } from 'react';

import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { MAX_COMPARISON_ITEM_COUNT } from '../../constants/limits';
import { useChordPlayback } from '../../hooks/useChordPlayback';
import { useOpenChord } from '../../hooks/useOpenChord';
import { parseChordComparison } from '../../lib/theory/comparisons';
import ComparisonLayout from './ComparisonLayout';
import ComparisonLegend from './ComparisonLegend';

const EMPTY_GUIDANCE = `Type up to ${MAX_COMPARISON_ITEM_COUNT} chord names to see their notes all over the neck.`;

/** The Chords tab of Scales. */
export default function ChordTonesScreen() {
  const [text, setText] = useState('');
  const { playChord } = useChordPlayback();
  const openChord = useOpenChord();
  const { noteSets, errorMessage } = parseChordComparison(text);

  const renderOpenButton = (index) => (
    <IconButton
      icon="library-outline"
      label={`Open ${noteSets[index].name} in Chord Master`}
      onPress={() => openChord(noteSets[index].name)}
    />
  );

  return (
    <ComparisonLayout
      noteSets={noteSets}
      emptyGuidance={EMPTY_GUIDANCE}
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
    >
      <ComparisonLegend
        noteSets={noteSets}
        actionName="Play"
        onPress={(index) => playChord(noteSets[index].name)}
        renderButton={renderOpenButton}
      />
    </ComparisonLayout>
  );
}
