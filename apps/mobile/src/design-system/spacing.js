export const spacing = { xs: 4, sm: 8, inset: 12, md: 16, lg: 24 };
export const radius = { tile: 8, control: 12, card: 14, sheet: 20, pill: 22 };
export const TOUCH_TARGET = 44;
