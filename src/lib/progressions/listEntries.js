import { spellKey } from './progressionKeys';
import { readProgressionRecord } from './progressions';
import { PROGRESSION_TEMPLATES, resolveTemplate } from './templates';

/**
 * @typedef {object} ProgressionEntry One card of the Progressions tab.
 * @property {string} id The id of the template or of the record.
 * @property {import('./progressions').Progression} progression
 * @property {import('./progressionKeys').SpelledKey} spelledKey
 * @property {string} caption
 * @property {boolean} isSaved
 */

/**
 * Lists the templates of a key.
 * @param {import('./progressionKeys').SpelledKey} spelledKey
 * @param {string | null} genre Null for every genre.
 * @returns {ProgressionEntry[]}
 */
export function listTemplateEntries(spelledKey, genre) {
  return PROGRESSION_TEMPLATES.filter(
    (template) => template.keyType === spelledKey.keyType && (genre === null || template.genre === genre),
  ).map((template) => ({
    id: template.id,
    progression: resolveTemplate(template, spelledKey.rootName),
    spelledKey,
    caption: template.genre,
    isSaved: false,
  }));
}

/**
 * Lists saved progressions, each in its own key.
 * @param {object[]} records Oldest first.
 * @param {import('../theory/notes').Enharmonic} enharmonic
 * @returns {ProgressionEntry[]} Newest first.
 */
export function listSavedEntries(records, enharmonic) {
  return [...records].reverse().map((record) => {
    const spelledKey = spellKey(record, enharmonic);
    return {
      id: record.id,
      progression: readProgressionRecord(record),
      spelledKey,
      caption: spelledKey.title,
      isSaved: true,
    };
  });
}
