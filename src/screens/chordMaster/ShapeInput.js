import { useState } from 'react';

import Fretboard from '../../components/fretboard/Fretboard';
import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleNote } from '../../lib/audio/noteTiming';
import { getFrettedRange, getStringIndex, STRING_NUMBERS } from '../../lib/guitar/strings';
import { labelShapePositions } from '../../lib/guitar/voicingText';

/** A fretboard on which the user places one note per string, and hears each note as it is placed. */
export default function ShapeInput({ frets, tuningPitches, chordToneNames = [], onToggle }) {
  const { fretCount, enharmonicDefault } = useSettings();
  const { playNotes } = usePlayback();
  // Only the initial shape scrolls into view, so the neck does not move between taps.
  const [initialRange] = useState(() => getFrettedRange(frets));

  function togglePosition(position) {
    if (frets[getStringIndex(position.string)] !== position.fret)
      playNotes(scheduleNote(position), { tuningPitches });
    onToggle(position);
  }

  return (
    <Fretboard
      markers={labelShapePositions(frets, tuningPitches, chordToneNames, enharmonicDefault)}
      mutedStrings={STRING_NUMBERS.filter((string) => frets[getStringIndex(string)] === null)}
      tuningPitches={tuningPitches}
      // A saved chord can be above the last fret of the current setting.
      fretCount={Math.max(fretCount, initialRange.endFret)}
      focusRange={initialRange}
      onPressCell={togglePosition}
    />
  );
}
