// Writes assets/data/chordTemplates.json.
import { parseChordSuffix } from '../../src/lib/theory/chordSuffixes';
import { getDegreeSemitones } from '../../src/lib/theory/degrees';
import { writeDataFile } from '../dataFiles';
import { COMMON_SYMBOLS, QUALITIES_BY_FAMILY } from './qualities';

function createTemplate(family, [symbol, name, ...aliases]) {
  const { stackDegrees } = parseChordSuffix(symbol);
  return {
    id: { '': 'major', m: 'minor' }[symbol] ?? symbol,
    symbol,
    name,
    aliases,
    intervals: stackDegrees.map(getDegreeSemitones),
    degrees: stackDegrees,
    family,
    isRare: !COMMON_SYMBOLS.includes(symbol),
  };
}

writeDataFile(
  'chordTemplates.json',
  Object.entries(QUALITIES_BY_FAMILY).flatMap(([family, rows]) =>
    rows.map((row) => createTemplate(family, row)),
  ),
);
