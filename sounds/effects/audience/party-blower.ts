import { rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Party Blower',
  tags: ['party horn', 'noisemaker', 'birthday', 'toot', 'new year', 'celebrate'],
  design(kit) {
    const { tone, wander } = kit;
    const flutter = wander(0.975, 1.025, 45);
    const reed = tone(
      0.75,
      (at) => (470 - 130 * Math.exp(-at * 14) - 220 * Math.max(0, at - 0.55)) * flutter(at),
      'saw',
    );
    return layer(
      reed.drive(4).highpass(500).boost(curve('0:2600 0.2:1400'), 10, 2).lowpass(6000).fade(0.02, 0.06).level(0),
      rustle(kit, 0.18, 4000).fade(0.01, 0.06).level(-9),
      rustle(kit, 0.25, 3000).fade(0.03, 0.15).level(-12).at(0.74),
    ).reverb('room', -14);
  },
});
