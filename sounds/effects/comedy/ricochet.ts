import { whistle } from '../../parts/air';
import { blast } from '../../parts/elements';
import { metal } from '../../parts/objects';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Ricochet',
  tags: ['bullet', 'western', 'ping', 'near miss', 'cowboy', 'zing'],
  design(kit) {
    const spin = (at: number) => (950 + 2700 * Math.exp(-at * 3.4)) * (1 + 0.035 * sine(85, at));
    return layer(
      blast(kit, 0.16).highpass(300).level(-1),
      metal(kit, 1300, 0.12).level(-7).at(0.05),
      whistle(kit, 0.9, spin, 2).fade(0, 0.85).pan(curve('0:-0.5 0.9:0.9')).level(0).at(0.06),
    ).reverb('outdoors', -12);
  },
});
