import { clap } from '../../parts/hands';
import { thud } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Slow Clap',
  tags: ['sarcastic', 'ironic', 'clapping', 'unimpressed', 'applause', 'villain'],
  design(kit) {
    const { random } = kit;
    const cupped = () => layer(clap(kit, random.between(620, 720)).level(0), thud(kit, 190, 0.06).level(-10)).drive(2);
    return series([0, 0.88, 1.74, 2.57, 3.42], cupped).reverb('hall', -9);
  },
});
