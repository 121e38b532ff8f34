import { chirping, hoot } from '../../parts/creatures';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Owl Hooting',
  tags: ['bird', 'night', 'hoot', 'woods', 'dark', 'wise'],
  design(kit) {
    const lengths = [0.3, 0.13, 0.15, 0.5, 0.55];
    return layer(
      series([0, 0.55, 0.73, 1.15, 1.95], (call) => hoot(kit, lengths[call]!, call < 3 ? 392 : 370)).level(0),
      chirping(kit, 3, 4300, 3, 0.52).fade(0.3, 1).pan(0.6).level(-25),
    ).reverb('outdoors', -7);
  },
});
