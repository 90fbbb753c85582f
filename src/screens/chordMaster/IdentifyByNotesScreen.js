import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import NoteKeypad from '../../components/NoteKeypad';
import PlayButton from '../../components/PlayButton';
import ToolLayout from '../../components/ToolLayout';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useChordPlayback } from '../../hooks/useChordPlayback';
import { toggleItem } from '../../lib/collections';
import { identifyPitchClasses } from '../../lib/theory/chordIdentification';
import { formatNoteName, PITCH_CLASSES } from '../../lib/theory/notes';
import MatchList from './MatchList';

const EMPTY_GUIDANCE = {
  title: 'Pick at least 2 notes.',
  message: 'Tap the notes of the chord, in any order.',
};

export default function IdentifyByNotesScreen() {
  const { enharmonicDefault } = useSettings();
  const { playChord, isSoundUnavailable } = useChordPlayback();
  const [pitchClasses, setPitchClasses] = useState([]);
  const matches = identifyPitchClasses(pitchClasses, { enharmonic: enharmonicDefault });

  const renderPlayButton = ({ symbol }) => (
    <IconButton icon="play-outline" label={`Play ${symbol}`} onPress={() => playChord(symbol)} />
  );

  return (
    <ToolLayout
      diagram={
        <ScrollView style={styles.results} contentContainerStyle={styles.resultsContent}>
          <MatchList
            pitches={pitchClasses}
            matches={matches}
            emptyGuidance={EMPTY_GUIDANCE}
            renderAction={renderPlayButton}
          />
        </ScrollView>
      }
      footer={
        <>
          <Button
            title="Clear"
            variant="secondary"
            isDisabled={pitchClasses.length === 0}
            onPress={() => setPitchClasses([])}
          />
          <PlayButton
            isFlexible
            isDisabled={matches.length === 0}
            isSoundUnavailable={isSoundUnavailable}
            onPlay={() => playChord(matches[0].symbol)}
          />
        </>
      }
    >
      <NoteKeypad
        label="Note"
        noteNames={PITCH_CLASSES.map((pitchClass) => formatNoteName(pitchClass, enharmonicDefault))}
        selectedPitchClasses={pitchClasses}
        onPressNote={(pitchClass) => setPitchClasses(toggleItem(pitchClasses, pitchClass))}
      />
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
  resultsContent: { flexGrow: 1, gap: SPACE.sm },
});
