import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
// Unlike React Native's own ScrollView, this one also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Rect, Svg } from 'react-native-svg';

import { getTintColor } from '../../constants/colors';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { useColors } from '../../hooks/useColors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createRange } from '../../lib/collections';
import { getStringNumber } from '../../lib/guitar/strings';
import { spellTuning } from '../../lib/guitar/tunings';
import FretCells from './FretCells';
import { createGeometry, FRET_NUMBER_HEIGHT, getRangeBounds, OPEN_COLUMN_WIDTH } from './geometry';
import NeckBackground from './NeckBackground';
import NeckOverview from './NeckOverview';
import NoteMarker from './NoteMarker';
import OpenStringLabels from './OpenStringLabels';
import { useNeckScroll } from './useNeckScroll';

/**
 * @typedef {object} FretMarker
 * @property {number} string 1 (high E) to 6 (low E).
 * @property {number} fret 0 is the open string. A position has at most one marker.
 * @property {string} [label] Up to three characters.
 * @property {string[]} [fills] Colors. Several are drawn as even pie slices. Defaults to the accent.
 * @property {boolean} [isRoot] Adds a ring.
 * @property {boolean} [isHighlighted] Adds a square behind the dot.
 * @property {boolean} [isCommon] Inverts the center of a pie, for a note that every compared item has.
 * @property {boolean} [isDimmed]
 * @property {string} [description] Appended to the cell's accessibility label.
 *
 * @typedef {{ startFret: number, endFret: number }} FretRange
 */

const AnimatedScrollView = Animated.createAnimatedComponent(ScrollView);

/**
 * The horizontal neck, with the high E string on top. It follows the settings, and fills its parent's width.
 * @param {object} props
 * @param {FretMarker[]} props.markers
 * @param {(position: { string: number, fret: number }) => void} [props.onPressCell] Without it, the neck is
 *   one image that `description` describes.
 * @param {string} [props.description]
 * @param {FretRange} [props.focusRange] Scrolled into view when it changes.
 * @param {FretRange} [props.tintedRange]
 * @param {number[]} [props.mutedStrings] String numbers marked with ×.
 * @param {boolean} [props.hidesNoteNames] Omits note names from the cell labels, for drills.
 * @param {boolean} [props.showsStringNumbers] Labels an open string "3 G" instead of "G".
 * @param {number[]} [props.tuningPitches] Overrides the setting.
 * @param {number} [props.fretCount] Overrides the setting.
 */
function Fretboard({
  markers,
  onPressCell,
  description,
  focusRange,
  tintedRange,
  mutedStrings = [],
  hidesNoteNames = false,
  showsStringNumbers = false,
  ...overrides
}) {
  const colors = useColors();
  const { haptics } = useServices();
  const settings = useSettings();
  const { leftHanded, enharmonicDefault } = settings;
  const { fretCount = settings.fretCount, tuningPitches = settings.tuningPitches } = overrides;
  const { isLandscape: isCompact } = useWindowLayout();
  const [{ width }, handleLayout] = useMeasuredSize(useWindowDimensions());
  const geometry = useMemo(
    () => createGeometry({ fretCount, leftHanded, isCompact, width }),
    [fretCount, leftHanded, isCompact, width],
  );
  const { scrollViewRef, scrollX, handleScroll, resetScroll } = useNeckScroll(geometry, focusRange);
  const pressCell = useStableCallback((position) => {
    haptics.triggerImpact();
    onPressCell(position);
  });

  // The neck has over a hundred touch targets, which are invisible, so they mount after its first frame.
  const hasNeckCells = useDeferredValue(Boolean(onPressCell), false);

  const height = geometry.neckHeight + FRET_NUMBER_HEIGHT;
  const stringNames = spellTuning(tuningPitches, enharmonicDefault).map((name, stringIndex) =>
    showsStringNumbers ? `${getStringNumber(stringIndex)} ${name}` : name,
  );
  const openMarkers = markers.filter(({ fret }) => fret === 0);
  const neckMarkers = markers.filter(({ fret }) => fret > 0 && fret <= fretCount);
  const cellProps = {
    geometry,
    tuningPitches,
    enharmonic: enharmonicDefault,
    hidesNoteNames,
    onPress: pressCell,
  };
  const renderMarker = ({ string, fret, ...marker }) => (
    <NoteMarker
      key={`${string}/${fret}`}
      x={geometry.getCellX(fret)}
      y={geometry.getStringY(string)}
      isCompact={isCompact}
      {...marker}
    />
  );

  return (
    <View onLayout={handleLayout}>
      <View
        accessible={!onPressCell}
        role={onPressCell ? 'group' : 'img'}
        aria-label={description ?? 'Fretboard'}
        style={leftHanded ? styles.mirroredRow : styles.row}
      >
        <View>
          <Svg width={OPEN_COLUMN_WIDTH} height={height} aria-hidden>
            <OpenStringLabels geometry={geometry} stringNames={stringNames} mutedStrings={mutedStrings} />
            {openMarkers.map(renderMarker)}
          </Svg>
          {onPressCell && <FretCells frets={[0]} markers={openMarkers} {...cellProps} />}
        </View>
        <AnimatedScrollView
          ref={scrollViewRef}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={resetScroll}
        >
          <View>
            <Svg width={geometry.neckWidth} height={height} aria-hidden>
              <NeckBackground geometry={geometry} />
              {tintedRange && (
                <Rect
                  {...getRangeBounds(geometry, tintedRange)}
                  height={geometry.neckHeight}
                  fill={getTintColor(colors.accent)}
                />
              )}
              {neckMarkers.map(renderMarker)}
            </Svg>
            {hasNeckCells && (
              <FretCells frets={createRange(1, fretCount)} markers={neckMarkers} {...cellProps} />
            )}
          </View>
        </AnimatedScrollView>
      </View>
      {geometry.maxScrollX > 0 && (
        <NeckOverview
          geometry={geometry}
          markers={neckMarkers}
          scrollView={scrollViewRef}
          scrollX={scrollX}
        />
      )}
    </View>
  );
}

export default memo(Fretboard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  mirroredRow: { flexDirection: 'row-reverse' },
});
