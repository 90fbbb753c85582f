import Button from '../../components/Button';
import PlayButton from '../../components/PlayButton';
import { usePlayback } from '../../hooks/usePlayback';
import { usePreparedChord } from '../../hooks/usePreparedChord';
import { scheduleChord } from '../../lib/audio/noteTiming';

/** Strum and Arpeggio, for a ToolLayout footer. Both are disabled while `frets` is undefined. */
export default function ChordPlayButtons({ frets }) {
  const { playNotes, isSoundUnavailable } = usePlayback();
  usePreparedChord(frets, 'strum');
  return (
    <>
      <Button
        title="Arpeggio"
        variant="secondary"
        isFlexible
        isDisabled={!frets}
        onPress={() => playNotes(scheduleChord(frets, 'arpeggio'))}
      />
      <PlayButton
        title="Strum"
        isFlexible
        isDisabled={!frets}
        isSoundUnavailable={isSoundUnavailable}
        onPlay={() => playNotes(scheduleChord(frets, 'strum'))}
      />
    </>
  );
}
