import { hiss } from '../../parts/air';
import { beep } from '../../parts/electronics';
import { metal, thud } from '../../parts/objects';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Airlock',
  tags: ['spaceship door', 'hiss', 'hatch', 'pressure', 'sliding door', 'open'],
  design(kit) {
    const { tone } = kit;
    return layer(
      series([0, 0.13], () => beep(kit, 0.07, 1320)).level(-10),
      series([0.35, 0.5], () => layer(metal(kit, 210, 0.3), thud(kit, 80))).level(-2),
      hiss(kit, 1.3, curve('0:6500 1.3:1800')).fade(0.015, 1.2).level(0).at(0.6),
      tone(1.2, curve('0:60 0.3:125 1:130 1.2:70'), 'saw')
        .lowpass(900, 3)
        .fade(0.2)
        .pan(curve('0:0 1.2:0.6'))
        .level(-6)
        .at(1),
      layer(thud(kit, 62, 0.4), metal(kit, 160, 0.5))
        .pan(0.4)
        .level(-2)
        .at(2.15),
    ).reverb('chamber', -10);
  },
});
