import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Record Scratch',
  tags: ['vinyl', 'turntable', 'dj', 'wait what', 'interruption', 'stop'],
  bundled: true,
  design({ play, noise, sample, modes }) {
    const record = layer(
      play('brass', 'C3+G3+Eb4+Bb4!', 1.5).level(0),
      play('choir', 'G3+C4!', 1.5).level(-3),
      noise(1.5, 'pink').bandpass(1400, 0.8).level(-3),
    ).slice(0.15, 1.5);
    const hand = curve('0:1 0.05:3.6 0.12:0 0.17:-2.6 0.23:0 0.29:4.6 0.42:1.6 0.56:0');
    const pressure = curve('0:0.6 0.05:1 0.12:0.1 0.17:1 0.23:0.1 0.29:1 0.45:0.6 0.56:0');
    return layer(
      record.speed(hand, 0.56).shape(pressure).highpass(180).drive(2.5).level(0),
      sample('vinyl_scratch').highpass(90).level(-4).at(0.22),
      modes([70, 0.15, 0], [160, 0.08, -5]).level(-12).at(0.53),
    ).reverb('booth', -16);
  },
});
