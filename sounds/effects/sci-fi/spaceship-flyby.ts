import { flanged, passing } from '../../parts/air';
import { thickSaw } from '../../parts/electronics';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Spaceship Flyby',
  tags: ['starship', 'pass', 'space', 'engine', 'fighter', 'zoom'],
  design(kit) {
    const { noise, raw, tone } = kit;
    const thrusters = layer(
      thickSaw(kit, 3.6, 140).times(tone(3.6, 47)).drive(2).level(0),
      noise(3.6, 'pink').boost(1300, 10, 4).level(-2),
      raw('starship', 3.3, -12).level(-10),
    );
    return passing(flanged(thrusters, 0.6), 1.3, 45, 130).reverb('hall', -11);
  },
});
