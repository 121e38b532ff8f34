import type { Line } from './comments';

interface Script {
  show: string;
  /** The listener's email before `@example.com`. */
  mailbox: string;
  hoursAgo: number;
  lines: Line[];
  /** Whether its last lines are still unread. */
  fresh?: boolean;
}

export const THREADS: Script[] = [
  {
    show: 'Night Tales',
    mailbox: 'priya',
    hoursAgo: 0.4,
    fresh: true,
    lines: [
      'Hello Asha! I work nights on a hospital ward, and your stories get me through the quiet hour around three.',
      { host: 'That means a lot, Priya. Is there a kind of story you would like more of?' },
      'Anything with trains in it.',
      'My grandfather was a signalman. I could send you one of his stories, if you ever want it.',
    ],
  },
  {
    show: 'दिल की बातें',
    mailbox: 'asha',
    hoursAgo: 5,
    fresh: true,
    lines: [
      'मीरा जी, रेडियो वाली कड़ी बहुत अच्छी लगी। क्या मैं भी एक चिट्ठी भेज सकती हूँ?',
      { host: 'ज़रूर भेजिए, आशा! यहीं लिख दीजिए। चाहें तो नाम बदल दूँगी।' },
    ],
  },
  {
    show: 'Chai Break',
    mailbox: 'farhan',
    hoursAgo: 28,
    lines: [
      'You should meet the man who repairs typewriters behind our courthouse.',
      { host: 'I would love to. Do you think he would talk to me?' },
      'The hard part will be getting him to stop.',
      { host: 'Perfect. I’ll bring a spare battery.' },
    ],
  },
  {
    show: 'Small Wonders',
    mailbox: 'asha',
    hoursAgo: 75,
    lines: [
      'A question for a future episode: why does milk boil over the moment I look away?',
      {
        host: 'A skin forms on top and traps the steam. Why it waits for you is beyond science. Adding it to the list!',
      },
    ],
  },
];
