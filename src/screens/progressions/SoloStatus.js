import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import InlineGroup from '../../components/InlineGroup';

/** The sounding chord with its notes, and what follows it. */
export default function SoloStatus({ symbol, noteNames, nextText }) {
  return (
    <InlineGroup>
      <AppText variant="pageTitle" color="accent" role="heading" numberOfLines={1} style={styles.shrink}>
        {symbol}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={2} style={styles.notes}>
        {noteNames.join('  ')}
      </AppText>
      <AppText variant="header" numberOfLines={1} style={styles.shrink}>
        {nextText}
      </AppText>
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  notes: { flex: 1 },
});
