import { useLayoutEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import DiatonicChordRow from '../../components/DiatonicChordRow';
import Section from '../../components/Section';
import SeventhsChip from '../../components/SeventhsChip';
import ToolLayout from '../../components/ToolLayout';
import Touchable from '../../components/Touchable';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import { SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useChordPlayback } from '../../hooks/useChordPlayback';
import { useStableCallback } from '../../hooks/useStableCallback';
import { listKeyChords, spellKey, transposeProgression } from '../../lib/progressions/progressionKeys';
import { createProgressionChord, parseTypedChords } from '../../lib/progressions/progressions';
import BuilderChords from './BuilderChords';
import ChordEntryField from './ChordEntryField';
import LoopButton from './LoopButton';
import LoopSettings from './LoopSettings';
import ProgressionKeyPicker from './ProgressionKeyPicker';
import ProgressionViewButtons from './ProgressionViewButtons';
import SaveProgressionSheet from './SaveProgressionSheet';
import { useProgressionEditor } from './useProgressionEditor';
import { useProgressionLoop } from './useProgressionLoop';

export default function ProgressionBuilderScreen({ navigation, route }) {
  const { enharmonicDefault } = useSettings();
  const editor = useProgressionEditor(route.params.progression);
  const { progression, changeProgression } = editor;
  const { chords, keyRoot, keyType } = progression;
  const loop = useProgressionLoop(chords, progression.bpm);
  const { playChord } = useChordPlayback();
  const [text, setText] = useState('');
  const [noteCount, setNoteCount] = useState(3);
  const [isSaving, setIsSaving] = useState(false);
  const spelledKey = useMemo(
    () => spellKey({ keyRoot, keyType }, enharmonicDefault),
    [keyRoot, keyType, enharmonicDefault],
  );
  const keyChords = useMemo(() => listKeyChords(spelledKey, noteCount), [spelledKey, noteCount]);
  const isEmpty = chords.length === 0;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Touchable
          label="Save progression"
          isDisabled={isEmpty}
          onPress={() => setIsSaving(true)}
          style={styles.saveButton}
        >
          <AppText variant="cardTitle" color="accent">
            Save
          </AppText>
        </Touchable>
      ),
    });
  }, [navigation, isEmpty]);

  function previewChord({ symbol }) {
    if (loop.status !== 'playing') playChord(symbol);
  }

  function addKeyChord(index) {
    const chord = createProgressionChord(keyChords[index].symbol);
    if (editor.appendChords([chord])) previewChord(chord);
  }

  function addTypedChords() {
    const { chords: typedChords, errorMessage } = parseTypedChords(text);
    if (errorMessage) editor.setErrorMessage(errorMessage);
    else if (editor.appendChords(typedChords)) setText('');
  }

  function changeText(nextText) {
    setText(nextText);
    editor.setErrorMessage(null);
  }

  const selectChord = useStableCallback((index) => {
    editor.setSelectedIndex(index);
    previewChord(chords[index]);
  });

  return (
    <>
      <ToolLayout
        header={
          <ChordEntryField
            value={text}
            errorMessage={editor.errorMessage}
            onChangeText={changeText}
            onSubmit={addTypedChords}
          />
        }
        diagram={<BuilderChords editor={editor} spelledKey={spelledKey} loop={loop} onSelect={selectChord} />}
        footer={
          <>
            <ProgressionViewButtons progression={progression} />
            <LoopButton loop={loop} isDisabled={isEmpty} />
          </>
        }
      >
        <Section title="Tap to add">
          <DiatonicChordRow chords={keyChords} actionName="Add" onPress={addKeyChord} />
        </Section>
        <ProgressionKeyPicker
          spelledKey={spelledKey}
          onChangeRoot={(nextRoot) =>
            changeProgression(transposeProgression(progression, nextRoot, enharmonicDefault))
          }
          onChangeType={(nextType) => changeProgression({ keyType: nextType })}
        >
          <SeventhsChip noteCount={noteCount} onChange={setNoteCount} />
        </ProgressionKeyPicker>
        <LoopSettings loop={loop} onChangeBpm={(bpm) => changeProgression({ bpm })} />
      </ToolLayout>
      {isSaving && (
        <SaveProgressionSheet
          progression={progression}
          onSave={editor.markSaved}
          onClose={() => setIsSaving(false)}
        />
      )}
      <UnsavedChangesGuard
        isActive={(editor.hasUnsavedEdits && !isEmpty) || text.trim() !== ''}
        message="Your edits to this progression haven't been saved."
      />
    </>
  );
}

const styles = StyleSheet.create({
  saveButton: { paddingHorizontal: SPACE.sm },
});
