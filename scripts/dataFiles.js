import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const DATA_DIRECTORY = join(__dirname, '../assets/data');

/** Writes `records` to assets/data as a JSON array with one record per line, which keeps diffs readable. */
export function writeDataFile(fileName, records) {
  const lines = records.map((record) => JSON.stringify(record));
  writeFileSync(join(DATA_DIRECTORY, fileName), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${records.length} records to assets/data/${fileName}`);
}
