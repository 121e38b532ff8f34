import type { PackClip } from '@mynah/core/library/pack';
import { clamp } from '@mynah/core/numbers';
import sharp from 'sharp';
import { cachePath } from '../pack/cache';
import { bandsFrom, levelsIn, spectra } from '../render/dsp/spectrum';
import { secondsOf } from '../render/dsp/stereo';
import { decode } from '../render/ffmpeg';

const SHEET_WIDTH = 1600;
const ROWS_PER_OCTAVE = 24;
const BANDS = bandsFrom(32, 9 * ROWS_PER_OCTAVE, ROWS_PER_OCTAVE).reverse();
const LABEL_HEIGHT = 20;
const DEPTH_DB = 70;

/** Black through red and yellow to white. */
const heat = (share: number) => [2.2 * share, 2.2 * share - 0.9, 4 * share - 3].map((part) => 255 * clamp(part, 0, 1));

function tileOf({ id, file }: PackClip, width: number, left: number, top: number) {
  const audio = decode(cachePath(file));
  const seconds = secondsOf(audio);
  const frames = spectra(audio, width, seconds > 8 ? 8192 : 1024).map((spectrum) => levelsIn(spectrum, BANDS));
  const floor = Math.max(...frames.map((levels) => Math.max(...levels))) - DEPTH_DB;
  const pixels = BANDS.flatMap((_, band) => frames.flatMap((levels) => heat((levels[band]! - floor) / DEPTH_DB)));
  const text = `<text y="15" fill="white" font-family="sans-serif" font-size="14">${id}, ${seconds.toFixed(1)} s</text>`;
  const raw = { width, height: BANDS.length, channels: 3 as const };
  return [
    { input: Buffer.from(`<svg width="${width}" height="${LABEL_HEIGHT}">${text}</svg>`), left, top },
    { input: Buffer.from(pixels), raw, left, top: top + LABEL_HEIGHT },
  ];
}

/** Draws clips side by side, each from 32 Hz to 16 kHz in even octaves. */
export default async function draw({ clips, columns, file }: { clips: PackClip[]; columns: number; file: string }) {
  const [width, height] = [SHEET_WIDTH / columns, BANDS.length + LABEL_HEIGHT];
  const tiles = clips.flatMap((clip, index) =>
    tileOf(clip, width - 6, (index % columns) * width, Math.floor(index / columns) * height),
  );
  const size = { width: SHEET_WIDTH, height: Math.ceil(clips.length / columns) * height };
  await sharp({ create: { ...size, channels: 3, background: '#223' } })
    .composite(tiles)
    .toFile(file);
}
