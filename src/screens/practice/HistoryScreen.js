import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyMessage from '../../components/EmptyMessage';
import IconButton from '../../components/IconButton';
import ItemList from '../../components/ItemList';
import ScreenFrame from '../../components/ScreenFrame';
import Section from '../../components/Section';
import SettingRow from '../../components/SettingRow';
import { SPACE } from '../../constants/layout';
import { DRILL_KINDS, DRILL_MODE_LABELS } from '../../constants/practice';
import { useSettings } from '../../contexts/SettingsContext';
import { useStores } from '../../contexts/StoresContext';
import { useCollection } from '../../hooks/useCollection';
import { formatAccuracy, formatDuration, sumDailyDurations } from '../../lib/practice/history';
import { sortNewestFirst } from '../../lib/storage/recordOrder';
import { formatCount } from '../../lib/text';
import FigureGrid from './FigureGrid';
import MinutesChart from './MinutesChart';
import NoteHeatMap from './NoteHeatMap';

const CHART_DAY_COUNT = 14;
const DATE_FORMAT = { year: 'numeric', month: 'short', day: 'numeric' };

function renderSession({ item: session }) {
  const details = [
    new Date(session.startedAt).toLocaleDateString(undefined, DATE_FORMAT),
    formatCount(session.promptCount, 'prompt'),
    session.answerCount > 0 && `${formatAccuracy(session)} right`,
  ];
  return (
    <SettingRow
      title={`${DRILL_KINDS[session.kind].title} · ${DRILL_MODE_LABELS[session.mode]}`}
      description={details.filter(Boolean).join(' · ')}
    >
      <AppText variant="control">{formatDuration(session.durationSec)}</AppText>
    </SettingRow>
  );
}

function HistoryOverview({ sessions, scores }) {
  const { tuningName } = useSettings();
  const days = sumDailyDurations(sessions, new Date(), CHART_DAY_COUNT);
  const totalSec = sessions.reduce((sum, { durationSec }) => sum + durationSec, 0);
  const figures = [
    { label: 'Today', value: formatDuration(days.at(-1).durationSec) },
    { label: 'All time', value: formatDuration(totalSec) },
  ];
  return (
    <View style={styles.overview}>
      <FigureGrid figures={figures} variant="sheetTitle" />
      <Section title="Minutes a day">
        <MinutesChart days={days} />
      </Section>
      <Section title="Your fretboard">
        <AppText variant="caption" color="muted">
          {tuningName} tuning
        </AppText>
        <NoteHeatMap scores={scores} />
      </Section>
      <Section title="Past practice" />
    </View>
  );
}

export default function HistoryScreen({ navigation }) {
  const { practiceSessions, practiceScores } = useStores();
  const { records, isLoaded } = useCollection('practiceSessions');
  const { records: scores } = useCollection('practiceScores');
  const [isConfirming, setIsConfirming] = useState(false);
  const sessions = useMemo(() => sortNewestFirst(records, 'startedAt'), [records]);
  const isEmpty = sessions.length === 0 && scores.length === 0;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          icon="trash-outline"
          label="Clear history"
          isDisabled={isEmpty}
          onPress={() => setIsConfirming(true)}
        />
      ),
    });
  }, [navigation, isEmpty]);

  function clearHistory() {
    setIsConfirming(false);
    [practiceSessions, practiceScores].forEach((store) => store.updateValue(() => []));
  }

  if (!isLoaded) return null;
  return (
    <ScreenFrame>
      {isEmpty ? (
        <EmptyMessage
          icon="stats-chart-outline"
          title="No practice yet"
          message="Finish a drill to see your minutes and your weak spots. It all stays on this phone."
          action={{ title: 'Set up a drill', onPress: navigation.goBack }}
        />
      ) : (
        <ItemList
          data={sessions}
          renderItem={renderSession}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={<HistoryOverview sessions={sessions} scores={scores} />}
          contentContainerStyle={styles.content}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Clear your practice history?"
          message="This removes every session and every note's score, in all tunings. Your presets stay."
          confirmTitle="Clear"
          onConfirm={clearHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md },
  overview: { gap: SPACE.md },
});
