import { View } from 'react-native';

import { getTintColor } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** One row of a single-choice list. */
export default function OptionRow({ title, description, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      label={title}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.text}>
        <AppText variant="control">{title}</AppText>
        {description ? (
          <AppText variant="caption" color="secondary">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark" />}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.row,
  },
  selected: { backgroundColor: getTintColor(colors.accent) },
  text: { flex: 1, gap: 2 },
});
