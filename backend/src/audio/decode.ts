import { open, type FileHandle } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { ChannelMeter, measurementOf } from '@mynah/core/audio/meter';
import type { Measurement } from '@mynah/core/audio/source';
import { sum } from '@mynah/core/numbers';
import { run } from './ffmpeg';
import { CONTAINERS, guardedInput } from './formats';
import { Pcm, SAMPLE_BYTES, type PcmLayout } from './pcm';
import { blameFile, probe, seeksEverywhere } from './probe';
import { AudioRejection, LONGEST_SOURCE_HOURS } from './rejection';
import { outrunsHeader } from './wav';

const TIME_LIMIT_MS = 30 * 60_000;
const CATCH_UP_EVERY_MS = 20;
const LONGEST_SECONDS = LONGEST_SOURCE_HOURS * 3600;
/** A fourth-order Butterworth high-pass, well below the lowest voice. */
const RUMBLE_FILTER = 'highpass=f=40:w=0.5412:precision=f64,highpass=f=40:w=1.3066:precision=f64';
/** A channel with under this share of the other's energy (15 dB less) carries only hiss or crosstalk. */
const DEAD_CHANNEL_SHARE = 0.03;
/** Whether two channels cancel shows in a few of their samples. */
const COMPARED_EVERY = 31;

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

/** ffmpeg's own downmix takes a recorder's tracks for surround sound: it drops one as the bass, and refuses over eight. */
function downmixOf(tracks: number): string {
  const centred = Array.from({ length: tracks - 2 }, (_, index) => `+0.707*c${index + 2}`).join('');
  return `aformat=fltp,pan=stereo|c0=c0${centred}|c1=c1${centred}`;
}

function decodeArgs(path: string, pcmPath: string, channels: number, filters: string[]): string[] {
  return [
    ...['-filter_threads', '1', ...guardedInput(path)],
    ...['-map', '0:a:0', '-af', filters.join() || 'anull', '-ar', `${SAMPLE_RATE}`, '-ac', `${channels}`],
    ...['-fs', `${(LONGEST_SECONDS + 1) * SAMPLE_RATE * channels * SAMPLE_BYTES}`],
    ...['-f', 'f32le', '-y', `file:${pcmPath}`],
  ];
}

/** The energies of the sum and of the difference of two channels. */
class PhaseMeter {
  mid = 0;
  side = 0;

  read(stereo: Float32Array) {
    for (let at = 0; at < stereo.length; at += 2 * COMPARED_EVERY) {
      this.mid += (stereo[at]! + stereo[at + 1]!) ** 2;
      this.side += (stereo[at]! - stereo[at + 1]!) ** 2;
    }
  }
}

/** Follows the file as the decoder writes it, so that the two work side by side. */
async function meterChannels(file: FileHandle, storedChannels: number, decoding: Promise<unknown>) {
  const meters = Array.from({ length: storedChannels }, () => new ChannelMeter());
  const phase = new PhaseMeter();
  const decoded = decoding.then(() => true);
  for (let isWhole = false; !isWhole;) {
    isWhole = await Promise.race([decoded, setTimeout(CATCH_UP_EVERY_MS, false)]);
    const length = Math.floor((await file.stat()).size / (storedChannels * SAMPLE_BYTES));
    for await (const block of new Pcm(file, { length, storedChannels }).blocks(meters[0]!.samples)) {
      meters.forEach((meter, channel) => meter.read(block, channel, storedChannels));
      if (storedChannels === 2) phase.read(block);
    }
  }
  return { meters, phase };
}

/** A balanced microphone in a stereo input gives two opposite channels, which cancel in a phone's one speaker. */
function onlyLiveChannel([left = 0, right = left]: number[], { mid, side }: PhaseMeter): number | undefined {
  if (right < left * DEAD_CHANNEL_SHARE || mid < side * DEAD_CHANNEL_SHARE) return 0;
  return left < right * DEAD_CHANNEL_SHARE ? 1 : undefined;
}

function judge(meters: ChannelMeter[], phase: PhaseMeter, mastered: boolean) {
  const length = meters[0]!.samples;
  const energies = meters.map((meter) => sum(meter.energies));
  if (length < SAMPLE_RATE / 1000) throw new AudioRejection('empty_file');
  if (length > LONGEST_SECONDS * SAMPLE_RATE) throw new AudioRejection('audio_too_long');
  if (!Number.isFinite(sum(energies))) throw new AudioRejection('damaged_audio');
  const onlyChannel = mastered ? undefined : onlyLiveChannel(energies, phase);
  const measurement = measurementOf(meters.at(onlyChannel ?? 0)!, meters.at(onlyChannel ?? -1)!);
  return { measurement, layout: { length, storedChannels: meters.length, onlyChannel } };
}

/** Decodes a file into `pcmPath` and measures the result. The same file always gives the same samples. */
export async function decode(
  path: string,
  pcmPath: string,
  { mastered, signal }: DecodeOptions,
): Promise<{ measured: MeasuredAudio; layout: PcmLayout }> {
  const probed = await probe(path, signal);
  const channels = Math.min(probed.audio.channels, 2);
  const filters = [
    ...(channels < probed.audio.channels ? [downmixOf(probed.audio.channels)] : []),
    ...(mastered ? [] : [RUMBLE_FILTER]),
  ];
  const readsOn = probed.container === 'wav' && (await outrunsHeader(path));
  const args = [...(readsOn ? ['-ignore_length', '1'] : []), ...decodeArgs(path, pcmPath, channels, filters)];
  const file = await open(pcmPath, 'w+');
  const decoding = run('ffmpeg', args, { timeLimitMs: TIME_LIMIT_MS, signal });
  const { meters, phase } = await meterChannels(file, channels, decoding)
    .catch((error: unknown) => blameFile(error, 'damaged_audio'))
    .finally(() => file.close());
  const { measurement, layout } = judge(meters, phase, mastered);
  const keepsChannels = layout.onlyChannel === undefined && channels === probed.audio.channels;
  const playsEverywhere = keepsChannels && seeksEverywhere(probed, measurement.durationMs);
  return { measured: { measurement, ...CONTAINERS[probed.container], playsEverywhere }, layout };
}
