import type { Palette } from './palettes';

/** Pictures are drawn in a box of this size at the top of a square, which leaves the rest to the title. */
export const PICTURE = { width: 100, height: 54 };

/** Gives a number from 0 up to 1, the same ones in the same order for a show. */
export type Chance = () => number;

type Motif = (palette: Palette, chance: Chance) => string;

export const pick = <Item>(items: readonly Item[], chance: Chance) => items[Math.floor(chance() * items.length)]!;

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const disc = (x: number, y: number, radius: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const stroke = (path: string, width: number, colour: string) =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

/** A line across the picture and a little past both sides. */
const across = (heightAt: (x: number) => number) => `M${repeat(111, (step) => ` ${step - 5} ${heightAt(step - 5)}`)}`;

const voice: Motif = ({ tones }, chance) =>
  repeat(11, (index) => {
    const reach = 1 + 17 * Math.sin(((index + 0.7) / 11.4) * Math.PI) * (0.3 + 0.7 * chance());
    return stroke(`M${10.5 + index * 7.9} ${29 - reach}v${2 * reach}`, 5, tones[reach > 11 ? 2 : reach > 5 ? 1 : 0]);
  });

const broadcast: Motif = ({ ground, tones }, chance) => {
  const x = pick([22, 50, 78, 100], chance);
  const ring = (index: number) => tones[Math.floor(index / 2)]!;
  return repeat(5, (index) => disc(x, 2, 51 - index * 8, ground) + disc(x, 2, 49 - index * 8, ring(index)));
};

const horizon: Motif = ({ ground, tones }, chance) => {
  const hill = (level: number, fill: string) => {
    const [phase, length] = [chance() * 7, 12 + chance() * 9];
    return `<path d="${across((x) => level + 3.5 * Math.sin(phase + x / length))}V60H-5z" fill="${fill}"/>`;
  };
  const sky = `<path d="M0 0h100v54H0z" fill="${tones[0]}"/>`;
  return sky + disc(24 + chance() * 52, 25, 15, tones[2]) + hill(37, tones[1]) + hill(48, ground);
};

const tiles: Motif = ({ tones }, chance) => {
  const shapes = [
    'M-1-1a2 2 0 0 1 2 2h-2z',
    'M-1 0a1 1 0 0 1 2 0zM-1 1a1 1 0 0 1 2 0z',
    'M-1-1a2 2 0 0 1 2 2a2 2 0 0 1-2-2z',
    'M-1 0a1 1 0 1 1 1 1h-1z',
  ];
  return repeat(8, (index) => {
    const place = `translate(${12.5 + (index % 4) * 25} ${index < 4 ? 12.5 : 37.5})`;
    const turn = `rotate(${pick([0, 90, 180, 270], chance)})`;
    return `<path d="${pick(shapes, chance)}" transform="${place} ${turn} scale(12.5)" fill="${tones[index % 3]}"/>`;
  });
};

const ribbons: Motif = ({ tones }, chance) => {
  const [phase, length, lag] = [chance() * 7, 10 + chance() * 7, chance() * 0.25];
  return repeat(5, (index) => {
    const path = across((x) => 14 + index * 6.8 + 6 * Math.sin(phase + index * lag + x / length));
    return stroke(path, 4, tones[2 - Math.abs(index - 2)]!);
  });
};

const grille: Motif = ({ tones }, chance) => {
  const [centreX, centreY] = [20 + chance() * 60, 14 + chance() * 28];
  return repeat(50, (index) => {
    const [x, y] = [11.3 + (index % 10) * 8.6, 11.3 + Math.floor(index / 10) * 8.6];
    const distance = Math.hypot(x - centreX, y - centreY);
    return disc(x, y, Math.max(4 - distance / 18, 1), tones[distance < 14 ? 2 : distance < 32 ? 1 : 0]);
  });
};

const moon: Motif = ({ ground, tones }, chance) => {
  const stars = repeat(26, () => disc(4 + chance() * 92, 4 + chance() * 46, 0.3 + chance() * 0.6, tones[1]));
  const x = 32 + chance() * 36;
  const shade = pick([-6, 6], chance);
  const halo = disc(x, 28, 24.5, ground) + disc(x, 28, 22, tones[0]);
  return stars + halo + disc(x, 28, 15, tones[2]) + disc(x + shade, 24, 12.5, tones[0]);
};

export const MOTIFS: readonly Motif[] = [voice, broadcast, horizon, tiles, ribbons, grille, moon];
