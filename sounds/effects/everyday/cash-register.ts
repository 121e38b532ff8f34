import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Cash Register',
  tags: ['till', 'ka-ching', 'money', 'sale', 'shop', 'sponsor'],
  bundled: true,
  design({ sample, modes, scatter, random }) {
    const coin = () => modes([random.between(3800, 5600), 0.16, 0], [random.between(7500, 11_000), 0.1, -4]);
    return layer(
      sample('perc_till').slice(0, 1.9).fade(0, 0.8).level(0),
      modes([105, 0.16, 0], [240, 0.1, -3], [610, 0.06, -8]).level(-9).at(0.42),
      scatter({ seconds: 0.25, perSecond: 55, grains: several(10, coin), spread: 0.4 })
        .level(-10)
        .at(0.43),
    ).reverb('booth', -13);
  },
});
