import { useState } from 'react';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import NameSheet from '../../components/NameSheet';
import Sheet from '../../components/Sheet';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useShowToast } from '../../contexts/ToastContext';
import { getSongKeyFields, suggestSongTitle } from '../../lib/songs/drafts';
import { useOpenSong } from './useOpenSong';

/**
 * `requestSave()` asks for the title of a new song, and asks before it overwrites the text of a saved one.
 * The screen must render `savingSheet`.
 */
export function useSongSaving({ draft, updateDraft, sheet, arrangement }) {
  const { createId } = useServices();
  const { saveSongs } = useStores().songs;
  const showToast = useShowToast();
  const openSong = useOpenSong(draft);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function saveSong(baseRecord) {
    closeSheet();
    updateDraft({ songId: baseRecord.id, isTextEdited: false });
    const song = {
      ...baseRecord,
      ...getSongKeyFields(draft, arrangement),
      chordsText: draft.text,
      updatedAt: new Date().toISOString(),
    };
    if (await saveSongs([song])) showToast(`Saved “${song.title}” to My Songs.`);
    else updateDraft({ isTextEdited: true });
  }

  function requestSave() {
    if (!openSong) setSheetName('title');
    else if (draft.isTextEdited) setSheetName('overwrite');
    else saveSong(openSong);
  }

  const savingSheet = (
    <>
      {sheetName === 'title' && (
        <NameSheet
          title="Save as song"
          fieldLabel="Title"
          initialName={suggestSongTitle(sheet)}
          onSave={(title) => saveSong({ id: createId(), title })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'overwrite' && (
        <Sheet title="Save changes" onClose={closeSheet}>
          <AppText color="secondary">You changed the text of “{openSong.title}”.</AppText>
          <Button title="Update this song" onPress={() => saveSong(openSong)} />
          <Button title="Save as a new song" variant="secondary" onPress={() => setSheetName('title')} />
        </Sheet>
      )}
    </>
  );
  return { requestSave, savingSheet };
}
