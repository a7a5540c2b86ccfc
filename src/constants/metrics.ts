export const space = { tight: 4, small: 8, medium: 12, side: 20 } as const;

export const TOUCH_SIZE = 48;
export const DIVIDER_WIDTH = 2;
export const CORNER_RADIUS = 6;
export const MONO_FONT = 'SpaceMono_400Regular';
