export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { chip: 8, field: 14, card: 20, hero: 28, full: 999 } as const;

export const TOUCH_TARGET = 48;

/** Keeps a screen's content readable on a tablet or an unfolded phone. */
export const MAX_CONTENT_WIDTH = 640;
