import { tinkle } from '../../parts/textures';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dog Barking',
  tags: ['woof', 'bark', 'guard dog', 'pet', 'neighbour', 'yard'],
  design(kit) {
    const { random, raw } = kit;
    const bark = (index: number) =>
      raw('dog', 0.5).pitch([0, -0.8, 0.5, -0.3, -1.4][index]!).boost(1500, 4).gain(random.around(2));
    return layer(
      series([0, 0.38, 1.2, 1.53, 1.92], bark).level(0),
      tinkle(kit, 2.2, 7, 4200, 6000).width(0.2).level(-25),
    )
      .echo(0.14, -18, 1)
      .reverb('outdoors', -14);
  },
});
