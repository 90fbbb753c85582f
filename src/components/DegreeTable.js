import { StyleSheet, View } from 'react-native';

import { SPACE } from '../constants/layout';
import AppText from './AppText';

/** The notes of a chord or scale, each above its degree. */
export default function DegreeTable({ noteNames, degrees }) {
  return (
    <View
      accessible
      aria-label={`Notes ${noteNames.join(' ')}. Formula ${degrees.join(' ')}`}
      role="img"
      style={styles.table}
    >
      {noteNames.map((noteName, index) => (
        <View key={index} style={styles.column}>
          <AppText variant="control" color={index === 0 ? 'accent' : 'text'}>
            {noteName}
          </AppText>
          <AppText variant="caption" color="muted">
            {degrees[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  column: { minWidth: SPACE.lg, alignItems: 'center' },
});
