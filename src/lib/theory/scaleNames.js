import { normalizeSearchText } from '../text';

const GENERIC_WORD_PATTERN = /^(?:the|maqam) | (?:scale|mode)$/g;

/**
 * Reduces a scale name to its lookup key, so that "Whole-tone scale" equals "whole tone".
 * @param {string} name
 * @returns {string}
 */
export function normalizeScaleName(name) {
  return normalizeSearchText(name)
    .replace(/[\s_]+/g, ' ')
    .replace(GENERIC_WORD_PATTERN, '')
    .replaceAll('♮', 'natural')
    .replaceAll('flat', 'b')
    .replaceAll('sharp', '#')
    .replaceAll(' ', '');
}
