import { run } from '../ffmpeg';
import { samplesToMs } from '../pcm';
import { wavStream } from '../wav';
import { EPISODE_KBPS } from './frames';

/** Up to 160 kbps LAME scales its input by 0.95. Undoing that keeps levels as they were measured. */
const LEVEL_FILTER = `volume=${1 / 0.95}`;
/** ffmpeg takes raw samples 40 ms at a time, at a cost for each packet. With WAV it can be told the size. */
const PACKET_BYTES = 2 ** 19;
const STARTUP_ALLOWANCE_MS = 60_000;

export interface Samples {
  /** Interleaved, at 44.1 kHz. */
  blocks: AsyncIterable<Float32Array>;
  channels: number;
  length: number;
}

function encode({ blocks, channels, length }: Samples, kbps: number, output: string[], signal?: AbortSignal) {
  const args = [
    ...['-filter_threads', '1', '-protocol_whitelist', 'pipe', '-probesize', '32'],
    ...['-f', 'wav', '-ignore_length', '1', '-max_size', `${PACKET_BYTES}`, '-i', 'pipe:0'],
    ...['-af', LEVEL_FILTER, '-c:a', 'libmp3lame', '-b:a', `${kbps}k`, '-f', 'mp3', ...output],
  ];
  // An encoder that falls behind real time is stuck.
  const timeLimitMs = STARTUP_ALLOWANCE_MS + samplesToMs(length);
  return run('ffmpeg', args, { input: wavStream(blocks, channels), signal, timeLimitMs });
}

/** A constant-rate MP3 file, in which every player seeks exactly and which decodes to exactly the same length. */
export async function writeMp3(samples: Samples, kbps: number, path: string, signal?: AbortSignal): Promise<void> {
  await encode(samples, kbps, ['-y', `file:${path}`], signal);
}

/** Bare frames of an episode's format, with no tags and no Info frame. */
export async function encodeFrames(samples: Samples, signal?: AbortSignal): Promise<Buffer> {
  const bare = ['-write_xing', '0', '-id3v2_version', '0', '-flush_packets', '0', 'pipe:1'];
  return (await encode(samples, EPISODE_KBPS, bare, signal)).output;
}
