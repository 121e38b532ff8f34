import { wood } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Gavel',
  tags: ['judge', 'court', 'order', 'verdict', 'auction', 'sold'],
  design(kit) {
    const { drum } = kit;
    const rap = () =>
      layer(wood(kit, 520, 0.11).level(0), wood(kit, 175, 0.18).level(-3), drum('claves').pitch(-9).level(-9)).drive(
        2.5,
      );
    return series([0, 0.36, 0.74], (index) => rap().gain(index === 2 ? 0 : -2)).reverb('chamber', -8);
  },
});
