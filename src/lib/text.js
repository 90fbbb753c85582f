/** The body of a character class: characters of zero width that web pages and word processors insert. */
export const INVISIBLE_CHARACTERS = '\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF';
/** The body of a character class: the hyphen and its typographic variants. */
export const DASH_CHARACTERS = '\\-\\u2010-\\u2015\\u2212';
/** Matches any character outside printable ASCII, a tab included. */
export const NON_ASCII_PATTERN = /[^ -~]/;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]|\\uFE0E|\\uFE0F`, 'g');
const DASH_PATTERN = new RegExp(`[${DASH_CHARACTERS}]`, 'g');
const COMBINING_MARK_PATTERN = /[\u0300-\u036F]/g;
const SEARCH_PUNCTUATION_PATTERN = /[-'‘’`"“”.,()]/g;

/**
 * Converts typed or pasted music text to its plain form: no invisible or full-width characters, ASCII
 * accidentals and dashes, and no surrounding whitespace.
 * @param {string} text
 * @returns {string}
 */
export function normalizeMusicText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.trim();
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .replaceAll('♯', '#')
    .replaceAll('♭', 'b')
    .trim();
}

/**
 * Folds case, diacritics and punctuation, for comparing names.
 * @param {string} text
 * @returns {string}
 */
export function normalizeSearchText(text) {
  return normalizeMusicText(text)
    .normalize('NFD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(SEARCH_PUNCTUATION_PATTERN, '')
    .toLowerCase();
}

/**
 * Returns the items whose text contains every word of `query`, ignoring case, diacritics and punctuation.
 * @template T
 * @param {T[]} items
 * @param {string} query A blank query matches every item.
 * @param {(item: T) => string} getSearchText
 * @returns {T[]}
 */
export function filterByQuery(items, query, getSearchText) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const searchText = normalizeSearchText(getSearchText(item));
    return words.every((word) => searchText.includes(word));
  });
}

/**
 * Validates the name of a saved item.
 * @param {string} text The name as typed.
 * @param {number} maxLength In code points.
 * @returns {{ name: string, errorMessage: string | null }} `name` has its whitespace trimmed and collapsed.
 *   `errorMessage` is for the user.
 */
export function validateName(text, maxLength) {
  const name = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (normalizeMusicText(name) === '') return { name, errorMessage: 'Enter a name.' };
  if ([...name].length > maxLength) return { name, errorMessage: `Use ${maxLength} characters or fewer.` };
  return { name, errorMessage: null };
}

/**
 * Formats a count with a regular English noun: "1 song", "2 songs".
 * @param {number} count
 * @param {string} singularNoun
 * @returns {string}
 */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/**
 * Returns whether the UTF-8 encoding of `text` is longer than a limit, encoding it only when necessary.
 * @param {string} text
 * @param {number} maxByteCount
 * @returns {boolean}
 */
export function exceedsByteCount(text, maxByteCount) {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return text.length > maxByteCount || new TextEncoder().encode(text).length > maxByteCount;
}
