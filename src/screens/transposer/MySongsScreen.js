import { useDeferredValue, useMemo, useState } from 'react';

import Button from '../../components/Button';
import EmptyMessage from '../../components/EmptyMessage';
import IconButton from '../../components/IconButton';
import ItemList from '../../components/ItemList';
import NameSheet from '../../components/NameSheet';
import SavedItemRow from '../../components/SavedItemRow';
import SearchField from '../../components/SearchField';
import ToolLayout from '../../components/ToolLayout';
import { useStores } from '../../contexts/StoresContext';
import { useCollection } from '../../hooks/useCollection';
import { describeSong } from '../../lib/songs/descriptions';
import { createSongDraft, EMPTY_SONG_DRAFT } from '../../lib/songs/drafts';
import { sortNewestFirst } from '../../lib/storage/recordOrder';
import { filterByQuery } from '../../lib/text';
import { useDraftReplacement } from './useDraftReplacement';

export default function MySongsScreen({ navigation }) {
  const { saveSongs, loadSongText, deleteSong } = useStores().songs;
  const { records, isLoaded } = useCollection('songs');
  const { replaceDraft, confirmDialog } = useDraftReplacement(() => navigation.popTo('Transposer'));
  const [query, setQuery] = useState('');
  const [renamedSong, setRenamedSong] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const songs = useMemo(() => sortNewestFirst(records, 'updatedAt'), [records]);
  const matchingSongs = useMemo(
    () => filterByQuery(songs, deferredQuery, ({ title }) => title),
    [songs, deferredQuery],
  );

  async function openSong(song) {
    const text = await loadSongText(song.id);
    if (text !== null) replaceDraft(createSongDraft(song, text));
  }

  const renderSong = ({ item: song }) => (
    <SavedItemRow
      name={song.title}
      description={describeSong(song)}
      onOpen={() => openSong(song)}
      onDelete={() => deleteSong(song.id)}
    >
      <IconButton icon="create-outline" label={`Rename ${song.title}`} onPress={() => setRenamedSong(song)} />
    </SavedItemRow>
  );
  const emptyMessage =
    songs.length === 0 ? (
      <EmptyMessage
        icon="albums-outline"
        title="No saved songs yet — tap + to add"
        message="Each song keeps its key and capo."
      />
    ) : (
      <EmptyMessage icon="search-outline" title="No songs match" message="Try fewer words from the title." />
    );

  if (!isLoaded) return null;
  return (
    <>
      <ToolLayout
        header={
          songs.length > 0 && (
            <SearchField
              label="Search songs"
              placeholder="Search songs"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        list={
          matchingSongs.length === 0 ? (
            emptyMessage
          ) : (
            <ItemList data={matchingSongs} renderItem={renderSong} keyExtractor={({ id }) => id} />
          )
        }
        footer={
          <Button title="Add song" icon="add" isFlexible onPress={() => replaceDraft(EMPTY_SONG_DRAFT)} />
        }
      />
      {renamedSong && (
        <NameSheet
          title="Rename song"
          fieldLabel="Title"
          initialName={renamedSong.title}
          onSave={(title) => saveSongs([{ ...renamedSong, title, updatedAt: new Date().toISOString() }])}
          onClose={() => setRenamedSong(null)}
        />
      )}
      {confirmDialog}
    </>
  );
}
