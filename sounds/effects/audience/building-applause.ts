import { handsOf, inUnison } from '../../parts/crowd';
import { clap } from '../../parts/hands';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Building Applause',
  tags: ['slow clap', 'clapping', 'crowd joins in', 'growing', 'won over', 'inspiring'],
  design(kit) {
    const { random, scatter } = kit;
    const leader = handsOf(kit, 800);
    const beats = paced(4.4, curve('0:1.3 2:2 4.4:4.5'));
    const grains = several(50, () => clap(kit));
    return layer(
      series(beats, () => random.pick(leader)).level(-4),
      inUnison(
        kit,
        several(5, () => handsOf(kit)),
        beats.slice(3),
        0.04,
      ).level(-4),
      scatter({ seconds: 5.5, perSecond: curve('0:3 1:40 2.2:420 3.6:380 5.5:0'), grains })
        .lowpass(5500)
        .level(0)
        .at(2.6),
    ).reverb('chamber', -6);
  },
});
