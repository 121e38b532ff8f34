import { beep } from '../../parts/electronics';
import { series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Breaking News',
  tags: ['news flash', 'bulletin', 'urgent', 'headline', 'this just in', 'update'],
  design(kit) {
    const { drum, play } = kit;
    return layer(
      series([0, 0.11, 0.22, 0.44, 0.55, 0.77, 0.88, 0.99, 1.21], () => beep(kit, 0.055, 1319))
        .pan(0.3)
        .level(-9),
      play('brass', '@ff E3+B3+E4:2 .:4 D3+A3+F#4:2 .:2 G3+D4+G4 . A2+E3+B3+E4+A4!:9', 0.11).level(0),
      play('timpani', '@ff E2:6 D2:4 G2:2 A2!:4', 0.11).level(-3),
      drum('crash').slice(0, 2).fade(0, 1.5).level(-10).at(1.32),
    ).reverb('chamber', -9);
  },
});
