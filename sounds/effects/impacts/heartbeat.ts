import { thud } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Heartbeat',
  tags: ['pulse', 'heart', 'nervous', 'fear', 'tension', 'suspense'],
  design(kit) {
    const { raw } = kit;
    const beat = () =>
      layer(raw('heartbeat', 0.2).level(0), thud(kit, 56, 0.22).lowpass(420).level(-1))
        .slice(0, 0.26)
        .fade(0.004, 0.14);
    const lubDub = () => layer(beat(), beat().pitch(3).gain(-3).at(0.25));
    return series(paced(4.6, curve('0:1.1 4.6:1.6')), lubDub)
      .drive(2)
      .boost(320, 7)
      .lowpass(1100)
      .reverb('booth', -14);
  },
});
