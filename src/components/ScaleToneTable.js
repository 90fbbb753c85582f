import { StyleSheet } from 'react-native';

import { DOT_LABEL_OPTIONS } from '../constants/scales';
import { spellScale } from '../lib/theory/scales';
import DegreeTable from './DegreeTable';
import InlineGroup from './InlineGroup';
import SegmentedControl from './SegmentedControl';

/** A scale's notes and formula, beside the choice of which of the two labels the fretboard. */
export default function ScaleToneTable({
  rootedScale: { rootName, scale },
  activePitchClass,
  labelField,
  onChangeLabelField,
}) {
  return (
    <InlineGroup>
      <DegreeTable
        noteNames={spellScale(rootName, scale)}
        degrees={scale.degrees}
        activePitchClass={activePitchClass}
        style={styles.table}
      />
      <SegmentedControl
        label="Dot labels"
        options={DOT_LABEL_OPTIONS}
        value={labelField}
        onChange={onChangeLabelField}
      />
    </InlineGroup>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1 },
});
