import crc16 from 'crc/calculators/crc16';
import { EPISODE_KBPS, FRAME_HEADER, FRAME_SAMPLES, MAIN_DATA_OFFSET, UNPADDED_FRAME_BYTES } from './frames';

const ENCODER_DELAY_SAMPLES = 576;
const HAS_FRAMES_BYTES_SEEK_TABLE_AND_QUALITY = 0b1111;
const SEEK_POINTS = 100;
const CONSTANT_RATE = 1;

/** Where each field of the Info tag and its LAME extension starts. */
const AT = {
  flags: 4,
  frames: 8,
  bytes: 12,
  seekTable: 16,
  encoder: 120,
  method: 129,
  kbps: 140,
  delayAndPadding: 141,
  musicBytes: 148,
  musicChecksum: 152,
  tagChecksum: 154,
};

export interface AudioTotals {
  frames: number;
  bytes: number;
  checksum: number;
}

/** The silent first frame that tells players the exact length, and how much of the encoder's padding to drop. */
export function infoFrame({ frames, bytes, checksum }: AudioTotals, samples: number): Buffer {
  const frame = Buffer.alloc(UNPADDED_FRAME_BYTES);
  const tag = frame.subarray(MAIN_DATA_OFFSET);
  const padding = frames * FRAME_SAMPLES - ENCODER_DELAY_SAMPLES - samples;
  frame.writeUInt32BE(FRAME_HEADER);
  tag.write('Info');
  tag.writeUInt32BE(HAS_FRAMES_BYTES_SEEK_TABLE_AND_QUALITY, AT.flags);
  tag.writeUInt32BE(frames, AT.frames);
  tag.writeUInt32BE(frame.length + bytes, AT.bytes);
  for (let point = 0; point < SEEK_POINTS; point++) tag[AT.seekTable + point] = (256 * point) / SEEK_POINTS;
  // Players trust the delay and padding only after LAME's name and a version that has those fields.
  tag.write('LAME3.100', AT.encoder);
  tag.writeUInt8(CONSTANT_RATE, AT.method);
  tag.writeUInt8(EPISODE_KBPS, AT.kbps);
  tag.writeUIntBE((ENCODER_DELAY_SAMPLES << 12) | padding, AT.delayAndPadding, 3);
  tag.writeUInt32BE(frame.length + bytes, AT.musicBytes);
  tag.writeUInt16BE(checksum, AT.musicChecksum);
  tag.writeUInt16BE(crc16(frame.subarray(0, MAIN_DATA_OFFSET + AT.tagChecksum)), AT.tagChecksum);
  return frame;
}
