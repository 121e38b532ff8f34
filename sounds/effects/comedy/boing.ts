import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Boing',
  tags: ['spring', 'bounce', 'cartoon', 'jump', 'jaw harp'],
  bundled: true,
  design({ tone, modes }) {
    const spring = (at: number) => (105 + 95 * (1 - Math.exp(-at * 7))) * (1 + 0.2 * Math.exp(-at * 2) * sine(15, at));
    const mouth = curve('0:450 0.1:800 0.35:2300 1.3:2700');
    return layer(
      tone(1.3, spring, 'saw').bandpass(mouth, 5).struck().level(0),
      tone(1.2, spring, 'triangle').struck().level(-2),
      modes([180, 0.08, 0], [1250, 0.04, -6]).level(-9),
    ).reverb('booth', -14);
  },
});
