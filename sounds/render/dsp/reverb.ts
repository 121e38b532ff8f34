import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { dying } from './curve';
import { DENORMAL_BIAS, filtered } from './filter';
import { addChannel, energyOf, excerpt, scaled, silence, toSamples, type Stereo } from './stereo';

export const SPACES = {
  booth: { decaySeconds: 0.35, size: 0.35, dampingHz: 7000, delaySeconds: 0.003 },
  room: { decaySeconds: 0.9, size: 0.6, dampingHz: 6500, delaySeconds: 0.008 },
  chamber: { decaySeconds: 1.6, size: 0.85, dampingHz: 6500, delaySeconds: 0.014 },
  hall: { decaySeconds: 2.4, size: 1.1, dampingHz: 5500, delaySeconds: 0.022 },
  temple: { decaySeconds: 3.8, size: 1.35, dampingHz: 5500, delaySeconds: 0.028 },
  vast: { decaySeconds: 6.5, size: 1.7, dampingHz: 5000, delaySeconds: 0.035 },
  outdoors: { decaySeconds: 1.8, size: 2.4, dampingHz: 2500, delaySeconds: 0.04 },
};
export type Space = keyof typeof SPACES;

const LINE_LENGTHS = [1087, 1283, 1511, 1759, 2003, 2311, 2657, 3037];
const DIFFUSER_LENGTHS = [
  [131, 223, 397, 613],
  [149, 251, 367, 659],
] as const;
const DIFFUSION = 0.62;
/** Shorter than every line, so a block never reads what it writes. */
const BLOCK = 256;
const MUD_HZ = 160;

/** The reverberation alone, with as much energy as the audio that caused it. A feedback network of eight delays. */
export function reverberation(audio: Stereo, space: Space): Stereo {
  const { decaySeconds, size, dampingHz, delaySeconds } = SPACES[space];
  const length = Math.ceil((audio[0].length + toSamples(decaySeconds + 0.1)) / BLOCK) * BLOCK;
  const body = filtered(excerpt(audio, 0, length), 'highpass', MUD_HZ);
  const inputs = body.map((channel, side) => DIFFUSER_LENGTHS[side]!.reduce<Float32Array>(diffuse, channel.slice()));
  const lines = LINE_LENGTHS.map((samples) => new Line(Math.round(samples * size) | 1, decaySeconds, dampingHz));
  const blocks = lines.map((line) => line.block);
  const wet = silence(length);
  for (let at = 0; at < length; at += BLOCK) {
    lines.forEach((line, index) => addChannel(wet[index % 2]!, line.read(), at + toSamples(delaySeconds), 1));
    crossMix(blocks);
    lines.forEach((line, index) => line.write(inputs[(index >> 1) % 2]!, at));
  }
  return scaled(wet, Math.sqrt(energyOf(body) / (energyOf(wet) + 1e-12)));
}

function diffuse(channel: Float32Array, delay: number): Float32Array {
  const memory = new Float64Array(delay);
  const bias = DENORMAL_BIAS;
  for (let i = 0, at = 0; i < channel.length; i++) {
    const delayed = memory[at]!;
    const fed = channel[i]! + DIFFUSION * delayed + bias;
    memory[at] = fed;
    channel[i] = delayed - DIFFUSION * fed;
    if (++at === delay) at = 0;
  }
  return channel;
}

/** A Hadamard matrix: every line feeds every other, and no energy is gained or lost. */
function crossMix(blocks: readonly Float32Array[]) {
  for (let span = 1; span < blocks.length; span *= 2) {
    for (let index = 0; index < blocks.length; index++) {
      if (index & span) continue;
      const first = blocks[index]!;
      const second = blocks[index + span]!;
      for (let i = 0; i < BLOCK; i++) {
        const a = first[i]!;
        const b = second[i]!;
        first[i] = (a + b) * Math.SQRT1_2;
        second[i] = (a - b) * Math.SQRT1_2;
      }
    }
  }
}

class Line {
  readonly block = new Float32Array(BLOCK);
  private readonly memory: Float32Array;
  private readonly gain: number;
  private readonly brightness: number;
  private position = 0;
  private smoothed = 0;

  constructor(samples: number, decaySeconds: number, dampingHz: number) {
    this.memory = new Float32Array(samples);
    this.gain = dying(samples / SAMPLE_RATE, decaySeconds);
    this.brightness = 1 - Math.exp((-2 * Math.PI * dampingHz) / SAMPLE_RATE);
  }

  read(): Float32Array {
    const { block, memory, gain, brightness } = this;
    let { position, smoothed } = this;
    for (let i = 0; i < BLOCK; i++) {
      smoothed += brightness * (memory[position]! - smoothed);
      block[i] = smoothed * gain;
      if (++position === memory.length) position = 0;
    }
    this.smoothed = smoothed;
    return block;
  }

  write(input: Float32Array, from: number) {
    const { block, memory } = this;
    let { position } = this;
    for (let i = 0; i < BLOCK; i++) {
      memory[position] = block[i]! + input[from + i]!;
      if (++position === memory.length) position = 0;
    }
    this.position = position;
  }
}
