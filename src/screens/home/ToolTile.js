import { View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { getTintColor } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useStyles } from '../../hooks/useStyles';
import { useWindowLayout } from '../../hooks/useWindowLayout';

export default function ToolTile({ tool, isWide, onPress }) {
  const styles = useStyles(createStyles);
  const { isLandscape } = useWindowLayout();
  return (
    <Touchable
      label={tool.title}
      accessibilityHint={tool.subtitle}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wideTile, isLandscape && [styles.wideTile, styles.landscapeTile]]}
    >
      <View style={styles.iconCircle}>
        <Icon name={tool.icon} />
      </View>
      <View style={styles.text}>
        <AppText variant="tileTitle">{tool.title}</AppText>
        <AppText variant="caption" color="secondary">
          {tool.subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  tile: {
    ...createCardStyle(colors, RADIUS.button),
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    gap: SPACE.sm,
    padding: 14,
  },
  wideTile: { flexBasis: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  landscapeTile: { flexBasis: 230 },
  iconCircle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: getTintColor(colors.accent),
  },
  text: { flexShrink: 1, gap: 2 },
});
