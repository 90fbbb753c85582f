import { STRING_SETS } from '../../constants/triads';
import { parseChordSymbol, spellChordTones } from '../theory/chordSymbols';
import { MUTED_FRETS } from './strings';
import { findTriadShapes } from './triads';

/**
 * @typedef {{ frets: import('./strings').Frets, inversion: number | null }} TriadShape
 *
 * @typedef {object} TriadOptions
 * @property {string} [stringSet] One of STRING_SETS. The default is "1-2-3".
 * @property {number[]} [tuningPitches] Six MIDI numbers, low E first.
 * @property {number} [fretCount] 12-24.
 */

// In order of preference.
const THIRD_DEGREES = ['3', 'b3', '4', '2', '#4', 'b2'];
const FIFTH_DEGREES = ['5', 'b5', '#5'];

const MISSING_SHAPE = Object.freeze({ frets: MUTED_FRETS, inversion: null });

/**
 * Reduces a chord to its triad, and finds every shape of that triad. Extensions and a slash bass are dropped, a
 * suspension is kept, and a power chord gets no 3rd.
 * @param {string} symbol
 * @param {TriadOptions} [options]
 * @returns {{ noteNames: string[], shapes: TriadShape[] }} Both are empty when `symbol` is not a chord.
 */
export function findChordTriads(symbol, { stringSet = STRING_SETS[0], ...instrument } = {}) {
  const chord = parseChordSymbol(symbol);
  if (!chord) return { noteNames: [], shapes: [] };
  const findDegree = (candidates) => candidates.find((degree) => chord.stackDegrees.includes(degree));
  const degrees = ['1', findDegree(THIRD_DEGREES), findDegree(FIFTH_DEGREES) ?? '5'].filter(Boolean);
  return {
    noteNames: spellChordTones({ rootName: chord.rootName, degrees }),
    shapes: findTriadShapes(chord.rootPitchClass, degrees, { stringSet, ...instrument }),
  };
}

function measureMovement(fromShape, toShape) {
  let movement = 0;
  for (let index = 0; index < fromShape.frets.length; index++) {
    if (fromShape.frets[index] !== null) movement += Math.abs(fromShape.frets[index] - toShape.frets[index]);
  }
  return movement;
}

/**
 * Sums the fret movement on every string around a loop, including the change from the last shape to the first.
 * @param {TriadShape[]} path A chord without a shape is skipped.
 * @returns {number} Frets.
 */
export function measureLoopMovement(path) {
  const shapes = path.filter((shape) => shape !== MISSING_SHAPE);
  return shapes.reduce((sum, shape, index) => sum + measureMovement(shapes.at(index - 1), shape), 0);
}

function sumFrets({ frets }) {
  return frets.reduce((sum, fret) => sum + (fret ?? 0), 0);
}

/** Appends `shape` to the best of `paths`. A path is a linked list whose head is its last shape. */
function extendBestPath(paths, shape) {
  let previous = null;
  let movement = Infinity;
  for (const path of paths) {
    const pathMovement = path.movement + measureMovement(path.shape, shape);
    if (pathMovement < movement || (pathMovement === movement && path.fretSum < previous.fretSum)) {
      previous = path;
      movement = pathMovement;
    }
  }
  return { shape, previous, movement, fretSum: previous.fretSum + sumFrets(shape) };
}

/** Dynamic programming over the chords. The path ends at `firstShape` again, which closes the loop. */
function findBestLoop(firstShape, laterShapeLists) {
  let paths = [{ shape: firstShape, previous: null, movement: 0, fretSum: 0 }];
  for (const shapes of laterShapeLists) {
    const previousPaths = paths;
    paths = shapes.map((shape) => extendBestPath(previousPaths, shape));
  }
  return extendBestPath(paths, firstShape);
}

/**
 * Finds one triad shape per chord with the least total fret movement around the loop. Ties go to the lowest
 * position, which is the lowest sum of frets. The time is linear in the number of chords.
 * @param {string[]} symbols
 * @param {TriadOptions} [options]
 * @returns {TriadShape[]} In the order of `symbols`. Every string is muted for a symbol that is not a chord, or
 *   that has no shape in the tuning.
 */
export function findTriadPath(symbols, options) {
  const shapeLists = symbols.map((symbol) => findChordTriads(symbol, options).shapes);
  const [firstShapes = [], ...laterShapeLists] = shapeLists.filter((shapes) => shapes.length > 0);
  const [bestLoop] = firstShapes
    .map((shape) => findBestLoop(shape, laterShapeLists))
    .sort((first, second) => first.movement - second.movement || first.fretSum - second.fretSum);

  const reversedShapes = [];
  for (let path = bestLoop?.previous; path; path = path.previous) reversedShapes.push(path.shape);
  return shapeLists.map((shapes) => (shapes.length > 0 ? reversedShapes.pop() : MISSING_SHAPE));
}
