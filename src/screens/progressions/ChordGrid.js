import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import ChordTile from '../../components/ChordTile';
import { SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useStableCallback } from '../../hooks/useStableCallback';
import { analyzeChord } from '../../lib/progressions/progressionKeys';
import { formatCount } from '../../lib/text';

const GridTile = memo(function GridTile({
  chord,
  index,
  spelledKey,
  isSelected,
  isSounding,
  onSelect,
  onLayout,
}) {
  const colors = useColors();
  const { numeral, isOutsideKey } = analyzeChord(chord.symbol, spelledKey);
  const beatText = formatCount(chord.beatCount, 'beat');
  const labelParts = [
    chord.symbol,
    numeral,
    beatText,
    isOutsideKey && 'outside the key',
    isSounding && 'playing',
  ];
  return (
    <ChordTile
      label={`Chord ${index + 1}: ${labelParts.filter(Boolean).join(', ')}`}
      symbol={isOutsideKey ? `${chord.symbol}*` : chord.symbol}
      numeral={numeral}
      detail={beatText}
      isSelected={isSelected}
      isFilled={isSounding}
      onPress={() => onSelect(index)}
      onLayout={({ nativeEvent }) => onLayout(index, nativeEvent.layout)}
      style={[styles.tile, isOutsideKey && !isSelected && { borderColor: colors.warning }]}
    />
  );
});

/** The chords of a progression, four to a row. The sounding chord, or else the selected one, scrolls into view. */
export default function ChordGrid({ chords, spelledKey, selectedIndex, soundingIndex, onSelect }) {
  const scrollViewRef = useRef(null);
  const tileLayoutsRef = useRef([]);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  const focusIndex = soundingIndex ?? selectedIndex;

  const centerFocusedTile = useStableCallback(() => {
    const layout = tileLayoutsRef.current[focusIndex];
    if (!layout) return;
    const y = Math.max(0, layout.y + (layout.height - viewportHeightRef.current) / 2);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  });
  useEffect(() => centerFocusedTile(), [focusIndex, centerFocusedTile]);

  const handleTileLayout = useStableCallback((index, layout) => {
    tileLayoutsRef.current[index] = layout;
    if (index === focusIndex) centerFocusedTile();
  });

  function handleViewportLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    centerFocusedTile();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleViewportLayout}
      contentContainerStyle={styles.grid}
    >
      {chords.map((chord, index) => (
        <GridTile
          key={index}
          chord={chord}
          index={index}
          spelledKey={spelledKey}
          isSelected={index === selectedIndex}
          isSounding={index === soundingIndex}
          onSelect={onSelect}
          onLayout={handleTileLayout}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: { minWidth: '23.8%', borderWidth: 2, paddingVertical: SPACE.xs },
});
