import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import AppText from '../../components/AppText';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { getLabelCenter } from './wheelGeometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
// Text variants by ring index.
const LARGE_VARIANTS = ['cardTitle', 'chip', 'chip'];
const SMALL_VARIANTS = ['chip', 'tabLabel', 'tabLabel'];
const MIN_LARGE_WHEEL_SIZE = 300;

/**
 * The chord name and numeral of a CircleCell. `uprightStyle` cancels the wheel's rotation. The wheel handles
 * touches, so `onActivate` is only for screen readers.
 */
export default function WheelLabel({ cell, size, uprightStyle, onActivate }) {
  const { symbol, numeral, isTonic, isSelected, ringIndex } = cell;
  const { x, y } = getLabelCenter(cell, size);
  const variants = size >= MIN_LARGE_WHEEL_SIZE ? LARGE_VARIANTS : SMALL_VARIANTS;
  const nameColor = numeral || isSelected ? 'text' : 'muted';
  return (
    <Animated.View
      accessible
      role="radio"
      aria-label={numeral ? `${symbol}, ${numeral}` : symbol}
      aria-checked={isSelected}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onActivate}
      style={[styles.label, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }, uprightStyle]}
    >
      {/* A cell cannot grow, so its text ignores the system text size. The chord row below follows it. */}
      <AppText variant={variants[ringIndex]} color={isTonic ? 'onFill' : nameColor} allowFontScaling={false}>
        {symbol.replace('dim', '°')}
      </AppText>
      {numeral !== null && (
        <AppText
          variant="tabLabel"
          color={isTonic ? 'onFill' : 'accent'}
          allowFontScaling={false}
          style={styles.numeral}
        >
          {numeral}
        </AppText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numeral: { marginTop: -2 },
});
