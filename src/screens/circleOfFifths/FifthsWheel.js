import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import { getTintColor } from '../../constants/colors';
import { useColors } from '../../hooks/useColors';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWheelRotation } from './useWheelRotation';
import { createCellPath } from './wheelGeometry';
import WheelLabel from './WheelLabel';

const INITIAL_SIZE = { width: 300, height: 300 };

function WheelRings({ cells, size }) {
  const colors = useColors();
  const joinPaths = (someCells) => someCells.map((cell) => createCellPath(cell, size)).join('');
  return (
    // The margin in the view box keeps the outer stroke from being clipped.
    <Svg width={size} height={size} viewBox={`-1 -1 ${size + 2} ${size + 2}`} aria-hidden>
      <Path d={joinPaths(cells)} fill={colors.card} stroke={colors.border} />
      <Path
        d={joinPaths(cells.filter(({ numeral }) => numeral))}
        fill={getTintColor(colors.accent)}
        stroke={colors.accent}
      />
      <Path d={joinPaths(cells.filter(({ isTonic }) => isTonic))} fill={colors.accent} />
      <Path
        d={joinPaths(cells.filter(({ isSelected }) => isSelected))}
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** The three rings, as large as the parent allows, with the selected sector at the top. */
export default function FifthsWheel({ cells, sectorIndex, signature, onSelectCell }) {
  const [{ width, height }, handleLayout] = useMeasuredSize(INITIAL_SIZE);
  const size = Math.min(width, height);
  const { rotationDeg, gesture } = useWheelRotation(sectorIndex, size, onSelectCell);
  const wheelStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));
  const uprightStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotationDeg.get()}deg` }] }));
  const turnWheel = (sectorCount) => onSelectCell({ sectorIndex: sectorIndex + sectorCount });

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <GestureDetector gesture={gesture}>
        <View style={[styles.wheel, { width: size, height: size }]}>
          <Animated.View
            role="radiogroup"
            aria-label="Circle of fifths"
            style={[StyleSheet.absoluteFill, wheelStyle]}
          >
            <WheelRings cells={cells} size={size} />
            {cells.map((cell, index) => (
              <WheelLabel
                key={index}
                cell={cell}
                size={size}
                uprightStyle={uprightStyle}
                onActivate={() => onSelectCell(cell)}
              />
            ))}
          </Animated.View>
          <View aria-hidden style={styles.hub}>
            <AppText variant="sheetTitle" isCentered allowFontScaling={false}>
              {signature.count}
            </AppText>
            <AppText variant="tabLabel" color="secondary" isCentered allowFontScaling={false}>
              {signature.unit}
            </AppText>
          </View>
          <View style={styles.pointer}>
            <Icon name="caret-down" size="sm" color="text" />
          </View>
        </View>
      </GestureDetector>
      <IconButton
        icon="chevron-back"
        label="Down a fifth"
        isTinted
        onPress={() => turnWheel(-1)}
        style={styles.leftButton}
      />
      <IconButton
        icon="chevron-forward"
        label="Up a fifth"
        isTinted
        onPress={() => turnWheel(1)}
        style={styles.rightButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  wheel: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  hub: { width: 44 },
  pointer: { position: 'absolute', top: -9 },
  leftButton: { position: 'absolute', left: 0, bottom: 0 },
  rightButton: { position: 'absolute', right: 0, bottom: 0 },
});
