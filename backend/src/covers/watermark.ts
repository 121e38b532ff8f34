import { FULL_COVER_SIZE } from '@mynah/core/covers';
import { MARK, markSvg } from '@mynah/core/mark';
import sharp from 'sharp';
import { JPEG } from './draw';

const SIDE = 168;
const RIM = 8;
const MARGIN = 56;
const OUTER = SIDE + 2 * RIM;

/** The white rim sets it off from a cover of any colour. */
const BADGE = Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${OUTER}" height="${OUTER}">
  <rect width="100%" height="100%" rx="${SIDE * MARK.rounding + RIM}" fill="#ffffff"/>
  <g transform="translate(${RIM} ${RIM})">${markSvg({ size: SIDE })}</g>
</svg>`);

/** Puts Mynah's mark in the top right corner, which titles and players' buttons leave free. */
export const watermark = (cover: Buffer): Promise<Buffer> =>
  sharp(cover)
    .composite([{ input: BADGE, top: MARGIN, left: FULL_COVER_SIZE - MARGIN - OUTER }])
    .jpeg(JPEG)
    .toBuffer();
