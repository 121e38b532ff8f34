import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { clamp } from '@mynah/core/numbers';
import { dying, eased, shaped } from '../dsp/curve';
import type { Random } from '../dsp/random';
import { addChannel, toSamples, type Stereo } from '../dsp/stereo';
import { semitonesToRatio, varispeed } from '../dsp/varispeed';
import type { Instrument } from './palette';
import { SoundFont } from './soundfont';
import { STROKES, tablaStroke, type Stroke } from './tabla';
import { tanpuraString } from './tanpura';

/** A note as it is played, in seconds. */
export interface Played {
  at: number;
  seconds: number;
  /** A MIDI key. For a tabla stroke, the Sa that the drum is tuned to. */
  key: number;
  velocity: number;
  stroke?: Stroke;
  /** Semitones away from the key, over the note's own time. */
  bend?: (seconds: number) => number;
  swells?: boolean;
}

/** Tone changes with velocity in steps of this size, and level continuously. */
const VELOCITY_STEP = 18;

/** Turns notes into audio. */
export class Player {
  private readonly soundFont = new SoundFont();
  private readonly made = new Map<string, Stereo>();

  constructor(private readonly random: Random) {}

  play(instrument: Instrument, notes: readonly Played[]): Stereo {
    const { releaseSeconds } = instrument;
    // The longest first, so that shorter notes of the same key reuse it.
    const voices = notes
      .toSorted((a, b) => b.seconds - a.seconds)
      .map((note) => {
        const layer = clamp(Math.round(note.velocity / VELOCITY_STEP), 2, 7) * VELOCITY_STEP;
        const gain = (note.velocity / (typeof instrument.source === 'string' ? 127 : layer)) ** 2;
        return { ...note, gain, audio: this.voice(instrument, note, layer) };
      });
    const length = toSamples(Math.max(...notes.map(({ at, seconds }) => at + seconds)) + releaseSeconds);
    const channelOn = (side: 0 | 1) => {
      const channel = new Float32Array(length);
      for (const { at, seconds, gain, audio } of voices) {
        addNote(channel.subarray(toSamples(at)), audio[side], gain, toSamples(seconds), releaseSeconds);
      }
      return channel;
    };
    const left = channelOn(0);
    return [left, voices.every(({ audio }) => audio[0] === audio[1]) ? left : channelOn(1)];
  }

  private voice(instrument: Instrument, note: Played, layer: number): Stereo {
    const { bend, swells } = note;
    const seconds = note.seconds + instrument.releaseSeconds;
    let audio = this.source(instrument, note, layer, bend ? seconds * fastestSpeed(bend, seconds) : seconds);
    if (bend) audio = varispeed(audio, (at) => semitonesToRatio(bend(at)), seconds);
    return swells ? shaped(audio, (at) => eased(0.2, 1.25, Math.min(1, at / note.seconds))) : audio;
  }

  private source({ source }: Instrument, { key, stroke }: Played, velocity: number, seconds: number): Stereo {
    if (source === 'tanpura') return this.once(`tanpura ${key}`, () => tanpuraString(key));
    if (source !== 'tabla') return this.soundFont.held(source, key, velocity, seconds);
    if (!stroke) throw new Error('A tabla plays only bols.');
    const take = this.random.pick<string>(STROKES[stroke].takes);
    return this.once(`${take} ${key}`, () => tablaStroke(stroke, take, key));
  }

  private once(id: string, make: () => Stereo): Stereo {
    if (!this.made.has(id)) this.made.set(id, make());
    return this.made.get(id)!;
  }
}

function fastestSpeed(bend: (seconds: number) => number, seconds: number): number {
  const probes = Array.from({ length: 33 }, (_, probe) => bend((probe * seconds) / 32));
  return semitonesToRatio(Math.max(...probes) + 0.5);
}

function addNote(target: Float32Array, note: Float32Array, gain: number, held: number, releaseSeconds: number) {
  addChannel(target, note.subarray(0, held), 0, gain);
  const fall = dying(1 / SAMPLE_RATE, releaseSeconds);
  const end = Math.min(note.length, target.length, held + toSamples(releaseSeconds));
  for (let i = held, level = gain; i < end; i++, level *= fall) target[i]! += note[i]! * level;
}
