import { click, thud, wood } from '../../parts/objects';
import { rustle } from '../../parts/textures';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Rubber Stamp',
  tags: ['approved', 'official', 'passport', 'paperwork', 'rejected', 'done'],
  design(kit) {
    const press = (deskHz: number) =>
      layer(thud(kit, deskHz, 0.16).gain(-3), wood(kit, deskHz * 2.4, 0.13), click(kit, 1300, 0.07)).drive(2.5);
    return layer(
      press(150).level(-7),
      press(108).level(0).at(0.4),
      rustle(kit, 0.12, 2600).fade(0.02, 0.08).level(-17).at(0.68),
    ).reverb('room', -11);
  },
});
