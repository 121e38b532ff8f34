import { effect, layer } from '../../render/design';

export default effect({
  name: 'Laser Zap',
  tags: ['pew', 'blaster', 'ray gun', 'shoot', 'space'],
  bundled: true,
  design({ tone, noise }) {
    const fall = (top: number) => (at: number) => 110 + top / (1 + at * 22) ** 2;
    return layer(
      tone(0.6, fall(5200)).struck().pan(-0.2).level(0),
      tone(0.5, fall(3900), 'saw').lowpass(6000).struck().pan(0.2).level(-5),
      noise(0.04).struck().highpass(3000).level(-13),
    )
      .echo(0.11, -12, 2)
      .reverb('room', -15);
  },
});
