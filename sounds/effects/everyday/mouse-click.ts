import { clink, wood } from '../../parts/objects';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Mouse Click',
  tags: ['computer', 'double click', 'button', 'subscribe', 'select', 'link'],
  design(kit) {
    const microswitch = (hz: number) => layer(clink(kit, hz, 0.03), wood(kit, hz / 3.2, 0.045)).drive(3);
    const press = () => layer(microswitch(3300), microswitch(3900).gain(-5).at(0.065));
    return series([0, 0.16], press).reverb('booth', -9);
  },
});
