import { hiss } from '../../parts/air';
import { horn } from '../../parts/machines';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Air Horn',
  tags: ['hype', 'dj', 'stadium', 'blast', 'celebration', 'shout out'],
  design(kit) {
    const honk = (seconds: number) =>
      layer(horn(kit, seconds, 415, 419, 523).level(0), hiss(kit, seconds, 5000).fade(0.01, 0.03).level(-20));
    return inTurn([honk(0.14), honk(0.14), honk(1).pitch(curve('0:0 0.7:0 1:-1.2')).fade(0, 0.15)], 0.05)
      .echo(0.21, -13, 2)
      .reverb('outdoors', -13);
  },
});
