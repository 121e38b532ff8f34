import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Whoosh',
  tags: ['swoosh', 'swish', 'air', 'pass', 'scene change'],
  bundled: true,
  design({ noise, wideNoise }) {
    const pass = curve('0:0.04 0.2:0.25 0.4:1 0.55:0.45 0.8:0.08 1.1:0');
    const air = wideNoise(1.1, 'pink').bandpass(curve('0:300 0.4:2600 1.1:450'), 1.3);
    const edge = noise(1.1).bandpass(curve('0:900 0.38:5200 0.6:1900 1.1:900'), 6);
    const weight = noise(1.1, 'brown').highpass(55).lowpass(curve('0:120 0.42:420 1.1:90'));
    return layer(air.level(0), edge.level(-10), weight.level(-5))
      .shape(pass)
      .pan(curve('0:-0.8 0.3:-0.4 0.55:0.5 1.1:0.8'))
      .reverb('room', -13);
  },
});
