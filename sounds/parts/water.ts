import { layer, type Kit } from '../render/design';

/** A drop landing on a leaf, a roof or the ground, which rings for a moment near `hz`. */
export const patter = ({ noise, random }: Kit, hz: number) =>
  noise(random.between(0.012, 0.04)).struck(0.0004).bandpass(hz, random.between(1.2, 4)).normalised();

/** A drop falling into water. It traps a bubble, whose pitch rises as it nears the surface. */
export function drip({ noise, tone }: Kit, hz: number) {
  const seconds = 0.025 + 70 / hz;
  return layer(
    tone(seconds, (at) => hz * (1 + (0.7 * at) / seconds)).struck(),
    noise(0.006).struck(0.0002).highpass(3000).gain(-14),
  );
}
