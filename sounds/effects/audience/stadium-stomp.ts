import { handsOf, inUnison } from '../../parts/crowd';
import { thud, wood } from '../../parts/objects';
import { effect, layer, several } from '../../render/design';

export default effect({
  name: 'Stadium Stomp',
  tags: ['stamping feet', 'clapping', 'bleachers', 'sport', 'fans', 'rally'],
  design(kit) {
    const { random } = kit;
    const feet = several(24, () => [
      layer(thud(kit, random.between(60, 110), 0.2), wood(kit, random.between(150, 320), 0.14)),
    ]);
    const eighths = (...counts: number[]) => counts.map((count) => count * 0.21);
    return layer(
      inUnison(kit, feet, eighths(0, 3, 8, 11, 16), 0.04).level(0),
      inUnison(
        kit,
        several(30, () => handsOf(kit)),
        eighths(5, 6, 13, 14, 16),
        0.04,
      ).level(-1),
    )
      .echo(0.23, -14, 1)
      .reverb('hall', -7);
  },
});
