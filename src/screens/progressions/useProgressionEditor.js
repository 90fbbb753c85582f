import { useState } from 'react';

import { MAX_PROGRESSION_CHORD_COUNT } from '../../constants/progressions';
import { replaceItem } from '../../lib/collections';
import { insertChords, moveChord, readProgressionRecord } from '../../lib/progressions/progressions';

const LIMIT_MESSAGE = `A progression can have up to ${MAX_PROGRESSION_CHORD_COUNT} chords.`;

/**
 * Holds the progression that the builder edits, and its selected chord. A rejected edit changes nothing and sets
 * `errorMessage`, which the next edit clears. `appendChords` returns whether it succeeded.
 */
export function useProgressionEditor(initialProgression) {
  const [progression, setProgression] = useState(initialProgression);
  const [savedProgression, setSavedProgression] = useState(initialProgression);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [errorMessage, setErrorMessage] = useState(null);
  const { chords } = progression;
  const selectedChord = chords[selectedIndex];

  function changeProgression(changes, nextIndex = selectedIndex) {
    setProgression({ ...progression, ...changes });
    setSelectedIndex(nextIndex);
    setErrorMessage(null);
  }

  function addChords(index, addedChords) {
    const nextChords = insertChords(chords, index, addedChords);
    if (nextChords) changeProgression({ chords: nextChords }, index + addedChords.length - 1);
    else setErrorMessage(LIMIT_MESSAGE);
    return nextChords !== null;
  }

  function removeSelection() {
    const nextChords = chords.filter((_, index) => index !== selectedIndex);
    changeProgression({ chords: nextChords }, Math.max(0, Math.min(selectedIndex, nextChords.length - 1)));
  }

  function markSaved(record) {
    const nextProgression = readProgressionRecord(record);
    setProgression(nextProgression);
    setSavedProgression(nextProgression);
  }

  return {
    progression,
    selectedIndex,
    selectedChord,
    errorMessage,
    hasUnsavedEdits: JSON.stringify(progression) !== JSON.stringify(savedProgression),
    setSelectedIndex,
    setErrorMessage,
    changeProgression,
    appendChords: (addedChords) => addChords(chords.length, addedChords),
    duplicateSelection: () => addChords(selectedIndex + 1, [selectedChord]),
    moveSelection: (toIndex) =>
      changeProgression({ chords: moveChord(chords, selectedIndex, toIndex) }, toIndex),
    setBeatCount: (beatCount) =>
      changeProgression({ chords: replaceItem(chords, selectedIndex, { ...selectedChord, beatCount }) }),
    removeSelection,
    markSaved,
  };
}
