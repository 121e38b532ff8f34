import { shutter } from '../../parts/machines';
import { click, resonate } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Camera Shutter',
  tags: ['photo', 'snapshot', 'picture', 'click', 'film winder', 'selfie'],
  design(kit) {
    const { noise, tone } = kit;
    const winder = tone(0.36, curve('0:190 0.06:340 0.36:300'), 'saw').tremolo(62, 0.5);
    return layer(
      shutter(kit, 1650, 0.085).drive(2).level(0),
      resonate(layer(winder, noise(0.36).gain(-12)).fade(0.02), [1300, 3, 0], [2900, 4, 0])
        .level(-7)
        .at(0.2),
      click(kit, 2100, 0.03).level(-10).at(0.56),
    ).reverb('booth', -13);
  },
});
