import { effect, layer } from '../../render/design';

export default effect({
  name: 'Wrong Answer',
  tags: ['buzzer', 'incorrect', 'error', 'no', 'fail'],
  bundled: true,
  design({ tone }) {
    const buzz = (seconds: number, hz: number) =>
      layer(
        tone(seconds, hz, 'saw').pan(-0.2),
        tone(seconds, hz * 1.06, 'square')
          .gain(-4)
          .pan(0.2),
      )
        .drive(3)
        .boost(950, 7, 1.5)
        .lowpass(3600)
        .fade(0.004, 0.03);
    return layer(buzz(0.17, 147), buzz(0.55, 110).at(0.23)).reverb('booth', -12);
  },
});
