export const spacing = { xs: 4, sm: 8, gap: 12, screen: 16, xl: 24 } as const;

export const radii = { card: 18, button: 14, field: 12, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** Space at the end of a list, so that its last control can scroll clear of a toast. */
export const TOAST_CLEARANCE = 88;

/** The font scale from which side-by-side layouts stack. */
export const LARGE_FONT_SCALE = 1.3;

export const shadows = {
  card: '0 2px 10px rgba(10, 40, 90, 0.07)',
  toast: '0 6px 18px rgba(10, 40, 90, 0.28)',
} as const;
