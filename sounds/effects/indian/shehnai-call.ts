import { effect, layer } from '../../render/design';

export default effect({
  name: 'Shehnai Call',
  tags: ['wedding', 'shaadi', 'auspicious', 'reed', 'celebration', 'mangal'],
  design: ({ play }) =>
    layer(
      play('shehnai', '@f A4 C#5 (F#5)E5:3 >F#5 >E5 [D5 C#5] D5 >C#5 (C#5)B4 A4~:6', 0.2).boost(3000, -5).level(0),
      play('shehnai', '@p A3', 3.4).lowpass(1800).fade(0.2, 0.6).pan(-0.4).level(-13),
      play('tabla', 'dha:2 dha:3 na tin na [ti ra] [ki te] na dha!:5', 0.2).pan(0.3).level(-7),
    ).reverb('chamber', -9),
});
