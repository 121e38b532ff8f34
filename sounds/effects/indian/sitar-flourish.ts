import { effect, layer } from '../../render/design';

export default effect({
  name: 'Sitar Flourish',
  tags: ['sitar', 'strings', 'classical', 'glissando', 'transition', 'raga'],
  design: ({ play }) =>
    layer(
      play('sitar', '@mp C6 B5 A5 G5 F#5 E5 D5 C5:6', 0.05).pan(0.25).level(-5),
      play('sitar', '@f B3 D4 E4 >F#4 >E4 D4 C4+C3~:7', 0.18).level(0).at(0.5),
      play('tanpura', 'G2 C3:5', 0.45).level(-14),
    ).reverb('chamber', -9),
});
