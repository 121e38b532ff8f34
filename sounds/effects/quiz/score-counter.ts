import { beep } from '../../parts/electronics';
import { click, latch } from '../../parts/objects';
import { paced, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Score Counter',
  tags: ['points', 'tally', 'adding up', 'total', 'results', 'leaderboard'],
  design(kit) {
    const { play } = kit;
    const counts = paced(1.5, curve('0:14 0.8:26 1.5:12'));
    return layer(
      series(counts, (count) => layer(beep(kit, 0.025, 620 * 2 ** (count / 30)), click(kit, 3200).gain(-12))).level(-3),
      play('glockenspiel', '@f E6+B6', 0.2).slice(0, 1.2).fade(0, 0.9).level(0).at(1.58),
      latch(kit, 1200).level(-8).at(1.55),
    ).reverb('room', -14);
  },
});
