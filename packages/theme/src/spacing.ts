export const space = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 28, xxl: 36, xxxl: 48 } as const;

export const PAGE_INSET = space.md;
export const TOUCH_TARGET = 44;

/** From this width the app shows a side rail and two panes. */
export const WIDE_FROM = 768;
