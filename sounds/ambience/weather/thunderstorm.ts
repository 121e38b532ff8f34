import { blast, farThunder, rainWash, wind } from '../../parts/elements';
import { raindrops } from '../../parts/textures';
import { series } from '../../parts/timing';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Thunderstorm',
  tags: ['storm', 'thunder', 'rain', 'lightning', 'wind', 'dramatic'],
  loopSeconds: 60,
  design(kit, seconds) {
    const { random, raw, wander } = kit;
    const gusts = wander(0.25, 1, 0.23);
    const strike = layer(
      blast(kit, 3).lowpass(1500).fade(0.06, 0).level(-3),
      raw('thunder', 4.5, -2).fade(0, 1.5).level(0),
      farThunder(kit, 8).level(0),
    );
    return layer(
      rainWash(kit, seconds, 300, 4200).level(-4),
      raindrops(kit, seconds, (at) => 380 * gusts(at), 900, 6500).level(-7),
      wind(kit, seconds, gusts).level(-5),
      series([5, 17.5, 42, 52], () =>
        farThunder(kit, random.between(6, 9)).gain(random.between(-5, 0)).pan(random.around(1)),
      ).level(2),
      strike.reverb('outdoors', -6).level(5).at(29),
    );
  },
});
