import { formatChordSymbol } from './chordSymbols';
import { CHORD_TEMPLATES, getOptionalDegrees } from './chordTemplates';
import {
  chooseRootName,
  getChromaticDegree,
  getDegreeSemitones,
  removeDoubleAccidental,
  simplifyNoteName,
  spellDegree,
} from './degrees';
import { createPitchClassMask, getPitchClass, listDistinctPitchClasses } from './notes';

/**
 * @typedef {object} ChordMatch
 * @property {string} symbol
 * @property {string} rootName
 * @property {number} rootPitchClass 0-11.
 * @property {string | null} bassName Null unless the match is a slash chord.
 * @property {string[]} noteNames The full stack, spelled from the root.
 * @property {import('./chordTemplates').ChordTemplate} template
 * @property {import('./degrees').Degree[]} omittedDegrees
 * @property {number} tier A value of MATCH_TIER; lower is better.
 */

const MATCH_TIER = {
  exact: 0,
  omittedTones: 1,
  triadInversion: 2,
  rareQuality: 3,
  inversion: 4,
  foreignBass: 5,
};
const ORDINALS = { 3: '3rd', 5: '5th', 9: '9th', 11: '11th' };

const isPlainTriad = ({ id }) => id === 'major' || id === 'minor';

function listSubsets(items) {
  return items.reduce((subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]), [[]]);
}

/** Maps a root-relative pitch-class mask to the templates that match it, with the tones that each omits. */
function buildVariantIndex() {
  const index = new Map();
  for (const template of CHORD_TEMPLATES) {
    // Two notes a third apart suggest their triad, although a triad voicing can omit nothing.
    const optionalDegrees = isPlainTriad(template) ? ['5'] : getOptionalDegrees(template.degrees);
    for (const omittedDegrees of listSubsets(optionalDegrees)) {
      const omittedMask = createPitchClassMask(omittedDegrees.map(getDegreeSemitones));
      const mask = createPitchClassMask(template.intervals) & ~omittedMask;
      index.set(mask, [...(index.get(mask) ?? []), { template, omittedDegrees }]);
    }
  }
  return index;
}

const variantIndex = buildVariantIndex();

// Bounded by 3 enharmonic settings, 12 roots and the template count.
const spellingCache = new Map();

function spellTemplate(template, rootPitchClass, enharmonic) {
  const key = `${rootPitchClass}${enharmonic}${template.id}`;
  let spelling = spellingCache.get(key);
  if (!spelling) {
    const rootName = chooseRootName(rootPitchClass, template.degrees, enharmonic);
    spelling = { rootName, noteNames: template.degrees.map((degree) => spellDegree(rootName, degree)) };
    spellingCache.set(key, spelling);
  }
  return spelling;
}

/** Returns root-position matches, with their roots in the order of `pitchClasses`. */
function findMatches(pitchClasses, enharmonic) {
  const mask = createPitchClassMask(pitchClasses);
  const matches = [];
  pitchClasses.forEach((rootPitchClass) => {
    const rotatedMask = ((mask >> rootPitchClass) | (mask << (12 - rootPitchClass))) & 0xfff;
    variantIndex.get(rotatedMask)?.forEach(({ template, omittedDegrees }) => {
      const { rootName, noteNames } = spellTemplate(template, rootPitchClass, enharmonic);
      const tier = omittedDegrees.length === 0 ? MATCH_TIER.exact : MATCH_TIER.omittedTones;
      const symbol = rootName + template.symbol;
      matches.push({
        symbol,
        rootName,
        rootPitchClass,
        bassName: null,
        noteNames,
        template,
        omittedDegrees,
        tier,
      });
    });
  });
  return matches;
}

function spellBass({ rootName, rootPitchClass, noteNames, template }, bassPitchClass) {
  const semitones = getPitchClass(bassPitchClass - rootPitchClass);
  const chordToneName = noteNames[template.intervals.findIndex((interval) => interval % 12 === semitones)];
  if (!chordToneName) return simplifyNoteName(spellDegree(rootName, getChromaticDegree(semitones)));
  return removeDoubleAccidental(chordToneName);
}

function setSlashBass(match, bassPitchClass, tier) {
  match.bassName = spellBass(match, bassPitchClass);
  match.symbol = formatChordSymbol({
    rootName: match.rootName,
    suffix: match.template.symbol,
    bassName: match.bassName,
  });
  match.tier = tier;
}

function compareMatches(first, second) {
  return (
    first.tier - second.tier ||
    first.template.isRare - second.template.isRare ||
    first.omittedDegrees.length - second.omittedDegrees.length ||
    first.rootName.length - second.rootName.length
  );
}

/**
 * Names the chord formed by sounding pitches. The lowest pitch is the bass.
 * @param {number[]} pitches MIDI numbers in any order.
 * @param {{ enharmonic?: import('./notes').Enharmonic }} [options]
 * @returns {ChordMatch[]} Best first; empty when nothing matches.
 */
export function identifyPitches(pitches, { enharmonic = 'both' } = {}) {
  const pitchClasses = listDistinctPitchClasses(pitches);
  const bassPitchClass = getPitchClass(Math.min(...pitches));
  const matches = findMatches(pitchClasses, enharmonic);
  const hasPlainTriad = matches.some((match) => isPlainTriad(match.template));

  for (const match of matches) {
    if (match.rootPitchClass !== bassPitchClass) {
      const tier = isPlainTriad(match.template) ? MATCH_TIER.triadInversion : MATCH_TIER.inversion;
      setSlashBass(match, bassPitchClass, tier);
    } else if (match.template.isRare && hasPlainTriad) {
      match.tier = MATCH_TIER.rareQuality;
    }
  }

  const upperPitchClasses = pitchClasses.filter((pitchClass) => pitchClass !== bassPitchClass);
  const upperMatches = upperPitchClasses.length >= 3 ? findMatches(upperPitchClasses, enharmonic) : [];
  for (const match of upperMatches) {
    if (match.tier === MATCH_TIER.exact && !match.template.isRare) {
      setSlashBass(match, bassPitchClass, MATCH_TIER.foreignBass);
      matches.push(match);
    }
  }
  return matches.sort(compareMatches);
}

/**
 * Names the chord formed by a set of notes, with no bass and no slash names.
 * @param {number[]} pitchClasses 0-11. The earlier root wins a tie: C6 for C, E, G, A; Am7 for A, C, E, G.
 * @param {{ enharmonic?: import('./notes').Enharmonic }} [options]
 * @returns {ChordMatch[]} Best first; empty when nothing matches.
 */
export function identifyPitchClasses(pitchClasses, { enharmonic = 'both' } = {}) {
  return findMatches(listDistinctPitchClasses(pitchClasses), enharmonic).sort(compareMatches);
}

/**
 * Describes omitted tones for the user.
 * @param {import('./degrees').Degree[]} omittedDegrees Any of "3", "5", "9" and "11".
 * @returns {string} For example "no 5th, no 9th"; empty when nothing is omitted.
 */
export function describeOmissions(omittedDegrees) {
  return omittedDegrees.map((degree) => `no ${ORDINALS[degree]}`).join(', ');
}
