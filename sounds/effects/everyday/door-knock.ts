import { effect, layer } from '../../render/design';

export default effect({
  name: 'Door Knock',
  tags: ['knocking', 'wood', 'knuckles', 'visitor', 'who is there'],
  bundled: true,
  design({ modes, noise, random }) {
    const near = (hz: number) => hz * (1 + random.around(0.03));
    const knock = () =>
      layer(
        modes([96, 0.17, -2], [near(168), 0.12, 0], [near(275), 0.09, -1], [near(430), 0.06, -3]).level(0),
        noise(0.07).struck(0.0005).bandpass(near(680), 1.4).lowpass(2400).level(-2),
        noise(0.015).struck(0.0002).bandpass(2600).level(-14),
        modes([1870, 0.04, 0], [3150, 0.03, -5]).level(-25).at(0.018),
      );
    return layer(knock(), knock().gain(-2).at(0.21), knock().gain(1).at(0.41)).reverb('room', -12);
  },
});
