import { View } from 'react-native';

import { RADIUS } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Touchable from './Touchable';

/** Use the role "checkbox" where several chips can be selected. */
export default function FilterChip({ title, label = title, role = 'radio', isSelected, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable role={role} label={label} aria-checked={isSelected} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="chip" color={isSelected ? 'onFill' : 'secondary'}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  chip: {
    ...createCardStyle(colors, RADIUS.round),
    minHeight: 38,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
