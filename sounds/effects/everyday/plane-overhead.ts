import { flanged, passing, whistle } from '../../parts/air';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Plane Overhead',
  tags: ['aeroplane', 'airplane', 'jet', 'take off', 'flight', 'travel'],
  design(kit) {
    const { noise, raw, wander } = kit;
    const jet = layer(
      noise(7, 'pink')
        .shape(wander(0.7, 1, 18))
        .level(0),
      raw('jet', 6.7).level(-4),
      whistle(kit, 7, 2700, 0).fade(0, 5).level(-9),
    );
    return passing(flanged(jet, 0.17), 2.9, 55, 75).highpass(70).reverb('outdoors', -9);
  },
});
