import { swish } from '../../parts/air';
import { clap } from '../../parts/hands';
import { click, wood } from '../../parts/objects';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Cricket Shot',
  tags: ['bat and ball', 'six', 'boundary', 'willow', 'sport', 'applause'],
  design(kit) {
    const { scatter } = kit;
    const willow = layer(
      wood(kit, 880, 0.07).level(0),
      wood(kit, 290, 0.08).level(-5),
      click(kit, 2400).level(-7),
    ).drive(3);
    const stands = scatter({
      seconds: 3,
      perSecond: curve('0:10 0.7:600 1.7:450 3:0'),
      grains: several(40, () => clap(kit)),
    });
    return layer(
      swish(kit, 0.16, 1200).level(-14),
      willow.echo(0.24, -17, 1).level(0).at(0.12),
      stands.lowpass(3000).reverb('outdoors', 0).level(-7).at(0.55),
    ).reverb('outdoors', -16);
  },
});
