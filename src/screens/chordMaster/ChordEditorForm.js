import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import InlineGroup from '../../components/InlineGroup';
import InlineMessage from '../../components/InlineMessage';
import PlayButton from '../../components/PlayButton';
import Section from '../../components/Section';
import TextField, { VERBATIM_INPUT_PROPS } from '../../components/TextField';
import Touchable from '../../components/Touchable';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { cycleDraftFinger, findDraftErrors, toggleDraftFret } from '../../lib/guitar/customChords';
import { listSoundingPitches } from '../../lib/guitar/strings';
import { identifyPitches } from '../../lib/theory/chordIdentification';
import FingerPicker from './FingerPicker';
import ShapeInput from './ShapeInput';

function NameSuggestion({ symbol, onAccept }) {
  return (
    <Touchable label={`Use the name ${symbol}`} onPress={onAccept} style={styles.suggestion}>
      <AppText variant="control" color="accent">
        Use “{symbol}”
      </AppText>
    </Touchable>
  );
}

export default function ChordEditorForm({ initialDraft, onEdit, onSave }) {
  const { enharmonicDefault } = useSettings();
  const { isLandscape } = useWindowLayout();
  const { playNotes, isSoundUnavailable } = usePlayback();
  const [draft, setDraft] = useState(initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { name, frets, comment, tuningPitches } = draft;
  const [bestMatch] = identifyPitches(listSoundingPitches(frets, tuningPitches), {
    enharmonic: enharmonicDefault,
  });
  const errors = findDraftErrors(draft);
  const visibleErrors = hasSubmitted ? errors : {};

  function changeDraft(changes) {
    setDraft({ ...draft, ...changes });
    onEdit();
  }

  function submitDraft() {
    setHasSubmitted(true);
    if (!Object.values(errors).some(Boolean)) onSave(draft);
  }

  const nameField = (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      label="Chord name"
      isLabelVisible={!isLandscape}
      placeholder="Name this chord"
      value={name}
      onChangeText={(text) => changeDraft({ name: text })}
      errorMessage={visibleErrors.name}
      style={isLandscape && styles.landscapeNameField}
      returnKeyType="done"
      trailing={
        bestMatch &&
        bestMatch.symbol !== name && (
          <NameSuggestion
            symbol={bestMatch.symbol}
            onAccept={() => changeDraft({ name: bestMatch.symbol })}
          />
        )
      }
    />
  );

  return (
    <>
      {!isLandscape && nameField}
      {visibleErrors.frets && <InlineMessage>{visibleErrors.frets}</InlineMessage>}
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.fullWidth}
        contentContainerStyle={styles.content}
      >
        <View style={styles.fullWidth}>
          <ShapeInput
            frets={frets}
            tuningPitches={tuningPitches}
            chordToneNames={bestMatch?.noteNames}
            onToggle={(position) => changeDraft(toggleDraftFret(draft, position))}
          />
        </View>
        <Section title="Fingers · tap to change">
          <FingerPicker
            draft={draft}
            onCycle={(stringIndex) => changeDraft(cycleDraftFinger(draft, stringIndex))}
          />
        </Section>
        <TextField
          label="Notes (optional)"
          placeholder="Where you use it, how to play it"
          multiline
          value={comment}
          onChangeText={(text) => changeDraft({ comment: text })}
          errorMessage={errors.comment}
        />
      </BottomSheetScrollView>
      <InlineGroup>
        {isLandscape && nameField}
        <PlayButton
          variant="secondary"
          isFlexible
          isDisabled={errors.frets !== null}
          isSoundUnavailable={isSoundUnavailable}
          onPlay={() => playNotes(scheduleChord(frets), { tuningPitches })}
        />
        <Button title="Save" isFlexible onPress={submitDraft} />
      </InlineGroup>
    </>
  );
}

const styles = StyleSheet.create({
  landscapeNameField: { flex: 6 },
  suggestion: { paddingHorizontal: 12 },
  fullWidth: { marginHorizontal: -SPACE.md },
  content: { paddingHorizontal: SPACE.md, gap: SPACE.sm },
});
