import { curve, effect, layer, sine } from '../../render/design';

export default effect({
  name: 'Portal Opening',
  tags: ['vortex', 'wormhole', 'swirl', 'other dimension', 'magic', 'time warp'],
  design({ play, tone, wideNoise }) {
    const swirl = (at: number) => sine(1 + at * 0.9, at);
    return layer(
      wideNoise(3.6, 'pink')
        .bandpass((at) => (500 + 380 * at) * 2 ** (0.8 * swirl(at)), 5)
        .pan((at) => 0.7 * swirl(at))
        .level(0),
      play('halo pad', '@f D3+A3+E4+G#4', 3).pitch(curve('0:-5 2:0')).slice(0, 3.6).level(-2),
      tone(3.6, curve('0:38 2:73')).level(-9),
    )
      .fade(0.5, 1.2)
      .reverb('temple', -8);
  },
});
