import { effect, layer } from '../../render/design';

export default effect({
  name: 'Tabla Roll',
  tags: ['tabla', 'rela', 'drum roll', 'fast', 'build up', 'reveal'],
  design({ play, sample }) {
    const rela = 'dha ti ra ki te ta ka ti ra ki te ta';
    return layer(
      play('tabla', `@mp ${rela} @f ${rela} @ff na na na na . . dha!:14`, 0.062).level(0),
      sample('tabla_ghe2').slice(0, 1.2).fade(0, 0.7).level(-6).at(1.86),
    ).reverb('room', -11);
  },
});
