import { EVERYDAY_SCALE_IDS } from '../../constants/scales';
import { findParentScale, listModes } from '../theory/modes';
import { parseNoteName } from '../theory/notes';
import { listScaleTones } from '../theory/scales';
import {
  buildPositionRun,
  findAnchorToneIndex,
  findTonePositions,
  getPositionWindow,
} from './scalePositions';

/**
 * @typedef {import('../theory/modes').RootedScale} RootedScale
 *
 * @typedef {object} PositionQuery
 * @property {RootedScale} rootedScale
 * @property {number} anchorFret 0 to the fret count.
 * @property {'key' | 'mode'} context Whose root the degrees count from.
 * @property {number | null} modeIndex Index of the mode's root in the scale, or null for the default.
 *
 * @typedef {object} ScalePosition
 * @property {import('./scalePositions').FretRange} fretRange
 * @property {RootedScale[]} modes Empty for a scale without modes.
 * @property {number} modeIndex
 * @property {RootedScale} contextScale The key or the mode. Both have the same notes.
 * @property {import('./strings').FretPosition[]} run
 */

/** D Dorian belongs to the key of C major. Natural minor and minor pentatonic have parents, but are keys. */
function isModeOfParentKey(scale) {
  return scale.modeIndex > 0 && !EVERYDAY_SCALE_IDS.includes(scale.id) && listModes(scale).length > 0;
}

/**
 * Returns the context in which degrees count from a scale's own root.
 * @param {import('../theory/scales').ScaleDef} scale
 * @returns {'key' | 'mode'}
 */
export function getDefaultContext(scale) {
  return isModeOfParentKey(scale) ? 'mode' : 'key';
}

/**
 * Resolves what the Position Finder shows. The default mode is the selected scale if that is a mode, and
 * otherwise starts on the first scale note of string 6 at or above the anchor.
 * @param {PositionQuery} query
 * @param {{ tuningPitches: number[], fretCount: number }} instrument
 * @returns {ScalePosition}
 */
export function resolvePosition(query, { tuningPitches, fretCount }) {
  const { rootedScale, anchorFret, context } = query;
  const isMode = isModeOfParentKey(rootedScale.scale);
  const tones = listScaleTones(rootedScale.rootName, rootedScale.scale);
  const modes = listModes(rootedScale.scale).map((scale, index) =>
    isMode && index === 0 ? rootedScale : { rootName: tones[index].noteName, scale },
  );
  const modeIndex = query.modeIndex ?? (isMode ? 0 : findAnchorToneIndex(tones, anchorFret, tuningPitches));
  const keyScale = isMode ? findParentScale(rootedScale) : rootedScale;
  const contextScale = context === 'mode' && modes.length > 0 ? modes[modeIndex] : keyScale;

  const fretRange = getPositionWindow(anchorFret, fretCount);
  const positions = findTonePositions(tones, fretRange, tuningPitches);
  const run = buildPositionRun(positions, parseNoteName(contextScale.rootName), tuningPitches);
  return { fretRange, modes, modeIndex, contextScale, run };
}
