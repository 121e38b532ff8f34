import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Suspense Strings',
  tags: ['tension', 'build', 'violins', 'thriller', 'creeping dread', 'cliffhanger'],
  design({ play }) {
    const desks = ['E4', 'F4', 'Bb4', 'B4', 'E5'].map((note, desk) =>
      play('tremolo strings', `@f ${note}`, 6)
        .pitch(curve(`0:0 1:0 4.5:${3 + desk * 1.3}`))
        .slice(0, 4.5)
        .pan(desk * 0.3 - 0.6),
    );
    return layer(layer(desks).level(0), play('double bass', '@f E2', 4.3).level(-6))
      .shape(curve('0:0.2 3:0.55 4.4:1 4.5:0'))
      .reverb('hall', -8);
  },
});
