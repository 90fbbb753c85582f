import { MAX_PROGRESSION_CHORD_COUNT } from '../../constants/progressions';
import { convertBeatsToSec } from '../audio/beats';
import { createClickSound } from '../audio/clickSounds';
import { renderNotes } from '../audio/mixer';
import { resolveNote, scheduleChord } from '../audio/noteTiming';
import { createRange } from '../collections';
import { createAsyncLruCache } from '../lruCache';

/**
 * @typedef {object} LoopPlan
 * @property {{ frets: import('../guitar/strings').Frets, beatCount: number }[]} chords At least one. A chord
 *   whose strings are all muted is a rest.
 * @property {number} bpm 40-240.
 * @property {{ timbre: string, tuningPitches: number[] }} instrument
 * @property {boolean} [hasClick]
 * @property {boolean} [hasCountIn]
 * @property {boolean} [isLooping] Otherwise the chords play once.
 * @property {number} [startIndex] Index of the first chord to play. The default is 0.
 *
 * @typedef {import('../audio/sequenceTimeline').SequenceStep} SequenceStep
 * @typedef {SequenceStep & { chordIndex?: number, countInBeat?: number }} LoopStep `countInBeat` counts from 1.
 */

// A recording lasts 2.5 s, so a longer chord is strummed again before it has decayed.
const MAX_STRUM_INTERVAL_SEC = 2;
const ACCENT_INTERVAL_BEATS = { duple: 4, triple: 3 };
const STRUM_INTERVAL_BEATS = { duple: [4, 2, 1], triple: [3, 1] };

/**
 * Creates a function that mixes each distinct chord once. It holds at most 32 strums, about 5.4 MB.
 * @param {ReturnType<typeof import('../audio/sampleBank').createSampleBank>} sampleBank
 * @returns {(notes: import('../audio/noteTiming').SoundingNote[]) => Promise<Int16Array>}
 */
export function createStrumLoader(sampleBank) {
  const strumCache = createAsyncLruCache(MAX_PROGRESSION_CHORD_COUNT);
  return (notes) => strumCache.getOrLoad(JSON.stringify(notes), () => renderNotes(sampleBank, notes));
}

function getMeter(chords) {
  return chords.every(({ beatCount }) => beatCount % 3 === 0) ? 'triple' : 'duple';
}

function listChordSounds({ frets, beatCount }, { chords, bpm, instrument, hasClick }, loadStrum) {
  const meter = getMeter(chords);
  const beatSec = 60 / bpm;
  const strumInterval = STRUM_INTERVAL_BEATS[meter].find(
    (beats) => beats * beatSec <= MAX_STRUM_INTERVAL_SEC,
  );
  const notes = scheduleChord(frets).map((note) => resolveNote(note, instrument));
  const sounds = [];
  for (const beatIndex of createRange(0, beatCount - 1)) {
    const offsetSec = beatIndex * beatSec;
    if (notes.length > 0 && beatIndex % strumInterval === 0) {
      const maxDurationSec = Math.min(strumInterval, beatCount - beatIndex) * beatSec;
      sounds.push({ offsetSec, maxDurationSec, loadSamples: () => loadStrum(notes) });
    }
    if (hasClick) {
      sounds.push(
        createClickSound(beatIndex % ACCENT_INTERVAL_BEATS[meter] === 0 ? 'accent' : 'normal', offsetSec),
      );
    }
  }
  return sounds;
}

/**
 * Creates the steps of a progression for `startSequence`: one per count-in beat, then one per chord.
 * The count-in is one measure, which has three beats if every chord lasts a multiple of three.
 * @param {LoopPlan} plan
 * @param {ReturnType<typeof createStrumLoader>} loadStrum
 * @returns {(stepIndex: number) => LoopStep} Must be called once per index, in ascending order.
 */
export function createLoopSteps(plan, loadStrum) {
  const { chords, bpm, hasCountIn, isLooping, startIndex = 0 } = plan;
  const countInBeatCount = hasCountIn ? ACCENT_INTERVAL_BEATS[getMeter(chords)] : 0;
  let elapsedBeatCount = 0;

  return (stepIndex) => {
    const startSec = convertBeatsToSec(elapsedBeatCount, bpm);
    if (stepIndex < countInBeatCount) {
      elapsedBeatCount++;
      return {
        startSec,
        countInBeat: stepIndex + 1,
        sounds: [createClickSound(stepIndex === 0 ? 'accent' : 'normal')],
      };
    }
    const unwrappedIndex = startIndex + stepIndex - countInBeatCount;
    if (!isLooping && unwrappedIndex >= chords.length) return { startSec, isEnd: true };
    const chordIndex = unwrappedIndex % chords.length;
    elapsedBeatCount += chords[chordIndex].beatCount;
    return { startSec, chordIndex, sounds: listChordSounds(chords[chordIndex], plan, loadStrum) };
  };
}
