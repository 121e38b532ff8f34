import { sum } from '@mynah/core/numbers';

const SAMPLE_RATES = [96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000];
const SAMPLES_PER_FRAME = 1024;
const ADTS_HEADER_BYTES = 7;
const ONE = 0x10000;

const u16 = (...values: number[]) => values.flatMap((value) => [value >>> 8, value & 255]);
const u32 = (...values: number[]) => values.flatMap((value) => u16(value >>> 16, value & 0xffff));
const zeros = (count: number) => Array<number>(count).fill(0);
const ascii = (text: string) => [...text].map((letter) => letter.charCodeAt(0));
const descriptor = (tag: number, ...parts: number[][]) => [tag, parts.flat().length, ...parts.flat()];

function joined(parts: ArrayLike<number>[]) {
  const whole = new Uint8Array(sum(parts.map(({ length }) => length)));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

const box = (type: string, ...parts: ArrayLike<number>[]) =>
  joined([u32(8 + sum(parts.map(({ length }) => length))), ascii(type), ...parts]);

/** One that begins with a version and flags, all zero. */
const fullBox = (type: string, ...parts: ArrayLike<number>[]) => box(type, u32(0), ...parts);

const FILE_TYPE = box('ftyp', ascii('M4A '), u32(0), ascii('M4A isom'));
const UNTURNED = u32(ONE, 0, 0, 0, ONE, 0, 0, 0, 0x40000000);

/** Repacks the AAC frames of an ADTS stream as an M4A (ISO/IEC 14496-12 and -14): `head`, all the audio, then `index`. */
export class M4aPacker {
  private readonly frameSizes: number[] = [];
  private format = { profile: 0, rateIndex: 0, channels: 0 };

  /** Takes the whole frames that `bytes` begins with. Returns their audio, and how many bytes they were. */
  take(bytes: Uint8Array) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    const frames: Uint8Array[] = [];
    let at = 0;
    while (at + ADTS_HEADER_BYTES <= bytes.length) {
      const fixed = view.getUint32(at);
      const headerBytes = ADTS_HEADER_BYTES + (fixed & 0x10000 ? 0 : 2);
      const frameBytes = (view.getUint32(at + 2) >>> 5) & 0x1fff;
      if (fixed >>> 20 !== 0xfff || frameBytes <= headerBytes || at + frameBytes > bytes.length) break;
      this.format = { profile: ((fixed >>> 14) & 3) + 1, rateIndex: (fixed >>> 10) & 15, channels: (fixed >>> 6) & 7 };
      frames.push(bytes.subarray(at + headerBytes, at + frameBytes));
      this.frameSizes.push(frameBytes - headerBytes);
      at += frameBytes;
    }
    return { audio: joined(frames), takenBytes: at };
  }

  /** Always of one length, so it can be written first and again once the audio's size is known. */
  head() {
    return joined([FILE_TYPE, u32(8 + sum(this.frameSizes)), ascii('mdat')]);
  }

  index() {
    const rate = SAMPLE_RATES[this.format.rateIndex]!;
    const samples = this.frameSizes.length * SAMPLES_PER_FRAME;
    const inThisFile = box('dinf', fullBox('dref', u32(1), box('url ', u32(1))));
    const media = box(
      'mdia',
      fullBox('mdhd', u32(0, 0, rate, samples), u16(0x55c4, 0)),
      fullBox('hdlr', u32(0), ascii('soun'), zeros(13)),
      box('minf', fullBox('smhd', u32(0)), inThisFile, this.frameTable(rate)),
    );
    const track = box('tkhd', u32(3, 0, 0, 1, 0, samples, 0, 0), u16(0, 0, 0x100, 0), UNTURNED, u32(0, 0));
    const movie = fullBox('mvhd', u32(0, 0, rate, samples, ONE), u16(0x100), zeros(10), UNTURNED, zeros(24), u32(2));
    return box('moov', movie, box('trak', track, media));
  }

  private frameTable(rate: number) {
    const { profile, rateIndex, channels } = this.format;
    const count = this.frameSizes.length;
    const aacSetup = descriptor(5, u16((profile << 11) | (rateIndex << 7) | (channels << 3)));
    const stream = descriptor(3, zeros(3), descriptor(4, [0x40, 0x15], zeros(11), aacSetup), descriptor(6, [2]));
    const sizes = new DataView(new ArrayBuffer(4 * count));
    this.frameSizes.forEach((size, frame) => sizes.setUint32(4 * frame, size));
    return box(
      'stbl',
      fullBox(
        'stsd',
        u32(1),
        box('mp4a', zeros(6), u16(1, 0, 0, 0, 0, channels, 16, 0, 0, rate, 0), fullBox('esds', stream)),
      ),
      fullBox('stts', u32(1, count, SAMPLES_PER_FRAME)),
      fullBox('stsc', u32(1, 1, count, 1)),
      fullBox('stsz', u32(0, count), new Uint8Array(sizes.buffer)),
      fullBox('stco', u32(1, this.head().length)),
    );
  }
}
