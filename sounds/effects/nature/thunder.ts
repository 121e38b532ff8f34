import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Thunder',
  tags: ['storm', 'lightning', 'rumble', 'thunderclap', 'weather'],
  bundled: true,
  design({ noise, wideNoise, scatter, wander, raw, random }) {
    const grains = several(30, () => noise(random.between(0.03, 0.22), 'pink').struck());
    const tear = scatter({ seconds: 2.2, perSecond: curve('0:500 0.25:160 0.5:40 0.7:180 1.2:40 2.2:5'), grains })
      .lowpass(curve('0:7000 0.4:2600 2.2:400'))
      .shape(curve('0:1 0.9:0.7 2.4:0.1'));
    const roll = wideNoise(5.2, 'brown')
      .lowpass(curve('0:700 1.5:320 5.2:110'))
      .highpass(35)
      .shape(wander(0.3, 1, 11))
      .shape(curve('0:0.3 0.15:1 0.7:0.6 1.2:1 2:0.45 2.6:0.65 3.8:0.2 5.2:0'));
    const recorded = raw('thunder', 4.5).fade(0, 1.5);
    return layer(tear.level(-1), roll.level(0), recorded.level(-2)).reverb('outdoors', -6);
  },
});
