import { layer, type Kit } from '../render/design';

/** One pair of hands: the slap of skin, and the pop of the air caught between the palms at `cavityHz`. */
export function clap({ noise, random }: Kit, cavityHz = random.between(750, 2300)) {
  return layer(
    noise(random.between(0.045, 0.08)).struck(0.0006).bandpass(cavityHz, random.between(2, 4)).level(0),
    noise(0.03).struck(0.0003).highpass(1800).lowpass(8000).level(-9),
    noise(0.05)
      .struck()
      .bandpass(cavityHz / 3, 1.5)
      .level(-11),
  );
}
