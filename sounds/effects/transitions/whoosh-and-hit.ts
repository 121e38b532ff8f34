import { metal, thud } from '../../parts/objects';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Whoosh and Hit',
  tags: ['swoosh', 'slam', 'title', 'logo', 'trailer', 'impact'],
  design(kit) {
    const { sample, wideNoise } = kit;
    const approach = wideNoise(0.8, 'pink')
      .bandpass(curve('0:250 0.8:5000'), 1.2)
      .shape(curve('0:0.05 0.5:0.3 0.77:1 0.8:0'));
    return layer(
      approach.level(-3),
      sample('perc_impact1').level(0).at(0.8),
      thud(kit, 52, 1.1).level(-2).at(0.8),
      metal(kit, 310, 1.2).level(-11).at(0.8),
    ).reverb('hall', -10);
  },
});
