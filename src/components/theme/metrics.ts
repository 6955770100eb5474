export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 14, card: 20, hero: 28, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Keeps lines readable on a tablet or an unfolded phone. */
export const MAX_CONTENT_WIDTH = 560;
