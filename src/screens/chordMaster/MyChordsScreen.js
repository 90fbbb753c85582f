import { useMemo, useState } from 'react';

import Button from '../../components/Button';
import EmptyMessage from '../../components/EmptyMessage';
import ItemList from '../../components/ItemList';
import ToolLayout from '../../components/ToolLayout';
import { useSettings } from '../../contexts/SettingsContext';
import { useCollection } from '../../hooks/useCollection';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleChord } from '../../lib/audio/noteTiming';
import { createChordDraft } from '../../lib/guitar/customChords';
import ChordEditorSheet from './ChordEditorSheet';
import CustomChordCard from './CustomChordCard';

export default function MyChordsScreen() {
  const { tuningPitches } = useSettings();
  const { records, isLoaded, deleteRecord } = useCollection('customChords');
  const { playNotes } = usePlayback();
  const [chordDraft, setChordDraft] = useState(null);
  const newestFirst = useMemo(() => [...records].reverse(), [records]);

  const renderChord = ({ item: chord }) => (
    <CustomChordCard
      chord={chord}
      onPlay={() => playNotes(scheduleChord(chord.frets), { tuningPitches: chord.tuningPitches })}
      onEdit={() => setChordDraft(chord)}
      onDelete={() => deleteRecord(chord.id)}
    />
  );

  return (
    <>
      <ToolLayout
        list={
          isLoaded && records.length === 0 ? (
            <EmptyMessage
              icon="bookmark-outline"
              title="No saved chords yet"
              message="Tap + to add a shape of your own."
            />
          ) : (
            <ItemList data={newestFirst} renderItem={renderChord} keyExtractor={({ id }) => id} />
          )
        }
        footer={
          <Button
            title="Add chord"
            icon="add"
            isFlexible
            onPress={() => setChordDraft(createChordDraft({ tuningPitches }))}
          />
        }
      />
      {chordDraft && <ChordEditorSheet initialDraft={chordDraft} onClose={() => setChordDraft(null)} />}
    </>
  );
}
