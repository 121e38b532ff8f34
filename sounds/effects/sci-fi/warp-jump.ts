import { flanged } from '../../parts/air';
import { thickSaw } from '../../parts/electronics';
import { blast } from '../../parts/elements';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Warp Jump',
  tags: ['hyperspace', 'light speed', 'spaceship', 'time travel', 'launch', 'engine'],
  design(kit) {
    const { tone } = kit;
    const spool = thickSaw(kit, 1.7, curve('0:50 1.2:170 1.7:900')).lowpass(curve('0:300 1.7:7000'), 3);
    return layer(
      flanged(spool, 1.2).shape(curve('0:0.15 1.62:1 1.7:0')).level(-2),
      blast(kit, 2).level(0).at(1.82),
      tone(1.4, curve('0:4200 0.2:700 1.4:110')).struck().echo(0.12, -6, 4).level(-3).at(1.82),
    ).reverb('hall', -9);
  },
});
