import * as v from 'valibot';

/**
 * @typedef {object} StoreFormat
 * @property {'items' | 'values'} field The property beside `version` in the stored JSON object.
 * @property {unknown} defaultValue
 * @property {(data: unknown) => { value: unknown, isDamaged: boolean }} parseValue Keeps the valid parts.
 */

export const STORAGE_VERSION = 1;

/**
 * Describes a stored list of records.
 * @param {import('valibot').GenericSchema} recordSchema
 * @returns {StoreFormat}
 */
export function defineCollection(recordSchema) {
  return {
    field: 'items',
    defaultValue: [],
    parseValue(data) {
      if (!Array.isArray(data)) return { value: [], isDamaged: true };
      const validResults = data
        .map((record) => v.safeParse(recordSchema, record))
        .filter(({ success }) => success);
      return {
        value: validResults.map(({ output }) => output),
        isDamaged: validResults.length < data.length,
      };
    },
  };
}

/**
 * Describes a stored object whose fields are validated independently.
 * @param {Record<string, import('valibot').GenericSchema>} fieldSchemas Each is `v.optional(schema, default)`.
 * @returns {StoreFormat}
 */
export function defineValues(fieldSchemas) {
  const defaultValue = v.parse(v.object(fieldSchemas), {});
  return {
    field: 'values',
    defaultValue,
    parseValue(data) {
      if (data?.constructor !== Object) return { value: defaultValue, isDamaged: true };
      const value = { ...data };
      let isDamaged = false;
      for (const [name, schema] of Object.entries(fieldSchemas)) {
        const { success, output } = v.safeParse(schema, data[name]);
        value[name] = success ? output : defaultValue[name];
        isDamaged ||= !success;
      }
      return { value, isDamaged };
    },
  };
}

/**
 * Parses JSON without throwing.
 * @param {string} text
 * @returns {unknown} Undefined when `text` is not JSON.
 */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Decodes the text stored under one key.
 * @param {string | null} text Null when the key does not exist.
 * @param {StoreFormat} format
 * @returns {{ value: unknown, status: 'valid' | 'damaged' | 'newerVersion' }}
 */
export function decodeStoredText(text, format) {
  if (text === null) return { value: format.defaultValue, status: 'valid' };
  const data = parseJson(text);
  if (data?.version > STORAGE_VERSION) return { value: format.defaultValue, status: 'newerVersion' };
  if (data?.version !== STORAGE_VERSION) return { value: format.defaultValue, status: 'damaged' };
  const { value, isDamaged } = format.parseValue(data[format.field]);
  return { value, status: isDamaged ? 'damaged' : 'valid' };
}

/**
 * Encodes a value for storage.
 * @param {unknown} value
 * @param {StoreFormat} format
 * @returns {string}
 */
export function encodeStoredText(value, format) {
  return JSON.stringify({ version: STORAGE_VERSION, [format.field]: value });
}
