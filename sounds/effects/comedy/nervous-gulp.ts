import { click, thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Nervous Gulp',
  tags: ['swallow', 'uh oh', 'glug', 'worried', 'cartoon', 'in trouble'],
  design(kit) {
    const { tone } = kit;
    return layer(
      click(kit, 1700, 0.025).level(-14),
      tone(0.12, curve('0:420 0.12:140'), 'saw')
        .lowpass(curve('0:1100 0.12:300'), 4)
        .fade(0.015, 0.04)
        .level(-3)
        .at(0.02),
      tone(0.2, curve('0:170 0.1:620 0.2:760'), 'triangle').fade(0.01, 0.18).level(0).at(0.17),
      thud(kit, 95, 0.12).level(-8).at(0.16),
    ).reverb('booth', -16);
  },
});
