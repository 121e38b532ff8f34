import { hiss, whistle } from '../../parts/air';
import { metal } from '../../parts/objects';
import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Pressure Cooker',
  tags: ['whistle', 'seeti', 'steam', 'kitchen', 'cooking', 'dal'],
  design(kit) {
    const lift = curve('0:0.15 0.12:0.3 0.2:0.08 0.32:0.45 0.42:0.15 0.6:1 2.3:0.9 2.55:0.15 3.1:0');
    return layer(
      hiss(kit, 3.1, curve('0:3500 0.7:6200 2.4:5600 3.1:3000'))
        .tremolo(curve('0:7 1:17 3:9'), 0.35)
        .shape(lift)
        .level(0),
      whistle(kit, 3.1, curve('0:1500 0.7:2150 2.3:2050 3.1:1400'), 8).shape(lift).level(-4),
      series(loosely(kit, 2.6, 0.05, 0.1), () => metal(kit, 1250, 0.04)).level(-15),
    ).reverb('room', -11);
  },
});
