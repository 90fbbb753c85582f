import { Switch } from 'react-native';

import { useColors } from '../hooks/useColors';
import SettingRow from './SettingRow';

export default function SwitchRow({ title, description, value, onChange }) {
  const colors = useColors();
  return (
    <SettingRow title={title} description={description}>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.fretWire, true: colors.accent }}
        ios_backgroundColor={colors.fretWire}
        thumbColor={colors.switchThumb}
      />
    </SettingRow>
  );
}
