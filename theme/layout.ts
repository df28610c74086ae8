export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { xs: 6, sm: 14, md: 20, lg: 24, xl: 28, pill: 999 } as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24 } as const;

export const MIN_TOUCH_SIZE = 44;

export const CONTENT_WIDTH_LIMIT = 616;

export const SCREEN_PADDING = SPACING.lg;

export const CARD_PADDING = SPACING.lg;

export const BORDER_WIDTH = 1;

export const AD_HEIGHT = 50;
