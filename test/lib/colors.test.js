import { DARK_COLORS, LIGHT_COLORS } from '../../src/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const TINT_OPACITY = 0.13;

const parseHexColor = (hexColor) =>
  [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);

/** WCAG 2 relative luminance. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(hexColor, backgroundChannels) {
  const luminances = [parseHexColor(hexColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combineKeys = (textKeys) =>
  textKeys.flatMap((textKey) => ['background', 'card', 'surface'].map((fillKey) => [textKey, fillKey]));

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s palette', (_, colors) => {
  test.each(combineKeys(['text', 'secondary', 'muted', 'accent', 'success', 'warning', 'error']))(
    'has 4.5:1 for %s on %s',
    (textKey, fillKey) => {
      expect(calculateContrast(colors[textKey], parseHexColor(colors[fillKey]))).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(combineKeys(['text', 'secondary', 'accent']))(
    'has 4.5:1 for %s on a tinted %s',
    (textKey, fillKey) => {
      const accent = parseHexColor(colors.accent);
      const tintedFill = parseHexColor(colors[fillKey]).map(
        (value, index) => value + TINT_OPACITY * (accent[index] - value),
      );

      expect(calculateContrast(colors[textKey], tintedFill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['accent', 'success', 'warning', 'error', 'muted', 'text', ...Object.keys(colors.slots)])(
    'has 4.5:1 for a label on the %s fill',
    (fillKey) => {
      const fill = colors[fillKey] ?? colors.slots[fillKey];

      expect(calculateContrast(colors.onFill, parseHexColor(fill))).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
