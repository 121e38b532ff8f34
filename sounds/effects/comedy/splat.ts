import { click, thud } from '../../parts/objects';
import { bubbles } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Splat',
  tags: ['pie in the face', 'tomato', 'squish', 'slime', 'wet', 'mess'],
  design(kit) {
    const { noise, wander } = kit;
    const squelch = noise(0.5)
      .bandpass(curve('0:3200 0.1:1100 0.5:450'), 3)
      .shape(wander(0.05, 1, 90));
    return layer(
      click(kit, 1900, 0.09).level(-1),
      thud(kit, 105, 0.16).level(-4),
      squelch.fade(0.004, 0.45).level(0),
      bubbles(kit, 0.55, curve('0:240 0.2:50 0.55:10'), 350, 1900).fade(0, 0.4).level(-6).at(0.03),
    )
      .drive(1.5)
      .reverb('booth', -13);
  },
});
