/**
 * Returns consecutive integers.
 * @param {number} first
 * @param {number} last Inclusive. The result is empty when `last` is below `first`.
 * @returns {number[]}
 */
export function createRange(first, last) {
  const integers = [];
  for (let integer = first; integer <= last; integer++) integers.push(integer);
  return integers;
}

/**
 * Returns a copy of `items` without `item` if it is present, otherwise with `item` appended.
 * @template T
 * @param {T[]} items
 * @param {T} item
 * @returns {T[]}
 */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/**
 * Returns a copy of `items` with one element replaced.
 * @template T
 * @param {T[]} items
 * @param {number} index 0 to `items.length - 1`.
 * @param {T} replacement
 * @returns {T[]}
 */
export function replaceItem(items, index, replacement) {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

/**
 * Compares two arrays element by element with `===`.
 * @param {unknown[]} first
 * @param {unknown[]} second
 * @returns {boolean}
 */
export function areArraysEqual(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
