import { useLayoutEffect, useState } from 'react';

import DiatonicChordRow from '../../components/DiatonicChordRow';
import ToneFretboard from '../../components/fretboard/ToneFretboard';
import KeyScalePicker from '../../components/KeyScalePicker';
import OpenChordButton from '../../components/OpenChordButton';
import PlayButton from '../../components/PlayButton';
import ScaleToneTable from '../../components/ScaleToneTable';
import SegmentedControl from '../../components/SegmentedControl';
import SeventhsChip from '../../components/SeventhsChip';
import ToolLayout from '../../components/ToolLayout';
import { useSettings } from '../../contexts/SettingsContext';
import { useDiatonicChords } from '../../hooks/useDiatonicChords';
import { useScalePlayback } from '../../hooks/useScalePlayback';
import { useStoredScale } from '../../hooks/useStoredScale';
import { buildOctaveRun } from '../../lib/guitar/scalePositions';
import { formatScaleTitle } from '../../lib/theory/modes';
import { getScaleById, spellScale } from '../../lib/theory/scales';
import { markChordInScale, markScaleTones } from '../../lib/theory/toneMarkers';
import ScaleDetails from './ScaleDetails';

const VIEW_OPTIONS = [
  { value: 'notes', label: 'Notes' },
  { value: 'chords', label: 'Chords' },
];

/** The Scales tab. Route params: `{ rootName, scaleId }`. */
export default function ScaleViewerScreen({ route: { params } }) {
  const { tuningPitches } = useSettings();
  const { values, isLoaded, updateValues, rootedScale, setRootedScale } = useStoredScale('scaleViewerSetup');
  const [view, setView] = useState('notes');
  useLayoutEffect(() => {
    if (params) setRootedScale({ rootName: params.rootName, scale: getScaleById(params.scaleId) });
  }, [params, setRootedScale]);
  const { selectedChord, rowProps, seventhsChipProps } = useDiatonicChords(rootedScale);
  const { activePitchClass, buttonProps } = useScalePlayback(buildOctaveRun(rootedScale, tuningPitches));

  const { rootName, scale } = rootedScale;
  const noteNames = spellScale(rootName, scale);
  const chord = view === 'chords' ? selectedChord : undefined;
  const tones = chord
    ? markChordInScale(rootedScale, chord, values.labelField)
    : markScaleTones(rootedScale, values.labelField);

  function selectView(nextView) {
    buttonProps.onStop();
    setView(nextView);
  }

  if (!isLoaded) return null;
  return (
    <ToolLayout
      header={<KeyScalePicker value={rootedScale} onChange={setRootedScale} />}
      summary={`${formatScaleTitle(rootedScale)}  ·  ${chord ? chord.symbol : noteNames.join('  ')}`}
      fretboard={
        <ToneFretboard
          tones={tones.map((tone) => ({ ...tone, isHighlighted: tone.pitchClass === activePitchClass }))}
        />
      }
      footer={
        <>
          {scale.hasDiatonic && (
            <SegmentedControl label="Show" options={VIEW_OPTIONS} value={view} onChange={selectView} />
          )}
          {chord ? (
            <>
              <SeventhsChip {...seventhsChipProps} />
              <OpenChordButton symbol={chord.symbol} />
            </>
          ) : (
            <PlayButton title="Play scale" isFlexible {...buttonProps} />
          )}
        </>
      }
    >
      {chord && <DiatonicChordRow {...rowProps} />}
      <ScaleToneTable
        rootedScale={rootedScale}
        activePitchClass={activePitchClass}
        labelField={values.labelField}
        onChangeLabelField={(labelField) => updateValues({ labelField })}
      />
      <ScaleDetails rootedScale={rootedScale} onChange={setRootedScale} />
    </ToolLayout>
  );
}
