export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const radii = { tag: 8, thumbnail: 12, card: 20, sheet: 32, full: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;
export const MIN_TOUCH_SIZE = 44;
export const PRIMARY_BUTTON_HEIGHT = 56;

/** For selecting, reordering and restoring. */
export const SPRING_CONFIG = { damping: 20, stiffness: 240, mass: 1 } as const;

/** The hit slop that extends a control of `size` points to the minimum touch size. */
export function calculateHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
