import { loosely, series } from '../../parts/timing';
import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Timpani Roll',
  tags: ['drum roll', 'kettledrum', 'and the winner is', 'suspense', 'orchestra', 'build up'],
  design(kit) {
    const { drum, play, random } = kit;
    const sticks = [play('timpani', '@mf A2', 0.12), play('timpani', '@f A2', 0.12)].map((stroke) =>
      stroke.slice(0, 0.7).fade(0, 0.6).normalised(),
    );
    return layer(
      series(loosely(kit, 2.7, 0.058, 0.072), (index, at) => sticks[index % 2]!.gain(at * 6 + random.around(2)))
        .lowpass(curve('0:700 2.7:6000'))
        .level(-2),
      play('timpani', '@ff D3!', 0.6).level(0).at(2.8),
      drum('darkCrash', 120, 'orchestral percussion').level(-5).at(2.8),
    )
      .boost(500, 4)
      .reverb('hall', -8);
  },
});
