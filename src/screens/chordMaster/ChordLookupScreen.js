import { useMemo, useState } from 'react';

import RootPicker from '../../components/RootPicker';
import ToolLayout from '../../components/ToolLayout';
import { useSettings } from '../../contexts/SettingsContext';
import { useRouteParamsChange } from '../../hooks/useRouteParamsChange';
import { getVoicings } from '../../lib/guitar/voicings';
import { formatChordSymbol, parseChordSymbol } from '../../lib/theory/chordSymbols';
import { findChordTemplate, getChordTemplateById } from '../../lib/theory/chordTemplates';
import { chooseRootName, listRootNames } from '../../lib/theory/degrees';
import ChordPlayButtons from './ChordPlayButtons';
import ChordSearch from './ChordSearch';
import QualityPicker from './QualityPicker';
import VoicingCard from './VoicingCard';

/** The Library tab. Route params: `{ symbol }`. */
export default function ChordLookupScreen({ route }) {
  const { tuningPitches, fretCount, enharmonicDefault } = useSettings();
  const [query, setQuery] = useState('');
  const [chord, setChord] = useState(() => parseChordSymbol('C'));
  const [selection, setSelection] = useState({ carouselKey: null, index: 0 });

  function showChord(text, nextQuery = '') {
    setQuery(nextQuery);
    setChord(parseChordSymbol(text) ?? chord);
  }
  useRouteParamsChange(route.params, ({ symbol }) => showChord(symbol));

  function selectQuality(templateId) {
    const { symbol, degrees } = getChordTemplateById(templateId);
    showChord(chooseRootName(chord.rootPitchClass, degrees, enharmonicDefault) + symbol);
  }

  const template = findChordTemplate(chord);
  const rootNames = useMemo(
    () => listRootNames(chord.stackDegrees, enharmonicDefault),
    [chord.stackDegrees, enharmonicDefault],
  );
  const voicings = getVoicings(chord.symbol, { tuningPitches, fretCount });
  const carouselKey = `${chord.symbol} ${tuningPitches} ${fretCount}`;
  const voicingIndex = selection.carouselKey === carouselKey ? selection.index : 0;

  return (
    <ToolLayout
      header={
        <ChordSearch
          query={query}
          rootName={chord.rootName}
          onChangeQuery={(text) => showChord(text, text)}
        />
      }
      diagram={
        <VoicingCard
          chord={chord}
          qualityName={template?.name}
          voicings={voicings}
          carouselKey={carouselKey}
          index={voicingIndex}
          onChangeIndex={(index) => setSelection({ carouselKey, index })}
        />
      }
      footer={<ChordPlayButtons frets={voicings[voicingIndex]?.frets} />}
    >
      <RootPicker
        noteNames={rootNames}
        value={chord.rootPitchClass}
        onChange={(pitchClass) =>
          showChord(formatChordSymbol({ rootName: rootNames[pitchClass], suffix: chord.suffix }))
        }
      />
      <QualityPicker templateId={template?.id} onChange={selectQuality} />
    </ToolLayout>
  );
}
