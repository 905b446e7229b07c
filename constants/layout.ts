export const GAP = 8;
export const INSET = 12;
export const RADIUS = 5;
export const LINE_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 560;
export const FADE_DURATION_MS = 125;
