import { swish } from '../../parts/air';
import { evenly, series } from '../../parts/timing';
import { effect, layer } from '../../render/design';

export default effect({
  name: 'Serial Shock',
  tags: ['soap opera', 'tv drama', 'dramatic zoom', 'three times', 'twist', 'kya'],
  design(kit) {
    const { play, raw } = kit;
    const zoom = (index: number) =>
      layer(
        swish(kit, 0.25, 3200).level(-7),
        play('orchestra hit', `@ff ${['D4', 'Eb4', 'F#4'][index]!}`, 0.3)
          .level(0)
          .at(0.18),
        play('tabla', '@ff dha!', 0.4).level(-2).at(0.18),
      );
    return layer(
      series(evenly(3, 0.55), zoom),
      play('choir', '@f D4+Eb4+A4', 1.4).level(-5).at(1.28),
      raw('thunder', 2).fade(0, 1.2).level(-8).at(1.28),
    ).reverb('hall', -9);
  },
});
