/**
 * Returns a copy of `records` sorted by a timestamp, latest first.
 * @template T
 * @param {T[]} records
 * @param {string} fieldName A field with an ISO 8601 timestamp, in any time zone.
 * @returns {T[]}
 */
export function sortNewestFirst(records, fieldName) {
  return records
    .map((record) => ({ record, timeMs: Date.parse(record[fieldName]) }))
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(({ record }) => record);
}
