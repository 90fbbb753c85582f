import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AnchorStepper from '../../components/AnchorStepper';
import AppText from '../../components/AppText';
import ChipRow from '../../components/ChipRow';
import ToneFretboard from '../../components/fretboard/ToneFretboard';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import KeyScalePicker from '../../components/KeyScalePicker';
import PlayButton from '../../components/PlayButton';
import ScaleToneTable from '../../components/ScaleToneTable';
import SegmentedControl from '../../components/SegmentedControl';
import ToolLayout from '../../components/ToolLayout';
import { POSITION_CONTEXT_OPTIONS } from '../../constants/scales';
import { useSettings } from '../../contexts/SettingsContext';
import { useScalePlayback } from '../../hooks/useScalePlayback';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStoredScale } from '../../hooks/useStoredScale';
import { getDefaultContext, resolvePosition } from '../../lib/guitar/positionFinder';
import { formatScaleTitle } from '../../lib/theory/modes';
import { markScaleTones } from '../../lib/theory/toneMarkers';

export default function PositionFinderScreen() {
  const { tuningPitches, fretCount } = useSettings();
  const { values, isLoaded, updateValues, rootedScale, setRootedScale } =
    useStoredScale('positionFinderSetup');
  const { context, labelField } = values;
  const anchorFret = Math.min(values.anchorFret, fretCount);
  const [selectedModeIndex, setSelectedModeIndex] = useState(null);
  const { fretRange, modes, modeIndex, contextScale, run } = useMemo(
    () =>
      resolvePosition(
        { rootedScale, anchorFret, context, modeIndex: selectedModeIndex },
        { tuningPitches, fretCount },
      ),
    [rootedScale, anchorFret, context, selectedModeIndex, tuningPitches, fretCount],
  );
  const { activePosition, activePitchClass, buttonProps } = useScalePlayback(run);
  const hasModes = modes.length > 0;
  const title = formatScaleTitle(contextScale);
  const rangeText = `Frets ${fretRange.startFret}–${fretRange.endFret}`;

  const selectScale = useStableCallback((selection) => {
    if (selection.scale !== rootedScale.scale) updateValues({ context: getDefaultContext(selection.scale) });
    setRootedScale(selection);
    setSelectedModeIndex(null);
  });

  function selectMode(index) {
    updateValues({ context: 'mode' });
    setSelectedModeIndex(index);
  }

  function moveAnchor(fret) {
    updateValues({ anchorFret: fret });
    setSelectedModeIndex(null);
  }

  if (!isLoaded) return null;
  return (
    <ToolLayout
      header={<KeyScalePicker value={rootedScale} onChange={selectScale} />}
      summary={`${title}  ·  ${rangeText}`}
      fretboard={
        <ToneFretboard
          tones={markScaleTones(contextScale, labelField)}
          fretRange={fretRange}
          activePosition={activePosition}
          onPressOutsideRange={moveAnchor}
        />
      }
      footer={
        <>
          <AnchorStepper anchorFret={anchorFret} onChange={moveAnchor} />
          <PlayButton isFlexible {...buttonProps} />
        </>
      }
    >
      <InlineGroup>
        <View style={styles.fill}>
          <AppText variant="cardTitle" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {rangeText}
          </AppText>
        </View>
        <SegmentedControl
          label="Count degrees from"
          options={POSITION_CONTEXT_OPTIONS}
          value={hasModes ? context : 'key'}
          isDisabled={!hasModes}
          onChange={(value) => updateValues({ context: value })}
        />
      </InlineGroup>
      {hasModes ? (
        <ChipRow
          label="Mode"
          options={modes.map((mode, index) => ({ value: index, label: formatScaleTitle(mode) }))}
          value={modeIndex}
          onChange={selectMode}
        />
      ) : (
        <InlineMessage severity="info">
          {`${rootedScale.scale.name} has no standard set of modes, so degrees count from its root.`}
        </InlineMessage>
      )}
      <ScaleToneTable
        rootedScale={contextScale}
        activePitchClass={activePitchClass}
        labelField={labelField}
        onChangeLabelField={(value) => updateValues({ labelField: value })}
      />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
