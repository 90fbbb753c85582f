import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACE } from '../constants/layout';
import AppText from './AppText';
import IconButton from './IconButton';

/** The buttons are labelled "Decrease <label>" and "Increase <label>". `text` replaces the displayed value. */
export default function NumberStepper({
  label,
  value,
  min,
  max,
  step = 1,
  text = String(value),
  unit,
  onChange,
}) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        isTinted
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <View style={styles.value}>
        <AppText
          variant="number"
          isCentered
          aria-label={[label, text, unit].filter(Boolean).join(' ')}
          aria-live="polite"
        >
          {text}
        </AppText>
        {unit && (
          <AppText variant="tabLabel" color="muted" isCentered aria-hidden>
            {unit}
          </AppText>
        )}
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        isTinted
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  value: { minWidth: MIN_TOUCH_SIZE, flexGrow: 1 },
});
