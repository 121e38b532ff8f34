import { tick } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Thinking Time',
  tags: ['waiting', 'pondering', 'hmm', 'question', 'hold music', 'puzzle'],
  design(kit) {
    const { play } = kit;
    return layer(
      play('marimba', 'D5 . A4 B4 . F#4 A4 . E5 . B4 C#5 . G4 B4 . F#5 E5 . B4 D5 . G#4 . A4 . C#5 . E5:2', 0.21).level(
        0,
      ),
      play('pizzicato strings', 'D3:4 A2:4 E3:4 B2:4 B2:4 E3:4 A2:4 A3:2', 0.21).level(-4),
      series(evenly(15, 0.42), (beat) => tick(kit, beat, 900))
        .pan(0.3)
        .level(-13),
    ).reverb('room', -12);
  },
});
