export * from '@mynah/core/palettes';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 14, xl: 20, xxl: 28, full: 999 } as const;

export const motion = { quick: 150, normal: 250, slow: 350 } as const;

export const layout = {
  target: 44,
  header: 56,
  sidebar: 280,
  dialog: 400,
  column: 760,
  wide: 1320,
  desktop: 1024,
} as const;

/** A six-digit hex colour at an opacity from 0 to 1. */
export const tint = (color: string, opacity: number) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');
