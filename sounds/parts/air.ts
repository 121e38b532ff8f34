import { curve, layer, sine, type Kit, type Sound } from '../render/design';
import { readerOf, type Curve } from '../render/dsp/curve';

const SOUND_METRES_PER_SECOND = 343;

/** Something thin swung through the air, which is highest and loudest where it is fastest. */
export function swish({ noise }: Kit, seconds: number, hz: number) {
  const fastest = seconds * 0.55;
  return noise(seconds, 'pink')
    .bandpass(curve(`0:${hz / 4} ${fastest}:${hz} ${seconds}:${hz / 3}`), 2)
    .shape((at) => Math.exp(-(((at - fastest) / (seconds * 0.22)) ** 2)))
    .fade(0.005, seconds / 6)
    .normalised();
}

/** A whistle: a nearly pure tone, with the breath that sounds it. */
export function whistle({ tone, noise, wander }: Kit, seconds: number, hz: Curve, breathDb = -12) {
  const [hzAt, waver] = [readerOf(hz), wander(0.996, 1.004, 30)];
  const harmonic = (number: number) => (at: number) => number * hzAt(at) * waver(at);
  return layer(
    tone(seconds, harmonic(1)),
    tone(seconds, harmonic(2)).gain(-22),
    tone(seconds, harmonic(3)).gain(-19),
    noise(seconds).bandpass(harmonic(1), 7).normalised().gain(breathDb),
    noise(seconds, 'pink')
      .highpass(2000)
      .gain(breathDb - 12),
  ).fade(0.015, 0.04);
}

/** Carries a sound past the listener, `metres` away at `nearestAt`. Its pitch falls, and distance dulls it. */
export function passing(sound: Sound, nearestAt: number, metres: number, metresPerSecond: number) {
  const along = (at: number) => (at - nearestAt) * metresPerSecond;
  const nearness = (at: number) => metres / Math.hypot(metres, along(at));
  const bearing = (at: number) => (along(at) * nearness(at)) / metres;
  return sound
    .speed((at) => 1 / (1 + (metresPerSecond * bearing(at)) / SOUND_METRES_PER_SECOND), sound.seconds)
    .lowpass((at) => 700 + 11_000 * nearness(at) ** 2)
    .shape(nearness)
    .fade(nearestAt / 3, (sound.seconds - nearestAt) / 1.5)
    .pan((at) => 0.8 * bearing(at));
}

/** Adds a copy that drifts up to 4 ms late and back, `hz` times a second: the sweep of a jet and its ground echo. */
export const flanged = (sound: Sound, hz: number) =>
  layer(
    sound,
    sound.speed((at) => 1 - 0.004 * Math.PI * hz * sine(hz, at), sound.seconds),
  );

/** Gas escaping under pressure. */
export const hiss = ({ wideNoise, wander }: Kit, seconds: number, hz: Curve) =>
  wideNoise(seconds)
    .bandpass(hz, 0.9)
    .lowpass(11_000)
    .shape(wander(0.8, 1, 35))
    .normalised();

/** With left and right exchanged: the same thing going the other way. */
export const mirrored = (sound: Sound) => sound.width(-1);
