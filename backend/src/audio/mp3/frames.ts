// Only an episode's own format is read here: MPEG-1 Layer III at 128 kbps and 44.1 kHz, in stereo, without checksums.
export const EPISODE_KBPS = 128;
export const FRAME_SAMPLES = 1152;
export const FRAME_HEADER = 0xff_fb_90_44;
export const UNPADDED_FRAME_BYTES = 417;
/** The header and the side information come first. The rest of a frame is its share of the main data. */
export const MAIN_DATA_OFFSET = 36;

const FORMAT_BITS = 0xff_ff_fc_00;
const PADDING_BIT = 0x02_00;
const MONO_BITS = 0xc0;

export class MalformedMp3 extends Error {}

/** Views of each frame in `bytes`. */
export function readFrames(bytes: Buffer): Buffer[] {
  const frames: Buffer[] = [];
  let reservoirRoom = 0;
  for (let at = 0; at < bytes.length;) {
    const header = at + UNPADDED_FRAME_BYTES <= bytes.length ? bytes.readUInt32BE(at) : 0;
    const end = at + UNPADDED_FRAME_BYTES + (header & PADDING_BIT ? 1 : 0);
    const isFrame = ((header ^ FRAME_HEADER) & FORMAT_BITS) === 0 && (header & MONO_BITS) !== MONO_BITS;
    const frame = bytes.subarray(at, end);
    if (!isFrame || end > bytes.length || borrowedBytes(frame) > reservoirRoom) {
      throw new MalformedMp3(`There is no whole MP3 frame at byte ${at}.`);
    }
    frames.push(frame);
    reservoirRoom += frame.length - MAIN_DATA_OFFSET;
    at = end;
  }
  return frames;
}

/** `main_data_begin`: how far back, in the frames before it, a frame's own data starts. */
export const borrowedBytes = (frame: Buffer) => frame.readUInt16BE(4) >> 7;
