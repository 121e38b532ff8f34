import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Riser',
  tags: ['build up', 'rise', 'sweep', 'tension', 'uplifter'],
  bundled: true,
  design({ tone, wideNoise, sample }) {
    const saws = several(5, (voice) =>
      tone(2.4, (at) => (110 + voice * 0.9) * 2 ** ((at / 2.4) ** 1.6 * 3), 'saw').pan(voice * 0.4 - 0.8),
    );
    return layer(
      layer(saws).lowpass(curve('0:500 2.4:7000'), 1.5).tremolo(curve('0:5 2.4:22'), 0.45).level(-3),
      wideNoise(2.4, 'pink').bandpass(curve('0:300 2.4:8000'), 1.6).level(0),
      sample('drum_splash_hard').slice(0.03, 2.43).reverse().level(-3),
    )
      .shape(curve('0:0.12 1.4:0.4 2.36:1 2.4:0'))
      .reverb('room', -9);
  },
});
