export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  small: 12,
  thumbnail: 16,
  control: 20,
  card: 24,
  sheet: 32,
  full: 999,
} as const;

export const shadows = {
  card: '0 2px 8px rgba(17, 24, 39, 0.04)',
  control: '0 1px 3px rgba(17, 24, 39, 0.14)',
  floating: '0 8px 24px rgba(11, 23, 39, 0.18)',
} as const;

export const springs = {
  press: { damping: 30, stiffness: 480, mass: 1 },
  sheet: { damping: 36, stiffness: 320, mass: 1 },
} as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const ROW_THUMBNAIL_SIZE = 64;
