import { metal } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tolling Bell',
  tags: ['church bell', 'funeral', 'midnight', 'knell', 'clock tower', 'doom'],
  design(kit) {
    const { modes } = kit;
    // Hum, prime, minor third, fifth and nominal: the partials that a founder tunes.
    const tuned = modes(
      [110, 7, -6],
      [220, 5, -3],
      [221.1, 5, -10],
      [263, 4.5, 0],
      [331, 2.5, -12],
      [440, 4, 2],
      [441.6, 4, -7],
    );
    const upper = modes(
      [556, 1.8, -9],
      [659, 2.4, -2],
      [912, 1.8, -4],
      [1190, 1.2, -8],
      [1494, 0.9, -11],
      [1820, 0.6, -14],
    );
    const toll = () => layer(layer(tuned, upper).fade(0.002, 0).level(0), metal(kit, 640, 0.35).level(-9));
    return series([0, 2.1, 4.2], toll).reverb('outdoors', -7);
  },
});
