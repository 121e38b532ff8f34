import { effect, layer } from '../../render/design';

export default effect({
  name: 'Announcement Chime',
  tags: ['attention please', 'airport', 'station', 'public address', 'tannoy', 'notice'],
  design: ({ play }) =>
    layer(play('vibraphone', '@f Eb4 Bb4 G4 F5:3', 0.4).level(0), play('celesta', 'Eb5 Bb5 G5 F6:3', 0.4).level(-10))
      .highpass(250)
      .drive(1.2)
      .echo(0.17, -13, 2)
      .reverb('hall', -7),
});
