import { useState } from 'react';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import ToolLayout from '../../components/ToolLayout';
import { useSettings } from '../../contexts/SettingsContext';
import { createChordDraft } from '../../lib/guitar/customChords';
import { listSoundingPitches, MUTED_FRETS, toggleFret } from '../../lib/guitar/strings';
import { identifyPitches } from '../../lib/theory/chordIdentification';
import ChordEditorSheet from './ChordEditorSheet';
import ChordPlayButtons from './ChordPlayButtons';
import MatchList from './MatchList';
import ShapeInput from './ShapeInput';

const EMPTY_GUIDANCE = {
  title: 'Place at least 2 notes.',
  message: 'Tap a fret, or a string name to play it open. Tap a note again to mute its string.',
};

export default function IdentifyByFretScreen() {
  const { tuningPitches, enharmonicDefault } = useSettings();
  const [frets, setFrets] = useState(MUTED_FRETS);
  const [chordDraft, setChordDraft] = useState(null);
  const pitches = listSoundingPitches(frets, tuningPitches).sort((first, second) => first - second);
  const matches = identifyPitches(pitches, { enharmonic: enharmonicDefault });
  const isEmpty = pitches.length === 0;
  const unmatchedSummary = pitches.length < 2 ? EMPTY_GUIDANCE.title : 'No match';

  const renderSaveButton = ({ symbol }) => (
    <IconButton
      icon="bookmark-outline"
      label={`Save ${symbol} to My Chords`}
      onPress={() => setChordDraft(createChordDraft({ name: symbol, frets, tuningPitches }))}
    />
  );

  return (
    <>
      <ToolLayout
        fretboard={
          <ShapeInput
            frets={frets}
            tuningPitches={tuningPitches}
            chordToneNames={matches[0]?.noteNames}
            onToggle={(position) => setFrets(toggleFret(frets, position))}
          />
        }
        summary={matches.map(({ symbol }) => symbol).join('  ·  ') || unmatchedSummary}
        footer={
          <>
            <Button
              title="Clear"
              variant="secondary"
              isDisabled={isEmpty}
              onPress={() => setFrets(MUTED_FRETS)}
            />
            <ChordPlayButtons frets={isEmpty ? undefined : frets} />
          </>
        }
      >
        <MatchList
          pitches={pitches}
          matches={matches}
          emptyGuidance={EMPTY_GUIDANCE}
          renderAction={renderSaveButton}
        />
      </ToolLayout>
      {chordDraft && <ChordEditorSheet initialDraft={chordDraft} onClose={() => setChordDraft(null)} />}
    </>
  );
}
