import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { createCardStyle } from '../../components/Card';
import ChordCaption from '../../components/ChordCaption';
import DeleteButton from '../../components/DeleteButton';
import Icon from '../../components/Icon';
import InlineGroup from '../../components/InlineGroup';
import Touchable from '../../components/Touchable';
import { RADIUS, SPACE } from '../../constants/layout';
import { useStyles } from '../../hooks/useStyles';
import { analyzeChord } from '../../lib/progressions/progressionKeys';
import ProgressionViewButtons from './ProgressionViewButtons';

/** A template or a saved progression. A press plays or stops it, and the selected card shows its actions. */
function ProgressionCard({ entry, isSelected, activeChordIndex, onPress, onSave, onDelete }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { progression, spelledKey, caption, isSaved } = entry;
  const isPlaying = activeChordIndex !== null;
  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <Touchable
        label={`${isPlaying ? 'Stop' : 'Play'} ${progression.name}`}
        accessibilityHint={progression.chords.map(({ symbol }) => symbol).join(', ')}
        aria-expanded={isSelected}
        onPress={() => onPress(entry)}
        style={styles.summary}
      >
        <InlineGroup>
          <Icon name={isPlaying ? 'stop' : 'play'} size="sm" />
          <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
            {progression.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </InlineGroup>
        <View style={styles.chords}>
          {progression.chords.map(({ symbol }, index) => {
            const isActive = index === activeChordIndex;
            return (
              <View
                key={index}
                testID={isActive ? 'sounding-chord' : undefined}
                style={[styles.chord, isActive && styles.activeChord]}
              >
                <ChordCaption
                  symbol={symbol}
                  numeral={analyzeChord(symbol, spelledKey).numeral}
                  isOnFill={isActive}
                />
              </View>
            );
          })}
        </View>
      </Touchable>
      {isSelected && (
        <InlineGroup style={styles.actions}>
          <ProgressionViewButtons progression={progression} />
          <Button
            title="Edit"
            variant="secondary"
            isFlexible
            onPress={() => navigation.navigate('ProgressionBuilder', { progression })}
          />
          {isSaved ? (
            <DeleteButton itemName={progression.name} onDelete={() => onDelete(progression)} />
          ) : (
            <Button title="Save" variant="secondary" isFlexible onPress={() => onSave(progression)} />
          )}
        </InlineGroup>
      )}
    </View>
  );
}

export default memo(ProgressionCard);

const createStyles = (colors) => ({
  card: { ...createCardStyle(colors, RADIUS.card), marginBottom: SPACE.sm },
  selectedCard: { borderColor: colors.accent },
  summary: { padding: 12, gap: SPACE.sm },
  name: { flex: 1 },
  chords: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  chord: {
    minWidth: '23.8%',
    padding: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  activeChord: { backgroundColor: colors.accent },
  actions: { flexWrap: 'wrap', gap: SPACE.xs, paddingHorizontal: 12, paddingBottom: 12 },
});
