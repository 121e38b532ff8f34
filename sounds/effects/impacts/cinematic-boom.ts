import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Cinematic Boom',
  tags: ['hit', 'trailer', 'deep', 'dramatic', 'slam', 'bass'],
  bundled: true,
  design: ({ tone, wideNoise, play }) =>
    layer(
      tone(3, curve('0:120 0.09:52 3:32')).struck(0.003).drive(2).level(0),
      play('taiko', '@ff C3+G3', 1).level(-1),
      wideNoise(2.6, 'pink').struck().lowpass(curve('0:7000 0.25:900 2.6:150')).level(-4),
    ).reverb('hall', -5),
});
