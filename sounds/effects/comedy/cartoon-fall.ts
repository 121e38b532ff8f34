import { whistle } from '../../parts/air';
import { blast } from '../../parts/elements';
import { rubble } from '../../parts/textures';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cartoon Fall',
  tags: ['falling whistle', 'plummet', 'crash', 'drop', 'cliff', 'fail'],
  design(kit) {
    const { drum } = kit;
    return layer(
      whistle(kit, 1.5, curve('0:2100 0.7:1450 1.5:560')).shape(curve('0:0.5 1.5:1')).level(-4),
      layer(
        drum('kick', 125).level(0),
        blast(kit, 0.5).level(-2),
        drum('splash').slice(0, 0.9).fade(0, 0.7).level(-7),
      ).at(1.56),
      rubble(kit, 0.7, curve('0:50 0.7:5'), 400, 1600).level(-11).at(1.65),
    ).reverb('room', -13);
  },
});
