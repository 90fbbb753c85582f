import { View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A title with a control on its right. With `onPress`, the whole row is a button that shows `valueText`. */
export default function SettingRow({ title, description, valueText, onPress, children }) {
  const styles = useStyles(createStyles);
  const row = (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText>{title}</AppText>
        {description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
      {valueText && (
        <AppText variant="control" color="accent">
          {valueText}
        </AppText>
      )}
      {onPress ? <Icon name="chevron-forward" size="sm" color="muted" /> : children}
    </View>
  );
  if (!onPress) return row;
  return (
    <Touchable label={valueText ? `${title}: ${valueText}` : title} onPress={onPress}>
      {row}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
});
