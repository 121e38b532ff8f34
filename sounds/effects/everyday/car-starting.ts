import { engine } from '../../parts/machines';
import { latch } from '../../parts/objects';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Car Starting',
  tags: ['engine', 'ignition', 'rev', 'drive off', 'road trip', 'motor'],
  design(kit) {
    const { tone } = kit;
    const starter = layer(
      tone(0.8, (at) => 210 + 45 * sine(7, at), 'saw')
        .bandpass(1100)
        .level(-2),
      engine(kit, 0.8, 14, 140).level(0),
    ).tremolo(7, 0.6);
    const revs = curve('0:22 0.3:88 0.9:36 1.4:30 1.8:105 2.5:34 3:29');
    return layer(
      latch(kit, 1500).level(-12),
      starter.fade(0.02, 0.1).level(-4).at(0.12),
      engine(kit, 3, revs, 105).drive(1.5).fade(0.03, 0.7).level(0).at(0.8),
    ).reverb('room', -15);
  },
});
