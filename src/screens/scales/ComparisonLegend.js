import { View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import InlineMessage from '../../components/InlineMessage';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useColors } from '../../hooks/useColors';
import { useStyles } from '../../hooks/useStyles';
import { describeCommonNotes } from '../../lib/theory/comparisons';

/**
 * The notes common to all NoteSets, a tile for each set, and each set's notes as text, so that color is not the
 * only cue. A tile is labelled "<actionName> <name>". `onPress` and `renderButton` receive the set's index.
 */
export default function ComparisonLegend({ noteSets, actionName, onPress, renderButton }) {
  const styles = useStyles(createStyles);
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {noteSets.length > 1 && (
        <AppText variant="control" aria-live="polite">
          {describeCommonNotes(noteSets)}
        </AppText>
      )}
      <View style={styles.grid}>
        {noteSets.map(({ name, color }, index) => (
          <View key={index} style={styles.tile}>
            <Touchable
              label={`${actionName} ${name}`}
              onPress={() => onPress(index)}
              style={styles.nameButton}
            >
              <View
                testID={`swatch-${color}`}
                style={[styles.swatch, { backgroundColor: colors.slots[color] }]}
              />
              <AppText variant="chip" numberOfLines={3} style={styles.name}>
                {name}
              </AppText>
            </Touchable>
            {renderButton(index)}
          </View>
        ))}
      </View>
      {noteSets.map(({ name, noteNames }, index) => (
        <AppText key={index} variant="caption" color="secondary">
          {name}: <AppText variant="chip">{noteNames.join('  ')}</AppText>
        </AppText>
      ))}
      <InlineMessage severity="info">
        {`Roots are ringed. Split dots are shared, and a ${colors.isDark ? 'white' : 'black'} centre means shared by all.`}
      </InlineMessage>
    </View>
  );
}

const createStyles = (colors) => ({
  legend: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  tile: {
    ...createCardStyle(colors, RADIUS.row),
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  nameButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: SPACE.sm },
  swatch: { width: 12, height: 12, borderRadius: RADIUS.round },
  name: { flex: 1 },
});
