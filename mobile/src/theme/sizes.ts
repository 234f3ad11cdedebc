export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { button: 8, tile: 12, card: 16, log: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;
/** In a wide window the app is a column of this width, as in public/index.html. */
export const COLUMN_WIDTH = 520;
