import { effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Flying Saucer',
  tags: ['ufo', 'alien', 'hover', 'theremin', 'retro', 'abduction'],
  design({ tone }) {
    const hover = (hz: number) => (at: number) =>
      hz * (1 + 0.3 * sine(0.22, at) + 0.02 * at ** 3) * (1 + 0.09 * sine(6 + at, at));
    return layer(
      tone(3.6, hover(620)).level(0),
      tone(3.6, hover(931), 'triangle').level(-8),
      tone(3.6, hover(78), 'saw').lowpass(500).level(-8),
    )
      .fade(0.3, 1.3)
      .pan((at) => 0.6 * sine(0.6, at))
      .echo(0.16, -9, 3)
      .reverb('chamber', -11);
  },
});
