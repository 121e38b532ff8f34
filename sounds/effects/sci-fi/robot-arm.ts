import { hiss } from '../../parts/air';
import { metal, resonate } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Robot Arm',
  tags: ['servo', 'motor', 'mechanical', 'machine', 'automation', 'movement'],
  design(kit) {
    const { noise, tone } = kit;
    const move = (seconds: number, hz: number) => {
      const motor = tone(
        seconds,
        curve(`0:${hz / 3} 0.08:${hz} ${seconds - 0.07}:${hz * 1.15} ${seconds}:${hz / 2}`),
        'saw',
      );
      const gears = resonate(
        layer(motor, noise(seconds).gain(-13))
          .tremolo(hz / 7, 0.4)
          .fade(0.02),
        [950, 3, 0],
        [2300, 4, -1],
      );
      return layer(gears.level(0), metal(kit, hz, 0.14).level(-4).at(seconds));
    };
    return inTurn([
      move(0.45, 310),
      move(0.22, 470),
      move(0.65, 230),
      hiss(kit, 0.4, 5000).struck(0.01).level(-5),
    ]).reverb('room', -13);
  },
});
