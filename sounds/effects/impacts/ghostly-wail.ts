import { whistle } from '../../parts/air';
import { wind } from '../../parts/elements';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Ghostly Wail',
  tags: ['haunted', 'spooky', 'ghost', 'eerie', 'halloween', 'paranormal'],
  design(kit) {
    const { sample } = kit;
    const wail = (hz: number) =>
      whistle(kit, 3.4, (at) => hz * (1 + 0.45 * sine(0.18, at) + 0.018 * sine(5.6, at)), -5).fade(0.6, 1.6);
    return layer(
      wail(470).pan(curve('0:-0.6 3.4:0.6')).level(0),
      wail(655).pan(0.4).level(-10).at(0.5),
      sample('ambi_choir').pitch(-7).reverse().fade(0.2, 0.7).level(-8),
      wind(kit, 4, curve('0:0.3 1.5:0.9 4:0')).level(-11),
    ).reverb('temple', -3);
  },
});
