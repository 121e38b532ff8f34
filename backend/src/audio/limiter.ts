import { dbToGain, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { CEILING_DB } from '@mynah/core/mix/levels';

// ffmpeg's own limiter watches samples only, and lets claps and sibilants out of the MP3 above full scale.

const CEILING = dbToGain(CEILING_DB);
/** Hiss is coded more roughly than tones, so a peak counts as higher by this share of the steepest step near it. */
const ROUGHNESS_SHARE = 0.4;
/** Around samples lower than this, the wave cannot reach the ceiling. */
const WORTH_A_LOOK = CEILING / 2;

/** The gain is decided once per cell of 1.5 ms, and moves in a straight line across it. */
const CELL_SAMPLES = 64;
const ATTACK_CELLS = 3;
/** Longer than one cycle of a deep voice, so that the gain does not follow the wave itself. */
const HOLD_CELLS = 9;
const RELEASE_CELLS = 28;

/** A sample's gain depends on no audio further away than this, so blocks with such margins are limited alike. */
export const LIMITER_REACH = (HOLD_CELLS + RELEASE_CELLS + 2) * CELL_SAMPLES;

const OVERSAMPLING = 4;
const TAPS = 16;
const ENCODER_LOW_PASS_HZ = 16_500;

/** Windowed sinc filters that give the wave at and between samples, as it is after the encoder's low-pass. */
const INTERPOLATORS = Array.from({ length: OVERSAMPLING }, (_, phase) =>
  Float64Array.from({ length: TAPS }, (_, tap) => {
    const angle = Math.PI * (tap + 1 - TAPS / 2 - phase / OVERSAMPLING);
    const band = (2 * ENCODER_LOW_PASS_HZ) / SAMPLE_RATE;
    return angle === 0 ? band : (Math.sin(band * angle) / angle) * Math.cos(angle / TAPS) ** 2;
  }),
);

function truePeakAfter(stereo: Float32Array, at: number): number {
  let peak = 0;
  for (const taps of INTERPOLATORS) {
    let value = 0;
    for (let tap = 0; tap < TAPS; tap++) value += taps[tap]! * stereo[at + 2 * (tap + 1) - TAPS]!;
    peak = Math.max(peak, Math.abs(value));
  }
  return peak;
}

/** Most audio is far below the ceiling, and meets only this loop. */
function nextLoudCell(stereo: Float32Array, cell: number, threshold = WORTH_A_LOOK): number {
  const { length } = stereo;
  let at = 2 * cell * CELL_SAMPLES;
  while (at < length && Math.abs(stereo[at]!) < threshold) at++;
  return Math.floor(at / (2 * CELL_SAMPLES));
}

/** How high a cell is expected to reach once it has been encoded and decoded. */
function expectedPeak(stereo: Float32Array, cell: number): number {
  const from = Math.max(2 * cell * CELL_SAMPLES, TAPS);
  const to = Math.min(2 * (cell + 1) * CELL_SAMPLES, stereo.length - TAPS);
  let peak = 0;
  for (let at = from; at < to; at++) {
    const height = Math.abs(stereo[at]!);
    if (height < WORTH_A_LOOK || height < Math.abs(stereo[at - 2]!) || height < Math.abs(stereo[at + 2]!)) continue;
    peak = Math.max(peak, height, truePeakAfter(stereo, at - 2), truePeakAfter(stereo, at));
  }
  let steepest = 0;
  for (let at = from; at < to; at++) steepest = Math.max(steepest, Math.abs(stereo[at]! - stereo[at - 2]!));
  return peak + ROUGHNESS_SHARE * steepest;
}

/** Lowers the gains at the edges of cells, so that all of `cell` is at `needed` or under. */
function dip(gains: Float64Array, cell: number, needed: number) {
  const last = Math.min(cell + HOLD_CELLS + RELEASE_CELLS, gains.length - 1);
  for (let edge = Math.max(0, cell - ATTACK_CELLS); edge <= last; edge++) {
    const recovered = Math.max((cell - edge) / ATTACK_CELLS, (edge - cell - HOLD_CELLS) / RELEASE_CELLS, 0);
    gains[edge] = Math.min(gains[edge]!, needed + (1 - needed) * recovered);
  }
}

function scaleCell(stereo: Float32Array, cell: number, from: number, to: number) {
  for (let sample = 0, at = 2 * cell * CELL_SAMPLES; sample < CELL_SAMPLES; sample++, at += 2) {
    const gain = from + ((to - from) * sample) / CELL_SAMPLES;
    stereo[at]! *= gain;
    stereo[at + 1]! *= gain;
  }
}

/** Turns interleaved stereo down around its peaks, in place, and leaves all else untouched. */
export function limit(stereo: Float32Array): Float32Array {
  const cells = Math.floor(stereo.length / (2 * CELL_SAMPLES));
  const gains = new Float64Array(cells + 1).fill(1);
  for (let cell = nextLoudCell(stereo, 0); cell < cells; cell = nextLoudCell(stereo, cell + 1)) {
    const peak = expectedPeak(stereo, cell);
    if (peak > CEILING) dip(gains, cell, CEILING / peak);
  }
  for (let cell = 0; cell < cells; cell++) {
    if (gains[cell]! < 1 || gains[cell + 1]! < 1) scaleCell(stereo, cell, gains[cell]!, gains[cell + 1]!);
  }
  return stereo;
}
