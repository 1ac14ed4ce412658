export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 16, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const minTarget = 44;

/** The app's width on a wide window. */
export const columnWidth = 480;
