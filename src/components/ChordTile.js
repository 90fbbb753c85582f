import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Touchable from './Touchable';

/** A pressable chord symbol below its Roman numeral. `caption` is an optional third line. */
export default function ChordTile({
  symbol,
  numeral,
  caption,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const captionColor = isSelected ? 'onFill' : 'muted';
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText variant="caption" color={captionColor}>
        {numeral}
      </AppText>
      <AppText variant="chip" color={isSelected ? 'onFill' : 'text'}>
        {symbol}
      </AppText>
      {caption ? (
        <AppText variant="tabLabel" color={captionColor}>
          {caption}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const createStyles = (colors) => ({
  tile: {
    ...createCardStyle(colors, RADIUS.row),
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 6,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
});
