import { passing, whistle } from '../../parts/air';
import { thud } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Helicopter',
  tags: ['chopper', 'rotor', 'fly past', 'rescue', 'news', 'search'],
  design(kit) {
    const { noise } = kit;
    const slap = () =>
      layer(noise(0.07, 'pink').struck(0.004).bandpass(420, 0.7).normalised(), thud(kit, 75, 0.06).gain(-7));
    const aircraft = layer(
      series(paced(6, 12.5), slap).level(0),
      whistle(kit, 6, 3900, 0).level(-21),
      noise(6, 'pink').highpass(300).tremolo(62, 0.6).level(-8),
    );
    return passing(aircraft, 2.6, 45, 32).reverb('outdoors', -11);
  },
});
