export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const GUTTER = spacing.lg;
export const TOUCH_TARGET = 48;
export const GLOVED_TOUCH_TARGET = 56;
export const FADE_DURATION_MS = 200;
