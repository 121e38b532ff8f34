import { swish } from '../../parts/air';
import { latch, metal, wood } from '../../parts/objects';
import { bounces, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Door Slam',
  tags: ['door closing', 'shut', 'bang', 'leave', 'angry', 'exit'],
  design(kit) {
    const { raw } = kit;
    return layer(
      swish(kit, 0.26, 450).level(-15),
      layer(raw('door', 0.6).level(0), wood(kit, 92, 0.35).level(-2).at(0.07), latch(kit, 1050).level(-7).at(0.04))
        .drive(2)
        .level(0)
        .at(0.14),
      series(bounces(4, 0.05, 0.9), (shake) => metal(kit, 780, 0.05).gain(-4 * shake))
        .level(-18)
        .at(0.32),
    ).reverb('room', -8);
  },
});
