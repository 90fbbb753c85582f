export const SPACE = Object.freeze({ xs: 4, sm: 8, md: 16, lg: 24 });

export const RADIUS = Object.freeze({ input: 10, row: 12, button: 14, card: 16, sheet: 24, round: 999 });

export const ICON_SIZE = Object.freeze({ sm: 16, md: 20, tab: 22, xl: 34 });

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.8;
export const DISABLED_OPACITY = 0.5;
export const SHEET_ANIMATION_MS = 240;

/** Window height in points from which a screen has space for expanded controls. */
export const TALL_WINDOW_HEIGHT = 780;
