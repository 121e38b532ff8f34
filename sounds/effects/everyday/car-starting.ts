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
    const revs = curve('0:22 0.3:88 0.9:36 1.4:30 1.8:115 2.5:34 3:29');
    const throttle = curve('0:0.6 0.25:1 0.9:0.4 1.4:0.35 1.75:1 2.5:0.4');
    const running = layer(
      engine(kit, 3, revs, 105).level(-3),
      tone(3, revs, 'saw').highpass(70).boost(320, 6).level(0),
    );
    return layer(
      latch(kit, 1500).level(-14),
      starter.fade(0.02, 0.1).level(-5).at(0.12),
      running
        .lowpass(curve('0:900 0.25:2200 0.9:700 1.4:700 1.75:2600 2.5:700'))
        .shape(throttle)
        .fade(0.03, 0.7)
        .level(0)
        .at(0.8),
    ).reverb('room', -17);
  },
});
