import { eachAtOwnPace, handsOf } from '../../parts/crowd';
import { wind } from '../../parts/elements';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Polite Applause',
  tags: ['clapping', 'golf clap', 'light', 'lukewarm', 'scattered', 'outdoors'],
  design(kit) {
    const { random } = kit;
    const fingersOnPalm = several(16, () => handsOf(kit, random.between(1300, 2600)));
    return layer(
      eachAtOwnPace(kit, fingersOnPalm, 2.4, 0.36).lowpass(3200).highpass(500).level(0),
      wind(kit, 3, 0.4).fade(0.1, 1).level(-21),
    ).reverb('outdoors', -8);
  },
});
