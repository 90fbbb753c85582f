import { convertBeatsToSec } from '../audio/beats';
import { createClickSound } from '../audio/clickSounds';
import { listBeatClicks } from '../audio/clickTrack';

/**
 * @typedef {object} RampFields
 * @property {boolean} isRampEnabled
 * @property {number} rampTargetBpm 20-300, above or below the starting `bpm`.
 * @property {number} rampStepBpm Positive size of each change.
 * @property {number} rampMeasureCount Measures between changes.
 *
 * @typedef {import('../audio/clickTrack').ClickPattern & RampFields} MetronomeSetup
 */

/**
 * Describes a tempo ramp as a sequence with one step per beat. The tempo stays at the target once it is reached.
 * @param {MetronomeSetup} setup
 * @returns {import('../audio/sequenceTimeline').GetStep} Each step also has `bpm` and `beatCount`.
 */
export function createTempoRamp(setup) {
  const { beatsPerMeasure, clickTimbre, rampTargetBpm, rampStepBpm, rampMeasureCount } = setup;
  const beatsPerStage = beatsPerMeasure * rampMeasureCount;
  let { bpm } = setup;
  let stageStartSec = 0;

  return (beatCount) => {
    if (beatCount > 0 && beatCount % beatsPerStage === 0) {
      stageStartSec += convertBeatsToSec(beatsPerStage, bpm);
      bpm += Math.max(-rampStepBpm, Math.min(rampStepBpm, rampTargetBpm - bpm));
    }
    const clicks = listBeatClicks({ ...setup, bpm }, beatCount % beatsPerMeasure);
    return {
      startSec: stageStartSec + convertBeatsToSec(beatCount % beatsPerStage, bpm),
      sounds: clicks.map(({ emphasis, offsetSec }) => createClickSound(emphasis, offsetSec, clickTimbre)),
      bpm,
      beatCount,
    };
  };
}
