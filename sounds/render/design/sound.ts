import { dbToGain } from '@mynah/core/audio/loudness';
import { levelsOf } from '@mynah/core/audio/source';
import { dying, faded, readerOf, shaped, type Curve } from '../dsp/curve';
import { filtered } from '../dsp/filter';
import { toneChannel } from '../dsp/generators';
import { audibleRange, measure, peakOf } from '../dsp/measure';
import { reverberation, type Space } from '../dsp/reverb';
import { echoed, panned } from '../dsp/space';
import {
  addInto,
  excerpt,
  perChannel,
  scale,
  scaled,
  secondsOf,
  silence,
  toSamples,
  widened,
  type Stereo,
} from '../dsp/stereo';
import { semitonesToRatio, varispeed } from '../dsp/varispeed';

const REFERENCE_LUFS = -20;
const DECLICK_SECONDS = 0.003;

/** A sound and the time at which it enters a `layer`. */
export interface Placed {
  audio: Stereo;
  start?: number;
}

/** Audio that is shaped by chained calls. Each returns a new sound, so one can be used many times. Times are seconds. */
export class Sound {
  constructor(readonly audio: Stereo) {}

  get seconds(): number {
    return secondsOf(this.audio);
  }

  /** Starts it later in a `layer`. It comes last in a chain. */
  at(start: number): Placed {
    return { audio: this.audio, start };
  }

  /** Sets how loud its loudest moment is against other levelled layers, whatever filters have taken from it. */
  level(db: number): Sound {
    const { audio } = this.normalised();
    return new Sound(scale(audio, dbToGain(REFERENCE_LUFS + db - Math.max(...levelsOf(measure(audio))))));
  }

  gain(db: number): Sound {
    return new Sound(scaled(this.audio, dbToGain(db)));
  }

  /** Multiplies it by a curve, where 1 changes nothing. */
  shape(gain: Curve): Sound {
    return new Sound(shaped(this.audio, gain));
  }

  fade(inSeconds: number, outSeconds = inSeconds): Sound {
    return new Sound(faded(this.audio, inSeconds, outSeconds));
  }

  /** The envelope of something struck: a quick rise, then 60 dB down by its end. */
  struck(attackSeconds = 0.001): Sound {
    const { seconds } = this;
    return this.shape((at) => Math.min(1, at / (attackSeconds || 1e-9)) * dying(at, seconds));
  }

  /** Makes its level flutter. A depth of 1 reaches silence. */
  tremolo(hz: Curve, depth = 1): Sound {
    const wave = toneChannel(this.seconds, hz, 'sine');
    return this.map((sample, at) => sample * (1 - depth * (0.5 - wave[at]!)));
  }

  /** Ring modulation, for metallic and robotic tones. */
  times({ audio: [other] }: Sound): Sound {
    return this.map((sample, at) => 2 * sample * (other[at] ?? 0));
  }

  lowpass(hz: Curve, q?: number): Sound {
    return new Sound(filtered(this.audio, 'lowpass', hz, q));
  }

  highpass(hz: Curve, q?: number): Sound {
    return new Sound(filtered(this.audio, 'highpass', hz, q));
  }

  bandpass(hz: Curve, q = 1): Sound {
    return new Sound(filtered(this.audio, 'bandpass', hz, q));
  }

  /** Raises or lowers one region, as the resonance of a body or a mouth does. */
  boost(hz: Curve, db: number, q = 1): Sound {
    return new Sound(filtered(this.audio, 'bell', hz, q, db));
  }

  /** Saturates it: 1 is warmth, 10 is fuzz. */
  drive(amount: number): Sound {
    return this.normalised().map((sample) => Math.tanh(sample * amount) / 2);
  }

  /** Plays it as a tape or record at a moving speed. Give `seconds` if it stops or runs backwards. */
  speed(ratio: Curve, seconds?: number): Sound {
    return new Sound(varispeed(this.audio, ratio, seconds));
  }

  pitch(semitones: Curve): Sound {
    const semitonesAt = readerOf(semitones);
    return this.speed((seconds) => semitonesToRatio(semitonesAt(seconds)));
  }

  reverse(): Sound {
    return new Sound(perChannel(this.audio, (channel) => channel.toReversed()));
  }

  slice(from: number, to: number): Sound {
    const stretch = new Sound(excerpt(this.audio, toSamples(from), toSamples(to - from)));
    return stretch.fade(from > 0 ? DECLICK_SECONDS : 0, DECLICK_SECONDS);
  }

  /** Without the silence at its end. */
  trimmed(belowPeakDb = 66): Sound {
    const [, end] = audibleRange(this.audio, peakOf(this.audio) * dbToGain(-belowPeakDb));
    return new Sound(excerpt(this.audio, 0, end));
  }

  /** From −1 (left) to 1 (right). */
  pan(position: Curve): Sound {
    return new Sound(panned(this.audio, position));
  }

  /** 0 is mono, 1 is unchanged. */
  width(amount: number): Sound {
    return new Sound(widened(this.audio, amount));
  }

  echo(seconds: number, db = -8, repeats = 4): Sound {
    return new Sound(echoed(this.audio, seconds, db, repeats));
  }

  /** Puts it in a space whose reverberation is `db` against the sound itself. */
  reverb(space: Space, db = -12): Sound {
    return layer(this, new Sound(reverberation(this.audio, space)).gain(db));
  }

  /** With its peak at full scale. */
  normalised(): Sound {
    const peak = peakOf(this.audio);
    if (peak === 0) throw new Error('A layer is silent.');
    return new Sound(scaled(this.audio, 1 / peak));
  }

  private map(change: (sample: number, at: number) => number): Sound {
    return new Sound(perChannel(this.audio, (channel) => channel.map(change)));
  }
}

/** Plays sounds together. */
export function layer(...layers: (Placed | Placed[])[]): Sound {
  const placed = layers.flat().map(({ audio, start = 0 }) => ({ audio, at: toSamples(start) }));
  const mix = silence(placed.reduce((end, { audio, at }) => Math.max(end, at + audio[0].length), 0));
  for (const { audio, at } of placed) addInto(mix, audio, at);
  return new Sound(mix);
}

/** Makes `count` of something: variants of a grain, or the strokes of a series. */
export const several = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** A curve from text such as `0:200 0.4:3000 1:400`, where each pair is seconds and a value. */
export function curve(text: string): Curve {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [seconds = NaN, value = NaN] = pair.split(':').map(Number);
      if (Number.isNaN(seconds + value)) throw new Error(`"${pair}" is not a pair such as 0.5:200.`);
      return [seconds, value] as const;
    });
}
