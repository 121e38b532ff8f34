import { dbToGain, LEVEL_STEP_MS } from '@mynah/core/audio/loudness';
import { levelsOf, type Measurement } from '@mynah/core/audio/source';
import { writeMp3 } from './mp3/lame';
import { msToSamples, type Pcm } from './pcm';
import { BINS, Spectrum, WINDOW_SAMPLES } from './spectrum';
import type { Work } from './work';

const HOP_SAMPLES = WINDOW_SAMPLES / 2;
const BLOCK_SAMPLES = 32 * HOP_SAMPLES;
const CLEANED_KBPS = 160;

/** Quieter than any room: a muted microphone, or silence that an editor put in. */
const DEAD_AIR_LUFS = -95;
const NOISE_SPREAD_DB = 3;
/** Anything closer than this to the take's own loudness may be its speech. */
const NOISE_UNDER_SPEECH_DB = 5;
const MOST_NOISE_WINDOWS = 400;

/** A little of the room is left in. Taking all of it makes a voice sound under water. */
const LOWEST_GAIN = dbToGain(-18);
/** How much the last window counts in judging this one. It keeps stray bins of noise from chirping. */
const STEADINESS = 0.94;

/** The steps of the measurement in which only the room is heard. */
function quietSteps(measurement: Measurement): number[] {
  const levels = levelsOf(measurement).slice(0, -1);
  const live = Float32Array.from(levels.filter((level) => level > DEAD_AIR_LUFS)).sort();
  const floor = live[Math.floor(live.length * 0.05)] ?? DEAD_AIR_LUFS;
  const loudest = Math.min(floor + NOISE_SPREAD_DB, (measurement.lufs ?? Infinity) - NOISE_UNDER_SPEECH_DB);
  const steps = levels.flatMap((level, step) => (level > DEAD_AIR_LUFS && level <= loudest ? step : []));
  return steps.filter((_, index) => index % Math.ceil(steps.length / MOST_NOISE_WINDOWS) === 0);
}

/** The room's power in each bin. A take with no quiet moment gives none, and so stays as it is. */
async function noiseProfile(pcm: Pcm, measurement: Measurement): Promise<Float64Array> {
  const spectrum = new Spectrum(pcm.channels);
  const space = new Float32Array(2 * WINDOW_SAMPLES);
  const profile = new Float64Array(BINS).fill(Number.EPSILON);
  const steps = quietSteps(measurement);
  for (const step of steps) {
    const from = msToSamples((step + 0.5) * LEVEL_STEP_MS) - HOP_SAMPLES;
    const powers = spectrum.analyse(await pcm.read(from, WINDOW_SAMPLES, space));
    powers.forEach((power, bin) => (profile[bin]! += power / steps.length));
  }
  return profile;
}

/** A Wiener filter, which judges speech against noise by Ephraim and Malah's decision-directed rule. */
function wienerGains(noise: Float64Array) {
  const gains = new Float64Array(BINS);
  const lastSpeech = new Float64Array(BINS);
  return (powers: Float64Array) => {
    for (let bin = 0; bin < BINS; bin++) {
      const speech = STEADINESS * lastSpeech[bin]! + (1 - STEADINESS) * Math.max(0, powers[bin]! - noise[bin]!);
      const gain = speech / (speech + noise[bin]!);
      lastSpeech[bin] = gain * gain * powers[bin]!;
      gains[bin] = Math.max(gain, LOWEST_GAIN);
    }
    return gains;
  };
}

/** Each call takes one hop of audio, and overwrites it with the cleaned hop before it. */
function hopCleaner(channels: number, noise: Float64Array) {
  const spectrum = new Spectrum(channels);
  const gainsFor = wienerGains(noise);
  const heard = new Float32Array(WINDOW_SAMPLES * channels);
  const cleaned = new Float32Array(WINDOW_SAMPLES * channels);
  return (hop: Float32Array) => {
    heard.copyWithin(0, hop.length).set(hop, hop.length);
    cleaned.copyWithin(0, hop.length).fill(0, hop.length);
    spectrum.addScaled(gainsFor(spectrum.analyse(heard)), cleaned);
    hop.set(cleaned.subarray(0, hop.length));
  };
}

async function* cleanedBlocks(pcm: Pcm, measurement: Measurement, { onProgress }: Work): AsyncGenerator<Float32Array> {
  const { channels } = pcm;
  const clean = hopCleaner(channels, await noiseProfile(pcm, measurement));
  const space = new Float32Array(2 * BLOCK_SAMPLES);
  const hopLength = HOP_SAMPLES * channels;
  // The result is one hop late, so one more is read at the end and the first is dropped.
  const end = pcm.length + HOP_SAMPLES;
  for (let from = 0; from < end; from += BLOCK_SAMPLES) {
    const block = await pcm.read(from, BLOCK_SAMPLES, space);
    for (let at = 0; at < block.length; at += hopLength) clean(block.subarray(at, at + hopLength));
    yield block.subarray(from === 0 ? hopLength : 0, (end - from) * channels);
    onProgress?.(from / end);
  }
}

/** Writes an MP3 of a take with its steady noise turned down, and with exactly its length and timing. */
export function writeCleaned(pcm: Pcm, measurement: Measurement, path: string, work: Work): Promise<void> {
  const { channels, length } = pcm;
  return writeMp3({ blocks: cleanedBlocks(pcm, measurement, work), channels, length }, CLEANED_KBPS, path, work.signal);
}
