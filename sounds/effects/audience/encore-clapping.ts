import { handsOf, inUnison } from '../../parts/crowd';
import { paced } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Encore Clapping',
  tags: ['rhythmic', 'in time', 'applause', 'crowd', 'unison', 'clap along'],
  design(kit) {
    const beats = paced(5, curve('0:2 5:3.1'));
    return layer(
      inUnison(
        kit,
        several(8, () => handsOf(kit)),
        beats,
        0.03,
      ).level(-2),
      inUnison(
        kit,
        several(40, () => handsOf(kit)),
        beats,
        0.07,
      )
        .lowpass(3200)
        .level(0),
    ).reverb('hall', -6);
  },
});
