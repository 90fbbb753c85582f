import { useCallback, useMemo, useState } from 'react';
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
import { DEFAULT_ANCHOR_FRET } from '../../constants/scales';
import { useSettings } from '../../contexts/SettingsContext';
import { useScalePlayback } from '../../hooks/useScalePlayback';
import { resolvePosition, selectPositionScale } from '../../lib/guitar/positionFinder';
import { formatScaleTitle } from '../../lib/theory/modes';
import { DEFAULT_ROOTED_SCALE } from '../../lib/theory/scales';
import { markScaleTones } from '../../lib/theory/toneMarkers';

const CONTEXT_OPTIONS = [
  { value: 'key', label: 'Key' },
  { value: 'mode', label: 'Mode' },
];
const INITIAL_QUERY = {
  rootedScale: DEFAULT_ROOTED_SCALE,
  anchorFret: DEFAULT_ANCHOR_FRET,
  context: 'key',
  modeIndex: null,
};

export default function PositionFinderScreen() {
  const { tuningPitches, fretCount } = useSettings();
  const [query, setQuery] = useState(INITIAL_QUERY);
  const [labelField, setLabelField] = useState('degree');
  const { fretRange, modes, modeIndex, contextScale, run } = useMemo(
    () => resolvePosition(query, { tuningPitches, fretCount }),
    [query, tuningPitches, fretCount],
  );
  const { activePosition, activePitchClass, buttonProps } = useScalePlayback(run);
  const hasModes = modes.length > 0;
  const title = formatScaleTitle(contextScale);
  const rangeText = `Frets ${fretRange.startFret}–${fretRange.endFret}`;

  const selectScale = useCallback(
    (rootedScale) => setQuery((current) => selectPositionScale(current, rootedScale)),
    [],
  );
  const moveAnchor = (anchorFret) => setQuery({ ...query, anchorFret, modeIndex: null });

  return (
    <ToolLayout
      header={<KeyScalePicker value={query.rootedScale} onChange={selectScale} />}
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
          <AnchorStepper anchorFret={query.anchorFret} onChange={moveAnchor} />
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
          options={CONTEXT_OPTIONS}
          value={hasModes ? query.context : 'key'}
          isDisabled={!hasModes}
          onChange={(context) => setQuery({ ...query, context })}
        />
      </InlineGroup>
      {hasModes ? (
        <ChipRow
          label="Mode"
          options={modes.map((mode, index) => ({ value: index, label: formatScaleTitle(mode) }))}
          value={modeIndex}
          onChange={(index) => setQuery({ ...query, modeIndex: index, context: 'mode' })}
        />
      ) : (
        <InlineMessage severity="info">
          {`${query.rootedScale.scale.name} has no standard set of modes, so degrees count from its root.`}
        </InlineMessage>
      )}
      <ScaleToneTable
        rootedScale={contextScale}
        activePitchClass={activePitchClass}
        labelField={labelField}
        onChangeLabelField={setLabelField}
      />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
