import { hiss, passing } from '../../parts/air';
import { click, thud } from '../../parts/objects';
import { loosely, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Running Footsteps',
  tags: ['steps', 'run', 'chase', 'pavement', 'alley', 'escape'],
  design(kit) {
    const { random } = kit;
    const stride = () =>
      layer(
        click(kit, random.between(900, 1400), 0.07),
        thud(kit, random.between(95, 120), 0.09).gain(-5),
        hiss(kit, 0.09, random.between(2200, 3600)).fade(0.02, 0.06).gain(-17).at(0.03),
      ).drive(1.5);
    return passing(series(loosely(kit, 4.4, 0.27, 0.3), stride), 1.5, 4, 4).reverb('chamber', -9);
  },
});
