import { tinkle } from '../../parts/textures';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Teleport',
  tags: ['beam', 'vanish', 'materialise', 'transport', 'shimmer', 'disappear'],
  design(kit) {
    const { random, tone } = kit;
    const strands = several(7, (strand) =>
      tone(1.5, curve(`0:${300 + strand * 170} 1.5:${1100 + strand * 820}`))
        .tremolo(13 + strand * 3.7)
        .pan(random.around(1)),
    );
    return layer(
      layer(strands).fade(0.25, 0.2).level(0),
      tinkle(kit, 1.5, curve('0:10 1.5:140'), 4000, 9000).level(-10),
      tone(0.25, curve('0:2400 0.25:90')).fade(0.003, 0.15).level(-1).at(1.45),
    )
      .echo(0.09, -10, 3)
      .reverb('chamber', -10);
  },
});
