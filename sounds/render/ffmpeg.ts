import { execFileSync } from 'node:child_process';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { silence, type Stereo } from './dsp/stereo';

const RAW = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2'];
const TIME_LIMIT_MS = 10 * 60_000;

const ffmpeg = (args: string[], input?: Uint8Array) =>
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], { input, maxBuffer: Infinity, timeout: TIME_LIMIT_MS });

export function decode(file: string): Stereo {
  const frames = new Float32Array(new Uint8Array(ffmpeg(['-i', file, ...RAW, '-'])).buffer);
  const [left, right] = silence(frames.length / 2);
  for (let i = 0; i < left.length; i++) {
    left[i] = frames[2 * i]!;
    right[i] = frames[2 * i + 1]!;
  }
  return [left, right];
}

/** Written to a file, an MP3 gets the header that lets it decode to its exact length. */
export function encode([left, right]: Stereo, file: string, kbps: number) {
  const frames = new Float32Array(left.length * 2);
  for (let i = 0; i < left.length; i++) {
    frames[2 * i] = left[i]!;
    frames[2 * i + 1] = right[i]!;
  }
  ffmpeg([...RAW, '-i', '-', '-c:a', 'libmp3lame', '-b:a', `${kbps}k`, file], new Uint8Array(frames.buffer));
}
