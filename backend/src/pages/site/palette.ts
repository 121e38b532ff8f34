import type { PlayerColors } from '@mynah/core/api/distribution';
import { palettes, type Colors } from '@mynah/core/palettes';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mix from 'colord/plugins/mix';

extend([a11y, mix]);

/** The colours that the embedded player uses. */
export type Palette = Pick<Colors, 'card' | 'border' | 'text' | 'secondary' | 'accent' | 'onAccent'> & {
  /** The play button, where that is not the accent. */
  button?: string;
};

const TEXT_CONTRAST = 4.5;
/** A button only has to show as a shape, since its icon has the contrast of text. */
const BUTTON_CONTRAST = 1.5;
const STEPS = 20;

const blend = (from: string, to: string, share: number) => colord(from).mix(to, share).toHex();

/** The better of the two has the contrast of text on any colour. */
const inkOn = (ground: string) =>
  colord(ground).contrast('#ffffff') >= colord(ground).contrast('#000000') ? '#ffffff' : '#000000';

/** The colour, made lighter or darker only as far as it takes to stand out from the ground. */
function standingOut(color: string, ground: string, contrast: number): string {
  const ink = inkOn(ground);
  const shades = Array.from({ length: STEPS }, (_, step) => (step === 0 ? color : blend(color, ink, step / STEPS)));
  return shades.find((shade) => colord(shade).contrast(ground) >= contrast) ?? ink;
}

/** A whole palette from a creator's two colours, in which all text meets WCAG AA whatever they are. */
export function legiblePalette({ background, accent }: PlayerColors): Palette {
  const text = inkOn(background);
  const button = standingOut(accent, background, BUTTON_CONTRAST);
  return {
    card: background,
    border: blend(background, text, 0.14),
    text,
    secondary: standingOut(blend(background, text, 0.7), background, TEXT_CONTRAST),
    accent: standingOut(accent, background, TEXT_CONTRAST),
    button,
    onAccent: inkOn(button),
  };
}

function rulesOf(palette: Palette): string {
  const variables = Object.entries(palette).map(([name, color]) => `--${name}:${color};`);
  return `:root{${variables.join('')}color-scheme:${colord(palette.text).isLight() ? 'dark' : 'light'}}`;
}

const READERS_THEME = `${rulesOf(palettes.light)}@media (prefers-color-scheme:dark){${rulesOf(palettes.dark)}}`;

/** With no palette, the page is light or dark as its reader prefers. */
export const paletteRules = (palette?: Palette) => (palette ? rulesOf(palette) : READERS_THEME);
