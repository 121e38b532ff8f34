import { effect, layer } from '../../render/design';

export default effect({
  name: 'Reverse Piano',
  tags: ['backwards', 'swell', 'memory', 'eerie', 'flashback', 'true crime'],
  design({ play }) {
    const chord = play('piano', '@f D2+A2+F3+C4+E4+A4', 2.4).reverb('hall', -4);
    return layer(
      chord.slice(0.01, 2.3).reverse().fade(0.4, 0.02).level(0),
      play('piano', '@mp E6', 1.2).reverb('hall', -4).level(-6).at(2.3),
    );
  },
});
