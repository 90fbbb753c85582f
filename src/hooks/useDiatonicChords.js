import { useMemo, useState } from 'react';

import { buildDiatonicChords } from '../lib/theory/diatonicChords';
import { useChordPlayback } from './useChordPlayback';

/**
 * Holds the state of a DiatonicChordRow that plays the tapped chord, and of its SeventhsChip.
 * `selectedChord` is undefined for a scale without diatonic chords.
 */
export function useDiatonicChords({ rootName, scale }) {
  const { playChord } = useChordPlayback();
  const [noteCount, setNoteCount] = useState(3);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const chords = useMemo(
    () => buildDiatonicChords(rootName, scale, { noteCount }),
    [rootName, scale, noteCount],
  );

  function selectChord(index) {
    setSelectedIndex(index);
    playChord(chords[index].symbol);
  }

  return {
    selectedChord: chords[selectedIndex],
    rowProps: { chords, selectedIndex, onPress: selectChord },
    seventhsChipProps: { noteCount, onChange: setNoteCount },
  };
}
