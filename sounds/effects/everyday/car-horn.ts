import { engine, horn } from '../../parts/machines';
import { inTurn } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Car Horn',
  tags: ['honk', 'beep beep', 'traffic', 'driver', 'road', 'impatient'],
  design: (kit) =>
    layer(
      inTurn([horn(kit, 0.16, 405, 508), horn(kit, 0.55, 405, 508)], 0.09).level(0),
      engine(kit, 1.3, 27, 85).fade(0.02, 0.5).level(-18),
    )
      .echo(0.13, -17, 1)
      .reverb('outdoors', -14),
});
