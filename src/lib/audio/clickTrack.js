import { SAMPLE_RATE } from '../../constants/audio';
import { MAX_BEATS_PER_MEASURE, MAX_METRONOME_BPM, MIN_METRONOME_BPM } from '../../constants/limits';
import { DEFAULT_BEAT_ACCENTS } from '../../constants/metronome';
import { createRange } from '../collections';
import { convertBeatsToSec } from './beats';
import { CLICK_DURATION_SEC, getClickSamples } from './clickSounds';

/**
 * @typedef {object} ClickPattern
 * @property {number} bpm 20-300.
 * @property {number} beatsPerMeasure 1-12.
 * @property {('accent' | 'normal' | 'silent')[]} [beatAccents] By beat. By default only beat 1 is accented.
 * @property {number} [clicksPerBeat] 1-4.
 * @property {'wood' | 'beep' | 'cowbell'} [clickTimbre]
 */

// The length is rounded to a whole sample once per repetition, which at 32 kHz drifts under 1 ms an hour.
const MIN_TRACK_DURATION_SEC = 60;

/**
 * Lists the clicks of one beat. A silent beat has no subdivisions either.
 * @param {ClickPattern} pattern
 * @param {number} beatIndex Position in the measure, from 0.
 * @returns {{ emphasis: import('./clickSounds').ClickEmphasis, offsetSec: number }[]}
 */
export function listBeatClicks({ bpm, beatAccents = DEFAULT_BEAT_ACCENTS, clicksPerBeat = 1 }, beatIndex) {
  if (beatAccents[beatIndex] === 'silent') return [];
  return createRange(0, clicksPerBeat - 1).map((clickIndex) => ({
    emphasis: clickIndex === 0 ? beatAccents[beatIndex] : 'subdivision',
    offsetSec: (clickIndex * 60) / (bpm * clicksPerBeat),
  }));
}

/**
 * Renders about a minute of whole measures. Each click starts on the sample nearest to its exact time.
 * @param {ClickPattern & { sampleRate?: number }} pattern `sampleRate` is in hertz.
 * @returns {Int16Array} Loopable mono PCM that starts with beat 1.
 */
export function renderClickTrack(pattern) {
  const { bpm, beatsPerMeasure, clickTimbre, sampleRate = SAMPLE_RATE } = pattern;
  if (!(bpm >= MIN_METRONOME_BPM && bpm <= MAX_METRONOME_BPM)) {
    throw new RangeError(
      `bpm must be between ${MIN_METRONOME_BPM} and ${MAX_METRONOME_BPM}, received ${bpm}`,
    );
  }
  if (!createRange(1, MAX_BEATS_PER_MEASURE).includes(beatsPerMeasure)) {
    throw new RangeError(
      `beatsPerMeasure must be an integer between 1 and ${MAX_BEATS_PER_MEASURE}, received ${beatsPerMeasure}`,
    );
  }
  const beatCount = beatsPerMeasure * Math.ceil((MIN_TRACK_DURATION_SEC * bpm) / (60 * beatsPerMeasure));
  const track = new Int16Array(Math.round((beatCount * 60 * sampleRate) / bpm));
  for (let beat = 0; beat < beatCount; beat++) {
    for (const { emphasis, offsetSec } of listBeatClicks(pattern, beat % beatsPerMeasure)) {
      const startIndex = Math.round((convertBeatsToSec(beat, bpm) + offsetSec) * sampleRate);
      track.set(getClickSamples(emphasis, clickTimbre, sampleRate), startIndex);
    }
  }
  return track;
}

/**
 * Renders a click track rotated to start at any phase, which spares the player a seek. The loop boundary always
 * falls in silence: a start inside a click moves to the end of that click.
 * @param {ClickPattern} pattern
 * @param {number} requestedStartSec Time from beat 1, within one measure. A negative time precedes beat 1.
 * @returns {{ samples: Int16Array, startSec: number }} PCM at SAMPLE_RATE, and the time of its first sample.
 */
export function renderClickLoop(pattern, requestedStartSec) {
  const clickIntervalSec = 60 / (pattern.bpm * (pattern.clicksPerBeat ?? 1));
  const previousClickSec = Math.floor(requestedStartSec / clickIntervalSec) * clickIntervalSec;
  const startIndex = Math.round(
    Math.max(requestedStartSec, previousClickSec + CLICK_DURATION_SEC) * SAMPLE_RATE,
  );
  const track = renderClickTrack(pattern);
  const head = track.subarray(startIndex);
  const samples = new Int16Array(track.length);
  samples.set(head);
  samples.set(track.subarray(0, startIndex), head.length);
  return { samples, startSec: startIndex / SAMPLE_RATE };
}
