import { passing } from '../../parts/air';
import { engine, horn } from '../../parts/machines';
import { inTurn } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Truck Horn',
  tags: ['lorry', 'highway', 'musical horn', 'horn ok please', 'bus', 'traffic'],
  design(kit) {
    const trumpets = [466, 622, 554, 698, 466, 622, 554, 698].map((hz) => horn(kit, 0.13, hz, hz * 1.007));
    const lorry = layer(
      inTurn([...trumpets, horn(kit, 0.8, 466, 622, 698)], -0.015)
        .level(0)
        .at(0.1),
      engine(kit, 3, 42, 80).level(-10),
    );
    return passing(lorry, 1.2, 16, 13).reverb('outdoors', -11);
  },
});
