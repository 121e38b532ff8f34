import { ankleBells } from '../../parts/indian-percussion';
import { click } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Ghungroo',
  tags: ['ankle bells', 'kathak', 'dance', 'payal', 'jingle', 'footwork'],
  design(kit) {
    const { drum } = kit;
    const shake = ankleBells(kit);
    const stamp = (index: number) =>
      layer(shake(index === 10 ? 0.6 : 0.24).level(0), drum('jingleBells').level(-10), click(kit, 520, 0.06).level(-9))
        .gain(index % 3 === 1 ? 0 : -3)
        .pan(index % 2 ? 0.2 : -0.2);
    return series(
      [0, 2, 4, 5, 6, 8, 9, 10, 12, 13, 14].map((count) => count * 0.16),
      stamp,
    ).reverb('chamber', -12);
  },
});
