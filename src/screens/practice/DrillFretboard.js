import Fretboard from '../../components/fretboard/Fretboard';
import { useSettings } from '../../contexts/SettingsContext';
import { getFrettedRange } from '../../lib/guitar/strings';
import { getDrillRange } from '../../lib/practice/prompts';

function describeMarkers(markers) {
  const positions = markers.map(
    ({ string, fret }) => `string ${string} ${fret === 0 ? 'open' : `fret ${fret}`}`,
  );
  return positions.length === 0 ? 'Fretboard' : `Fretboard: ${positions.join(', ')}`;
}

/** The neck with the drill's fret range tinted. It scrolls to the shape `focusedFrets`, if there is one. */
export default function DrillFretboard({ setup, markers, focusedFrets, onPressCell }) {
  const range = getDrillRange(setup, useSettings().fretCount);
  // Each search for a fret starts from the lowest frets of the range.
  const searchRange = onPressCell && range;
  return (
    <Fretboard
      markers={markers}
      description={describeMarkers(markers)}
      tintedRange={range}
      focusRange={focusedFrets ? getFrettedRange(focusedFrets) : searchRange}
      hidesNoteNames
      showsStringNumbers
      onPressCell={onPressCell}
    />
  );
}
