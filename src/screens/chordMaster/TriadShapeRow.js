import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ScrollingRow from '../../components/ScrollingRow';
import ShapeTile from '../../components/ShapeTile';
import { DIAGRAM_ASPECT_RATIO } from '../../components/VoicingDiagram';
import { TRIAD_INVERSIONS } from '../../constants/triads';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { assignFingers } from '../../lib/guitar/fingering';

const INITIAL_SIZE = { width: 328, height: 170 };
// The title, padding and border of a ShapeTile.
const TILE_CHROME_HEIGHT = 44;
// Leaves part of the next tile visible, which shows that the row scrolls.
const MAX_TILE_WIDTH_RATIO = 0.62;

/** Every position of a triad up the neck, sized to fill its parent. */
export default function TriadShapeRow({ symbol, shapes, noteNames, selectedIndex, onSelect }) {
  const [size, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  const width = Math.min(
    size.width * MAX_TILE_WIDTH_RATIO,
    (size.height - TILE_CHROME_HEIGHT) * DIAGRAM_ASPECT_RATIO,
  );
  return (
    <View style={styles.container} onLayout={handleLayout}>
      {shapes.length === 0 && (
        <AppText color="secondary" isCentered>
          This triad is out of reach in your tuning. Try other strings or another inversion.
        </AppText>
      )}
      <ScrollingRow selectedIndex={selectedIndex}>
        {shapes.map(({ frets, inversion }, index) => (
          <ShapeTile
            key={index}
            label={`Play ${symbol}, ${TRIAD_INVERSIONS[inversion].name}, frets ${frets.filter((fret) => fret !== null).join(' ')}`}
            title={TRIAD_INVERSIONS[inversion].name}
            frets={frets}
            fingers={assignFingers(frets) ?? undefined}
            chordToneNames={noteNames}
            width={width}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
