import { click } from '../../parts/objects';
import { crackle } from '../../parts/textures';
import { paced, series } from '../../parts/timing';
import { ambience, curve, layer } from '../../render/design';

export default ambience({
  name: 'Vinyl Crackle',
  tags: ['record player', 'lo-fi', 'surface noise', 'vintage', 'nostalgia', 'gramophone'],
  loopSeconds: 36,
  design(kit, seconds) {
    const { wander, wideNoise } = kit;
    const turnSeconds = 1.8;
    const scratch = click(kit, 900, 0.025);
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(200)
        .lowpass(5000)
        .boost(2500, -5)
        .tremolo(1 / turnSeconds, 0.3)
        .level(-11),
      wideNoise(seconds, 'brown')
        .highpass(40)
        .lowpass(150)
        .tremolo(2 / turnSeconds, 0.4)
        .level(-16),
      crackle(kit, seconds, wander(40, 150, 0.8), 1500, 8000).level(-2),
      crackle(kit, seconds, 3, 400, 1500).level(-3),
      series(paced(seconds, 1 / turnSeconds), () => scratch)
        .shape(curve('0:0 8:0 14:1 24:0'))
        .pan(0.3)
        .level(-3),
    );
  },
});
