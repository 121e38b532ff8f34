import { click, metal } from '../../parts/objects';
import { crackle, rustle } from '../../parts/textures';
import { bounces, inTurn, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Paper Crumple',
  tags: ['scrunch', 'throw away', 'bin', 'bad idea', 'rubbish', 'start again'],
  design(kit) {
    const squeeze = (seconds: number, index: number) =>
      layer(rustle(kit, seconds, 2800 - index * 550).level(0), crackle(kit, seconds, 70, 600, 2600).level(-1)).fade(
        0.04,
        seconds / 2,
      );
    return layer(
      inTurn([0.45, 0.4, 0.32].map(squeeze), -0.05).width(0.5).level(0),
      series(bounces(3, 0.14, 0.6), (bounce) =>
        layer(click(kit, 1500, 0.06), metal(kit, 290, 0.2).gain(-6)).gain(-6 * bounce),
      )
        .pan(0.5)
        .level(-4)
        .at(1.65),
    ).reverb('room', -15);
  },
});
