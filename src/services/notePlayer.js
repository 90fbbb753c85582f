import { STANDARD_TUNING_PITCHES } from '../constants/tunings';
import { renderNotes } from '../lib/audio/mixer';
import { resolveNote } from '../lib/audio/noteTiming';
import { createAsyncLruCache } from '../lib/lruCache';

/**
 * @typedef {object} Clip
 * @property {(listener: (event: import('./audio/deviceAudioOutput').PlaybackEvent) => void) => void} addListener
 * @property {() => void} stopPlayback
 */

// The app keeps at most four native players, and one is reserved for the metronome.
const MAX_ACTIVE_CLIP_COUNT = 3;
const MAX_CACHED_CLIP_COUNT = 8;

/** Creates the player of guitar notes. expo-audio has no start time, so timing is mixed into the samples. */
export function createNotePlayer({ audioOutput, sampleBank }) {
  const renderCache = createAsyncLruCache(MAX_CACHED_CLIP_COUNT);
  const activeClips = new Set();
  let openClip = null;
  let newestClip = null;

  function renderClip(notes) {
    return renderCache.getOrLoad(JSON.stringify(notes), () => renderNotes(sampleBank, notes));
  }

  /** Earlier clips keep ringing, as on a guitar, unless the new clip uses one of their strings. */
  function stopReplacedClips({ notes }) {
    for (const clip of activeClips) {
      if (clip.notes.some(({ string }) => notes.some((note) => note.string === string))) clip.stopPlayback();
    }
    const [oldestClip] = activeClips;
    if (activeClips.size === MAX_ACTIVE_CLIP_COUNT) oldestClip.stopPlayback();
  }

  function createClip() {
    const listeners = [];
    let playback = null;
    let isFinished = false;

    function emitEvent(event) {
      if (isFinished) return;
      isFinished = event.status !== 'playing';
      if (isFinished) activeClips.delete(clip);
      listeners.forEach((listener) => listener(event));
    }

    async function startPlayback() {
      openClip = null;
      const samples = await renderClip(clip.notes);
      if (clip !== newestClip) clip.stopPlayback();
      if (isFinished) return;
      stopReplacedClips(clip);
      activeClips.add(clip);
      playback = audioOutput.playClip(samples, emitEvent);
    }

    const clip = {
      notes: [],
      addListener: (listener) => listeners.push(listener),
      stopPlayback() {
        playback?.stopPlayback();
        emitEvent({ status: 'ended' });
      },
    };
    newestClip = clip;
    Promise.resolve()
      .then(startPlayback)
      .catch(() => emitEvent({ status: 'failed' }));
    return clip;
  }

  return {
    /**
     * Plays one note. Calls in the same tick form one clip, and a newer clip cancels one that is still loading.
     * @param {number} string 1 (high E) to 6 (low E).
     * @param {number} fret 0-24.
     * @param {'nylon' | 'classical' | 'steel'} timbre
     * @param {number} [when] Seconds from the start of the clip.
     * @param {number[]} [tuningPitches] Six MIDI numbers, low E first.
     * @param {number} [durationSec] The note fades out after this time. By default it rings until it decays.
     * @returns {Clip}
     */
    playNote(string, fret, timbre, when = 0, tuningPitches = STANDARD_TUNING_PITCHES, durationSec) {
      openClip ??= createClip();
      openClip.notes.push(
        resolveNote({ string, fret, startSec: when, durationSec }, { timbre, tuningPitches }),
      );
      return openClip;
    },

    /** Renders TimedNotes in advance. Resolves to whether they are ready to play. */
    async prepareNotes(notes, instrument) {
      try {
        audioOutput.prepareClip(await renderClip(notes.map((note) => resolveNote(note, instrument))));
        return true;
      } catch {
        return false;
      }
    },
  };
}
