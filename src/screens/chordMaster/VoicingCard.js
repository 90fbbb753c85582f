import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DegreeTable from '../../components/DegreeTable';
import { SPACE } from '../../constants/layout';
import { STANDARD_TUNING_NAME } from '../../constants/tunings';
import { useSettings } from '../../contexts/SettingsContext';
import { spellChordTones } from '../../lib/theory/chordSymbols';
import VoicingCarousel from './VoicingCarousel';

/** A chord's name, notes and formula above its shapes. `carouselKey` identifies `voicings`. */
export default function VoicingCard({ chord, qualityName, voicings, carouselKey, index, onChangeIndex }) {
  const { tuningName } = useSettings();
  const noteNames = useMemo(() => spellChordTones(chord), [chord]);
  const captionParts = [qualityName, tuningName !== STANDARD_TUNING_NAME && `${tuningName} tuning`];
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <AppText variant="sheetTitle" role="heading">
            {chord.symbol}
          </AppText>
          <AppText variant="caption" color="secondary">
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        <DegreeTable
          noteNames={noteNames}
          degrees={noteNames.map((_, toneIndex) => chord.degrees[toneIndex] ?? 'bass')}
        />
      </View>
      {voicings.length > 0 ? (
        <VoicingCarousel
          key={carouselKey}
          name={chord.symbol}
          voicings={voicings}
          chordToneNames={noteNames}
          index={index}
          onChangeIndex={onChangeIndex}
        />
      ) : (
        <AppText color="secondary" isCentered style={styles.emptyText}>
          No playable shape in this tuning. Try a simpler chord or another bass note.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: 0, paddingTop: 12, paddingBottom: SPACE.sm, gap: SPACE.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.md,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  emptyText: { marginVertical: 'auto', paddingHorizontal: SPACE.lg },
});
