import { drip, patter } from '../../parts/water';
import { ambience, layer, several } from '../../render/design';

export default ambience({
  name: 'Soft Rain',
  tags: ['rain', 'drizzle', 'drops', 'garden', 'calm', 'sleep'],
  loopSeconds: 36,
  design(kit, seconds) {
    const { random, scatter, wander, wideNoise } = kit;
    const fine = several(80, () => patter(kit, random.between(1800, 7500)));
    const heavy = several(50, () => patter(kit, random.between(600, 2600)));
    const puddle = several(24, () => drip(kit, random.between(1100, 3200)));
    return layer(
      wideNoise(seconds, 'pink')
        .highpass(350)
        .lowpass(5000)
        .shape(wander(0.75, 1, 0.2))
        .level(-3),
      wideNoise(seconds, 'brown').highpass(60).lowpass(300).level(-15),
      scatter({ seconds, perSecond: wander(450, 800, 0.25), grains: fine, depthDb: 24 })
        .lowpass(9000)
        .level(0),
      scatter({ seconds, perSecond: wander(18, 40, 0.4), grains: heavy }).level(-4),
      scatter({ seconds, perSecond: 2.2, grains: puddle }).reverb('room', -8).level(-11),
    );
  },
});
