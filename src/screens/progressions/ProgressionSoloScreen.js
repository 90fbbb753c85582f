import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import AnchorStepper from '../../components/AnchorStepper';
import ChordTile from '../../components/ChordTile';
import FilterChip from '../../components/FilterChip';
import ToneFretboard from '../../components/fretboard/ToneFretboard';
import InlineGroup from '../../components/InlineGroup';
import ScalePickerButton from '../../components/ScalePickerButton';
import ScaleToneTable from '../../components/ScaleToneTable';
import ScrollingRow from '../../components/ScrollingRow';
import ToolLayout from '../../components/ToolLayout';
import { DEFAULT_ANCHOR_FRET } from '../../constants/scales';
import { useSettings } from '../../contexts/SettingsContext';
import { getPositionWindow } from '../../lib/guitar/scalePositions';
import { analyzeChord, spellKey } from '../../lib/progressions/progressionKeys';
import { parseChordSymbol, spellChordTones } from '../../lib/theory/chordSymbols';
import { markChordInScale, markScaleTones } from '../../lib/theory/toneMarkers';
import LoopButton from './LoopButton';
import LoopSettings from './LoopSettings';
import SoloStatus from './SoloStatus';
import { useProgressionLoop } from './useProgressionLoop';

export default function ProgressionSoloScreen({ route }) {
  const { progression } = route.params;
  const { chords } = progression;
  const { enharmonicDefault, fretCount } = useSettings();
  const spelledKey = useMemo(
    () => spellKey(progression, enharmonicDefault),
    [progression, enharmonicDefault],
  );
  const [scale, setScale] = useState(spelledKey.scale);
  const [labelField, setLabelField] = useState('noteName');
  const [anchorFret, setAnchorFret] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [bpm, setBpm] = useState(progression.bpm);
  const loop = useProgressionLoop(chords, bpm);

  // The count-in shows the first chord.
  const chordIndex = loop.status === 'stopped' ? selectedIndex : (loop.chordIndex ?? 0);
  const { symbol } = chords[chordIndex];
  const nextSymbol = chords[(chordIndex + 1) % chords.length].symbol;
  const nextText = loop.countInBeat === null ? `Next: ${nextSymbol}` : `Count-in ${loop.countInBeat}`;
  const chord = parseChordSymbol(symbol);
  const rootedScale = { rootName: spelledKey.rootName, scale };
  const isInPosition = anchorFret !== null;

  function selectChord(index) {
    setSelectedIndex(index);
    if (loop.status === 'playing') loop.startLoop(index);
    else loop.stopPlayback();
  }

  return (
    <ToolLayout
      header={
        <SoloStatus symbol={symbol} noteNames={chord ? spellChordTones(chord) : []} nextText={nextText} />
      }
      summary={`${symbol}  ·  ${nextText}`}
      fretboard={
        <ToneFretboard
          tones={
            chord ? markChordInScale(rootedScale, chord, labelField) : markScaleTones(rootedScale, labelField)
          }
          fretRange={isInPosition ? getPositionWindow(anchorFret, fretCount) : undefined}
          onPressOutsideRange={setAnchorFret}
        />
      }
      footer={<LoopButton loop={loop} />}
    >
      <ScrollingRow selectedIndex={chordIndex}>
        {chords.map((item, index) => (
          <ChordTile
            key={index}
            label={`Chord ${index + 1}: ${item.symbol}`}
            symbol={item.symbol}
            numeral={analyzeChord(item.symbol, spelledKey).numeral}
            isSelected={index === chordIndex}
            onPress={() => selectChord(index)}
            style={styles.chordTile}
          />
        ))}
      </ScrollingRow>
      <InlineGroup style={styles.positionRow}>
        <FilterChip
          role="checkbox"
          title="One position"
          isSelected={isInPosition}
          onPress={() => setAnchorFret(isInPosition ? null : DEFAULT_ANCHOR_FRET)}
        />
        {isInPosition && <AnchorStepper anchorFret={anchorFret} onChange={setAnchorFret} />}
      </InlineGroup>
      <LoopSettings loop={loop} onChangeBpm={setBpm} />
      <ScalePickerButton scale={scale} onChange={setScale} />
      <ScaleToneTable rootedScale={rootedScale} labelField={labelField} onChangeLabelField={setLabelField} />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  chordTile: { minWidth: 64 },
  positionRow: { justifyContent: 'space-between' },
});
