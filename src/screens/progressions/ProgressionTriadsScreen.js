import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import InlineMessage from '../../components/InlineMessage';
import ItemList from '../../components/ItemList';
import Section from '../../components/Section';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { STRING_SET_OPTIONS, STRING_SETS } from '../../constants/triads';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { useStableCallback } from '../../hooks/useStableCallback';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { buildTriadChart } from '../../lib/progressions/triadChart';
import { formatCount } from '../../lib/text';
import LoopButton from './LoopButton';
import LoopSettings from './LoopSettings';
import TriadTileRow from './TriadTileRow';
import { useProgressionLoop } from './useProgressionLoop';

export default function ProgressionTriadsScreen({ route }) {
  const { progression } = route.params;
  const { tuningPitches, fretCount } = useSettings();
  const { playNotes } = usePlayback();
  const [stringSet, setStringSet] = useState(STRING_SETS[0]);
  const [bpm, setBpm] = useState(progression.bpm);
  const { pathTiles, movement, chordRows } = useMemo(
    () => buildTriadChart(progression.chords, { stringSet, tuningPitches, fretCount }),
    [progression, stringSet, tuningPitches, fretCount],
  );
  const loop = useProgressionLoop(pathTiles, bpm);
  const playShape = useStableCallback((frets) => playNotes(scheduleChord(frets)));

  const listHeader = (
    <>
      <Section title="Suggested path">
        <TriadTileRow tiles={pathTiles} selectedIndex={loop.chordIndex} onPlay={playShape} />
        <AppText variant="control">
          {loop.countInBeat === null
            ? `${formatCount(movement, 'fret')} of movement around the loop`
            : `Count-in ${loop.countInBeat}`}
        </AppText>
      </Section>
      <Section title="Strings and tempo" style={styles.section}>
        <SegmentedControl
          label="Strings"
          options={STRING_SET_OPTIONS}
          value={stringSet}
          onChange={setStringSet}
        />
        <LoopSettings loop={loop} onChangeBpm={setBpm} />
      </Section>
      <Section title="Every position" style={styles.section} />
    </>
  );

  const renderChordRow = ({ item: { symbol, noteNames, tiles, pathTileIndex } }) => (
    <View style={styles.chordRow}>
      <AppText variant="cardTitle" role="heading">
        {symbol}
        <AppText variant="caption" color="secondary">{`   ${noteNames.join('  ')}`}</AppText>
      </AppText>
      {tiles.length === 0 ? (
        <InlineMessage severity="warning">No shape on these strings. Try another set.</InlineMessage>
      ) : (
        <TriadTileRow key={symbol} tiles={tiles} selectedIndex={pathTileIndex} onPlay={playShape} />
      )}
    </View>
  );

  return (
    <ToolLayout
      list={
        <View style={styles.list}>
          <ItemList
            data={chordRows}
            renderItem={renderChordRow}
            keyExtractor={({ symbol }) => symbol}
            ListHeaderComponent={listHeader}
            contentContainerStyle={styles.listContent}
          />
        </View>
      }
      footer={<LoopButton loop={loop} title="Play path" />}
    />
  );
}

const styles = StyleSheet.create({
  // The list spans the window, so that it does not clip the rows that scroll sideways.
  list: { flex: 1, marginHorizontal: -SPACE.md },
  listContent: { paddingHorizontal: SPACE.md },
  section: { marginTop: SPACE.md },
  chordRow: { gap: SPACE.sm, paddingVertical: SPACE.sm },
});
