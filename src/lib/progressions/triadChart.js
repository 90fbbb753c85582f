import { TRIAD_INVERSIONS } from '../../constants/triads';
import { areArraysEqual } from '../collections';
import { findChordTriads, findTriadPath, measureLoopMovement } from '../guitar/voiceLeading';

/**
 * @typedef {object} TriadTile
 * @property {string} title
 * @property {string} name For screen readers.
 * @property {import('../guitar/strings').Frets} frets
 * @property {string[]} noteNames
 *
 * @typedef {object} TriadChart
 * @property {(TriadTile & { beatCount: number })[]} pathTiles One per chord.
 * @property {number} movement Frets around the loop.
 * @property {{ symbol: string, noteNames: string[], tiles: TriadTile[], pathTileIndex: number }[]} chordRows Every
 *   position of each distinct chord. `pathTileIndex` is the index of the one that the path first uses, or -1.
 */

/**
 * Builds what the triad view of a progression shows.
 * @param {import('./progressions').ProgressionChord[]} chords
 * @param {import('../guitar/voiceLeading').TriadOptions} options
 * @returns {TriadChart}
 */
export function buildTriadChart(chords, options) {
  const symbols = chords.map(({ symbol }) => symbol);
  const path = findTriadPath(symbols, options);

  const chordRows = [...new Set(symbols)].map((symbol) => {
    const { noteNames, shapes } = findChordTriads(symbol, options);
    const tiles = shapes.map(({ frets, inversion }) => {
      const title = TRIAD_INVERSIONS[inversion].name;
      return { title, name: `${symbol}, ${title}`, frets, noteNames };
    });
    const pathFrets = path[symbols.indexOf(symbol)].frets;
    return {
      symbol,
      noteNames,
      tiles,
      pathTileIndex: shapes.findIndex(({ frets }) => areArraysEqual(frets, pathFrets)),
    };
  });

  const pathTiles = chords.map(({ symbol, beatCount }, index) => ({
    title: symbol,
    name: `path chord ${index + 1}, ${symbol}`,
    frets: path[index].frets,
    noteNames: chordRows.find((row) => row.symbol === symbol).noteNames,
    beatCount,
  }));
  return { pathTiles, movement: measureLoopMovement(path), chordRows };
}
