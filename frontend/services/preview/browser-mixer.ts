import { dbToGain } from '@mynah/core/audio/loudness';
import { CEILING_DB } from '@mynah/core/mix/levels';
import { POOL_SIZE } from './player';

/** A media element streams its audio, so an hour-long take is never held in memory. */
export interface Strip {
  element: HTMLAudioElement;
  fader: GainNode;
}

const RATIO = 20;
/** Web Audio's compressor always adds this much, by a formula in its standard. */
const MAKE_UP_DB = -0.6 * CEILING_DB * (1 - 1 / RATIO);

/** Strips that feed one limiter. An element can be wired only once, so strips are lent out and taken back. */
export class Mixer {
  private readonly context = new AudioContext();
  private readonly limiter = new DynamicsCompressorNode(this.context, {
    threshold: CEILING_DB,
    ratio: RATIO,
    knee: 0,
    attack: 0.001,
    release: 0.05,
  });
  private readonly spare: Strip[] = [];
  private readonly locked: Strip[] = [];

  constructor() {
    const trim = new GainNode(this.context, { gain: dbToGain(-MAKE_UP_DB) });
    this.limiter.connect(trim).connect(this.context.destination);
  }

  /** Safari lets an element start by itself only once it has been started within a press. */
  unlock() {
    void this.context.resume();
    while (this.spare.length < POOL_SIZE) this.spare.push(this.newStrip());
    for (const { element } of this.locked.splice(0).filter((strip) => strip.element.paused)) {
      element.play().catch(() => {});
      element.pause();
    }
  }

  lend(): Strip {
    return this.spare.pop() ?? this.newStrip();
  }

  takeBack(strip: Strip) {
    strip.element.removeAttribute('src');
    strip.element.load();
    this.spare.push(strip);
  }

  private newStrip(): Strip {
    const element = Object.assign(new Audio(), { crossOrigin: 'anonymous', preload: 'auto' });
    const strip = { element, fader: new GainNode(this.context, { gain: 0 }) };
    this.context.createMediaElementSource(element).connect(strip.fader).connect(this.limiter);
    this.locked.push(strip);
    return strip;
  }
}
