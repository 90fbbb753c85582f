import { getTintColor } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { createCardStyle } from './Card';
import ChordCaption from './ChordCaption';
import Touchable from './Touchable';

/** A pressable ChordCaption. A selected tile that is not filled is outlined and tinted. */
export default function ChordTile({
  symbol,
  numeral,
  detail,
  isSelected = false,
  isFilled = isSelected,
  style,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.tile, isSelected && styles.selected, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <ChordCaption symbol={symbol} numeral={numeral} detail={detail} isOnFill={isFilled} />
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
  selected: { backgroundColor: getTintColor(colors.accent), borderColor: colors.accent },
  filled: { backgroundColor: colors.accent },
});
