import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ShapeTile from '../../components/ShapeTile';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { useStableCallback } from '../../hooks/useStableCallback';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { getVoicings } from '../../lib/guitar/voicings';
import { parseChordSymbol, spellChordTones } from '../../lib/theory/chordSymbols';

const DIAGRAM_WIDTH = 126;
// Each diagram can need a voicing search, so a song with very many chords shows them in pages.
const PAGE_SIZE = 16;

const ChordShape = memo(function ChordShape({ symbol, onPlay }) {
  const { tuningPitches, fretCount } = useSettings();
  const [voicing] = getVoicings(symbol, { tuningPitches, fretCount });
  if (!voicing) {
    return (
      <Card style={styles.unplayable}>
        <AppText variant="caption" color="secondary" isCentered>
          {symbol} has no playable shape in this tuning.
        </AppText>
      </Card>
    );
  }
  return (
    <ShapeTile
      label={`Play ${symbol}`}
      title={symbol}
      frets={voicing.frets}
      fingers={voicing.fingers}
      chordToneNames={spellChordTones(parseChordSymbol(symbol))}
      width={DIAGRAM_WIDTH}
      onPress={() => onPlay(voicing.frets)}
    />
  );
});

/** Diagrams of a song's chords. Each plays at the pitch that it has behind the capo. */
export default function ChordShapes({ symbols, capoFret }) {
  const { tuningPitches } = useSettings();
  const { playNotes } = usePlayback();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const playShape = useStableCallback((frets) =>
    playNotes(scheduleChord(frets), { tuningPitches: tuningPitches.map((pitch) => pitch + capoFret) }),
  );
  return (
    <>
      <View style={styles.grid}>
        {symbols.slice(0, visibleCount).map((symbol, index) => (
          <ChordShape key={index} symbol={symbol} onPlay={playShape} />
        ))}
      </View>
      {symbols.length > visibleCount && (
        <Button
          title="More chords"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  unplayable: { width: DIAGRAM_WIDTH + 10, justifyContent: 'center' },
});
