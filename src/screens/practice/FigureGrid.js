import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { SPACE } from '../../constants/layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';

/** Large figures, two to a row in portrait and four in landscape. Each is `{ label, value }`. */
export default function FigureGrid({ figures, variant = 'figure' }) {
  const flexBasis = useWindowLayout().isLandscape ? '20%' : '40%';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.figure, { flexBasis }]}
        >
          <AppText variant={variant} isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="secondary" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  figure: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingHorizontal: 0 },
});
