import { effect, layer } from '../../render/design';

export default effect({
  name: 'Censor Bleep',
  tags: ['beep', 'swear', 'profanity', 'tone', 'broadcast'],
  bundled: true,
  mutesVoice: true,
  design: ({ tone }) => layer(tone(0.6, 1000), tone(0.6, 2000).gain(-38), tone(0.6, 3000).gain(-32)).fade(0.005, 0.012),
});
