import { spellChordTones } from './chordSymbols';
import { getNoteDegree } from './degrees';
import { parseNoteName } from './notes';
import { listScaleTones } from './scales';

/**
 * @typedef {object} ToneMarker How every dot of one pitch class looks on a fretboard.
 * @property {number} pitchClass
 * @property {string} label
 * @property {string} description
 * @property {boolean} isRoot
 * @property {boolean} [isDimmed]
 */

/**
 * Marks the tones of a scale, with its root ringed.
 * @param {import('./modes').RootedScale} rootedScale
 * @param {'degree' | 'noteName'} labelField
 * @returns {ToneMarker[]} Root first.
 */
export function markScaleTones({ rootName, scale }, labelField) {
  return listScaleTones(rootName, scale).map((tone, index) => ({
    pitchClass: tone.pitchClass,
    label: tone[labelField],
    description: index === 0 ? 'root' : `degree ${tone.degree}`,
    isRoot: index === 0,
  }));
}

/**
 * Marks the tones of a chord, with its root ringed, and dims the other tones of a scale. Chord tones outside the
 * scale are included, and all degrees count from the root of the scale.
 * @param {import('./modes').RootedScale} rootedScale
 * @param {{ symbol: string, rootName: string, degrees: import('./degrees').Degree[] }} chord
 * @param {'degree' | 'noteName'} labelField
 * @returns {ToneMarker[]}
 */
export function markChordInScale(rootedScale, chord, labelField) {
  const chordMarkers = spellChordTones(chord).map((noteName, index) => ({
    pitchClass: parseNoteName(noteName),
    label: labelField === 'degree' ? getNoteDegree(rootedScale.rootName, noteName) : noteName,
    description: `${index === 0 ? 'root of' : 'in'} ${chord.symbol}`,
    isRoot: index === 0,
  }));
  const scaleMarkers = markScaleTones(rootedScale, labelField)
    .filter(({ pitchClass }) => chordMarkers.every((marker) => marker.pitchClass !== pitchClass))
    .map((marker) => ({ ...marker, isRoot: false, isDimmed: true }));
  return [...scaleMarkers, ...chordMarkers];
}
