import { hash } from 'node:crypto';
import { FULL_COVER_SIZE } from '@mynah/core/covers';
import markup from 'escape-html-template-tag';
import sharp, { type OverlayOptions } from 'sharp';
import { drawable, loadFonts, typeFor } from './fonts';
import { MOTIFS, pick, PICTURE, type Chance } from './motifs';
import { PALETTES } from './palettes';

interface Show {
  id: string;
  title: string;
}

const UNIT = FULL_COVER_SIZE / PICTURE.width;
const MARGIN = 8 * UNIT;
const TITLE_BOX = {
  width: FULL_COVER_SIZE - 2 * MARGIN,
  height: FULL_COVER_SIZE - (PICTURE.height + 4) * UNIT - MARGIN,
};
export const JPEG = { quality: 88, chromaSubsampling: '4:4:4' };

/** Kept whole, such a word would make the whole title too small to read. */
const ENDLESS_WORD = /\S{28}/u;
const VISIBLE_LETTER = /(?!\p{Default_Ignorable_Code_Point})[\p{L}\p{N}]/u;
const RIGHT_TO_LEFT = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function chanceFrom(seed: string): Chance {
  let draws = 0;
  return () => hash('sha256', `${seed}:${draws++}`, 'buffer').readUInt32BE() / 2 ** 32;
}

/** The title, as large as fits, standing on the bottom margin. */
async function lettering(title: string, ink: string): Promise<OverlayOptions> {
  await loadFonts();
  const { font, lineHeight } = typeFor(title);
  const text = markup`<span foreground="${ink}" line_height="${lineHeight}">${title}</span>`.toString();
  const wrap = ENDLESS_WORD.test(title) ? 'word-char' : 'word';
  const { data, info } = await sharp({ text: { text, font, wrap, rgba: true, ...TITLE_BOX } })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const left = RIGHT_TO_LEFT.test(title) ? FULL_COVER_SIZE - MARGIN - info.width : MARGIN;
  return { input: data, raw: info, left, top: FULL_COVER_SIZE - MARGIN - info.height };
}

/** A JPEG of the title under a picture. The id chooses picture and colours, so a renamed show keeps its look. */
export async function drawCover({ id, title }: Show): Promise<Buffer> {
  const chance = chanceFrom(id);
  const palette = pick(PALETTES, chance);
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="${FULL_COVER_SIZE}" height="${FULL_COVER_SIZE}">
    <rect width="100%" height="100%" fill="${palette.ground}"/>
    <g transform="scale(${UNIT})">${pick(MOTIFS, chance)(palette, chance)}</g>
  </svg>`;

  const words = drawable(title);
  const layers = VISIBLE_LETTER.test(words) ? [await lettering(words, palette.ink)] : [];
  return sharp(Buffer.from(picture)).composite(layers).jpeg(JPEG).toBuffer();
}
