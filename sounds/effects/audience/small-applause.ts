import { eachAtOwnPace, handsOf } from '../../parts/crowd';
import { effect, several } from '../../render/design';

export default effect({
  name: 'Small Applause',
  tags: ['clapping', 'few people', 'small group', 'meeting', 'welcome', 'room'],
  design(kit) {
    const people = several(7, () => handsOf(kit));
    return eachAtOwnPace(kit, people, 3.2, 0.23).reverb('room', -7);
  },
});
