import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import InlineGroup from './InlineGroup';

const APPEARANCES = {
  error: { color: 'error', icon: 'alert-circle-outline', role: 'alert' },
  warning: { color: 'warning', icon: 'warning-outline', role: 'alert' },
  info: { color: 'secondary', icon: 'information-circle-outline' },
};

export default function InlineMessage({ severity = 'error', children }) {
  const { color, icon, role } = APPEARANCES[severity];
  return (
    <InlineGroup>
      <Icon name={icon} size="sm" color={color} />
      <AppText variant="caption" color={color} role={role} aria-live="polite" style={styles.text}>
        {children}
      </AppText>
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
