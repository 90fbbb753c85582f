import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import { SPACE } from '../../constants/layout';
import { MAX_PROGRESSION_CHORD_COUNT } from '../../constants/progressions';
import { useSettings } from '../../contexts/SettingsContext';
import { getVoicings } from '../../lib/guitar/voicings';
import { analyzeChord } from '../../lib/progressions/progressionKeys';
import ChordGrid from './ChordGrid';
import ChordToolbar from './ChordToolbar';

/** The builder's chords and the controls of the selected one. `editor` is the result of `useProgressionEditor`. */
export default function BuilderChords({ editor, spelledKey, loop, onSelect }) {
  const { name, chords } = editor.progression;
  const { tuningPitches, fretCount } = useSettings();
  const hasOutsideChord = chords.some(({ symbol }) => analyzeChord(symbol, spelledKey).isOutsideKey);
  const silentChord = chords.find(
    ({ symbol }) => getVoicings(symbol, { tuningPitches, fretCount }).length === 0,
  );
  return (
    <View style={styles.container}>
      <InlineGroup>
        <AppText variant="cardTitle" role="heading" numberOfLines={1} style={styles.name}>
          {loop.countInBeat === null ? name || 'New progression' : `Count-in ${loop.countInBeat}`}
        </AppText>
        {hasOutsideChord && (
          <AppText variant="caption" color="warning">
            * outside the key
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {`${chords.length} of ${MAX_PROGRESSION_CHORD_COUNT}`}
        </AppText>
      </InlineGroup>
      {chords.length === 0 ? (
        <AppText color="secondary" isCentered style={styles.guidance}>
          {`Tap the chords of ${spelledKey.title}, or type any chord, to start.`}
        </AppText>
      ) : (
        <ChordGrid
          chords={chords}
          spelledKey={spelledKey}
          selectedIndex={editor.selectedIndex}
          soundingIndex={loop.chordIndex}
          onSelect={onSelect}
        />
      )}
      {silentChord && (
        <InlineMessage severity="warning">{`${silentChord.symbol} has no playable shape in this tuning, so it is silent.`}</InlineMessage>
      )}
      {chords.length > 0 && <ChordToolbar editor={editor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.xs },
  name: { flex: 1 },
  guidance: { marginVertical: 'auto', paddingHorizontal: SPACE.lg },
});
