import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { silence, type Stereo } from './dsp/stereo';

const RAW = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '2'];
const TIME_LIMIT_MS = 10 * 60_000;

interface Conversion {
  content: NodeJS.ArrayBufferView;
  from: string[];
  to: string[];
}

/** One ffmpeg does them all, because starting it costs as much as encoding seven seconds. */
function convert(conversions: readonly Conversion[]): Buffer[] {
  const cwd = mkdtempSync(path.join(tmpdir(), 'mynah-sounds-'));
  try {
    conversions.forEach(({ content }, index) => writeFileSync(path.join(cwd, `${index}.in`), content));
    const inputs = conversions.flatMap(({ from }, index) => [...from, '-i', `${index}.in`]);
    const outputs = conversions.flatMap(({ to }, index) => ['-map', `${index}:a`, ...to, `${index}.out`]);
    execFileSync('ffmpeg', ['-v', 'error', ...inputs, ...outputs], { cwd, timeout: TIME_LIMIT_MS });
    return conversions.map((_, index) => readFileSync(path.join(cwd, `${index}.out`)));
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

function interleaved([left, right]: Stereo): Float32Array {
  const frames = new Float32Array(left.length * 2);
  for (let i = 0; i < left.length; i++) {
    frames[2 * i] = left[i]!;
    frames[2 * i + 1] = right[i]!;
  }
  return frames;
}

function separated({ buffer, byteOffset, byteLength }: Buffer): Stereo {
  const frames = new Float32Array(buffer, byteOffset, byteLength / Float32Array.BYTES_PER_ELEMENT);
  const [left, right] = silence(frames.length / 2);
  for (let i = 0; i < left.length; i++) {
    left[i] = frames[2 * i]!;
    right[i] = frames[2 * i + 1]!;
  }
  return [left, right];
}

export const decodeAll = (contents: readonly Buffer[]) =>
  convert(contents.map((content) => ({ content, from: [], to: RAW }))).map(separated);

export const decode = (file: string) => decodeAll([readFileSync(file)])[0]!;

/** Written to a file, an MP3 gets the header that lets it decode to its exact length. */
export const encodeAll = (clips: readonly { audio: Stereo; kbps: number }[]) =>
  convert(
    clips.map(({ audio, kbps }) => ({
      content: interleaved(audio),
      from: RAW,
      to: ['-c:a', 'libmp3lame', '-b:a', `${kbps}k`, '-f', 'mp3'],
    })),
  );
