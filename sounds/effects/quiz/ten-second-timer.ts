import { bell } from '../../parts/objects';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Ten Second Timer',
  tags: ['countdown', 'ticking', 'clock', 'time limit', 'pressure', 'hurry'],
  design(kit) {
    const { drum, play } = kit;
    const blocks = [drum('highBlock'), drum('lowBlock')];
    return layer(
      series([...evenly(14, 0.5), ...evenly(12, 0.25).map((at) => at + 7)], (beat, at) =>
        blocks[beat % 2]!.gain(at * 0.5),
      ).level(-1),
      play('pizzicato strings', '@mp D3 D3 Eb3 Eb3 @mf E3 E3 F3 @f F#3 G3 G#3', 1).level(-3),
      play('tremolo strings', 'A4+Eb5<', 4).level(-10).at(5.8),
      layer(bell(kit, 1175, 1.6).level(0), play('timpani', '@f D3', 0.3).level(-3)).at(10),
    ).reverb('room', -12);
  },
});
