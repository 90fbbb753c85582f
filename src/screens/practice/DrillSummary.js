import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { formatAccuracy, formatDuration } from '../../lib/practice/history';
import FigureGrid from './FigureGrid';

function listFigures(totals) {
  const { promptCount, durationSec, answerCount, totalResponseSec } = totals;
  const figures = [
    { label: 'Prompts shown', value: String(promptCount) },
    { label: 'Duration', value: formatDuration(durationSec) },
  ];
  if (!answerCount) return figures;
  return [
    ...figures,
    { label: 'Accuracy', value: formatAccuracy(totals) },
    { label: 'Average answer', value: `${(totalResponseSec / answerCount).toFixed(1)} s` },
  ];
}

export default function DrillSummary({ totals, nextLevel, onStartNextLevel, onRepeat, onDone }) {
  return (
    <ToolLayout
      footer={
        <>
          <Button title="Go again" icon="refresh" variant="secondary" isFlexible onPress={onRepeat} />
          <Button title="Done" variant={nextLevel ? 'secondary' : 'primary'} isFlexible onPress={onDone} />
        </>
      }
    >
      <View style={styles.content}>
        <AppText variant="pageTitle" role="heading" isCentered>
          Session summary
        </AppText>
        <FigureGrid figures={listFigures(totals)} />
        {nextLevel && (
          <Card>
            <AppText variant="cardTitle" isCentered>
              Level {nextLevel.number}: {nextLevel.name}
            </AppText>
            <Button title="Start next level" icon="arrow-forward" onPress={onStartNextLevel} />
          </Card>
        )}
      </View>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACE.md },
});
