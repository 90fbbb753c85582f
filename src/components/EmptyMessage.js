import { View } from 'react-native';

import { getTintColor } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { useWindowLayout } from '../hooks/useWindowLayout';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

/** An empty or error state that says what to do next. `action` is optional, and holds the props of a Button. */
export default function EmptyMessage({ icon, title, message, action }) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  return (
    <View style={styles.container}>
      {!isLandscape && (
        <View style={styles.ring}>
          <Icon name={icon} size="xl" />
        </View>
      )}
      <AppText variant="header" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="secondary" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.button} />}
    </View>
  );
}

const createStyles = (colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  ring: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: getTintColor(colors.accent),
  },
  button: { marginTop: SPACE.sm, paddingHorizontal: SPACE.lg },
});
