import { mainsHum } from '../../parts/electronics';
import { metal, thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Power Down',
  tags: ['shut down', 'switch off', 'blackout', 'power cut', 'failure', 'offline'],
  design(kit) {
    const { tone } = kit;
    const coasting = (hz: number) => (at: number) => hz * (0.06 + Math.exp(-at * 1.5));
    return layer(
      mainsHum(kit, 0.35).drive(3).fade(0.02).level(-6),
      layer(metal(kit, 190, 0.4), thud(kit, 60, 0.5))
        .level(0)
        .at(0.3),
      layer(tone(2.4, coasting(420), 'saw').lowpass(curve('0:3000 2.4:300')), tone(2.4, coasting(1900)).gain(-9))
        .fade(0.01, 1.9)
        .level(0)
        .at(0.3),
    ).reverb('hall', -11);
  },
});
