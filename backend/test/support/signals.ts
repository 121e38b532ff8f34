/** Audio for tests and benchmarks: mono samples at 44.1 kHz, the same for the same seed. */
import { dbToGain, SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { sum } from '@mynah/core/numbers';
import { run } from '../../src/audio/ffmpeg';

const TURN = 2 * Math.PI;

/** The first three formants of five vowels, in Hz. */
const VOWELS = [
  [730, 1090, 2440],
  [530, 1840, 2480],
  [390, 1990, 2550],
  [570, 840, 2410],
  [440, 1020, 2240],
];

/** Numbers between 0 and 1. */
export function randomFrom(seed: number) {
  let state = 1 + ((seed * 1_000_003) % 2_147_483_646);
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

export function signal(seconds: number, sampleAt: (second: number) => number): Float32Array {
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE));
  for (let at = 0; at < samples.length; at++) samples[at] = sampleAt(at / SAMPLE_RATE);
  return samples;
}

export const silence = (seconds: number) => signal(seconds, () => 0);

export const tone = (seconds: number, hz: number, height = 0.2) =>
  signal(seconds, (second) => height * Math.sin(TURN * hz * second));

export function noise(seconds: number, height = 0.2, seed = 1): Float32Array {
  const random = randomFrom(seed);
  return signal(seconds, () => height * (2 * random() - 1));
}

export function louder(samples: Float32Array, db: number): Float32Array {
  const gain = dbToGain(db);
  return samples.map((sample) => sample * gain);
}

/** As long as the first. */
export const mixed = (first: Float32Array, second: Float32Array) =>
  first.map((sample, at) => sample + (second[at] ?? 0));

export function joined(...parts: Float32Array[]): Float32Array {
  const whole = new Float32Array(sum(parts.map(({ length }) => length)));
  parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
  return whole;
}

function resonator(hz: number, widthHz: number) {
  const radius = Math.exp((-Math.PI * widthHz) / SAMPLE_RATE);
  const feedback = 2 * radius * Math.cos((TURN * hz) / SAMPLE_RATE);
  const past = new Float64Array(2);
  return (sample: number) => {
    const value = sample + feedback * past[0] - radius * radius * past[1];
    past[1] = past[0];
    return (past[0] = value);
  };
}

/** Swells to `height` and dies away. */
function shaped(samples: Float32Array, height: number): Float32Array {
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample, at) => (sample / peak) * height * Math.sqrt(Math.sin((Math.PI * at) / samples.length)));
}

function syllable(random: () => number, pitchHz: number): Float32Array[] {
  const [first, second, third] = VOWELS[Math.floor(random() * VOWELS.length)].map((hz) => resonator(hz, 60 + hz / 20));
  const [startHz, glide] = [pitchHz * (0.9 + 0.25 * random()), random() - 0.6];
  const vowel = signal(0.12 + 0.14 * random(), (at) =>
    third(second(first(((startHz * at * (1 + glide * at)) % 1) - 0.5))),
  );
  const hiss = resonator(3000 + 4000 * random(), 2500);
  const consonant = signal(0.02 + 0.06 * random(), () => hiss(random() - 0.5));
  return [shaped(consonant, 0.1 * random()), shaped(vowel, 0.15 + 0.3 * random())];
}

/** Wordless talk at about −20 LUFS: vowels and consonants, in phrases with a breath of under 0.7 s between them. */
export function speech(seconds: number, { seed = 1, pitchHz = 130 } = {}): Float32Array {
  const random = randomFrom(seed);
  const samples = silence(seconds);
  for (let at = 0, count = 1; at < samples.length; count++) {
    for (const part of count % 9 === 0 ? [silence(0.35 + 0.3 * random())] : syllable(random, pitchHz)) {
      if (at < samples.length) samples.set(part.subarray(0, samples.length - at), at);
      at += part.length;
    }
  }
  return samples;
}

export function interleave(channels: Float32Array[]): Float32Array {
  const interleaved = new Float32Array(channels[0].length * channels.length);
  channels.forEach((samples, channel) => {
    for (let at = 0; at < samples.length; at++) interleaved[at * channels.length + channel] = samples[at];
  });
  return interleaved;
}

/** Writes mono samples, or a left and a right channel, in the format that the name or `options` for ffmpeg ask for. */
export async function writeAudio(path: string, audio: Float32Array | Float32Array[], options: string[] = []) {
  const channels = [audio].flat();
  const input = (async function* () {
    yield interleave(channels);
  })();
  const raw = ['-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', `${channels.length}`, '-i', 'pipe:0'];
  await run('ffmpeg', [...raw, ...options, '-y', path], { input, timeLimitMs: 3_600_000 });
  return path;
}
