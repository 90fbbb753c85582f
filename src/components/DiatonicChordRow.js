import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../constants/layout';
import ChordTile from './ChordTile';

const SEVENTH_FIGURE_PATTERN = /(maj)?7.*/i;

/** A seventh chord has its suffix on a third line, so that seven tiles fit a window 360 points wide. */
function getCaption({ symbol, numeral, suffix, degrees }) {
  if (degrees.length === 3) return { symbol, numeral };
  return {
    symbol: symbol.slice(0, -suffix.length),
    numeral: numeral.replace(SEVENTH_FIGURE_PATTERN, ''),
    detail: suffix,
  };
}

/**
 * The chords of a key, which fill the width and scroll only if their names are long.
 * Each is labelled like "Play Dm, ii", where "Play" is `actionName`. `onPress` receives its index.
 */
export default function DiatonicChordRow({ chords, actionName = 'Play', selectedIndex, onPress }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {chords.map((chord, index) => (
        <ChordTile
          key={index}
          label={`${actionName} ${chord.symbol}, ${chord.numeral}`}
          {...getCaption(chord)}
          isSelected={index === selectedIndex}
          onPress={() => onPress(index)}
          style={styles.tile}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.md },
  content: { flexGrow: 1, paddingHorizontal: SPACE.md, gap: 3 },
  tile: { flexGrow: 1 },
});
