import { metal, thud } from '../../parts/objects';
import { bounces, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Anvil Strike',
  tags: ['metal', 'clang', 'hammer', 'blacksmith', 'forge', 'steel'],
  design(kit) {
    const { modes } = kit;
    const steel = modes(
      [1085, 1.5, 0],
      [1091, 1.3, -8],
      [2410, 1.1, -3],
      [3170, 0.8, -7],
      [4690, 0.6, -8],
      [6820, 0.4, -10],
    ).highpass(600);
    const hammer = (bounce: number) =>
      layer(steel.level(0), metal(kit, 720, 0.22).level(-4), thud(kit, 140, 0.08).level(-9)).gain(
        bounce && -9 - 4 * bounce,
      );
    return series(bounces(4, 0.24, 0.55), hammer).reverb('chamber', -11);
  },
});
