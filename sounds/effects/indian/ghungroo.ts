import { click } from '../../parts/objects';
import { series } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Ghungroo',
  tags: ['ankle bells', 'kathak', 'dance', 'payal', 'jingle', 'footwork'],
  design(kit) {
    const { drum, modes, random, scatter } = kit;
    const grains = several(40, () => {
      const hz = random.between(2700, 4600);
      return modes([hz, 0.13, -5], [hz * 1.62, 0.12, 0], [hz * 2.31, 0.08, -2], [hz * 3.1, 0.05, -7]).highpass(1800);
    });
    const shake = (seconds: number) =>
      scatter({ seconds, perSecond: curve(`0:1600 0.04:600 ${seconds}:40`), grains, spread: 0.4 }).shape(
        curve(`0:1 ${seconds}:0.3`),
      );
    const stamp = (index: number) =>
      layer(shake(index === 10 ? 0.6 : 0.24).level(0), drum('jingleBells').level(-10), click(kit, 520, 0.06).level(-11))
        .gain(index % 3 === 1 ? 0 : -3)
        .pan(index % 2 ? 0.2 : -0.2);
    return series(
      [0, 2, 4, 5, 6, 8, 9, 10, 12, 13, 14].map((count) => count * 0.16),
      stamp,
    ).reverb('chamber', -12);
  },
});
