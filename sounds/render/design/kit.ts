import { dbToGain } from '@mynah/core/audio/loudness';
import { dying, eased, readerOf, type Curve } from '../dsp/curve';
import { addPartial, noiseChannel, toneChannel, type NoiseColour, type Wave } from '../dsp/generators';
import { Random } from '../dsp/random';
import { addInto, panGains, silence, toSamples } from '../dsp/stereo';
import { countSteps } from '../score/grid';
import { melody } from '../score/melody';
import { timed } from '../score/perform';
import { bols } from '../score/rhythm';
import { DRUM_KEYS, INSTRUMENTS, RAW_EFFECTS, type Drum, type InstrumentName } from '../sources/palette';
import { Player } from '../sources/player';
import { recording } from '../sources/samples';
import { Sound } from './sound';

const MIDDLE_C = 60;

const mono = (channel: Float32Array) => new Sound([channel, channel]);

interface Scatter {
  seconds: number;
  /** How many grains fall in a second, on average. */
  perSecond: Curve;
  /** Each event is one of these. Make a few dozen with `several`. */
  grains: readonly Sound[];
  /** How far to either side they fall, from 0 to 1. */
  spread?: number;
  /** How much quieter than the loudest the faintest is. Most are faint, as most of a crowd is far away. */
  depthDb?: number;
}

function scatter({ seconds, perSecond, grains, spread = 0.8, depthDb = 18 }: Scatter, random: Random): Sound {
  const rateAt = readerOf(perSecond);
  const audio = silence(toSamples(seconds + Math.max(...grains.map((grain) => grain.seconds))));
  const tick = 0.001;
  const wait = () => -Math.log(1 - random.next());
  for (let at = 0, due = wait(); at < seconds; at += tick) {
    for (due -= rateAt(at) * tick; due <= 0; due += wait()) {
      const gain = dbToGain(-depthDb * Math.sqrt(random.next()));
      const [left, right] = panGains(random.between(-spread, spread));
      addInto(audio, random.pick(grains).audio, toSamples(at + tick * random.next()), left * gain, right * gain);
    }
  }
  return new Sound(audio);
}

/** One way in which a struck object rings. */
type Mode = readonly [hz: number, decaySeconds: number, db: number];

function modes(...all: Mode[]): Sound {
  const channel = new Float32Array(toSamples(Math.max(...all.map(([, decaySeconds]) => decaySeconds))));
  for (const [hz, decaySeconds, db] of all) {
    const gain = dbToGain(db) / 4;
    addPartial(channel.subarray(0, toSamples(1.5 * decaySeconds)), hz, (at) => gain * dying(at, decaySeconds));
  }
  return mono(channel);
}

function wander(low: number, high: number, hz: number, random: Random) {
  const own = new Random(String(random.next()));
  const turns: number[] = [];
  return (seconds: number) => {
    const turn = Math.floor(seconds * hz);
    while (turns.length < turn + 2) turns.push(own.between(low, high));
    return eased(turns[turn]!, turns[turn + 1]!, seconds * hz - turn);
  };
}

/** The sources that a design starts from. All their chance comes from the seed. */
export function createKit(seed: string) {
  const random = new Random(seed);
  const player = new Player(random);
  return {
    random,
    /** The same in both ears: a point that can be panned. */
    noise: (seconds: number, colour: NoiseColour = 'white') => mono(noiseChannel(seconds, colour, random)),
    /** Mostly different in each ear: air, rain, a room. */
    wideNoise: (seconds: number, colour: NoiseColour = 'white') =>
      new Sound([noiseChannel(seconds, colour, random), noiseChannel(seconds, colour, random)]).width(0.7),
    tone: (seconds: number, hz: Curve, wave: Wave = 'sine') => mono(toneChannel(seconds, hz, wave)),
    /** A struck bell, glass, plank or pipe, from `[hz, decaySeconds, db]` for each way that it rings. */
    modes,
    /** Many small events at random times and places: drops, claps, crackles. */
    scatter: (options: Scatter) => scatter(options, random),
    /** A curve that drifts smoothly between two values, turning `hz` times a second. */
    wander: (low: number, high: number, hz: number) => wander(low, high, hz, random),
    /** A CC0 recording, such as `perc_till`. */
    sample: (name: string) => new Sound(recording(name)),
    /** One of the SoundFont's effects, held for `seconds`. */
    raw: (name: keyof typeof RAW_EFFECTS, seconds: number, semitones = 0) => {
      const note = { at: 0, seconds, key: MIDDLE_C + semitones, velocity: 112 };
      return new Sound(player.play({ source: RAW_EFFECTS[name], releaseSeconds: 0.3 }, [note]));
    },
    drum: (drum: Drum, velocity = 100, kit: InstrumentName = 'drums') =>
      new Sound(player.play(INSTRUMENTS[kit], [{ at: 0, seconds: 4, key: DRUM_KEYS[drum], velocity }])).trimmed(),
    /** Notes in a score's notation with no bar lines, or bols for the tabla. A step lasts `stepSeconds`. */
    play: (name: InstrumentName, text: string, stepSeconds: number) => {
      const instrument = INSTRUMENTS[name];
      const setting = { bars: 1, beatsPerBar: countSteps(text), harmony: [], instrument, bpm: 60 / stepSeconds };
      const written = (name === 'tabla' ? bols : melody)(text).notes({ ...setting, sa: MIDDLE_C + 1 });
      const notes = written.map((note) => timed(note, (beat) => beat * stepSeconds));
      return new Sound(player.play(instrument, notes));
    },
  };
}
export type Kit = ReturnType<typeof createKit>;
