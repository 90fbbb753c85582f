import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Icon from './Icon';
import Touchable from './Touchable';

/** Shows the current choice and opens its picker. The accessibility label is "<label>: <valueText>". */
export default function PickerButton({ label, valueText, style, ...touchableProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable label={`${label}: ${valueText}`} style={[styles.button, style]} {...touchableProps}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="control" numberOfLines={1} style={styles.value}>
        {valueText}
      </AppText>
      <Icon name="chevron-down" size="sm" />
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    ...createCardStyle(colors, RADIUS.row),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
