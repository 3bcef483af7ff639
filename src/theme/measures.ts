export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const corner = { sm: 6, md: 10, lg: 16, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const LARGEST_TEXT_SCALE = 2;

/** Centres content and stops it from stretching across a tablet. */
export const readingColumn = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;
