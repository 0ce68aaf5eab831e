export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { card: 12, pill: 16, round: 999 };
/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** Content stops widening here on a laptop. */
export const CONTENT_WIDTH = 760;
