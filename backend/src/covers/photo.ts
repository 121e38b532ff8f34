import { FULL_COVER_SIZE } from '@mynah/core/covers';
import { LIMITS } from '@mynah/core/limits';
import sharp from 'sharp';
import { JPEG } from './draw';

const MOST_MEGAPIXELS = 210;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];

const MESSAGES = {
  not_picture: 'This file is not a picture that Mynah can read. Choose a JPEG, PNG or WebP.',
  heic_picture: 'This photo is in the HEIC format. Save it as a JPEG or PNG first.',
  damaged_picture: 'This picture is damaged or unfinished.',
  cover_too_small: `A cover needs at least ${LIMITS.smallestCoverSide} pixels on each side.`,
  cover_too_large: `A cover can be at most ${MOST_MEGAPIXELS} megapixels.`,
};

/** The file itself is at fault, so trying again cannot help. */
export class CoverRejection extends Error {
  constructor(readonly code: keyof typeof MESSAGES) {
    super(MESSAGES[code]);
  }
}

function reject(code: CoverRejection['code']): never {
  throw new CoverRejection(code);
}

/** A file of this family lists its brands at the start. AVIF, which sharp can decode, is one too. */
const isHeic = (file: Buffer) => /^ftyp(?:.{4})*?he[iv][cx]/s.test(file.toString('latin1', 4, 40));

/** A picture's upright middle square, as an sRGB JPEG with no transparency and none of the file's metadata. */
export async function coverFromPhoto(file: Buffer): Promise<Buffer> {
  if (file.length === 0) reject('not_picture');
  if (isHeic(file)) reject('heic_picture');
  // Many cameras write JPEGs with harmless faults, which the default would refuse.
  const photo = sharp(file, { failOn: 'truncated', limitInputPixels: false, autoOrient: true });
  const { format, width, height } = await photo.metadata().catch(() => reject('not_picture'));
  if (!FORMATS.includes(format)) reject('not_picture');
  if (Math.min(width, height) < LIMITS.smallestCoverSide) reject('cover_too_small');
  if (width * height > MOST_MEGAPIXELS * 1e6) reject('cover_too_large');
  return photo
    .resize(FULL_COVER_SIZE, FULL_COVER_SIZE)
    .flatten({ background: 'white' })
    .jpeg(JPEG)
    .toBuffer()
    .catch(() => reject('damaged_picture'));
}
