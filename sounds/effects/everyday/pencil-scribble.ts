import { wood } from '../../parts/objects';
import { inTurn } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Pencil Scribble',
  tags: ['writing', 'notes', 'paper', 'pen', 'signature', 'sketch'],
  design(kit) {
    const { noise, random, wander } = kit;
    const mark = (seconds: number, index: number) =>
      noise(seconds)
        .bandpass(curve(index % 2 ? `0:5200 ${seconds}:3000` : `0:2200 ${seconds}:4600`), 0.8)
        .boost(750, 10, 2)
        .shape(wander(0.4, 1, 260))
        .fade(seconds * 0.35)
        .gain(random.around(4));
    const word = (marks: number) =>
      layer(wood(kit, 560, 0.03).gain(-16), inTurn(several(marks, (index) => mark(random.between(0.06, 0.14), index))));
    return inTurn([word(6), word(4), word(7), mark(0.34, 0).gain(3)], 0.13)
      .lowpass(9000)
      .reverb('booth', -15);
  },
});
