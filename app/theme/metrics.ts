export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48, gutter: 24 } as const;

export const radius = { field: 12, row: 16, bubble: 20, card: 24, sheet: 32, panel: 40, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  touch: 44,
  field: 52,
  header: 56,
  tabBar: 64,
  avatar: 36,
  disc: 40,
  icon: 20,
  smallIcon: 14,
  dialog: 340,
  /** The width of the app in a wide window. */
  column: 520,
} as const;

/** Milliseconds. */
export const timing = { press: 120, rise: 380, stagger: 60 } as const;

export const opacity = { pressed: 0.75, disabled: 0.4 } as const;
