import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dramatic Reveal',
  tags: ['dun dun dun', 'orchestra', 'shock', 'twist', 'suspense', 'brass'],
  bundled: true,
  design: ({ play }) =>
    layer(
      play('brass', '@ff D3+A3+F4:2 . D3+A3+E4:2 . . Eb3+A3+C4+F#4:12', 0.12).level(0),
      play('tremolo strings', '.:7 @ff Eb2+C5+F#5+A5:13', 0.12).level(-4),
      play('strings', '@ff D2+D3:2 . D2+D3:2 . . Eb2+Eb3:12', 0.12).level(-5),
      play('timpani', '@ff D2:3 D2:4 Eb2!:4', 0.12).level(-2),
    ).reverb('chamber', -8),
});
