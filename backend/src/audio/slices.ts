import { FRAME_SAMPLES } from './mp3/frames';

/** Frame sizes repeat every 49 frames (1.28 s). Slices that start on such a block keep the bit rate exactly constant. */
export const BLOCK_SAMPLES = 49 * FRAME_SAMPLES;

/** In blocks. */
export interface SliceSizes {
  shortest: number;
  longest: number;
  overlap: number;
}

/** Under 10 s, starting an encoder costs more than it saves. Five minutes of frames are 5 MB of memory. */
const SIZES: SliceSizes = { shortest: 8, longest: 240, overlap: 2 };

/** The samples of the episode that one encoder gets. */
export interface Slice {
  from: number;
  to: number;
}

/** The fewest overlapping slices that give each core the same work. LAME takes about as long over any speech or music. */
export function slicesOf(samples: number, cores: number, { shortest, longest, overlap } = SIZES): Slice[] {
  const share = (Math.ceil(samples / BLOCK_SAMPLES) - overlap) / cores;
  const turns = Math.max(1, Math.ceil(share / longest));
  const size = Math.max(shortest, Math.ceil(share / turns));
  const slices: Slice[] = [];
  for (let block = 0; slices.at(-1)?.to !== samples; block += size) {
    slices.push({ from: block * BLOCK_SAMPLES, to: Math.min((block + size + overlap) * BLOCK_SAMPLES, samples) });
  }
  return slices;
}
