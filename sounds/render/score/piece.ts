import type { Mood, MusicCut } from '@mynah/core/library/vocabulary';
import type { Space } from '../dsp/reverb';
import type { InstrumentName } from '../sources/palette';
import type { Description } from '../work';
import type { Phrase } from './phrase';

/** Each role's loudness against the lead, its share of reverb, and how loosely it keeps time. */
export const ROLES = {
  lead: { db: 0, send: 1, looseSeconds: 0.012 },
  counter: { db: -4, send: 1.1, looseSeconds: 0.012 },
  chords: { db: -3.5, send: 0.8, looseSeconds: 0.009 },
  pad: { db: -9, send: 1.4, looseSeconds: 0.009 },
  drone: { db: -7, send: 0.9, looseSeconds: 0.02 },
  sparkle: { db: -10, send: 1.6, looseSeconds: 0.008 },
  bass: { db: -3.5, send: 0.1, looseSeconds: 0.006 },
  drums: { db: -5, send: 0.4, looseSeconds: 0.005 },
  percussion: { db: -14, send: 0.7, looseSeconds: 0.007 },
};

export interface Part {
  instrument: InstrumentName;
  role: keyof typeof ROLES;
  /** From −1 (left) to 1 (right). */
  pan?: number;
  /** Louder or quieter than its role. */
  db?: number;
  /** Times its role's share of reverb. */
  reverb?: number;
  lowpassHz?: number;
  /** Repeats that alternate between the ears, this many beats apart. */
  echoBeats?: number;
  /** Sways between the ears once in this many beats. */
  swayBeats?: number;
}

export interface Directions {
  /** Such as `G | D/F# | Em7 - - A7`: the symbols of a bar share it evenly. */
  chords?: string;
  /** Needed only when neither the chords nor the longest phrase give the length. */
  bars?: number;
  /** One level such as `mp`, or a swell such as `p f`. */
  dynamic?: string;
  /** The share of the tempo that is left by the section's end, such as 0.8. Not for beds. */
  slowTo?: number;
}

/** Directions, and a phrase for each part that plays. */
export type Section<Name extends string> = Directions & { [Key in Name]?: Phrase };

export interface Colour {
  /** The depth of tape wobble, in cents. */
  wobbleCents?: number;
  vinyl?: boolean;
  lowpassHz?: number;
}

export interface Settings extends Description {
  moods: Mood[];
  bpm: number;
  /** 4 unless given. */
  beatsPerBar?: number;
  /** Each pair of steps this many beats long is split by `ratio`: 0.5 is even, 0.67 a triplet feel. */
  swing?: { step: number; ratio: number };
  /** Scales the looseness of timing and touch: 0 is a machine, 1 the default. */
  human?: number;
  /** The note that sargam's `S` stands for, and that the tabla and tanpura are tuned to. */
  sa?: string;
  /** The swaras that written notes must keep to, such as `S R G P D`. */
  raga?: string;
  space: Space;
  /** The reverb's level against the dry lead: −10 dB unless given. */
  reverbDb?: number;
  colour?: Colour;
}

export type Score<Name extends string = never> = Settings & {
  parts: Record<Name, Part> & Record<string, Part>;
} & Record<MusicCut, Section<NoInfer<Name>>[]>;
