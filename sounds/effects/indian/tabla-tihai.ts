import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tabla Tihai',
  tags: ['tabla', 'drums', 'cadence', 'three times', 'classical', 'finish'],
  design({ play }) {
    const phrase = '[ti ra] [ki te] [ta ka] dha!';
    return layer(
      play('tabla', `@f dha dhin dhin dha ${phrase} . ${phrase} . @ff ${phrase}:6`, 0.16).level(0),
      play('tanpura', 'G#2:2 C#3:2 C#2:4', 0.4).level(-18),
    ).reverb('room', -11);
  },
});
