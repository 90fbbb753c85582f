import { SOUND_UNAVAILABLE_MESSAGE } from '../constants/messages';
import Button from './Button';

/** Becomes Stop while `isPlaying`. After a failure it says so, and a press retries. */
export default function PlayButton({
  title = 'Play',
  isPlaying = false,
  isSoundUnavailable,
  onPlay,
  onStop,
  ...buttonProps
}) {
  if (isPlaying) return <Button title="Stop" icon="stop" onPress={onStop} {...buttonProps} />;
  return (
    <Button
      title={isSoundUnavailable ? SOUND_UNAVAILABLE_MESSAGE : title}
      icon={isSoundUnavailable ? 'volume-mute-outline' : 'play'}
      onPress={onPlay}
      {...buttonProps}
    />
  );
}
