import { flanged } from '../../parts/air';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Deep Whoosh',
  tags: ['swoosh', 'slow', 'dark', 'heavy', 'cinematic', 'scene change'],
  design({ sample, tone, wideNoise }) {
    const air = wideNoise(2.6, 'pink')
      .lowpass(curve('0:200 1:2400 2.6:180'), 1.6)
      .tremolo(curve('0:9 1:24 2.6:6'), 0.3);
    return layer(
      sample('ambi_dark_woosh').slice(0.4, 3.2).fade(0.1, 1).level(-2),
      flanged(air, 0.4).shape(curve('0:0.06 0.6:0.35 1:1 1.5:0.35 2.6:0')).level(0),
      tone(1.6, curve('0:85 1.6:40')).fade(0.3, 1.2).level(-9).at(0.7),
    )
      .pan(curve('0:0.6 2.4:-0.6'))
      .reverb('chamber', -12);
  },
});
