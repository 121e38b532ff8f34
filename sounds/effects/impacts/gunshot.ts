import { blast } from '../../parts/elements';
import { clink, thud } from '../../parts/objects';
import { bounces, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Gunshot',
  tags: ['pistol', 'bang', 'shot', 'gun', 'crime', 'shell casing'],
  design(kit) {
    const { raw } = kit;
    const report = layer(raw('gunshot', 0.6).level(0), blast(kit, 0.35).level(0), thud(kit, 85, 0.2).level(-4)).drive(
      2.5,
    );
    return layer(
      report.echo(0.27, -15, 2).reverb('outdoors', -9).level(0),
      series(bounces(4, 0.16, 0.6), (bounce) => clink(kit, 4900, 0.12).gain(-3 * bounce))
        .pan(0.4)
        .level(-19)
        .at(0.75),
    );
  },
});
