import { farThunder, leaves } from '../../parts/elements';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Distant Thunder',
  tags: ['rumble', 'storm coming', 'rolling', 'far away', 'weather', 'foreboding'],
  design(kit) {
    const { raw } = kit;
    return layer(
      farThunder(kit, 6).pan(curve('0:-0.4 6:0.3')).level(0),
      raw('thunder', 5, -5).lowpass(700).fade(0.4, 2).level(-3).at(0.7),
      leaves(kit, 6.5, curve('0:0.3 3:1 6.5:0')).level(-25),
    ).reverb('outdoors', -3);
  },
});
