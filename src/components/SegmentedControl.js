import { View } from 'react-native';

import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Touchable from './Touchable';

/** A single choice among two to five options. Each is `{ value, label, accessibilityLabel? }`. */
export default function SegmentedControl({ label, options, value, onChange, isDisabled = false, style }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="control" color={isSelected ? 'onFill' : 'secondary'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  track: { ...createCardStyle(colors, RADIUS.row), flexDirection: 'row', paddingHorizontal: SPACE.xs },
  touchArea: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.row - SPACE.xs,
  },
  selected: { backgroundColor: colors.accent },
});
