export const SPACING = { lg: 16, md: 12, sm: 8, xl: 24, xs: 4, xxl: 32 } as const;

export const RADIUS = { card: 16, control: 12, pill: 999, sheet: 24 } as const;

/** Sized for a gloved thumb. */
export const MIN_TOUCH_SIZE = 48;
export const MAIN_ACTION_HEIGHT = 56;

export const ICON_SIZE = { extraLarge: 32, large: 24, regular: 20, small: 16 } as const;
export const ICON_STROKE_WIDTH = 1.8;

export const MAX_CONTENT_WIDTH = 720;
export const MAX_DIALOG_WIDTH = 460;
/** From this size on, screens open beside the map. The height excludes a phone in landscape. */
export const WIDE_WINDOW_SIZE = { height: 480, width: 800 } as const;
export const RAIL_WIDTH = 84;
