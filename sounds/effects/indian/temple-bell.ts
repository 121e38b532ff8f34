import { effect, layer } from '../../render/design';

export default effect({
  name: 'Temple Bell',
  tags: ['ghanta', 'brass', 'mandir', 'puja', 'prayer', 'ring'],
  bundled: true,
  design({ modes, noise }) {
    // No cast bell is perfectly round, so each partial has a twin a few hertz away, and the pair beats.
    const body = modes([311, 5, -12], [622, 5.2, 0], [1046, 3.2, -9], [1693, 3.4, -2], [3105, 2, -7], [4790, 1.1, -12]);
    const twins = modes([312.1, 4.5, -18], [624.6, 5, -6], [1698.2, 3, -7], [3113, 1.8, -11], [6710, 0.6, -16]);
    const clapper = layer(noise(0.03).struck().bandpass(3800, 1.2), modes([2420, 0.15, -6], [8650, 0.2, -10]));
    return layer(body.pan(-0.15).level(0), twins.pan(0.3).level(-6), clapper.level(-11)).reverb('temple', -13);
  },
});
