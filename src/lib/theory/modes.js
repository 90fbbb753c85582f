import { rotateIntervals } from './degrees';
import { createPitchClassMask } from './notes';
import { getScaleById, SCALE_DEFINITIONS, spellScale } from './scales';

/** @typedef {{ rootName: string, scale: import('./scales').ScaleDef }} RootedScale */

const MAJOR_MODES_FAMILY = 'Modes';
const KEY_TYPES_BY_MODE_ID = { ionian: 'major', aeolian: 'minor' };

const scalesByMask = new Map();
for (const scale of SCALE_DEFINITIONS) {
  const mask = createPitchClassMask(scale.intervals);
  scalesByMask.set(mask, [...(scalesByMask.get(mask) ?? []), scale]);
}

function listRotationMasks({ intervals }) {
  return intervals.map((_, index) => createPitchClassMask(rotateIntervals(intervals, index)));
}

/** Several scales can have the same intervals. Aeolian is preferred to Natural Minor, and Yu is a mode of Gong. */
function findModeByMask(mask, preferredFamily) {
  const candidates = scalesByMask.get(mask) ?? [];
  const findInFamily = (family) => candidates.find((candidate) => candidate.family === family);
  return findInFamily(MAJOR_MODES_FAMILY) ?? findInFamily(preferredFamily) ?? candidates[0];
}

/**
 * Lists the mode that starts on each note of a scale.
 * @param {import('./scales').ScaleDef} scale
 * @returns {import('./scales').ScaleDef[]} In the order of `scale.intervals`. Empty unless every rotation is a
 *   different named scale, which excludes the blues and the symmetrical scales.
 */
export function listModes(scale) {
  const modes = listRotationMasks(scale).map((mask) => findModeByMask(mask, scale.family));
  return modes.every(Boolean) && new Set(modes).size === modes.length ? modes : [];
}

/**
 * Converts a mode to another mode of the same parent scale.
 * @param {string} rootName The root of `sourceMode`.
 * @param {import('./scales').ScaleDef} sourceMode
 * @param {import('./scales').ScaleDef} targetMode
 * @returns {{ relativeRootName: string, alterations: { degree: string, fromName: string, toName: string }[] }}
 *   On `relativeRootName`, `targetMode` has the same notes. On `rootName`, it differs by `alterations`.
 */
export function convertMode(rootName, sourceMode, targetMode) {
  const rootIndex = listRotationMasks(sourceMode).indexOf(createPitchClassMask(targetMode.intervals));
  if (rootIndex === -1) {
    throw new RangeError(`targetMode must be a rotation of ${sourceMode.id}, received ${targetMode.id}`);
  }
  const sourceNames = spellScale(rootName, sourceMode);
  return {
    relativeRootName: sourceNames[rootIndex],
    alterations: spellScale(rootName, targetMode)
      .map((toName, index) => ({ degree: targetMode.degrees[index], fromName: sourceNames[index], toName }))
      .filter(({ fromName, toName }) => fromName !== toName),
  };
}

/**
 * Returns the parent scale that has the same notes: C Major for D Dorian.
 * @param {RootedScale} mode
 * @returns {RootedScale | null} Null when the scale has no parent.
 */
export function findParentScale({ rootName, scale }) {
  const parent = getScaleById(scale.parentId);
  return parent && { rootName: convertMode(rootName, scale, parent).relativeRootName, scale: parent };
}

/**
 * Names a scale on a root: "A Minor Pentatonic".
 * @param {RootedScale} rootedScale
 * @returns {string}
 */
export function formatScaleTitle({ rootName, scale }) {
  return `${rootName} ${scale.name}`;
}

/**
 * Names a mode as a key: "D Dorian", but "C major" for Ionian and "A minor" for Aeolian.
 * @param {RootedScale} mode
 * @returns {string}
 */
export function formatModeTitle({ rootName, scale }) {
  return `${rootName} ${KEY_TYPES_BY_MODE_ID[scale.id] ?? scale.name}`;
}
