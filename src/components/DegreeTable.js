import { View } from 'react-native';

import { SPACE } from '../constants/layout';
import { useStyles } from '../hooks/useStyles';
import { parseNoteName } from '../lib/theory/notes';
import AppText from './AppText';

/**
 * The notes of a chord or scale, each above its degree. The note at `activePitchClass` is filled, and
 * `markedDegrees` are outlined.
 */
export default function DegreeTable({ noteNames, degrees, activePitchClass, markedDegrees = [], style }) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      aria-label={`Notes ${noteNames.join(' ')}. Formula ${degrees.join(' ')}`}
      role="img"
      style={[styles.table, style]}
    >
      {noteNames.map((noteName, index) => {
        const isActive = parseNoteName(noteName) === activePitchClass;
        const isMarked = markedDegrees.includes(degrees[index]);
        const noteColor = index === 0 ? 'accent' : 'text';
        return (
          <View key={index} style={[styles.column, isMarked && styles.marked, isActive && styles.active]}>
            <AppText variant="control" color={isActive ? 'onFill' : noteColor}>
              {noteName}
            </AppText>
            <AppText variant="caption" color={isActive ? 'onFill' : 'muted'}>
              {degrees[index]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  table: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.xs },
  column: { minWidth: SPACE.lg, alignItems: 'center', borderRadius: 6 },
  marked: { borderWidth: 1.5, borderColor: colors.warning, paddingHorizontal: 3 },
  active: { backgroundColor: colors.accent },
});
