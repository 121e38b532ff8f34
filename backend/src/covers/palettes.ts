/** `ink` is the title's colour on `ground`; the three tones, from faint to bright, are the picture's. */
export interface Palette {
  ground: string;
  ink: string;
  tones: readonly [string, string, string];
}

export const PALETTES: readonly Palette[] = [
  { ground: '#141238', ink: '#fff4dc', tones: ['#3b3486', '#8a6fe8', '#ffc857'] },
  { ground: '#05302b', ink: '#effff6', tones: ['#0b6b57', '#2fcf97', '#ffe28a'] },
  { ground: '#3a0c26', ink: '#ffefe6', tones: ['#8e1f4b', '#f0545c', '#ffb57a'] },
  { ground: '#ffc93c', ink: '#231505', tones: ['#f79421', '#d9381e', '#3b1d12'] },
  { ground: '#f6ecd9', ink: '#17282e', tones: ['#e9b872', '#1f7a78', '#e2502c'] },
  { ground: '#1238c9', ink: '#ffffff', tones: ['#0a1f7d', '#5aa2ff', '#ffb3c7'] },
  { ground: '#c9301c', ink: '#fff6e8', tones: ['#7d1512', '#ff8a4c', '#ffe3b0'] },
  { ground: '#111517', ink: '#f5f7f2', tones: ['#2f3b3e', '#7f9a94', '#d4f751'] },
  { ground: '#ffd3dc', ink: '#3d0f2b', tones: ['#ff95ad', '#d62f66', '#54163c'] },
  { ground: '#06283d', ink: '#eefaff', tones: ['#115d86', '#3cc3dd', '#ff8360'] },
  { ground: '#c9f0dd', ink: '#0a2b24', tones: ['#79d0ac', '#12775f', '#ff6f4f'] },
  { ground: '#4a1a8c', ink: '#fff5fd', tones: ['#7b35c4', '#f261c0', '#ffde6b'] },
  { ground: '#2b1a10', ink: '#fdf0dc', tones: ['#6b3d1f', '#d0813a', '#f7dba7'] },
  { ground: '#cfe4ff', ink: '#0d1b4c', tones: ['#8db6f7', '#2a4fd0', '#ff9f1c'] },
];
