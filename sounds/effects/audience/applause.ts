import { clap } from '../../parts/hands';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Applause',
  tags: ['clapping', 'crowd', 'audience', 'theatre', 'well done'],
  bundled: true,
  design(kit) {
    const { random, scatter } = kit;
    const frontRow = several(14, () => {
      const [cavityHz, gap, start] = [random.between(750, 2200), random.between(0.2, 0.3), random.between(0, 0.4)];
      const count = Math.round(random.between(2.6, 4.3) / gap);
      const [side, db] = [random.between(-0.85, 0.85), random.between(-8, 0)];
      return several(count, (index) =>
        clap(kit, cavityHz * (1 + random.around(0.12)))
          .gain(db + random.around(3) - 9 * (index / count) ** 3)
          .pan(side)
          .at(start + index * gap + random.between(0, 0.025)),
      );
    });
    const grains = several(60, () => clap(kit));
    const stalls = scatter({ seconds: 4.2, perSecond: curve('0:20 0.5:330 2.4:300 3.5:60 4.2:0'), grains });
    return layer(layer(...frontRow).level(0), stalls.lowpass(4800).level(0)).reverb('chamber', -5);
  },
});
