import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import { RADIUS } from '../../constants/layout';

/** A full-width stepper with buttons that are easy to hit in a hurry. */
export default function WideStepper({ value, text, min, max, decreaseLabel, increaseLabel, onChange }) {
  const renderButton = (icon, label, nextValue) => (
    <IconButton
      icon={icon}
      label={label}
      isTinted
      isDisabled={nextValue < min || nextValue > max}
      onPress={() => onChange(nextValue)}
      style={styles.button}
    />
  );
  return (
    <InlineGroup>
      {renderButton('remove', decreaseLabel, value - 1)}
      <AppText variant="number" isCentered aria-live="polite" style={styles.text}>
        {text}
      </AppText>
      {renderButton('add', increaseLabel, value + 1)}
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  button: { width: '25%', height: 50, borderRadius: RADIUS.button },
  text: { flex: 1 },
});
