import { open } from 'node:fs/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { ChannelMeter, measurementOf } from '@mynah/core/audio/meter';
import type { Measurement } from '@mynah/core/audio/source';
import { sum } from '@mynah/core/numbers';
import { run } from './ffmpeg';
import { CONTAINERS, guardedInput } from './formats';
import { Pcm, SAMPLE_BYTES, type PcmLayout } from './pcm';
import { blameFile, probe, seeksEverywhere } from './probe';
import { AudioRejection, LONGEST_SOURCE_HOURS } from './rejection';

const TIME_LIMIT_MS = 30 * 60_000;
const LONGEST_SECONDS = LONGEST_SOURCE_HOURS * 3600;
/** A fourth-order Butterworth high-pass, well below the lowest voice. */
const RUMBLE_FILTER = 'highpass=f=40:w=0.5412:precision=f64,highpass=f=40:w=1.3066:precision=f64';
/** A channel with under this share of the other's energy (15 dB less) carries only hiss or crosstalk. */
const DEAD_CHANNEL_SHARE = 0.03;

export interface MeasuredAudio {
  measurement: Measurement;
  /** Of the content, whatever the file was called. */
  contentType: string;
  extension: string;
  /** The file as it is sounds as it will in the merge, and seeks exactly on every platform. Others need a preview copy. */
  playsEverywhere: boolean;
}

interface DecodeOptions {
  mastered: boolean;
  signal?: AbortSignal;
}

function decodeArgs(path: string, pcmPath: string, channels: number, mastered: boolean): string[] {
  return [
    ...['-filter_threads', '1', ...guardedInput(path)],
    ...['-map', '0:a:0', ...(mastered ? [] : ['-af', RUMBLE_FILTER]), '-ar', `${SAMPLE_RATE}`, '-ac', `${channels}`],
    ...['-fs', `${(LONGEST_SECONDS + 1) * SAMPLE_RATE * channels * SAMPLE_BYTES}`],
    ...['-f', 'f32le', '-y', `file:${pcmPath}`],
  ];
}

async function meterChannels(pcm: Pcm, signal?: AbortSignal): Promise<ChannelMeter[]> {
  const meters = Array.from({ length: pcm.channels }, () => new ChannelMeter());
  for await (const block of pcm.blocks(signal)) {
    meters.forEach((meter, channel) => meter.read(block, channel, pcm.channels));
  }
  return meters;
}

function onlyLiveChannel([left = 0, right = left]: number[]): number | undefined {
  if (right < left * DEAD_CHANNEL_SHARE) return 0;
  return left < right * DEAD_CHANNEL_SHARE ? 1 : undefined;
}

async function measurePcm(pcmPath: string, storedChannels: number, { mastered, signal }: DecodeOptions) {
  const file = await open(pcmPath);
  try {
    const length = (await file.stat()).size / (storedChannels * SAMPLE_BYTES);
    if (length < SAMPLE_RATE / 1000) throw new AudioRejection('empty_file');
    if (length > LONGEST_SECONDS * SAMPLE_RATE) throw new AudioRejection('audio_too_long');
    const meters = await meterChannels(new Pcm(file, { length, storedChannels }), signal);
    const energies = meters.map((meter) => sum(meter.energies));
    if (!Number.isFinite(sum(energies))) throw new AudioRejection('damaged_audio');
    const onlyChannel = mastered ? undefined : onlyLiveChannel(energies);
    const measurement = measurementOf(meters.at(onlyChannel ?? 0)!, meters.at(onlyChannel ?? -1)!);
    return { measurement, layout: { length, storedChannels, onlyChannel } };
  } finally {
    await file.close();
  }
}

/** Decodes a file into `pcmPath` and measures the result. The same file always gives the same samples. */
export async function decode(
  path: string,
  pcmPath: string,
  options: DecodeOptions,
): Promise<{ measured: MeasuredAudio; layout: PcmLayout }> {
  const { mastered, signal } = options;
  const probed = await probe(path, signal);
  const channels = Math.min(probed.audio.channels, 2);
  await run('ffmpeg', decodeArgs(path, pcmPath, channels, mastered), { timeLimitMs: TIME_LIMIT_MS, signal }).catch(
    (error: unknown) => blameFile(error, 'damaged_audio'),
  );
  const { measurement, layout } = await measurePcm(pcmPath, channels, options);
  const keepsChannels = layout.onlyChannel === undefined && channels === probed.audio.channels;
  const playsEverywhere = keepsChannels && seeksEverywhere(probed, measurement.durationMs);
  return { measured: { measurement, ...CONTAINERS[probed.container], playsEverywhere }, layout };
}
