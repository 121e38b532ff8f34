import { eachAtOwnPace, handsOf } from '../../parts/crowd';
import { clap } from '../../parts/hands';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Huge Applause',
  tags: ['clapping', 'standing ovation', 'big crowd', 'arena', 'concert hall', 'bravo'],
  design(kit) {
    const { random, raw, scatter, wideNoise } = kit;
    const grains = several(70, () => clap(kit, random.between(550, 2100)));
    const swell = curve('0:60 0.7:1000 5:900 7:200 8.4:0');
    return layer(
      scatter({ seconds: 8.4, perSecond: swell, grains, depthDb: 12 }).lowpass(3800).level(0),
      raw('applause', 7).fade(0.3, 3).lowpass(6000).level(-5),
      wideNoise(8, 'pink').bandpass(480, 0.8).fade(0.9, 3.5).level(-10),
      eachAtOwnPace(
        kit,
        several(10, () => handsOf(kit)),
        8.4,
        0.2,
      ).level(-3),
    ).reverb('hall', -3);
  },
});
