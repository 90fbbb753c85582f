import { filterByQuery, normalizeMusicText } from '../text';
import { CHORD_TEMPLATES } from './chordTemplates';

const MAX_SUGGESTION_COUNT = 12;
const ROOT_PREFIX_PATTERN = /^([A-Ga-g])([#b]?)\s*(.*)$/;

function findTemplatesByPrefix(prefix) {
  return CHORD_TEMPLATES.filter(({ symbol, name, aliases }) =>
    [symbol, name, ...aliases].some((text) => text.toLowerCase().startsWith(prefix.toLowerCase())),
  );
}

/**
 * Completes a partly typed chord ("F#ma"), or a quality typed without a root ("half dim").
 * @param {string} query
 * @param {string} defaultRootName The root for a query that has none.
 * @returns {string[]} Up to 12 chord symbols.
 */
export function suggestChordSymbols(query, defaultRootName) {
  const formatSymbols = (rootName, templates) =>
    templates.slice(0, MAX_SUGGESTION_COUNT).map(({ symbol }) => rootName + symbol);
  const [, letter, accidental, prefix] = ROOT_PREFIX_PATTERN.exec(normalizeMusicText(query)) ?? [];
  const completions = letter ? findTemplatesByPrefix(prefix) : [];
  if (completions.length > 0) return formatSymbols(letter.toUpperCase() + accidental, completions);
  return formatSymbols(
    defaultRootName,
    filterByQuery(CHORD_TEMPLATES, query, ({ symbol, name }) => `${symbol} ${name}`),
  );
}
