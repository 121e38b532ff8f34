import { drip } from '../../parts/water';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Water Drop',
  tags: ['drip', 'plink', 'tap', 'droplet', 'leak', 'cave'],
  design: (kit) =>
    layer(
      drip(kit, 880).level(0),
      drip(kit, 1750).level(-12).at(0.13),
      drip(kit, 1120).pan(0.25).level(-3).at(0.75),
      drip(kit, 2300).pan(0.25).level(-16).at(0.86),
    ).reverb('chamber', -8),
});
