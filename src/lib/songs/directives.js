const DIRECTIVE_PATTERN = /^\{\s*([a-z_]+)[\s:]*([^]*)\}$/i;
const TITLE_NAMES = ['title', 't'];
const COMMENT_NAMES = [
  'subtitle',
  'st',
  'artist',
  'comment',
  'c',
  'comment_italic',
  'ci',
  'comment_box',
  'cb',
];
const SECTION_TITLES = new Map([
  ['chorus', 'Chorus'],
  ['soc', 'Chorus'],
  ['start_of_chorus', 'Chorus'],
  ['sov', 'Verse'],
  ['start_of_verse', 'Verse'],
  ['sob', 'Bridge'],
  ['start_of_bridge', 'Bridge'],
]);
const HIDDEN_NAME_PATTERN = /^(?:end_of_\w+|eo[cvbtg]|start_of_(?:tab|grid)|so[tg]|define)$/;

/**
 * Interprets a ChordPro directive for display.
 * @param {string} lineText For example "{title: Harbour Wall}".
 * @returns {{ role: 'title' | 'heading' | 'metadata' | 'hidden', text: string }} An unknown directive, a capo
 *   and a key keep their text.
 */
export function readDirective(lineText) {
  const [, rawName = '', rawValue = ''] = DIRECTIVE_PATTERN.exec(lineText.trim()) ?? [];
  const name = rawName.toLowerCase();
  const value = rawValue.trim();
  if (TITLE_NAMES.includes(name)) return { role: 'title', text: value };
  if (SECTION_TITLES.has(name)) return { role: 'heading', text: value || SECTION_TITLES.get(name) };
  if (HIDDEN_NAME_PATTERN.test(name)) return { role: 'hidden', text: '' };
  return { role: 'metadata', text: COMMENT_NAMES.includes(name) ? value : lineText };
}
