export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { input: 12, tile: 18, card: 20, sheet: 28, pill: 999 };

export const CONTROL_HEIGHT = 52;
export const MIN_TOUCH_TARGET = 44;
export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;

/** The widest that a form or a column of text becomes. */
export const MAX_CONTENT_WIDTH = 640;
