import { wood } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Ruler Twang',
  tags: ['wobble', 'doing', 'arrow', 'diving board', 'vibrate', 'cartoon'],
  design(kit) {
    const { tone } = kit;
    const slap = wood(kit, 330, 0.035);
    const rate = curve('0:24 0.4:30 1.1:68');
    return layer(
      series(paced(1.1, rate), () => slap)
        .boost(curve('0:600 1.1:1800'), 9, 3)
        .fade(0, 1.05)
        .level(0),
      tone(1.1, curve('0:96 0.4:120 1.1:272'), 'triangle').fade(0.003, 1.05).level(-7),
      wood(kit, 210, 0.1).level(-3),
    ).reverb('booth', -13);
  },
});
