import { passing } from '../../parts/air';
import { click, thud, wood } from '../../parts/objects';
import { loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Galloping Horse',
  tags: ['hooves', 'gallop', 'ride', 'western', 'race', 'clip clop'],
  design(kit) {
    const { random } = kit;
    const hoof = () =>
      layer(
        wood(kit, random.between(380, 560), 0.06),
        thud(kit, random.between(85, 115), 0.1).gain(-2),
        click(kit, 2400, 0.07).gain(-13),
      );
    const stride = () => series([0, 0.085, 0.185], (leg) => hoof().gain(2 * leg));
    return passing(series(loosely(kit, 4.6, 0.42, 0.44), stride).drive(1.5), 2, 9, 9).reverb('outdoors', -14);
  },
});
