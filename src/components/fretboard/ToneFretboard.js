import { useSettings } from '../../contexts/SettingsContext';
import { usePlayback } from '../../hooks/usePlayback';
import { scheduleNote } from '../../lib/audio/noteTiming';
import { findTonePositions } from '../../lib/guitar/scalePositions';
import { isSamePosition } from '../../lib/guitar/strings';
import Fretboard from './Fretboard';

/**
 * A fretboard with a dot at every position of some pitch classes. A tapped dot sounds.
 * @param {object} props
 * @param {object[]} props.tones Each has a `pitchClass`, and the FretMarker fields of its dots.
 * @param {import('./Fretboard').FretRange} [props.fretRange] Limits the dots. It is tinted and scrolled into view.
 * @param {{ string: number, fret: number } | null} [props.activePosition] Highlighted.
 * @param {(pitchClass: number) => void} [props.onPressTone]
 * @param {(fret: number) => void} [props.onPressOutsideRange]
 */
export default function ToneFretboard({
  tones,
  fretRange,
  activePosition,
  onPressTone,
  onPressOutsideRange,
}) {
  const { tuningPitches, fretCount } = useSettings();
  const { playNotes } = usePlayback();
  const range = fretRange ?? { startFret: 0, endFret: fretCount };
  const markers = findTonePositions(tones, range, tuningPitches).map(({ tone, ...position }) => ({
    ...position,
    ...tone,
    isHighlighted: tone.isHighlighted || isSamePosition(position, activePosition),
  }));

  function pressCell(position) {
    const marker = markers.find((other) => isSamePosition(other, position));
    if (marker) {
      playNotes(scheduleNote(position));
      onPressTone?.(marker.pitchClass);
    } else if (position.fret < range.startFret || position.fret > range.endFret) {
      onPressOutsideRange?.(position.fret);
    }
  }

  return (
    <Fretboard markers={markers} focusRange={fretRange} tintedRange={fretRange} onPressCell={pressCell} />
  );
}
