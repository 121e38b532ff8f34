const FEATHERS = '#0d171c';
const YELLOW = '#fcd020';

const disc = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

/** Mynah's mark: the bird's head, speaking, on a square. Its body runs on below the square, for icons with a bleed. */
export const MARK = {
  side: 100,
  rounding: 0.26,
  ground: '#10b981',
  shapes: [
    {
      name: 'body',
      fill: '#7c4a2d',
      d: 'M-32 130C-22 104 7 96 14.4 72H68C74 81 78.5 90 79 102C79.4 112 77 122 73 130Z',
    },
    {
      name: 'head',
      fill: FEATHERS,
      d: 'M12.6 76.5C15.2 70.5 16 64 16 56C16 35 29 21 46 21C50.5 21 54.5 22 58 23.8C58.3 21.6 58 19.6 57 17.5C60.8 19.3 63.3 22.2 64.4 25.6C65.6 24.4 66.3 22.9 66.6 21C70.2 25.5 70.6 31 68.5 36L58.5 48.5L66.2 57C64.6 67 69.5 73.5 74 82C71 87 64 88.5 58.5 84.5C54.5 90 47 90.5 42.5 85C37.5 89 30 88 27 81.5C22 84 15.5 82 12.6 76.5Z',
    },
    {
      name: 'lower beak',
      fill: '#f59e0b',
      d: 'M58 48.5C68 49 78 51.5 86.5 56C79 59.3 71 59.6 65 57.8C61.5 55.8 59.2 52.6 58 48.5Z',
    },
    {
      name: 'upper beak',
      fill: YELLOW,
      d: 'M58 48.5C60.5 43 64 38 68.5 34.5C79 34.5 88 39 93 47C81 45.5 69 46 58 48.5Z',
    },
    {
      name: 'eye patch',
      fill: YELLOW,
      d: 'M56.5 41C56.5 46 52.5 49.5 46.5 49.5C39 49.5 31.5 46.5 26 41.5C34 40.5 40 32.5 48 32.5C53 32.5 56.5 36 56.5 41Z',
    },
    { name: 'eye', fill: FEATHERS, d: disc(48.5, 40.5, 5) },
    { name: 'glint', fill: '#ffffff', d: disc(50.25, 38.75, 1.5) },
  ],
} as const;

interface Options {
  /** In pixels. */
  size?: number;
  /** The corner radius, as a share of the side. */
  rounding?: number;
  /** Extra ground on every side, as a share of the side. */
  bleed?: number;
}

export function markSvg({ size = MARK.side, rounding = MARK.rounding, bleed = 0 }: Options = {}): string {
  const start = -bleed * MARK.side;
  const side = MARK.side - 2 * start;
  const tile = `<rect x="${start}" y="${start}" width="${side}" height="${side}" rx="${rounding * side}" fill="${MARK.ground}"/>`;
  const bird = MARK.shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  const frame = `width="${size}" height="${size}" viewBox="${start} ${start} ${side} ${side}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}><clipPath id="mark">${tile}</clipPath>${tile}<g clip-path="url(#mark)">${bird}</g></svg>`;
}
