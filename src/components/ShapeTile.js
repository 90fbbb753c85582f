import { RADIUS, SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import AppText from './AppText';
import { createCardStyle } from './Card';
import Touchable from './Touchable';
import VoicingDiagram from './VoicingDiagram';

/** A pressable chord diagram with a title and a caption. Other props go to VoicingDiagram. */
export default function ShapeTile({ label, title, caption, isSelected = false, onPress, ...diagramProps }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <AppText variant="tileTitle" color={isSelected ? 'accent' : 'text'}>
        {title}
      </AppText>
      {caption && (
        <AppText variant="caption" color="secondary">
          {caption}
        </AppText>
      )}
      <VoicingDiagram name={title} {...diagramProps} />
    </Touchable>
  );
}

const createStyles = (colors) => ({
  tile: {
    ...createCardStyle(colors, RADIUS.button),
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  // The thicker border keeps the selection visible without color, and the padding keeps the size constant.
  selected: {
    borderColor: colors.accent,
    borderWidth: 2,
    paddingHorizontal: SPACE.xs - 1,
    paddingVertical: SPACE.sm - 1,
  },
});
