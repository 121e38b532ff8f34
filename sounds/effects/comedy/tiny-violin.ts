import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tiny Violin',
  tags: ['sad violin', 'sob story', 'self pity', 'melodrama', 'boo hoo', 'sympathy'],
  design: ({ play }) =>
    layer(
      play('violin', '@f D5:2 >Bb5~:4 A5 G5 Eb5~:3 F#5 G5~:6', 0.19).boost(3200, -7).level(0),
      play('piano', '@p G3+Bb3+D4:8 C3+G3+Eb4:4 G2+D3+Bb3:6', 0.19).level(-10),
    ).reverb('chamber', -10),
});
