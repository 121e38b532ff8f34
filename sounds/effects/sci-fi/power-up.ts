import { latch, thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Power Up',
  tags: ['charge', 'switch on', 'boot', 'energy', 'generator', 'start'],
  design(kit) {
    const { play, tone } = kit;
    const turbine = curve('0:35 1.2:260 1.9:440 2.6:440');
    return layer(
      layer(latch(kit, 600), thud(kit, 70).at(0.03)).level(-2),
      tone(2.6, turbine, 'saw')
        .lowpass(curve('0:300 1.9:3500'), 3)
        .tremolo(curve('0:5 1.9:38'), 0.5)
        .fade(0.3, 0.7)
        .level(0),
      tone(2, curve('0:600 2:5200')).fade(0.8, 0.2).level(-14),
      play('synth chime', 'A5+E6', 0.2).slice(0, 1.3).fade(0, 1).level(-3).at(1.9),
    ).reverb('chamber', -12);
  },
});
