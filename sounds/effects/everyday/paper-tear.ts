import { crackle, rustle } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Paper Tear',
  tags: ['rip', 'torn', 'envelope', 'unwrap', 'cancel', 'shred'],
  design(kit) {
    const { noise, wander } = kit;
    const rip = (seconds: number) =>
      layer(
        crackle(kit, seconds, curve(`0:500 ${seconds}:2600`), 900, 6500)
          .width(0.4)
          .level(0),
        noise(seconds, 'pink')
          .bandpass(curve(`0:800 ${seconds}:2400`), 1.2)
          .shape(wander(0.2, 1, 110))
          .level(-1),
      ).fade(0.03);
    return layer(
      rustle(kit, 0.15, 2000).fade(0.02, 0.08).level(-12),
      rip(0.2).gain(-3).at(0.13),
      rip(0.5).at(0.4),
      rustle(kit, 0.25, 1400).fade(0, 0.22).level(-11).at(0.88),
    ).reverb('booth', -15);
  },
});
