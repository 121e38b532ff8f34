import { effect, layer } from '../../render/design';

export default effect({
  name: 'Notification',
  tags: ['message', 'ping', 'chime', 'phone', 'alert', 'text'],
  bundled: true,
  design({ modes, play }) {
    const glass = (hz: number) => modes([hz, 0.8, 0], [hz * 2.01, 0.35, -14], [hz * 4.2, 0.09, -18]).fade(0.002, 0.01);
    return layer(
      glass(880).pan(-0.2).level(-2),
      glass(1318.5).pan(0.2).level(0).at(0.13),
      play('marimba', 'A4 E5', 0.13).level(-7),
    ).reverb('room', -15);
  },
});
