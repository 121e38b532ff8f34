import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { dying } from './curve';
import { DENORMAL_BIAS } from './filter';
import { energyOf, toSamples, type Stereo } from './stereo';

const SPACES = {
  booth: { decaySeconds: 0.35, size: 0.35, dampingHz: 7000, delaySeconds: 0.003 },
  room: { decaySeconds: 0.9, size: 0.6, dampingHz: 6500, delaySeconds: 0.008 },
  chamber: { decaySeconds: 1.6, size: 0.85, dampingHz: 6500, delaySeconds: 0.014 },
  hall: { decaySeconds: 2.4, size: 1.1, dampingHz: 5500, delaySeconds: 0.022 },
  temple: { decaySeconds: 3.8, size: 1.35, dampingHz: 5500, delaySeconds: 0.028 },
  vast: { decaySeconds: 6.5, size: 1.7, dampingHz: 5000, delaySeconds: 0.035 },
  outdoors: { decaySeconds: 1.8, size: 2.4, dampingHz: 2500, delaySeconds: 0.04 },
};
export type Space = keyof typeof SPACES;

/** A room keeps almost nothing above 10 kHz, so it is computed at half the sample rate. */
const RATE = SAMPLE_RATE / 2;
const LINE_LENGTHS = [541, 641, 757, 881, 1009, 1153, 1327, 1523];
const LEFT_DIFFUSERS = [67, 113, 199, 307];
const RIGHT_DIFFUSERS = [73, 127, 181, 331];
const DIFFUSION = 0.62;
/** A power of two that is longer than any line. */
const RING = 4096;
const MUD_HZ = 180;

const poleSpeed = (hz: number) => 1 - Math.exp((-2 * Math.PI * hz) / RATE);

/** The reverberation alone, with as much energy as the audio that caused it, less its bass. */
export function reverberation(audio: Stereo, space: Space): Stereo {
  const { decaySeconds, delaySeconds } = SPACES[space];
  const length = (audio[0].length + toSamples(decaySeconds + 0.1)) >> 1;
  const input: Stereo = [
    LEFT_DIFFUSERS.reduce(diffuse, halved(audio[0], length)),
    RIGHT_DIFFUSERS.reduce(diffuse, halved(audio[1], length)),
  ];
  const energy = energyOf(input);
  const wet = circulate(input, space);
  const gain = Math.sqrt(energy / (energyOf(wet) + 1e-12));
  return [doubled(wet[0], gain, toSamples(delaySeconds)), doubled(wet[1], gain, toSamples(delaySeconds))];
}

/** Half the sample rate, and without the bass that would muddy the room. */
function halved(input: Float32Array, length: number): Float32Array {
  const output = new Float32Array(length);
  const [speed, bias] = [poleSpeed(MUD_HZ), DENORMAL_BIAS];
  for (let i = 1, bass = 0; i < input.length - 1; i += 2) {
    const sample = 0.5 * input[i]! + 0.25 * (input[i - 1]! + input[i + 1]!);
    bass += speed * (sample + bias - bass);
    output[i >> 1] = sample - bass;
  }
  return output;
}

function doubled(input: Float32Array, gain: number, delay: number): Float32Array {
  const output = new Float32Array(2 * input.length + delay);
  for (let i = 1; i < input.length - 2; i++) {
    output[delay + 2 * i] = gain * input[i]!;
    output[delay + 2 * i + 1] =
      gain * (0.5625 * (input[i]! + input[i + 1]!) - 0.0625 * (input[i - 1]! + input[i + 2]!));
  }
  return output;
}

/** An all-pass, in place: it smears a click into many without colouring it. */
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

/** Eight damped delay lines, each feeding all the others through a Hadamard matrix. In place. */
function circulate([left, right]: Stereo, space: Space): Stereo {
  const { decaySeconds, size, dampingHz } = SPACES[space];
  const delays = Int32Array.from(LINE_LENGTHS, (samples) => Math.round(samples * size) | 1);
  const gains = Float64Array.from(delays, (samples) => dying(samples / RATE, decaySeconds) / Math.sqrt(8));
  const brightness = poleSpeed(dampingHz);
  const ring = new Float32Array(8 * RING);
  const behind = delays.map((samples, line) => 8 * samples - line);
  const last = ring.length - 1;
  // A variable for each line, since a loop over an array of them takes twice as long.
  let o0 = 0,
    o1 = 0,
    o2 = 0,
    o3 = 0,
    o4 = 0,
    o5 = 0,
    o6 = 0,
    o7 = 0;
  for (let i = 0; i < left.length; i++) {
    const at = (i << 3) & last;
    o0 += brightness * (gains[0]! * ring[(at - behind[0]!) & last]! - o0);
    o1 += brightness * (gains[1]! * ring[(at - behind[1]!) & last]! - o1);
    o2 += brightness * (gains[2]! * ring[(at - behind[2]!) & last]! - o2);
    o3 += brightness * (gains[3]! * ring[(at - behind[3]!) & last]! - o3);
    o4 += brightness * (gains[4]! * ring[(at - behind[4]!) & last]! - o4);
    o5 += brightness * (gains[5]! * ring[(at - behind[5]!) & last]! - o5);
    o6 += brightness * (gains[6]! * ring[(at - behind[6]!) & last]! - o6);
    o7 += brightness * (gains[7]! * ring[(at - behind[7]!) & last]! - o7);
    const a = o0 + o1;
    const b = o0 - o1;
    const c = o2 + o3;
    const d = o2 - o3 + left[i]!;
    const e = o4 + o5 + right[i]!;
    const f = o4 - o5;
    const g = o6 + o7;
    const h = o6 - o7;
    ring[at] = a + c + (e + g);
    ring[at + 1] = b + d + (f + h);
    ring[at + 2] = a - c + (e - g);
    ring[at + 3] = b - d + (f - h);
    ring[at + 4] = a + c - (e + g);
    ring[at + 5] = b + d - (f + h);
    ring[at + 6] = a - c - (e - g);
    ring[at + 7] = b - d - (f - h);
    left[i] = o0 - o3 + o4 - o7;
    right[i] = o1 - o2 + o5 - o6;
  }
  return [left, right];
}
