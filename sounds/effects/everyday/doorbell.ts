import { mainsHum } from '../../parts/electronics';
import { wood } from '../../parts/objects';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Doorbell',
  tags: ['ding dong', 'door', 'visitor', 'guest', 'delivery', 'chime'],
  design(kit) {
    const { modes } = kit;
    const bar = (hz: number) =>
      layer(
        modes([hz, 2.6, 0], [hz + 1.3, 2.2, -12], [hz * 2.76, 0.9, -10], [hz * 5.4, 0.35, -14]).level(0),
        wood(kit, 420, 0.04).level(-14),
      );
    return layer(bar(698).pan(-0.15), mainsHum(kit, 0.55).fade(0.01).level(-26), bar(554).pan(0.15).at(0.55)).reverb(
      'room',
      -11,
    );
  },
});
