import { SAMPLE_RATE } from '../../src/constants/audio';

/** An AudioOutput whose clock moves only when a test calls `advanceClock`. `clips` lists everything played. */
export function createManualAudioOutput() {
  const clips = [];
  const listActiveClips = () => clips.filter(({ status }) => status === 'playing');

  function finishClip(clip, status) {
    if (clip.status !== 'playing') return;
    clip.status = status;
    clip.onEvent({ status });
  }

  return {
    clips,
    prepareClip() {},
    playClip(samples, onEvent) {
      const clip = { samples, onEvent, status: 'playing', positionSec: 0 };
      clips.push(clip);
      return { stopPlayback: () => finishClip(clip, 'ended') };
    },
    advanceClock(durationSec) {
      for (const clip of listActiveClips()) {
        clip.positionSec += durationSec;
        if (clip.positionSec >= clip.samples.length / SAMPLE_RATE) finishClip(clip, 'ended');
        else clip.onEvent({ status: 'playing', positionSec: clip.positionSec });
      }
    },
    interruptPlayback() {
      listActiveClips().forEach((clip) => finishClip(clip, 'interrupted'));
    },
  };
}
