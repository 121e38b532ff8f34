import { curve, effect, layer } from '../../render/design';

export default effect({
  name: 'Sad Trombone',
  tags: ['wah wah', 'fail', 'womp womp', 'lose', 'disappointment'],
  bundled: true,
  design({ play }) {
    const horn = play('trombone', '@f D3:4 . Db3:4 . C3:4 . B2~:12 >Bb2:2', 0.1);
    const plunger = curve(`0:350 0.18:1900 0.48:350 0.68:1800 0.98:350 1.18:1700 1.48:350 1.7:1700
                           1.85:700 2:1500 2.15:650 2.3:1300 2.45:600 2.6:1000 2.95:300`);
    return layer(horn.lowpass(plunger, 3).level(0), horn.lowpass(300).level(-12)).reverb('room', -13);
  },
});
