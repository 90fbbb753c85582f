import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import DiatonicChordRow from '../../components/DiatonicChordRow';
import InlineGroup from '../../components/InlineGroup';
import OpenChordButton from '../../components/OpenChordButton';
import SeventhsChip from '../../components/SeventhsChip';
import ToolLayout from '../../components/ToolLayout';
import { useSettings } from '../../contexts/SettingsContext';
import { useDiatonicChords } from '../../hooks/useDiatonicChords';
import { useOpenScale } from '../../hooks/useOpenScale';
import {
  getKeySignature,
  listCircleChords,
  MAJOR_SCALE_MODES,
  resolveCircleKey,
  selectCircleCell,
} from '../../lib/theory/circleOfFifths';
import { findParentScale, formatModeTitle } from '../../lib/theory/modes';
import FifthsWheel from './FifthsWheel';

const MODE_OPTIONS = MAJOR_SCALE_MODES.map(({ name }, index) => ({ value: index, label: name }));
const INITIAL_SELECTION = { sectorIndex: 0, ringIndex: 0, modeIndex: 0 };

export default function CircleOfFifthsScreen() {
  const { enharmonicDefault } = useSettings();
  const openScale = useOpenScale();
  const [selection, setSelection] = useState(INITIAL_SELECTION);
  const circleChords = useMemo(() => listCircleChords(enharmonicDefault), [enharmonicDefault]);
  const { cells, ...mode } = resolveCircleKey(circleChords, selection, enharmonicDefault);
  const { selectedChord, rowProps, seventhsChipProps } = useDiatonicChords(mode);
  const signature = getKeySignature(mode);
  const title = formatModeTitle(mode);

  return (
    <ToolLayout
      diagram={
        <FifthsWheel
          cells={cells}
          sectorIndex={selection.sectorIndex}
          signature={signature}
          onSelectCell={(cell) => setSelection(selectCircleCell(selection, cell))}
        />
      }
      footer={
        <>
          <SeventhsChip {...seventhsChipProps} />
          <OpenChordButton symbol={selectedChord.symbol} />
          <Button
            title="Scale"
            label={`Open ${title} in Scales`}

            variant="secondary"
            isFlexible
            onPress={() => openScale(mode)}
          />
        </>
      }
    >
      <InlineGroup>
        <AppText variant="sheetTitle" role="heading" aria-live="polite">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary" style={styles.signature}>
          {signature.description}
          {selection.modeIndex > 0 && `\nChords of ${findParentScale(mode).rootName} major`}
        </AppText>
      </InlineGroup>
      <ChipRow
        label="Mode"
        options={MODE_OPTIONS}
        value={selection.modeIndex}
        onChange={(modeIndex) => setSelection({ ...selection, modeIndex })}
      />
      <DiatonicChordRow {...rowProps} />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  signature: { flex: 1, textAlign: 'right' },
});
