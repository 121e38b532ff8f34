import { hiss, whistle } from '../../parts/air';
import { bubbles } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Kettle Whistle',
  tags: ['boiling', 'steam', 'tea', 'kitchen', 'stove', 'boiling point'],
  design(kit) {
    const { wander } = kit;
    const steam = curve('0:1350 1.2:1720 2.7:1840 3.3:1250');
    return layer(
      whistle(kit, 3.3, steam, -7)
        .shape(wander(0.7, 1, 12))
        .shape(curve('0:0.03 0.7:0.2 1.5:1 2.7:1 3.3:0'))
        .level(0),
      hiss(kit, 3.5, 4500).fade(0.2, 0.8).level(-13),
      bubbles(kit, 3.6, 160, 200, 900).fade(0.03, 1).level(-10),
    ).reverb('room', -13);
  },
});
