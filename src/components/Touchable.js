import { Pressable, StyleSheet } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../constants/layout';
import { useServices } from '../contexts/ServicesContext';

/** The base of every control: a role, an accessibility `label`, a minimum size, pressed opacity and a haptic. */
export default function Touchable({
  role = 'button',
  label,
  onPress,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const { haptics } = useServices();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => {
        haptics.triggerImpact();
        onPress();
      }}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
