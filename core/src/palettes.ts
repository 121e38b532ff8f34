/** The colours of the app, and of the pages that the server draws. */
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
