import { swish } from '../../parts/air';
import { click, thud } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Punch',
  tags: ['hit', 'fight', 'smack', 'dishoom', 'knockout', 'thump'],
  design(kit) {
    const { raw } = kit;
    const blow = layer(
      raw('punch', 0.3).level(0),
      thud(kit, 78, 0.3).level(-1).at(0.02),
      click(kit, 1500, 0.16).level(0).at(0.02),
    );
    return layer(swish(kit, 0.2, 1500).level(-10), blow.drive(3).level(0).at(0.14)).reverb('room', -14);
  },
});
