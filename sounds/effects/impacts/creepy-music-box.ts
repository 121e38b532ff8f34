import { creak } from '../../parts/textures';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Creepy Music Box',
  tags: ['horror', 'lullaby', 'doll', 'winding down', 'haunted', 'nursery'],
  design(kit) {
    const { play } = kit;
    const spring = (at: number) => 1 - 0.006 * at * at + 0.006 * sine(1.3, at);
    return layer(
      play('music box', 'B5+E5 G5 A#5 B5 F6+C5:2 E6:1.2 C6:1.3 D#5+B5:1.6 A#5:2', 0.36).speed(spring, 6).level(0),
      creak(kit, 4.6, curve('0:16 4.6:5'), 950).fade(0.05, 1).level(-21),
      play('slow strings', '@p E2+F3', 4).level(-15),
    ).reverb('hall', -8);
  },
});
