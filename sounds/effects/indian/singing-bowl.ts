import { thud } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Singing Bowl',
  tags: ['meditation', 'himalayan', 'mindfulness', 'yoga', 'breathe', 'calm'],
  design(kit) {
    const { modes } = kit;
    return layer(
      modes([277, 10, 0], [773, 8, -2], [1440, 5, -9], [2251, 3, -16], [3190, 1.6, -23])
        .pan(-0.3)
        .fade(0.004, 0)
        .level(0),
      modes([279.2, 10, 0], [777.1, 8, -3], [1446, 5, -10], [2259, 3, -18]).pan(0.3).fade(0.004, 0).level(-4),
      thud(kit, 210, 0.05).level(-17),
    ).reverb('chamber', -15);
  },
});
