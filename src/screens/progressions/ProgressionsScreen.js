import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import ChipRow from '../../components/ChipRow';
import EmptyMessage from '../../components/EmptyMessage';
import ItemList from '../../components/ItemList';
import ToolLayout from '../../components/ToolLayout';
import { MIN_TOUCH_SIZE, SPACE } from '../../constants/layout';
import { useSettings } from '../../contexts/SettingsContext';
import { useCollection } from '../../hooks/useCollection';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { listSavedEntries, listTemplateEntries } from '../../lib/progressions/listEntries';
import { spellKey } from '../../lib/progressions/progressionKeys';
import { createEmptyProgression } from '../../lib/progressions/progressions';
import { TEMPLATE_GENRES } from '../../lib/progressions/templates';
import ProgressionCard from './ProgressionCard';
import ProgressionKeyPicker from './ProgressionKeyPicker';
import SaveProgressionSheet from './SaveProgressionSheet';
import { useProgressionPlayback } from './useProgressionPlayback';

const FILTER_OPTIONS = ['Saved', 'All', ...TEMPLATE_GENRES].map((name) => ({ value: name, label: name }));

/** Returns the state of the filter, which changes to Saved when a progression is added here or in the builder. */
function useListFilter(savedCount) {
  const [filter, setFilter] = useState('All');
  const [previousCount, setPreviousCount] = useState(savedCount);
  if (savedCount !== previousCount) {
    setPreviousCount(savedCount);
    if (previousCount !== null) setFilter('Saved');
  }
  return [filter, setFilter];
}

/** The Progressions tab of Chord Master. */
export default function ProgressionsScreen({ navigation }) {
  const { enharmonicDefault } = useSettings();
  const { isLandscape } = useWindowLayout();
  const { records, isLoaded, deleteRecord } = useCollection('progressions');
  const { status, chordIndex, startPlayback, stopPlayback } = useProgressionPlayback();
  const [key, setKey] = useState({ keyRoot: 0, keyType: 'major' });
  const [filter, setFilter] = useListFilter(isLoaded ? records.length : null);
  const [pressedId, setPressedId] = useState(null);
  const [progressionToSave, setProgressionToSave] = useState(null);

  const spelledKey = useMemo(() => spellKey(key, enharmonicDefault), [key, enharmonicDefault]);
  const entries = useMemo(() => {
    if (filter === 'Saved') return listSavedEntries(records, enharmonicDefault);
    return listTemplateEntries(spelledKey, filter === 'All' ? null : filter);
  }, [filter, records, spelledKey, enharmonicDefault]);
  useEffect(() => stopPlayback, [entries, stopPlayback]);

  const selectedEntry = entries.find(({ id }) => id === pressedId) ?? entries[0];
  const playingEntry = status === 'playing' ? selectedEntry : null;

  const togglePlayback = useStableCallback((entry) => {
    setPressedId(entry.id);
    const { chords, bpm } = entry.progression;
    if (entry === playingEntry || chords.length === 0) stopPlayback();
    else startPlayback({ chords, bpm });
  });
  const deleteProgression = useStableCallback(({ id }) => deleteRecord(id));

  function changeKey(changes) {
    setKey({ ...key, ...changes });
    // Saved progressions have their own keys, so only the templates show the change.
    if (filter === 'Saved') setFilter('All');
  }

  const renderEntry = ({ item: entry }) => (
    <ProgressionCard
      entry={entry}
      isSelected={entry === selectedEntry}
      activeChordIndex={entry === playingEntry ? chordIndex : null}
      onPress={togglePlayback}
      onSave={setProgressionToSave}
      onDelete={deleteProgression}
    />
  );

  const header = (
    <View style={[styles.header, isLandscape && styles.listHeader]}>
      <ProgressionKeyPicker
        spelledKey={spelledKey}
        onChangeRoot={(keyRoot) => changeKey({ keyRoot })}
        onChangeType={(keyType) => changeKey({ keyType })}
      >
        <Button
          title="Build"
          label="Build a progression"
          icon="add"
          onPress={() =>
            navigation.navigate('ProgressionBuilder', { progression: createEmptyProgression(key) })
          }
          style={styles.buildButton}
        />
      </ProgressionKeyPicker>
      <ChipRow label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
    </View>
  );

  return (
    <>
      <ToolLayout
        header={!isLandscape && header}
        list={
          <ItemList
            // Another list starts at its top, but another tonic keeps the scroll position.
            key={`${filter} ${key.keyType}`}
            data={entries}
            renderItem={renderEntry}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={isLandscape ? header : null}
            ListEmptyComponent={
              <EmptyMessage
                icon="musical-notes-outline"
                title="No saved progressions yet"
                message="Tap + to build your own."
              />
            }
          />
        }
      />
      {progressionToSave && (
        <SaveProgressionSheet progression={progressionToSave} onClose={() => setProgressionToSave(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.sm },
  listHeader: { marginBottom: SPACE.sm },
  buildButton: { minHeight: MIN_TOUCH_SIZE, gap: 0, paddingLeft: SPACE.sm },
});
