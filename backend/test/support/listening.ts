/** Judges audio by decoding and measuring it. */
import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gainToDb, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { ChannelMeter, measurementOf } from '@mynah/core/audio/meter';
import { withScratchFile } from '../../src/scratch';

export const ffmpeg = (...args: string[]) =>
  promisify(execFile)('ffmpeg', ['-hide_banner', '-nostdin', '-nostats', '-y', ...args], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });

/** The channels of a file at 44.1 kHz. Any complaint of the decoder is an error. */
export async function decodeAudio(path: string, channels = 2): Promise<Float32Array[]> {
  const raw = ['-ar', `${SAMPLE_RATE}`, '-ac', `${channels}`, '-f', 'f32le', '-flush_packets', '0', '-'];
  const { stdout, stderr } = await ffmpeg('-v', 'error', '-i', path, ...raw);
  if (stderr.length > 0) throw new Error(stderr.toString());
  const interleaved = new Float32Array(new Uint8Array(stdout).buffer);
  return Array.from({ length: channels }, (_, channel) => {
    const samples = new Float32Array(interleaved.length / channels);
    for (let at = 0; at < samples.length; at++) samples[at] = interleaved[at * channels + channel];
    return samples;
  });
}

/** Downloads with no header, as a plain player does, and decodes. */
export const decodeAddress = (url: string, channels = 2) =>
  withScratchFile(async (path) => {
    await writeFile(path, (await fetch(url)).body!);
    return decodeAudio(path, channels);
  });

/** By ffmpeg's meter, which shares no code with ours. */
export async function loudnessOfFile(path: string) {
  const { stderr } = await ffmpeg('-i', path, '-af', 'ebur128=peak=true:framelog=verbose', '-f', 'null', '-');
  const summary = stderr.toString().split('Summary:').at(-1)!;
  return { lufs: Number(/I: +(\S+)/.exec(summary)![1]), truePeakDb: Number(/Peak: +(\S+)/.exec(summary)![1]) };
}

export const between = (samples: Float32Array, fromSecond: number, toSecond: number) =>
  samples.subarray(Math.round(fromSecond * SAMPLE_RATE), Math.round(toSecond * SAMPLE_RATE));

/** The loudness of one channel heard in both ears. */
export function lufsOf(samples: Float32Array): number {
  const meter = new ChannelMeter().read(samples);
  return measurementOf(meter, meter).lufs ?? -Infinity;
}

export const rmsDb = (samples: Float32Array) =>
  gainToDb(Math.sqrt(samples.reduce((energy, sample) => energy + sample * sample, 0) / samples.length));

export const snrDb = (heard: Float32Array, meant: Float32Array) =>
  rmsDb(meant) - rmsDb(heard.map((sample, at) => sample - meant[at]));

/** The height of a sine of one pitch, whatever else sounds with it. */
export function toneDb(samples: Float32Array, hz: number): number {
  let [real, imaginary] = [0, 0];
  for (let at = 0; at < samples.length; at++) {
    const windowed = samples[at] * Math.sin((Math.PI * at) / samples.length) ** 2;
    real += windowed * Math.cos((2 * Math.PI * hz * at) / SAMPLE_RATE);
    imaginary += windowed * Math.sin((2 * Math.PI * hz * at) / SAMPLE_RATE);
  }
  return gainToDb((4 * Math.hypot(real, imaginary)) / samples.length);
}

/** The sharpest bend in the wave. A click is a bend far sharper than the sound's own. */
export const sharpestBend = (samples: Float32Array) =>
  samples
    .subarray(2)
    .reduce((most, sample, at) => Math.max(most, Math.abs(sample - 2 * samples[at + 1] + samples[at])), 0);
