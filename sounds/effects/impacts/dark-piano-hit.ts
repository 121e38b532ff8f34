import { effect, layer } from '../../render/design';

export default effect({
  name: 'Dark Piano Hit',
  tags: ['low note', 'true crime', 'grim', 'bad news', 'sombre', 'revelation'],
  design: ({ play }) =>
    layer(
      play('piano', '@ff B0+B1+F#2+C3', 3.4).fade(0, 2).level(0),
      play('piano', '@mf F6+F#6', 2).echo(0.42, -7, 3).level(-11).at(0.02),
      play('concert bass drum', '@f C3', 0.5).level(-7),
    )
      .boost(600, 4)
      .reverb('temple', -7),
});
