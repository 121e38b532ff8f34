import { howl, leaves, wind } from '../../parts/elements';
import { ambience, layer } from '../../render/design';

export default ambience({
  name: 'Open Wind',
  tags: ['wind', 'gusts', 'breeze', 'moor', 'desert', 'lonely'],
  loopSeconds: 48,
  design(kit, seconds) {
    const { wander, wideNoise } = kit;
    const [weather, eddies] = [wander(0.4, 1, 0.16), wander(0.7, 1, 0.8)];
    const force = (at: number) => weather(at) * eddies(at);
    return layer(
      wind(kit, seconds, force).pan(-0.45).level(0),
      wind(kit, seconds, (at) => force(at + 0.9))
        .pan(0.45)
        .level(0),
      wideNoise(seconds, 'brown')
        .highpass(45)
        .lowpass(170)
        .shape(wander(0.4, 1, 2))
        .level(-8),
      howl(kit, seconds, force, 690).pan(0.2).level(-7),
      leaves(kit, seconds, force).level(-13),
    );
  },
});
