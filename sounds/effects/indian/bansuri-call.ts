import { effect, layer } from '../../render/design';

export default effect({
  name: 'Bansuri Call',
  tags: ['flute', 'bamboo', 'krishna', 'village', 'peaceful', 'morning'],
  design({ noise, play }) {
    const phrase = play('flute', 'B4 (D5)E5:2 >F#5 A5:3 >B5 >A5 F#5 >E5~:6', 0.2);
    return layer(
      phrase.lowpass(4500).level(0),
      phrase.times(noise(phrase.seconds).lowpass(500)).level(-21),
      play('tanpura', 'B2 E3:5', 0.5).level(-16),
    ).reverb('hall', -8);
  },
});
