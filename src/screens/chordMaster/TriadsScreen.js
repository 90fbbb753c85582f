import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import DegreeTable from '../../components/DegreeTable';
import InlineGroup from '../../components/InlineGroup';
import RootPicker from '../../components/RootPicker';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { STRING_SET_OPTIONS, STRING_SETS, TRIAD_INVERSIONS, TRIAD_QUALITIES } from '../../constants/triads';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { findTriadShapes } from '../../lib/guitar/triads';
import { spellChordTones } from '../../lib/theory/chordSymbols';
import { listRootNames } from '../../lib/theory/degrees';
import ChordPlayButtons from './ChordPlayButtons';
import TriadShapeRow from './TriadShapeRow';

const INVERSION_OPTIONS = [{ value: 'all', label: 'All' }, ...TRIAD_INVERSIONS];
const INITIAL_FILTER = { root: 0, quality: 'maj', stringSet: STRING_SETS[0], inversion: 'all' };

export default function TriadsScreen() {
  const { tuningPitches, fretCount, enharmonicDefault } = useSettings();
  const { playNotes } = usePlayback();
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [shapeIndex, setShapeIndex] = useState(0);
  const { degrees, suffix } = TRIAD_QUALITIES.find(({ value }) => value === filter.quality);
  const rootNames = listRootNames(degrees, enharmonicDefault);
  const symbol = rootNames[filter.root] + suffix;
  const noteNames = spellChordTones({ rootName: rootNames[filter.root], degrees });
  const shapes = useMemo(
    () =>
      findTriadShapes(filter.root, degrees, { stringSet: filter.stringSet, tuningPitches, fretCount }).filter(
        ({ inversion }) => filter.inversion === 'all' || inversion === filter.inversion,
      ),
    [filter, degrees, tuningPitches, fretCount],
  );

  function changeFilter(changes) {
    setFilter({ ...filter, ...changes });
    setShapeIndex(0);
  }

  function selectShape(index) {
    setShapeIndex(index);
    playNotes(scheduleChord(shapes[index].frets));
  }

  return (
    <ToolLayout
      diagram={
        <View style={styles.result}>
          <InlineGroup>
            <AppText variant="sheetTitle" role="heading">
              {symbol}
            </AppText>
            <AppText variant="caption" color="secondary" style={styles.caption}>
              on strings {filter.stringSet}
            </AppText>
            <DegreeTable noteNames={noteNames} degrees={degrees} />
          </InlineGroup>
          <TriadShapeRow
            symbol={symbol}
            shapes={shapes}
            noteNames={noteNames}
            selectedIndex={shapeIndex}
            onSelect={selectShape}
          />
        </View>
      }
      footer={<ChordPlayButtons frets={shapes[shapeIndex]?.frets} />}
    >
      <RootPicker noteNames={rootNames} value={filter.root} onChange={(root) => changeFilter({ root })} />
      <SegmentedControl
        label="Quality"
        options={TRIAD_QUALITIES}
        value={filter.quality}
        onChange={(quality) => changeFilter({ quality })}
      />
      <SegmentedControl
        label="Strings"
        options={STRING_SET_OPTIONS}
        value={filter.stringSet}
        onChange={(stringSet) => changeFilter({ stringSet })}
      />
      <SegmentedControl
        label="Inversion"
        options={INVERSION_OPTIONS}
        value={filter.inversion}
        onChange={(inversion) => changeFilter({ inversion })}
      />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, gap: SPACE.xs },
  caption: { flex: 1 },
});
