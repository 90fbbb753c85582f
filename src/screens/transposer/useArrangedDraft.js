import { useDeferredValue, useMemo } from 'react';

import { useStoredValues } from '../../hooks/useStoredValues';
import { listArrangedChords } from '../../lib/songs/descriptions';
import { arrangeDraft, parseDraftText } from '../../lib/songs/drafts';

/**
 * Subscribes to the draft and its display options, and derives the result.
 * `sheet` is null above the length limit, and `arrangement` is null without chords.
 */
export function useArrangedDraft() {
  const { values: draft, isLoaded: isDraftLoaded, updateValues: updateDraft } = useStoredValues('songDraft');
  const {
    values: display,
    isLoaded: isDisplayLoaded,
    updateValues: updateDisplay,
  } = useStoredValues('songDisplay');
  const { semitones, capoFret, originalKeyName, soundingKeyName } = draft;
  // A keystroke reaches the input before a long song is parsed again.
  const parsedText = useDeferredValue(draft.text);

  const sheet = useMemo(() => parseDraftText(parsedText), [parsedText]);
  const arrangement = useMemo(
    () => arrangeDraft(sheet, { semitones, capoFret, originalKeyName, soundingKeyName }, display.spelling),
    [sheet, semitones, capoFret, originalKeyName, soundingKeyName, display.spelling],
  );
  const chordSymbols = useMemo(
    () => (arrangement ? listArrangedChords(sheet, arrangement) : []),
    [sheet, arrangement],
  );

  return {
    isLoaded: isDraftLoaded && isDisplayLoaded,
    draft,
    updateDraft,
    display,
    updateDisplay,
    parsedText,
    sheet,
    arrangement,
    chordSymbols,
  };
}
