import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import VoicingDiagram, { DIAGRAM_ASPECT_RATIO } from '../../components/VoicingDiagram';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { formatFrets } from '../../lib/guitar/strings';

const INITIAL_SIZE = { width: 220, height: 170 };

/** Fills its parent. Give it a new `key` when `voicings` changes. */
export default function VoicingCarousel({ name, voicings, chordToneNames, index, onChangeIndex }) {
  const carouselRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [size, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  const diagramWidth = Math.min(size.width, size.height * DIAGRAM_ASPECT_RATIO);

  function showVoicing(nextIndex) {
    onChangeIndex(nextIndex);
    carouselRef.current.scrollTo({ index: nextIndex, animated: !isMotionReduced });
  }

  const renderVoicing = ({ item, index: itemIndex }) => (
    <View aria-hidden={itemIndex !== index} style={styles.page}>
      <VoicingDiagram
        name={name}
        frets={item.frets}
        fingers={item.fingers}
        chordToneNames={chordToneNames}
        width={diagramWidth}
      />
    </View>
  );

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous shape"
          isDisabled={index === 0}
          onPress={() => showVoicing(index - 1)}
        />
        <View style={styles.viewport} onLayout={handleLayout}>
          <View style={StyleSheet.absoluteFill}>
            <Carousel
              ref={carouselRef}
              data={voicings}
              renderItem={renderVoicing}
              defaultIndex={index}
              loop={false}
              renderWindowSize={3}
              onSnapToItem={onChangeIndex}
              style={size}
            />
          </View>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next shape"
          isDisabled={index === voicings.length - 1}
          onPress={() => showVoicing(index + 1)}
        />
      </View>
      <AppText variant="caption" color="secondary" isCentered>
        Shape {index + 1} of {voicings.length} · {formatFrets(voicings[index].frets, ' ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  viewport: { flex: 1 },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
