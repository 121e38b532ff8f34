import { effect, layer } from '../../render/design';

export default effect({
  name: 'Censor Bleep',
  tags: ['beep', 'swear', 'profanity', 'tone', 'broadcast'],
  bundled: true,
  mutesVoice: true,
  // Long enough for a phrase. As a layer it plays only for as long as the creator sets.
  design: ({ tone }) => layer(tone(5, 1000), tone(5, 2000).gain(-38), tone(5, 3000).gain(-32)).fade(0.005, 0.012),
});
