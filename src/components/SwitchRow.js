import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '../hooks/useColors';
import SettingRow from './SettingRow';
import Touchable from './Touchable';

/** The whole row is the control, because a native switch is smaller than the minimum touch size. */
export default function SwitchRow({ title, description, value, onChange }) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <SettingRow title={title} description={description}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{ false: colors.fretWire, true: colors.accent }}
            ios_backgroundColor={colors.fretWire}
            thumbColor={colors.switchThumb}
          />
        </View>
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
