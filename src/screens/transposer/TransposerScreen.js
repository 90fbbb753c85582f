import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import InlineGroup from '../../components/InlineGroup';
import SegmentedControl from '../../components/SegmentedControl';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import ToolLayout from '../../components/ToolLayout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { EMPTY_SONG_DRAFT } from '../../lib/songs/drafts';
import CapoControls from './CapoControls';
import GuidanceCard from './GuidanceCard';
import ResultCard from './ResultCard';
import ShiftControls from './ShiftControls';
import SongActions from './SongActions';
import SongInput from './SongInput';
import { useArrangedDraft } from './useArrangedDraft';
import { useDraftReplacement } from './useDraftReplacement';
import { useOpenSong } from './useOpenSong';
import { useSongSaving } from './useSongSaving';

const MODE_OPTIONS = [
  { value: 'transpose', label: 'Transpose' },
  { value: 'capo', label: 'Capo' },
];

export default function TransposerScreen({ navigation }) {
  const {
    isLoaded,
    draft,
    updateDraft,
    display,
    updateDisplay,
    parsedText,
    sheet,
    arrangement,
    chordSymbols,
  } = useArrangedDraft();
  const { replaceDraft, confirmDialog } = useDraftReplacement();
  const { requestSave, savingSheet } = useSongSaving({ draft, updateDraft, sheet, arrangement });
  const title = useOpenSong(draft)?.title ?? 'Transposer';
  const [mode, setMode] = useState('transpose');
  const [isSpellingOpen, setIsSpellingOpen] = useState(false);
  const startNewSong = useStableCallback(() => replaceDraft(EMPTY_SONG_DRAFT));

  useLayoutEffect(() => {
    navigation.setOptions({
      headerTitle: () => (
        <AppText variant="header" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      ),
      headerRight: () => (
        <View style={styles.headerActions}>
          <IconButton icon="add" label="New song" onPress={startNewSong} />
          <IconButton icon="albums-outline" label="My Songs" onPress={() => navigation.navigate('MySongs')} />
        </View>
      ),
    });
  }, [navigation, title, startNewSong]);

  if (!isLoaded) return null;
  return (
    <>
      <ToolLayout
        header={<SongInput draft={draft} updateDraft={updateDraft} />}
        diagram={
          arrangement ? (
            <ResultCard arrangement={arrangement} chordSymbols={chordSymbols} />
          ) : (
            <GuidanceCard text={parsedText} />
          )
        }
        footer={<SongActions sheet={sheet} arrangement={arrangement} onSave={requestSave} />}
      >
        <InlineGroup>
          <SegmentedControl
            label="Mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
            style={styles.modes}
          />
          <IconButton
            icon="options-outline"
            label="Sharps and flats"
            onPress={() => setIsSpellingOpen(true)}
          />
        </InlineGroup>
        {mode === 'transpose' ? (
          <ShiftControls
            sheet={sheet}
            arrangement={arrangement}
            semitones={draft.semitones}
            updateDraft={updateDraft}
          />
        ) : (
          <CapoControls
            sheet={sheet}
            semitones={draft.semitones}
            capoFret={draft.capoFret ?? sheet?.capoFret ?? 0}
            onChange={(capoFret) => updateDraft({ capoFret })}
          />
        )}
      </ToolLayout>
      {isSpellingOpen && (
        <Sheet title="Sharps and flats" onClose={() => setIsSpellingOpen(false)}>
          <SwitchRow
            title="Spell chords like a songbook"
            description="Mixes sharps and flats, so you get Bb in the key of C and D/F# in the key of F. When off, a key uses only sharps or only flats."
            value={display.spelling === 'degree'}
            onChange={(isOn) => updateDisplay({ spelling: isOn ? 'degree' : 'key' })}
          />
        </Sheet>
      )}
      {savingSheet}
      {confirmDialog}
    </>
  );
}

const styles = StyleSheet.create({
  // Clear of the two actions in a window 360 points wide.
  title: { maxWidth: 160 },
  headerActions: { flexDirection: 'row' },
  modes: { flex: 1 },
});
