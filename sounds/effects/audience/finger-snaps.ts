import { eachAtOwnPace } from '../../parts/crowd';
import { effect, several } from '../../render/design';

export default effect({
  name: 'Finger Snaps',
  tags: ['snapping', 'clicks', 'poetry', 'approval', 'cool', 'applause'],
  design(kit) {
    const { random, sample } = kit;
    const people = several(9, (seat) => {
      const snap = sample(seat % 3 ? 'perc_snap' : 'perc_snap2')
        .highpass(400)
        .pitch(random.between(-5, 1))
        .normalised();
      return several(3, () => snap.pitch(random.around(0.8)));
    });
    return eachAtOwnPace(kit, people, 2.8, 0.34).reverb('room', -7);
  },
});
