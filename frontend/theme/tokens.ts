const dark = {
  page: '#081014',
  card: '#0d171c',
  raised: '#132028',
  bar: '#050b0e',
  border: '#1d2b32',
  text: '#f3fbfa',
  secondary: '#a2b4b8',
  faint: '#8399a0',
  accent: '#10b981',
  onAccent: '#06110d',
  music: '#c084fc',
  effects: '#fbbf24',
  danger: '#f87171',
  record: '#dc2626',
  onRecord: '#ffffff',
  scrim: '#000000a6',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  page: '#ffffff',
  card: '#f8f8f9',
  raised: '#ececee',
  bar: '#fcfcfc',
  border: '#e4e4e7',
  text: '#18181b',
  secondary: '#52525b',
  faint: '#67676f',
  accent: '#047857',
  onAccent: '#ffffff',
  music: '#7e22ce',
  effects: '#92400e',
  danger: '#b91c1c',
  record: '#dc2626',
  onRecord: '#ffffff',
  scrim: '#18181b73',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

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
