import { swish } from '../../parts/air';
import { tinkle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Magic Sparkle',
  tags: ['wand', 'shimmer', 'twinkle', 'fairy', 'spell', 'chimes'],
  design(kit) {
    const { drum, play } = kit;
    return layer(
      play('celesta', 'A5 C#6 E6 B6 G#6 E7 C#7 A7:4', 0.05).level(0),
      drum('bellTree').slice(0, 1.8).fade(0, 1.3).level(-6),
      tinkle(kit, 1.5, curve('0:70 1.5:4'), 5000, 9500).fade(0, 1).level(-9),
      swish(kit, 0.5, 7000).level(-14),
    )
      .echo(0.14, -11, 3)
      .reverb('hall', -9);
  },
});
