import { View } from 'react-native';

import AppText from '../../components/AppText';
import { createCardStyle } from '../../components/Card';
import IconButton from '../../components/IconButton';
import { RADIUS, SPACE } from '../../constants/layout';
import { useOpenChord } from '../../hooks/useOpenChord';
import { useStyles } from '../../hooks/useStyles';
import { describeOmissions } from '../../lib/theory/chordIdentification';
import { getIntervalName } from '../../lib/theory/degrees';
import { listDistinctPitchClasses } from '../../lib/theory/notes';

function MatchRow({ match, isBest, action }) {
  const styles = useStyles(createStyles);
  const openChord = useOpenChord();
  const { symbol, template, bassName, omittedDegrees } = match;
  const details = [template.name, bassName && `${bassName} in the bass`, describeOmissions(omittedDegrees)];
  return (
    <View style={[styles.row, isBest && styles.bestRow]}>
      <View style={styles.text}>
        <AppText
          variant={isBest ? 'sheetTitle' : 'cardTitle'}
          role="heading"
          aria-live={isBest ? 'polite' : 'off'}
        >
          {symbol}
        </AppText>
        <AppText variant="caption" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {action}
      <IconButton
        icon="library-outline"
        label={`Open ${symbol} in Library`}
        onPress={() => openChord(symbol)}
      />
    </View>
  );
}

function Guidance({ title, message }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.guidance}>
      <AppText variant="cardTitle" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="secondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

/**
 * Ranked chord names for `pitches`, whose first element is the lower note of an interval.
 * `emptyGuidance` is `{ title, message }`, and `renderAction(match)` adds a button to each row.
 */
export default function MatchList({ pitches, matches, emptyGuidance, renderAction }) {
  if (pitches.length < 2) return <Guidance {...emptyGuidance} />;
  const pitchClasses = listDistinctPitchClasses(pitches);
  return (
    <>
      {pitchClasses.length <= 2 && (
        <AppText variant="control" color="secondary" isCentered>
          Interval: {getIntervalName(pitchClasses.at(-1) - pitchClasses[0])}
        </AppText>
      )}
      {matches.length === 0 && (
        <Guidance title="No match" message="These notes don't make a named chord. Add or remove one." />
      )}
      {matches.map((match, index) => (
        <MatchRow key={match.symbol} match={match} isBest={index === 0} action={renderAction(match)} />
      ))}
    </>
  );
}

const createStyles = (colors) => ({
  row: {
    ...createCardStyle(colors, RADIUS.row),
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: SPACE.xs,
    paddingVertical: 6,
  },
  bestRow: { borderColor: colors.accent },
  text: { flex: 1 },
  guidance: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs, paddingHorizontal: SPACE.md },
});
