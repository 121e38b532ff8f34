import { thud } from '../../parts/objects';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Gong',
  tags: ['tam-tam', 'ceremony', 'begin', 'crash', 'grand', 'announcement'],
  design(kit) {
    const { modes, random } = kit;
    // A tam-tam passes its energy upwards, so the shimmer arrives after the stroke.
    const register = (count: number, lowHz: number, highHz: number, decay: number) =>
      layer(
        [-0.5, 0.5].map((side) =>
          modes(
            ...several(
              count,
              () => [random.between(lowHz, highHz), decay * random.between(0.7, 1), random.around(8)] as const,
            ),
          ).pan(side),
        ),
      );
    return layer(
      modes([82, 8, 0], [83.1, 8, -6], [139, 7, -2], [197, 7, -3], [263, 6, -4]).fade(0.006, 0).level(0),
      register(18, 280, 1100, 7).fade(0.04, 0).level(-1),
      register(45, 1000, 3200, 5.5).fade(0.6, 0).level(-5),
      register(45, 3000, 7500, 4).fade(1.1, 0).level(-13),
      thud(kit, 70).level(-6),
    ).reverb('hall', -10);
  },
});
