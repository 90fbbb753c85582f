// Writes assets/data/scales.json.
import { Interval, ScaleType } from 'tonal';

import { areArraysEqual } from '../../src/lib/collections';
import { formatDegree, getDegreeSemitones, rotateIntervals } from '../../src/lib/theory/degrees';
import { normalizeScaleName } from '../../src/lib/theory/scaleNames';
import { writeDataFile } from '../dataFiles';
import { DIATONIC_PARENT_IDS, PARENT_IDS, SCALE_ROWS_BY_FAMILY } from './catalog';

const FORMULA_PATTERN = /^1 /;
// The first letter of a word that is not a flat degree, such as "b6".
const WORD_START_PATTERN = /(?<=^|[ -])(?!b+\d)[a-z]/g;

function readSource(source) {
  if (FORMULA_PATTERN.test(source)) return { degrees: source.split(' '), names: [] };
  const { empty, name, aliases, intervals } = ScaleType.get(source.toLowerCase());
  if (empty) throw new Error(`source must be a formula or a tonal scale name, received "${source}"`);
  return {
    degrees: intervals.map(Interval.get).map(({ num, semitones }) => formatDegree(num, semitones)),
    names: [name, ...aliases].map((text) =>
      text.replace(WORD_START_PATTERN, (letter) => letter.toUpperCase()),
    ),
  };
}

function createScale(family, [name, source = name, ...aliases]) {
  const { degrees, names } = readSource(source);
  const intervals = degrees.map(getDegreeSemitones);
  return {
    id: name.toLowerCase().replaceAll('#', 'sharp').match(/\w+/g).join('-'),
    name,
    aliases: [...aliases, ...names],
    family,
    intervals,
    // A seven-note scale uses each degree number once, which some of tonal's formulas do not.
    degrees:
      degrees.length === 7
        ? intervals.map((semitones, index) => formatDegree(index + 1, semitones))
        : degrees,
  };
}

function findParent({ id, intervals }, parents) {
  for (const parent of parents.filter((other) => other.id !== id)) {
    const modeIndex = parent.intervals.findIndex((_, index) =>
      areArraysEqual(rotateIntervals(parent.intervals, index), intervals),
    );
    if (modeIndex !== -1) return { parentId: parent.id, modeIndex };
  }
  return { parentId: null, modeIndex: null };
}

const scales = Object.entries(SCALE_ROWS_BY_FAMILY).flatMap(([family, rows]) =>
  rows.map((row) => createScale(family, row)),
);
const parentScales = scales.filter(({ id }) => PARENT_IDS.includes(id));
const displayNames = new Set(scales.map(({ name }) => normalizeScaleName(name)));

writeDataFile(
  'scales.json',
  scales.map((scale) => {
    const { parentId, modeIndex } = findParent(scale, parentScales);
    return {
      ...scale,
      // An alias that is the name of a record would make a lookup ambiguous.
      aliases: scale.aliases.filter((alias) => !displayNames.has(normalizeScaleName(alias))),
      hasDiatonic: DIATONIC_PARENT_IDS.includes(parentId ?? scale.id),
      parentId,
      modeIndex,
    };
  }),
);
