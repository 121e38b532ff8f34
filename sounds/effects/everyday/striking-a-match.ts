import { hiss } from '../../parts/air';
import { fire } from '../../parts/elements';
import { crackle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Striking a Match',
  tags: ['light', 'flame', 'candle', 'fire', 'matchbox', 'ignite'],
  design(kit) {
    const { noise, wander } = kit;
    return layer(
      layer(crackle(kit, 0.14, 2200, 1400, 6500).level(0), noise(0.14).bandpass(950, 4).level(-6))
        .fade(0.015, 0.04)
        .level(0),
      hiss(kit, 0.9, curve('0:1800 0.15:5200 0.9:2400'))
        .shape(wander(0.5, 1, 50))
        .fade(0.05, 0.8)
        .level(-1)
        .at(0.13),
      fire(kit, 1.6).fade(0.1, 1.3).level(-8).at(0.16),
    )
      .width(0.5)
      .reverb('booth', -16);
  },
});
