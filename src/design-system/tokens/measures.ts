export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  tag: 3,
  control: 5,
  card: 8,
  sheet: 12,
  pill: 24,
} as const;

export const size = {
  frame: 2,
  shadow: 3,
  touch: 44,
  control: 48,
  row: 54,
  /** Forms and prose stay this narrow on a wide screen. */
  readable: 600,
} as const;

export type Space = keyof typeof space;
