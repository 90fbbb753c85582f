/**
 * Replaces the records that have the same `id`, and appends the others.
 * @template {{ id: string }} T
 * @param {T[]} records
 * @param {T[]} changedRecords
 * @returns {T[]}
 */
export function upsertRecords(records, changedRecords) {
  return [...new Map([...records, ...changedRecords].map((record) => [record.id, record])).values()];
}

/**
 * Returns the records without the one that has `id`.
 * @template {{ id: string }} T
 * @param {T[]} records
 * @param {string} id
 * @returns {T[]}
 */
export function removeRecord(records, id) {
  return records.filter((record) => record.id !== id);
}
