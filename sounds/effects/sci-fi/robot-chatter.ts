import { inTurn } from '../../parts/timing';
import { curve, effect, layer, several } from '../../render/design';

export default effect({
  name: 'Robot Chatter',
  tags: ['bleeps', 'android', 'bot', 'ai', 'talking computer', 'cute'],
  design({ random, tone }) {
    const bleep = () => {
      const [seconds, from, to] = [random.between(0.05, 0.15), random.between(350, 1300), random.between(350, 1300)];
      return tone(seconds, curve(`0:${from} ${seconds}:${random.pick([from, to])}`), 'square')
        .bandpass(curve(`0:${to * 2} ${seconds}:${from * 2}`), 2)
        .normalised()
        .fade(0.005);
    };
    const sentence = inTurn([inTurn(several(6, bleep), 0.015), inTurn(several(5, bleep), 0.015)], 0.14);
    return layer(sentence.level(0), sentence.times(tone(sentence.seconds, 73)).level(-3)).reverb('booth', -12);
  },
});
