import { bell, click, wood } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Service Bell',
  tags: ['reception', 'hotel', 'counter', 'ding', 'order up', 'next please'],
  design(kit) {
    const { modes } = kit;
    return layer(
      bell(kit, 2380, 2.6).level(0),
      modes([2391, 2, 0], [5960, 1, -5]).level(-9),
      wood(kit, 340, 0.05).level(-13),
      click(kit, 2800).level(-22).at(0.09),
    ).reverb('room', -14);
  },
});
