import { eachAtOwnPace } from '../../parts/crowd';
import { click, wood } from '../../parts/objects';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Desk Thumping',
  tags: ['table banging', 'parliament', 'approval', 'hear hear', 'knocking', 'applause'],
  design(kit) {
    const { random } = kit;
    const members = several(18, () => {
      const deskHz = random.between(110, 240);
      return several(3, () => layer(wood(kit, deskHz, 0.15), click(kit, deskHz * 6, 0.04).gain(-5)));
    });
    return eachAtOwnPace(kit, members, 3.6, 0.27).reverb('chamber', -6);
  },
});
