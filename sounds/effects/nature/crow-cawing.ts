import { wind } from '../../parts/elements';
import { series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Crow Cawing',
  tags: ['bird', 'raven', 'caw', 'graveyard', 'omen', 'spooky'],
  design(kit) {
    const { sample, wander } = kit;
    const caw = sample('misc_crow');
    return layer(
      series([0, 0.56, 1.16], (call) => caw.pitch(curve(`0:${0.4 - call * 0.5} 0.4:${-call * 0.8}`)))
        .pan(-0.2)
        .level(0),
      series([0, 0.5], () => caw.pitch(1.5))
        .lowpass(2200)
        .pan(0.7)
        .level(-13)
        .at(2),
      wind(kit, 3.4, wander(0.3, 0.6, 1))
        .fade(0.2, 1.2)
        .level(-20),
    ).reverb('outdoors', -9);
  },
});
