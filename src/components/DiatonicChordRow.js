import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../constants/layout';
import ChordTile from './ChordTile';

/**
 * The seven chords of a key, which fill the width and scroll only if their names are long.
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
      {chords.map(({ symbol, numeral }, index) => (
        <ChordTile
          key={index}
          label={`${actionName} ${symbol}, ${numeral}`}
          symbol={symbol}
          numeral={numeral}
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
