export const DARK_COLORS = Object.freeze({
  isDark: true,
  background: '#171A21',
  card: '#212630',
  surface: '#2A303C',
  border: '#333B4A',
  text: '#F4F6FA',
  secondary: '#B4BDCD',
  muted: '#98A2B6',
  accent: '#56B6EE',
  onFill: '#171A21',
  success: '#6EE7B7',
  warning: '#F5B84A',
  error: '#F58B8B',
  fretWire: '#4B5568',
  switchThumb: '#FFFFFF',
  backdrop: '#000000B3',
  slots: Object.freeze({ blue: '#4688E8', gold: '#F8D963', teal: '#90F4EB', red: '#DB6078' }),
});

export const LIGHT_COLORS = Object.freeze({
  isDark: false,
  background: '#EEF1F6',
  card: '#FFFFFF',
  surface: '#E3E8F0',
  border: '#CBD3E0',
  text: '#161D29',
  secondary: '#41506A',
  muted: '#56637B',
  accent: '#0C5F96',
  onFill: '#FFFFFF',
  success: '#046C4E',
  warning: '#8A5300',
  error: '#BE123C',
  fretWire: '#AEB8C9',
  switchThumb: '#FFFFFF',
  backdrop: '#000000B3',
  slots: Object.freeze({ blue: '#183892', gold: '#966F07', teal: '#228276', red: '#740620' }),
});

/** Keys of `slots` in display order. Saved comparisons store the key, so they follow the theme. */
export const SLOT_COLOR_KEYS = ['blue', 'gold', 'teal', 'red'];

/** Returns a six-digit hex color at 13% opacity. */
export function getTintColor(hexColor) {
  return `${hexColor}21`;
}
