import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/IconButton';
import NumberStepper from '../../components/NumberStepper';
import { SPACE } from '../../constants/layout';
import { MAX_CHORD_BEAT_COUNT, MIN_CHORD_BEAT_COUNT } from '../../constants/progressions';

/** Edits the selected chord. `editor` is the result of `useProgressionEditor`. */
export default function ChordToolbar({ editor }) {
  const { progression, selectedIndex, selectedChord, moveSelection } = editor;
  const { symbol, beatCount } = selectedChord;
  return (
    <View style={styles.toolbar}>
      <NumberStepper
        label="beats"
        unit={beatCount === 1 ? 'beat' : 'beats'}
        value={beatCount}
        min={MIN_CHORD_BEAT_COUNT}
        max={MAX_CHORD_BEAT_COUNT}
        onChange={editor.setBeatCount}
      />
      <IconButton
        icon="arrow-back"
        label={`Move ${symbol} earlier`}
        isDisabled={selectedIndex === 0}
        onPress={() => moveSelection(selectedIndex - 1)}
      />
      <IconButton
        icon="arrow-forward"
        label={`Move ${symbol} later`}
        isDisabled={selectedIndex === progression.chords.length - 1}
        onPress={() => moveSelection(selectedIndex + 1)}
      />
      <IconButton icon="copy-outline" label={`Duplicate ${symbol}`} onPress={editor.duplicateSelection} />
      <IconButton
        icon="trash-outline"
        color="muted"
        label={`Remove ${symbol}`}
        onPress={editor.removeSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins let the six buttons fit in half of a landscape window.
  toolbar: {
    marginHorizontal: -SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
