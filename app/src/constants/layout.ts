export const PAGE_PADDING = 16;
export const GAP = 12;
export const MIN_TOUCH_SIZE = 48;
export const RADII = {
  tile: 12,
  field: 14,
  card: 16,
  darkCard: 20,
  sheet: 24,
  pill: 999,
};
export const CARD_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.04)';
export const FLOATING_SHADOW = '0 6px 16px rgba(15, 23, 42, 0.22)';
export const PROGRESS_ANIMATION_MS = 400;
