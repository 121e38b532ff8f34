import { flanged } from '../../parts/air';
import { crackle } from '../../parts/textures';
import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Force Field',
  tags: ['shield', 'energy', 'hum', 'barrier', 'plasma', 'throb'],
  design(kit) {
    const { tone } = kit;
    const field = layer(
      tone(3, curve('0:40 0.25:92'), 'saw').pan(-0.4),
      tone(3, curve('0:41 0.25:95.5'), 'saw').pan(0.4),
    );
    return layer(
      flanged(field, 0.8)
        .lowpass((at) => 1200 + 600 * sine(3.5, at), 4)
        .level(0),
      tone(3, 1480).times(field).level(-15),
      crackle(kit, 3, 45, 3000, 8000).level(-15),
    )
      .fade(0.06, 1.1)
      .reverb('chamber', -12);
  },
});
