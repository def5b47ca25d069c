/** Reanimated skips springs when the system asks for reduced motion. */
export const spring = { duration: 220, dampingRatio: 0.7 } as const;
