import { View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { SPACE } from '../../constants/layout';
import { useStyles } from '../../hooks/useStyles';
import { formatDuration } from '../../lib/practice/history';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
// A full-height bar is at least ten minutes, so that a few seconds do not look like a full day.
const MIN_SCALE_SEC = 600;

function formatMinutes(durationSec) {
  if (durationSec === 0) return '';
  return durationSec < 60 ? '<1' : String(Math.round(durationSec / 60));
}

function describeDays(days) {
  const descriptions = days
    .filter(({ durationSec }) => durationSec > 0)
    .map(
      ({ date, durationSec }) =>
        `${date.toLocaleDateString(undefined, { month: 'long', day: 'numeric' })}, ${formatDuration(durationSec)}`,
    );
  return `Minutes a day: ${descriptions.join('; ') || 'none'}`;
}

/** A bar for each entry of `days`, the last of which is today. */
export default function MinutesChart({ days }) {
  const styles = useStyles(createStyles);
  const scaleSec = Math.max(MIN_SCALE_SEC, ...days.map(({ durationSec }) => durationSec));
  return (
    <Card accessible role="img" aria-label={describeDays(days)} style={styles.chart}>
      {days.map(({ date, durationSec }, index) => (
        <View key={index} style={styles.day}>
          <AppText variant="tabLabel" color="secondary" numberOfLines={1}>
            {formatMinutes(durationSec)}
          </AppText>
          <View
            style={[
              styles.bar,
              durationSec === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * durationSec) / scaleSec) },
            ]}
          />
          <AppText variant="tabLabel" color={index === days.length - 1 ? 'accent' : 'muted'}>
            {date.toLocaleDateString(undefined, { weekday: 'narrow' })}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const createStyles = (colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 0, padding: SPACE.sm },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '70%', borderRadius: 3, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
});
