import { bell, metal } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Manjira',
  tags: ['hand cymbals', 'kartal', 'bhajan', 'kirtan', 'taal', 'devotional'],
  design(kit) {
    const clash = (seconds: number) =>
      layer(bell(kit, 2490, seconds).pan(-0.2), bell(kit, 2625, seconds).pan(0.2), metal(kit, 3100, 0.09).gain(-5));
    return series(
      [0, 2, 3, 4, 6, 7, 8].map((count) => count * 0.2),
      (index) => (index % 3 ? clash(0.22).gain(-3) : clash(index === 6 ? 3.4 : 1.5)),
    ).reverb('chamber', -13);
  },
});
