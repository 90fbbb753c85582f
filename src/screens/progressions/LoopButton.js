import PlayButton from '../../components/PlayButton';

/** Starts, stops or resumes the result of `useProgressionLoop`. */
export default function LoopButton({ loop, title = 'Loop', isDisabled }) {
  const isPaused = loop.status === 'paused';
  return (
    <PlayButton
      title={isPaused ? 'Resume' : title}
      isFlexible
      isDisabled={isDisabled}
      isPlaying={loop.status === 'playing'}
      isSoundUnavailable={loop.isSoundUnavailable}
      onPlay={isPaused ? loop.resumePlayback : loop.startLoop}
      onStop={loop.stopPlayback}
    />
  );
}
